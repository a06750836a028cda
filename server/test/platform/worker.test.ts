import { test } from 'vitest';
import { Refusal } from '../../src/platform/refusal';
import { defineWorker, OverLimit } from '../../src/platform/worker';

const trialWorker = (limits = {}) =>
  defineWorker('../test/platform/trial.worker', { seconds: 60, megabytes: 400, ...limits });

function isAlive(pid) {
  try {
    return process.kill(pid, 0);
  } catch {
    return false;
  }
}

test.concurrent('results, news, refusals and faults cross from the other process', async ({ expect }) => {
  const run = trialWorker();
  const { input, pid, settings } = await run('ana', 'echo', Buffer.from('olá'));
  expect(input).toEqual(new TextEncoder().encode('olá'));
  expect(pid).not.toBe(process.pid);
  expect(settings).not.toContain('PATH');

  const news = [];
  await run('ana', 'count', 3, (step) => news.push(step));
  expect(news).toEqual([1, 2, 3]);

  const refusal = await run('ana', 'refuse').catch((error) => error);
  expect(refusal).toBeInstanceOf(Refusal);
  expect(refusal.body('en').fields).toHaveProperty('file');
  const fault = await run('ana', 'fail').catch((error) => error);
  expect(fault).toBeInstanceOf(Error);
  expect(fault).toMatchObject({ code: 'ENOSPC', message: 'No room' });
});

test.concurrent("one caller's pile does not hold up another", async ({ expect }) => {
  const run = trialWorker();
  const order = [];
  const callers = ['ana', 'ana', 'ana', 'ana', 'bia', 'bia'];
  await Promise.all(callers.map((caller) => run(caller, 'echo').then(() => order.push(caller))));
  expect(order).toEqual(['ana', 'bia', 'ana', 'bia', 'ana', 'ana']);
});

test.concurrent('a job is ended at its time limit', async ({ expect }) => {
  let pid;
  const spinning = trialWorker({ seconds: 8 })('ana', 'spin', null, (news) => (pid = news));
  await expect(spinning).rejects.toEqual(new OverLimit('time'));
  await expect.poll(() => isAlive(pid), { timeout: 30_000 }).toBe(false);
});

test.concurrent("WebAssembly's memory counts, and the next job gets a new process", async ({ expect }) => {
  const run = trialWorker();
  const [greedy, next] = [run('ana', 'fillWebAssembly'), run('bia', 'echo', 1)];
  await expect(greedy).rejects.toEqual(new OverLimit('memory'));
  expect((await next).input).toBe(1);
});

test.concurrent('an idle process goes away, and another starts when needed', async ({ expect }) => {
  const run = trialWorker({ idleSeconds: 0.1 });
  const { pid } = await run('ana', 'echo');
  await expect.poll(() => isAlive(pid), { timeout: 30_000 }).toBe(false);
  expect((await run('ana', 'echo')).pid).not.toBe(pid);
});
