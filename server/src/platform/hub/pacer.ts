import { performance } from 'node:perf_hooks';

const TURN_MS = 50;
const FIRST_SHARE = 4;
const LARGEST_SHARE = 50;
/** Above this use of the event loop, other callers begin to wait. */
const BUSY = 0.7;

/**
 * Lets a crowd of apps through as fast as the server can answer the calls that follow. Each turn's share grows
 * while it has time to spare, and halves when it has not. The latest goes first, so nobody waits behind a crowd.
 */
export function createPacer() {
  const waiting: (() => void)[] = [];
  let left = 0;
  let isTurning = false;

  function letThrough() {
    for (; left > 0 && waiting.length; left--) waiting.pop()?.();
  }

  function startTurn(share: number) {
    isTurning = waiting.length > 0;
    if (!isTurning) return;
    const start = performance.eventLoopUtilization();
    left = share;
    letThrough();
    setTimeout(() => {
      const wasBusy = performance.eventLoopUtilization(start).utilization > BUSY;
      startTurn(wasBusy ? Math.ceil(share / 2) : Math.min(LARGEST_SHARE, share + 1));
    }, TURN_MS).unref();
  }

  const nextTurn = () =>
    new Promise<void>((resolve) => {
      waiting.push(resolve);
      if (isTurning) letThrough();
      else startTurn(FIRST_SHARE);
    });

  return { nextTurn, stop: () => void (waiting.length = 0) };
}
