import { pathToFileURL } from 'node:url';
import { Worker } from 'node:worker_threads';
import { Refusal } from '../refusal';

export type Job = { file: string; task: string; input: unknown };

export type Outcome = { residentBytes: number } & (
  { result: unknown } | { refusal: ConstructorParameters<typeof Refusal> }
);

// V8's own limits leave out WebAssembly and native memory, and a busy thread cannot watch itself.
const WATCHDOG = `
  const { maxBytes, parent } = require('node:worker_threads').workerData;
  setInterval(() => {
    if (process.memoryUsage.rss() > maxBytes || process.ppid !== parent) process.kill(process.pid, 'SIGKILL');
  }, 25);`;
const workerData = { maxBytes: Number(process.env.MAX_BYTES), parent: process.ppid };
new Worker(WATCHDOG, { eval: true, execArgv: [], workerData }).unref();

let isBusy = false;

// Ctrl-C and systemd signal every process of the server, which still wants the answer that it waits for.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => isBusy || process.exit());

export default async function runJob({ file, task, input }: Job): Promise<Outcome> {
  isBusy = true;
  try {
    const tasks = await import(pathToFileURL(file).href);
    const result = await tasks[task](input, (news: unknown) => process.send?.({ news }));
    return { result, residentBytes: process.memoryUsage.rss() };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    const { status, code, words, fields } = error;
    return { refusal: [status, code, words, fields], residentBytes: process.memoryUsage.rss() };
  } finally {
    isBusy = false;
  }
}
