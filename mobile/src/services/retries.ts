import { retryWaitMs } from '@dental/domain/rules/refresh';
import { useSpreadMs } from '@/stores/connectivity';

/** After this long with no need to try again, the waits start short once more. */
const CALM_MS = 10_000;

/** Tries again after ever longer waits, each at a random moment, so that no crowd meets a returning server. */
export function createRetries(attempt: () => void) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let tries = 0;
  let triedAt = 0;

  function cancel() {
    clearTimeout(timer);
    timer = undefined;
  }

  function schedule() {
    if (timer) return;
    if (Date.now() - triedAt > CALM_MS) tries = 0;
    timer = setTimeout(
      () => {
        timer = undefined;
        triedAt = Date.now();
        attempt();
      },
      retryWaitMs(tries++, useSpreadMs.getState(), Math.random()),
    );
  }

  return { schedule, cancel };
}
