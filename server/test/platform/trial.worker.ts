import { invalid } from '../../src/platform/refusal';

export const echo = (input) => ({ input, pid: process.pid, settings: Object.keys(process.env) });

export function count(upTo, report) {
  for (let step = 1; step <= upTo; step++) report(step);
}

export function refuse() {
  throw invalid({ file: 'attachments.required' });
}

export function fail() {
  throw Object.assign(new Error('No room'), { code: 'ENOSPC' });
}

export function spin(_, report) {
  report(process.pid);
  for (;;);
}

export function fillWebAssembly() {
  const memory = new WebAssembly.Memory({ initial: 8000 });
  new Uint8Array(memory.buffer).fill(1);
  for (;;);
}
