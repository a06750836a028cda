import fs from 'node:fs';
import path from 'node:path';
import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import { migrationsUpTo } from '../../src/backup/read';
import { writeBackup } from '../../src/backup/write';
import { explain } from '../../src/cli/explain';
import { signIn } from '../../src/cli/signIn';
import { readConfig } from '../../src/platform/config';
import { payBatch } from '../../src/services/requests/batches';
import { openDatabase } from '../../src/db/open';
import { createMemberAccount } from '../../src/auth/accounts';
import { CPFS, LIVE_SETTINGS, PASSWORD, startLive } from '../access/install';
import { blankStorage } from '../storage';
import { command, newInstall } from './commands';

/** The `when` of 0001_schema, the first release's last migration. */
const FIRST_RELEASE = { migration: 1799226938114 };
const REQUEST_ID = '00000000-0000-4000-8000-000000000001';

const BATCHED = {
  id: '2d677c91-6aae-4df7-acb7-dd3c402f5d78',
  memberId: 'marina',
  type: 'refund',
  providerName: 'Ana',
  providerCro: 'CRO-SP 1',
  procedureCodes: ['81000030', '85200158', '85400114'],
  teeth: [46],
  serviceDate: '2027-01-04',
  amountBRL: 750,
  bank: { code: '001', branch: '12', account: '34-5' },
  attachmentUrls: ['/uploads/201579e9-bd09-47b7-9e92-176a804f0320.pdf'],
};
/** What version 0.1 stored for `BATCHED`. */
const FINGERPRINT = 'cGK8IwVQbj_ItaQltmp1G0m3mTIfhuqiYTt3Km51_r8';

// In SQL, as the schema's code describes today's tables.
const FIRST_RELEASE_ROWS = [
  `insert into plans (id, name, reimbursement_covered) values ('P1', 'Pleno', true)`,
  `insert into contracts (id, segment, plan_id, status) values ('C1', 'individual', 'P1', 'active')`,
  `insert into members (id, cpf, name, birth_date, role, contract_id, card_number, valid_until)
   values ('marina', '${CPFS.holder}', 'Conceição', '1990-01-01', 'holder', 'C1', '0042', '2099-12-31')`,
  `insert into providers (id, type, name, specialties, city) values ('D1', 'clinic', 'Clínica', '{}', 'Ji-Paraná')`,
  `insert into requests (id, fingerprint, protocol, member_id, filed_by, type, status, provider_name, provider_cro,
     procedure_codes, teeth, amount_centavos, attachment_urls, history, due_date, created_at)
   values ('${REQUEST_ID}', '', '12345620270101000001', 'marina', 'marina', 'prior', 'submitted', 'Clínica', 'CRO-SP 12345',
     '["81000065"]', '[]', 185050, '[]', '[]', '2027-01-31', '2027-01-01')`,
  `insert into coverage (id, plan_id, procedure_code, name, category, waiting_days, reimbursable, reference_centavos)
   values ('V1', 'P1', '85100196', 'Restauração', 'Dentística', 0, true, 18000)`,
  `insert into treatments (id, member_id, provider_id, procedures, status, history, started_at, updated_at)
   values ('T1', 'marina', 'D1', '[]', 'cancelled',
     '[{"status": "authorized", "at": "2026-01-01T03:00:00Z"}, {"status": "cancelled", "at": "2026-02-01T12:00:00Z"}]',
     '2026-01-01T03:00:00Z', '2026-02-01T12:00:00Z')`,
  `insert into audit (at, staff_id, staff_name, action, target)
   values ('2026-02-01T12:00:00Z', 'bia', 'Bia', 'treatment.status', 'T1')`,
  `insert into batches (number, created_at) values (1, '2027-01-06')`,
  `insert into requests (id, fingerprint, protocol, member_id, filed_by, type, status, provider_name, provider_cro,
     procedure_codes, teeth, service_date, amount_centavos, approved_centavos, bank, pix_key, batch_number,
     attachment_urls, history, due_date, created_at)
   values (gen_random_uuid(), '', '12345620270102000002', 'marina', 'marina', 'refund', 'paid', 'Ana', 'CRO-SP 1',
     '["85100196"]', '[16, 26, 36]', '2027-01-02', 75000, 18001, 'null', 'a@example.test', null,
     '[]', '[{"status": "paid", "at": "2027-01-03T12:00:00.000Z", "note": null, "actor": "agent", "actorName": "Bia"}]',
     '2027-02-01', '2027-01-02'),
   ('${BATCHED.id}', '${FINGERPRINT}', '12345620270105000003', 'marina', 'marina', 'refund', 'approved', 'Ana', 'CRO-SP 1',
     '${JSON.stringify(BATCHED.procedureCodes)}', '[46]', '2027-01-04', 75000, 60000, '${JSON.stringify(BATCHED.bank)}', null, 1,
     '[]', '[]', '2027-02-04', '2027-01-05')`,
];

