import fs from 'node:fs';
import path from 'node:path';
import { sql } from 'drizzle-orm';
import pg from 'pg';
import { describe, expect, onTestFinished, test } from 'vitest';
import { signIn } from '../../src/cli/signIn';
import { createMemberAccount } from '../../src/auth/accounts';
import { addFamily, CPFS, PASSWORD, startLive } from '../access/install';
import { connect, nextEvent, signInNewStaff } from '../access/visitors';
import { command, newInstall } from '../operating/commands';

const cpf = CPFS.holder;

async function serveOneMember() {
  const settings = await newInstall();
  const server = await startLive(settings);
  onTestFinished(server.close);
  await addFamily(server.context);
  await createMemberAccount(server.context, { cpf, password: PASSWORD });
  const token = await signIn(server.url, cpf, PASSWORD);

  function importLines(kind, ...lines) {
    const file = path.join(settings.DATA_DIR, 'import.csv');
    fs.writeFileSync(file, lines.join('\n'));
    return command(settings, 'import', kind, file);
  }
  const readCard = async () => (await server.call('POST /session/match', token, { cpf })).body;
  const admin = await signInNewStaff(server, 'admin');
  const readLast = async () => (await server.call('GET /staff/imports/last', admin.token)).body;
  return {
    settings,
    readLast,
    db: server.context.db,
    phone: await connect(server, token),
    importLines,
    readCard,
  };
}

// The embedded database takes no command while its server runs.
describe.runIf(process.env.TEST_DATABASE_URL)("a command's import beside a running server", () => {
  test('a suspension reaches an open app', async () => {
    const { phone, importLines, readCard } = await serveOneMember();
    const changed = nextEvent(phone, 'changed');
    await importLines('contracts', 'id;segmento;plano;situação', 'contract;individual;plan;suspenso');
    expect(await changed).toEqual(['membership']);
    expect((await readCard()).contract.status).toBe('suspended');
  });

  test('a member whose row is being saved reads their card and writes to support', async () => {
    const { settings, db, phone, importLines, readCard, readLast } = await serveOneMember();
    const isHeld = async () =>
      (
        await db.execute(
          sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
        )
      ).rowCount;
    // A write would change the first, and a lock the second.
    const unchangedRowVersion = async () =>
      (await db.execute(sql`select xmin, xmax from members where id = 'noAddress'`)).rows;
    const before = await unchangedRowVersion();
    // A link of its own: the server's would end a transaction that idles while the command starts.
    const blocker = new pg.Client(settings.DATABASE_URL);
    await blocker.connect();
    onTestFinished(() => blocker.end());
    // Holders are saved first, so this stops the import between the holder's row and the commit.
    await blocker.query(`begin; select from members where id = 'ownAddress' for no key update`);
    const importing = importLines(
      'members',
      'id;cpf;name;birthDate;role;holderId;contractId;cardNumber;validUntil',
      `holder;${cpf};Novo Nome;01/01/1990;titular;;contract;1;31/12/2099`,
      `ownAddress;${CPFS.ownAddress};Outro Nome;01/01/1990;dependente;holder;contract;2;31/12/2099`,
      `noAddress;${CPFS.noAddress};Conceição noAddress;01/01/1990;dependente;holder;contract;9${CPFS.noAddress};31/12/2099`,
    );
    await expect.poll(isHeld, { timeout: 100_000 }).toBe(1);
    expect((await readCard()).member.name).toBe('Conceição holder');
    expect(await readLast()).toMatchObject({ fileName: 'import.csv', isRunning: true, report: null });
    const echo = nextEvent(phone, 'message:new');
    await phone.emitWithAck('message:send', { memberId: 'holder', text: 'Olá' });
    expect(await echo).toMatchObject({ text: 'Olá' });
    await blocker.query('commit');
    await importing;
    expect((await readCard()).member.name).toBe('Novo Nome');
    expect(await readLast()).toMatchObject({ isRunning: false, report: { updated: 2, unchanged: 1 } });
    expect(await unchangedRowVersion()).toEqual(before);
  });
});
