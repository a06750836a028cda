import fs from 'node:fs';
import path from 'node:path';
import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import { migrationsUpTo } from '../../src/backup/read';
import { writeBackup } from '../../src/backup/write';
import { explain } from '../../src/cli/explain';
import { signIn } from '../../src/cli/signIn';
import { readConfig } from '../../src/platform/config';
import { filesDirOf } from '../../src/services/context';
import { openDatabase } from '../../src/db/open';
import { createMemberAccount } from '../../src/auth/accounts';
import { CPFS, LIVE_SETTINGS, PASSWORD, startLive } from '../access/install';
import { command, newInstall } from './commands';

/** The `when` of 0001_schema, the first release's last migration. */
const FIRST_RELEASE = { migration: 1799226938114 };
const REQUEST_ID = '00000000-0000-4000-8000-000000000001';

// In SQL, as the schema's code describes today's tables.
const FIRST_RELEASE_ROWS = [
  `insert into plans (id, name, reimbursement_covered) values ('P1', 'Pleno', true)`,
  `insert into contracts (id, segment, plan_id, status) values ('C1', 'individual', 'P1', 'active')`,
  `insert into members (id, cpf, name, birth_date, role, contract_id, card_number, valid_until)
   values ('M1', '${CPFS.holder}', 'Conceição', '1990-01-01', 'holder', 'C1', '0042', '2099-12-31')`,
  `insert into providers (id, type, name, specialties, city) values ('D1', 'clinic', 'Clínica', '{}', 'Ji-Paraná')`,
  `insert into requests (id, fingerprint, protocol, member_id, filed_by, type, status, provider_name, provider_cro,
     procedure_codes, teeth, amount_centavos, attachment_urls, history, due_date, created_at)
   values ('${REQUEST_ID}', '', '12345620270101000001', 'M1', 'M1', 'prior', 'submitted', 'Clínica', 'CRO-SP 12345',
     '["81000065"]', '[]', 185050, '[]', '[]', '2027-01-31', '2027-01-01')`,
];

async function openFirstRelease(settings) {
  const config = readConfig({ ...LIVE_SETTINGS, ...settings }, 'serve');
  const migrations = await migrationsUpTo(FIRST_RELEASE, config.dataDir);
  return { config, ...(await openDatabase(config, console.error, migrations)) };
}

test("the first release's database and its backup both open in this one", { timeout: 400_000 }, async () => {
  const [upgraded, restored] = [await newInstall(), await newInstall()];
  const archive = path.join(upgraded.DATA_DIR, 'old.tgz');
  const { config, db, close } = await openFirstRelease(upgraded);
  for (const rows of FIRST_RELEASE_ROWS) await db.execute(sql.raw(rows));
  const written = await writeBackup(
    { config, db, filesDir: filesDirOf(config), now: () => new Date() },
    archive,
  );
  expect(written).toMatchObject(FIRST_RELEASE);
  await close();
  await command(restored, 'restore', archive);

  for (const settings of [upgraded, restored]) {
    const server = await startLive(settings);
    onTestFinished(server.close);
    await createMemberAccount(server.context, { cpf: CPFS.holder, password: PASSWORD });
    const token = await signIn(server.url, CPFS.holder, PASSWORD);
    expect((await server.call('GET /members/M1/requests', token)).body.items).toMatchObject([
      { id: REQUEST_ID, amountBRL: 1850.5, status: 'submitted' },
    ]);
    expect((await server.call('GET /providers?city=Ji-Parana', token)).body.items).toMatchObject([
      { id: 'D1' },
    ]);
  }
});

test("a failed migration gives the database's own words", async () => {
  const config = readConfig({ ...LIVE_SETTINGS, ...(await newInstall()) }, 'serve');
  const migrations = await migrationsUpTo(FIRST_RELEASE, config.dataDir);
  fs.writeFileSync(path.join(migrations, '0001_schema.sql'), 'select * from nowhere');
  expect(await openDatabase(config, () => undefined, migrations).catch(explain)).toBe(
    'The database failed: relation "nowhere" does not exist',
  );
});
