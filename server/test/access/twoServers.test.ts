import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { signIn } from '../../src/cli/signIn';
import { createMemberAccount } from '../../src/auth/accounts';
import { memberRoom } from '../../src/platform/hub';
import { addFamily, askPostgres, CPFS, makeStorage, PASSWORD, startLive } from './install';
import { connect, nextEvent, signInNewStaff, visit } from './visitors';

// An embedded database has one server.
describe.runIf(process.env.TEST_DATABASE_URL)('two servers on one PostgreSQL', () => {
  let storage, one, other, member, agent;

  beforeAll(async () => {
    storage = await makeStorage();
    // Both migrate the empty database at once.
    [one, other] = await Promise.all([startLive(storage.settings), startLive(storage.settings)]);
    await addFamily(one.context);
    await createMemberAccount(one.context, { cpf: CPFS.holder, password: PASSWORD });
    member = await signIn(one.url, CPFS.holder, PASSWORD);
    agent = (await signInNewStaff(other, 'agent')).token;
  });
  afterAll(() => Promise.all([one.close(), other.close()]).then(storage.remove));

  async function fileRequest(server) {
    const photo = sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } });
    const body = new FormData();
    body.set('file', new Blob([await photo.png().toBuffer()], { type: 'image/png' }), 'recibo.png');
    const upload = await fetch(`${one.url}/uploads`, {
      method: 'POST',
      headers: { authorization: `Bearer ${member}` },
      body,
    });
    const filed = await server.call('POST /requests', member, {
      id: randomUUID(),
      memberId: 'holder',
      type: 'prior',
      providerName: 'Clínica Exemplo',
      providerCro: 'SP 12345',
      procedureCodes: ['81000065'],
      amountBRL: 100,
      pixKey: 'casa@example.test',
      attachmentUrls: [(await upload.json()).url],
    });
    expect(filed.status).toBe(201);
    return filed.body;
  }

  test('protocol numbers are unique across both', async () => {
    const filed = await Promise.all([one, other, one, other, one, other].map(fileRequest));
    expect(new Set(filed.map(({ protocol }) => protocol)).size).toBe(6);
  });

  test("an agent's status change on one reaches the member on the other", async () => {
    const { id, version } = await fileRequest(one);
    const changed = nextEvent(await connect(one, member), 'changed');
    const moved = await other.call(`POST /staff/requests/${id}/status`, agent, {
      version,
      status: 'in_review',
    });
    expect(moved.status).toBe(200);
    expect(await changed).toContain('requests');
  });

  test('chat crosses both ways', async () => {
    const [phone, desk] = [await connect(one, member), await connect(other, agent)];
    for (const [from, to, text] of [
      [phone, desk, 'Olá'],
      [desk, phone, 'Bom dia'],
    ]) {
      const heard = [];
      to.on('message:new', (message) => heard.push(message.text));
      await from.emitWithAck('message:send', { memberId: 'holder', text });
      await expect.poll(() => heard, { timeout: 30_000 }).toContain(text);
    }
  });

  test('login limits are shared', async () => {
    const guess = async (server) =>
      (await visit(server, 'authorize', { cpf: CPFS.stranger, password: 'x' })).status;
    for (let tries = 0; tries < 5; tries++)
      expect([await guess(one), await guess(other)]).toEqual([401, 401]);
    expect([await guess(one), await guess(other)]).toEqual([429, 429]);
  });

  test('both ride out cut connections, and apps reconnect to read what they missed', async () => {
    const phone = await connect(one, member);
    const back = nextEvent(phone, 'connect');
    await askPostgres('select pg_terminate_backend(pid) from pg_stat_activity where datname = $1', [
      storage.name,
    ]);
    await back;

    const changed = nextEvent(phone, 'changed');
    other.context.hub.announce([memberRoom('holder')], ['membership']);
    expect(await changed).toEqual(['membership']);
    const { pool } = one.context.database;
    await expect.poll(() => pool.totalCount - pool.idleCount, { timeout: 30_000 }).toBe(1);
  });

  test('a sign-out on one ends the socket on the other', async () => {
    const ended = nextEvent(await connect(one, member), 'disconnect');
    await other.call('POST /staff/members/holder/sign-out', agent);
    expect(await ended).toBe('io server disconnect');
    expect((await one.call('DELETE /session', member)).status).toBe(401);
  });

  test('a server that closes as soon as it opens lets go of the database', async () => {
    const brief = await startLive(storage.settings);
    await brief.close();
    expect(brief.context.database.pool.totalCount).toBe(0);
  });
});
