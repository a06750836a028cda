import { createRequire } from 'node:module';
import { pathToFileURL } from 'node:url';
import pLimit from 'p-limit';
import { Tinypool } from 'tinypool';
import { IS_BUNDLED, workerFileOf } from '../paths';
import { Refusal } from '../refusal';
import { createTurns } from '../turns';
import type { Job, Outcome } from './host.worker';

type Limits = {
  /** For one job, from when its turn comes. */
  seconds: number;
  /** All that a process holds: heap, WebAssembly and native memory. Node itself takes about 60. */
  megabytes: number;
  processes?: number;
  idleSeconds?: number;
};

type Task = (input: never, report: (news: unknown) => void) => unknown;
type NewsOf<Run extends Task> = Parameters<Run>[1] extends (news: infer News) => void ? News : never;

/** A job passed a limit, and its process was ended. A decoder that crashes counts as out of memory. */
export class OverLimit extends Error {
  constructor(readonly code: 'time' | 'memory') {
    super(`The work needs more ${code} than it may take.`);
  }
}

function openPool({ megabytes, processes = 1, idleSeconds = 30 }: Limits) {
  const fromSource = () => ['--import', pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href];
  const pool = new Tinypool({
    runtime: 'child_process',
    filename: workerFileOf('platform/worker/host.worker'),
    execArgv: IS_BUNDLED ? [] : fromSource(),
    // It reads strangers' files, so it gets none of the server's settings.
    env: { MAX_BYTES: String(megabytes * 2 ** 20) },
    serialization: 'advanced',
    minThreads: 0,
    maxThreads: processes,
    idleTimeout: idleSeconds * 1000,
  });
  // A process failed with no job in hand. One that waits for it to start would be blamed for running out of time.
  return pool.on('error', () => pool.cancelPendingTasks());
}

/** tinypool hands over a task's own error as a plain object. */
function failureOf(error: unknown) {
  if (!(error instanceof Error)) return Object.assign(new Error(), error);
  if (error.name === 'AbortError') return new OverLimit('time');
  return error.message === 'Worker exited unexpectedly' ? new OverLimit('memory') : error;
}

/**
 * Runs the functions that a `.worker.ts` file exports in processes of that file's own, which start with the first job
 * and end when idle. A caller has one job in hand at a time, so callers take turns. Inputs, news and results are
 * copied as by `structuredClone`, so a `Buffer` arrives as a `Uint8Array`. A `Refusal` arrives as one.
 */
export function defineWorker<Tasks extends Record<keyof Tasks, Task>>(
  source: `${string}.worker`,
  limits: Limits,
) {
  const inCallersTurn = createTurns({ atOnce: 1 });
  const inFreeProcess = pLimit(limits.processes ?? 1);
  let pool: Tinypool | undefined;

  async function runJob(job: Job, onNews?: (news: never) => void) {
    pool ??= openPool(limits);
    const outcome: Outcome = await pool
      .run(job, {
        signal: AbortSignal.timeout(limits.seconds * 1000),
        channel: { postMessage: ({ news }) => onNews?.(news as never) },
      })
      .catch((error) => Promise.reject(failureOf(error)));
    // What one job leaves behind must not count against the next.
    if (outcome.residentBytes > (limits.megabytes * 2 ** 20) / 2) void pool.recycleWorkers();
    if ('refusal' in outcome) throw new Refusal(...outcome.refusal);
    return outcome.result;
  }

  const run = <Name extends keyof Tasks & string>(
    caller: string,
    task: Name,
    input: Parameters<Tasks[Name]>[0],
    onNews?: (news: NewsOf<Tasks[Name]>) => void,
  ) =>
    inCallersTurn(caller, () =>
      inFreeProcess(runJob, { file: workerFileOf(source), task, input }, onNews),
    ) as Promise<Awaited<ReturnType<Tasks[Name]>>>;

  return Object.assign(run, { endProcesses: async () => pool?.recycleWorkers() });
}
