import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { afterAll, expect, test } from 'vitest';
import journal from '../../migrations/meta/_journal.json';
import { migrationsUpTo } from '../../src/backup/read';
import { openDatabase } from '../../src/db/open';
import { readConfig } from '../../src/platform/config';
import { blankStorage } from '../storage';
import { LIVE_SETTINGS, startLive } from './install';
import { cpfOf, signInAs } from './people';
import { signInNewStaff } from './visitors';

// Members as version 0.1.0 stored them: [id, holder, mailbox, typed in the app, gets codes after the upgrade].
const STORED = [
  ['alone', null, 'alone', false, true],
  ['typed', null, 'anything', true, false],
  ['head', null, 'home', false, true],
  ['shares', 'head', 'home', false, false],
  ['own', 'head', 'own', false, true],
  ['moved-on', null, 'elsewhere', true, false],
  ['left-on-old', 'moved-on', 'old-home', false, false],
  ['grown-up', null, 'older-home', false, false],
  ['worker', null, 'hr', false, false],
  ['colleague', null, 'HR', false, false],
];

// [beneficiary, filer], oldest first. `own` has since changed families, and `grown-up` become a holder.
const REQUESTS = [
  ['grown-up', 'moved-on'],
  ['own', 'own'],
  ['own', 'alone'],
  ['shares', 'shares'],
].map(([memberId, filedBy]) => ({ id: randomUUID(), memberId, filedBy }));

const { settings, remove } = await blankStorage();
const config = readConfig({ ...LIVE_SETTINGS, ...settings }, 'serve');
const released = await migrationsUpTo({ migration: journal.entries[5].when }, config.dataDir);
const { db, close } = await openDatabase(config, console.error, released);
await db.execute(sql`insert into plans (id, name, reimbursement_covered) values ('P', 'Pleno', true)`);
await db.execute(
  sql`insert into contracts (id, segment, plan_id, status) values ('C', 'group', 'P', 'active')`,
);
for (const [id, holderId, mailbox, isTyped] of STORED) {
  await db.execute(sql`
    insert into members (id, cpf, name, birth_date, role, holder_id, contract_id, card_number, valid_until, email, edited_fields)
    values (${id}, ${cpfOf(id)}, ${id}, '1990-01-01', ${holderId ? 'dependent' : 'holder'}, ${holderId}, 'C', ${id},
      '2099-12-31', ${`${mailbox}@example.test`}, ${isTyped ? '{email}' : '{}'}::text::text[])`);
}
for (const [index, { id, memberId, filedBy }] of REQUESTS.entries()) {
  await db.execute(sql`
    insert into requests (id, fingerprint, protocol, member_id, filed_by, type, status, provider_name, provider_cro,
      procedure_codes, teeth, amount_centavos, attachment_urls, history, due_date, created_at)
    values (${id}, '', ${String(index)}, ${memberId}, ${filedBy}, 'prior', 'submitted', 'Clínica', 'CRO-SP 12345',
      '["81000065"]', '[]', 9000, '[]', '[]', '2027-01-31', ${`2027-01-0${index + 1}T12:00:00Z`})`);
}
await close();

const server = await startLive(settings);
afterAll(() => server.close().then(remove));

test('after the upgrade, codes go only to an address that cannot be another’s', async () => {
  const { token } = await signInNewStaff(server, 'agent');
  for (const [id, , mailbox, , getsCodes] of STORED) {
    const { codeEmail } = (await server.call(`GET /staff/members/${id}`, token)).body;
    expect(codeEmail, id).toBe(getsCodes ? `${mailbox}@example.test` : null);
  }
});

test('after the upgrade, a holder sees what was filed under them and not under another', async () => {
  const head = await signInAs(server, 'head');
  const answers = await Promise.all(REQUESTS.map(({ id }) => head.call(`GET /requests/${id}`)));
  expect(answers.map(({ status }) => status)).toEqual([404, 404, 404, 200]);
});
