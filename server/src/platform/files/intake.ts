import { defineWorker, OverLimit } from '../worker';
import { tooComplex } from './refusals';

// Two processes, as one sender has one at most.
const inWorker = defineWorker<typeof import('./intake.worker')>('platform/files/intake.worker', {
  seconds: 60,
  megabytes: 800,
  processes: 2,
});

/** Judges the file at this path, and leaves in its place what is to be stored. */
export const acceptFile = (sender: string, file: string) =>
  inWorker(sender, 'acceptFile', file).catch((error) =>
    Promise.reject(error instanceof OverLimit ? tooComplex() : error),
  );
