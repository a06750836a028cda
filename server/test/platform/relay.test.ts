import { Server } from 'socket.io';
import { expect, onTestFinished, test } from 'vitest';
import { openDatabase } from '../../src/db/open';
import { openRelay } from '../../src/platform/hub/relay';
import { isPostgres, lastingStorage } from '../faults/serverProcess';

test.runIf(isPostgres)("events of every size around NOTIFY's limit reach the other server", async () => {
  const { settings } = await lastingStorage();
  const errors = [];
  const onError = (error) => errors.push(error);
  const { pool, close } = await openDatabase({ databaseUrl: settings.DATABASE_URL }, onError);
  onTestFinished(close);
  const [one, other] = [new Server(), new Server()];
  for (const io of [one, other]) onTestFinished((await openRelay(io, pool, { onError })).close);

  const heard = new Set();
  other.on('text', (text) => heard.add(text.length));
  for (let length = 7850; length < 8050; length++) one.serverSideEmit('text', 'x'.repeat(length));
  await expect.poll(() => heard.size + errors.length, { timeout: 30_000 }).toBe(200);
  expect(errors).toEqual([]);
});
