import { once } from 'node:events';
import fs from 'node:fs';
import net from 'node:net';
import { sql } from 'drizzle-orm';
import pg from 'pg';
import { io } from 'socket.io-client';
import { describe, test, vi } from 'vitest';
import { startPgBouncer } from '../../../scripts/lib/pgbouncer.mjs';
import { withAdvisoryLock } from '../../src/db/advisoryLock';
import { connectDatabase } from '../../src/db/open';
import { DEMO_LOGINS } from '../../src/demo/logins';
import { nextEvent } from '../access/visitors';
import { startProxy } from './proxy';
import { demoStorage, isPostgres, lastingStorage, runningDemo } from './serverProcess';

// These wait out the real limits, so all run at once.
vi.setConfig({ maxConcurrency: 20, testTimeout: 240_000 });

const PATIENTLY = { timeout: 90_000, interval: 250 };

const cardOf = async (server, name) =>
  (await server[name].call('POST /session/match', { cpf: DEMO_LOGINS[name].login })).status;

async function behindProxy(context) {
  const storage = await demoStorage(context);
  const line = await startProxy(storage.settings.DATABASE_URL, context);
  return { storage, line, server: await runningDemo(storage, context, { DATABASE_URL: line.url }) };
}

async function socketTo({ url }, token, { onTestFinished }) {
  const socket = io(url, {
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
    reconnectionDelay: 50,
  });
  onTestFinished(() => void socket.close());
  await nextEvent(socket, 'connect');
  return socket;
}

async function chatReaches(phone, desk) {
  const heard = nextEvent(phone, 'message:new');
  await desk.emitWithAck('message:send', { memberId: 'marina', text: 'Bom dia' });
  return (await heard).text === 'Bom dia';
}

async function databaseBehindProxy(context) {
  const { settings } = await lastingStorage(context);
  const line = await startProxy(settings.DATABASE_URL, context);
  const database = await connectDatabase({ databaseUrl: line.url }, () => undefined);
  context.onTestFinished(database.close);
  return { line, database };
}