async function openFirstRelease(settings) {
  const config = readConfig({ ...LIVE_SETTINGS, ...settings }, 'serve');
  const migrations = await migrationsUpTo(FIRST_RELEASE, config.dataDir);
  return { config, ...(await openDatabase(config, console.error, migrations)) };
}

test("the first release's database and its backup both open in this one", { timeout: 400_000 }, async () => {
  const [upgraded, restored] = [await newInstall({ from: blankStorage }), await newInstall()];
  const archive = path.join(upgraded.DATA_DIR, 'old.tgz');
  const { config, ...database } = await openFirstRelease(upgraded);
  for (const rows of FIRST_RELEASE_ROWS) await database.db.execute(sql.raw(rows));
  const { manifest } = await writeBackup(database, config, archive, { skipDamagedFiles: false });
  expect(manifest).toMatchObject(FIRST_RELEASE);
  await database.close();
  await command(restored, 'restore', archive);

  for (const settings of [upgraded, restored]) {
    const server = await startLive(settings);
    onTestFinished(server.close);
    expect((await server.context.db.execute(sql`select overruled_status from treatments`)).rows).toEqual([
      { overruled_status: 'authorized' },
    ]);
    await createMemberAccount(server.context, { cpf: CPFS.holder, password: PASSWORD });
    const token = await signIn(server.url, CPFS.holder, PASSWORD);
    expect((await server.call('GET /members/marina/requests', token)).body.items).toMatchObject([
      { paymentState: 'batched', lines: [null, 46, 46].map((tooth) => ({ tooth, approvedBRL: 200 })) },
      {
        paymentState: 'paid',
        lines: [{ name: 'Restauração', tooth: 16, approvedBRL: 60 }, { approvedBRL: 60.01 }, { tooth: 36 }],
      },
      { id: REQUEST_ID, amountBRL: 1850.5, status: 'submitted', paymentState: null },
    ]);
    expect((await server.call('POST /requests', token, BATCHED)).status).toBe(200);
    expect((await server.call('GET /payouts', token)).body.suggested.pixKey).toBe('a@example.test');
    expect(await payBatch(server.context, { id: 'S1', name: 'Bia' }, 1)).toMatchObject({
      count: 1,
      totalBRL: 600,
    });
    expect((await server.call(`GET /requests/${BATCHED.id}`, token)).body.status).toBe('paid');
    expect((await server.call('GET /providers?city=Ji-Parana', token)).body.items).toMatchObject([
      { id: 'D1' },
    ]);
  }
});

test("a failed migration gives the database's own words", async () => {
  const config = readConfig({ ...LIVE_SETTINGS, ...(await newInstall({ from: blankStorage })) }, 'serve');
  const migrations = await migrationsUpTo(FIRST_RELEASE, config.dataDir);
  fs.writeFileSync(path.join(migrations, '0001_schema.sql'), 'select * from nowhere');
  expect(await openDatabase(config, () => undefined, migrations).catch(explain)).toBe(
    'The database failed: relation "nowhere" does not exist',
  );
});