describe.concurrent('every wait has an end', () => {
  const onPostgres = test.runIf(isPostgres);

  onPostgres('a silent database fails calls, and its return needs no restart', async (context) => {
    const { line, server } = await behindProxy(context);
    const cards = () => Promise.all(Array.from({ length: 30 }, () => cardOf(server, 'holder')));
    await cards();
    line.freezesAt = () => true;
    const [statuses, health] = await Promise.all([cards(), server.holder.call('GET /health')]);
    context.expect(new Set([...statuses, health.status])).toEqual(new Set([500]));
    line.freezesAt = () => false;
    await context.expect
      .poll(async () => new Set(await cards()), { timeout: 30_000 })
      .toEqual(new Set([200]));
    context.expect((await server.holder.file()).status).toBe(201);
  });

  onPostgres('SIGTERM ends a server whose database is silent', async (context) => {
    const { line, server } = await behindProxy(context);
    line.freezesAt = () => true;
    server.holder.call('GET /health').catch(() => undefined);
    await context.expect.poll(() => line.frozen, PATIENTLY).toBeGreaterThan(0);
    server.signal('SIGTERM');
    await context.expect.poll(server.isRunning, { timeout: 30_000 }).toBe(false);
  });

  onPostgres("a link frozen under one member's upload holds up nobody else's", async (context) => {
    const { line, server } = await behindProxy(context);
    line.freezesAt = (chunk) => !line.frozen && chunk.includes('insert into "uploads"');
    const stuck = server.holder.upload();
    await context.expect.poll(() => line.frozen, PATIENTLY).toBe(1);
    context.expect((await Promise.race([stuck, server.otherHolder.upload()])).status).toBe(201);
    context.expect((await stuck).status).toBe(500);
    context.expect((await server.holder.upload()).status).toBe(201);
  });

  onPostgres(
    'a frozen LISTEN link is replaced, and apps reconnect to read what they missed',
    async (context) => {
      const { storage, line, server } = await behindProxy(context);
      const desk = await socketTo(await runningDemo(storage, context), storage.tokens.agent, context);
      const phone = await socketTo(server, storage.tokens.holder, context);
      // Only the link that listens is sent the channel's name.
      line.freezesAt = (chunk, way) => !line.frozen && way === 'reply' && chunk.includes('socket.io#');
      await nextEvent(phone, 'connect');
      context.expect(await chatReaches(phone, desk)).toBe(true);
    },
  );

  onPostgres("a lock on one member's row is that member's trouble alone", async (context) => {
    const storage = await demoStorage(context);
    const server = await runningDemo(storage, context);
    const save = (change) => server.holder.call('PATCH /members/marina', change);
    await save({ pushToken: 'token' });
    const outsider = new pg.Client(storage.settings.DATABASE_URL);
    await outsider.connect();
    context.onTestFinished(() => outsider.end());
    await outsider.query("begin; update members set name = name where id = 'marina'");

    let answered = 0;
    const saves = Array.from({ length: 30 }, (_, number) =>
      save({ number: `${number}-A` }).finally(() => answered++),
    );
    context.expect(await Promise.race(saves)).toMatchObject({ status: 503, body: { code: 'busy' } });
    context.expect([await cardOf(server, 'holder'), await cardOf(server, 'otherHolder')]).toEqual([200, 200]);
    context.expect((await server.dependent.call('PATCH /members/rafael', { number: '7' })).status).toBe(200);
    context.expect(answered).toBeLessThan(10);

    await outsider.query('rollback');
    context.expect((await Promise.all(saves)).map(({ status }) => status)).toContain(200);
    await outsider.query("begin; update members set name = name where id = 'marina'");
    context.expect((await save({ pushToken: 'token' })).status).toBe(200);
  });

  onPostgres('a statement and an idle transaction are ended', async (context) => {
    const { db } = (await databaseBehindProxy(context)).database;
    const lock = sql`select pg_try_advisory_xact_lock(1) as taken`;
    const isFree = async () => (await db.execute(lock)).rows[0].taken;
    const idle = db.transaction(async (tx) => {
      await tx.execute(lock);
      await context.expect.poll(isFree, PATIENTLY).toBe(true);
    });
    await Promise.all([
      context
        .expect(db.execute(sql`select pg_sleep(100)`))
        .rejects.toMatchObject({ cause: { code: '57014' } }),
      context.expect(idle).rejects.toThrow('rollback'),
    ]);
  });

  onPostgres('long work outlasts those limits, and so does the wait for its lock', async (context) => {
    const { database } = await databaseBehindProxy(context);
    const order = [];
    let second;
    await withAdvisoryLock(database, 'work', async (db) => {
      second = withAdvisoryLock(database, 'work', async () => order.push('second'));
      await db.execute(sql`select pg_sleep(32)`);
      order.push('first');
    });
    await second;
    context.expect(order).toEqual(['first', 'second']);
  });

  onPostgres('long work on a frozen link fails, and its lock is freed', async (context) => {
    const { line, database } = await databaseBehindProxy(context);
    line.freezesAt = (chunk, way) => way === 'reply' && chunk.includes('never heard');
    const work = (text) => withAdvisoryLock(database, 'work', (db) => db.execute(sql`select ${text}::text`));
    await context.expect(work('never heard')).rejects.toMatchObject({ cause: { code: 'ETIMEDOUT' } });
    context.expect((await work('heard')).rowCount).toBe(1);
  });

  onPostgres('two servers work through PgBouncer in session mode', async (context) => {
    const storage = await demoStorage(context);
    const pooler = await startPgBouncer(storage.settings.DATABASE_URL);
    if (!pooler) return context.skip('PgBouncer is not installed');
    context.onTestFinished(pooler.stop);
    const start = () => runningDemo(storage, context, { DATABASE_URL: pooler.url });
    const [one, other] = await Promise.all([start(), start()]);
    context.expect((await one.holder.file()).status).toBe(201);
    const phone = await socketTo(one, storage.tokens.holder, context);
    context.expect(await chatReaches(phone, await socketTo(other, storage.tokens.agent, context))).toBe(true);
    await one.stop();
  });

  test('uploads that are dropped or stall hold little, and leave nothing', async (context) => {
    const storage = await demoStorage(context);
    const server = await runningDemo(storage, context);
    const held = () =>
      fs.readdirSync(storage.settings.DATA_DIR).filter((name) => name.startsWith('scratch')).length;
    async function beginUpload() {
      const socket = net.connect(new URL(server.url).port, '127.0.0.1').on('error', () => undefined);
      context.onTestFinished(() => void socket.destroy());
      const lines = [
        'POST /uploads HTTP/1.1',
        'host: localhost',
        `authorization: Bearer ${storage.tokens.holder}`,
        'content-type: multipart/form-data; boundary=b',
        'content-length: 9000000\r\n',
        '--b',
        'content-disposition: form-data; name="file"; filename="a.pdf"\r\n',
        'x'.repeat(5000),
      ];
      await new Promise((resolve) => socket.write(lines.join('\r\n'), resolve));
      return socket.resume();
    }

    for (let drops = 0; drops < 60; drops++) (await beginUpload()).destroy();
    context.expect((await server.holder.upload()).status).toBe(201);
    await context.expect.poll(held, { timeout: 20_000 }).toBe(0);

    const stalled = await Promise.all(Array.from({ length: 20 }, beginUpload));
    await context.expect.poll(held, PATIENTLY).toBe(5);
    context.expect((await server.otherHolder.upload()).status).toBe(201);
    context.expect(held()).toBe(5);
    await Promise.race(stalled.map((socket) => once(socket, 'close')));
    for (const socket of stalled) socket.destroy();
    await context.expect.poll(held, { timeout: 20_000 }).toBe(0);
    await server.stop();
  });
});
