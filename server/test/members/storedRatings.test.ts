import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import journal from '../../migrations/meta/_journal.json';
import { migrationsUpTo } from '../../src/backup/read';
import { findProvider } from '../../src/db/network/providers';
import { openDatabase } from '../../src/db/open';
import { readConfig } from '../../src/platform/config';
import { blankStorage } from '../storage';

const STORED_BY_0_1 = [
  sql`insert into plans (id, name, reimbursement_covered) values ('P', 'Pleno', true)`,
  sql`insert into contracts (id, segment, plan_id, status) values ('C', 'group', 'P', 'active')`,
  sql`insert into members (id, cpf, name, birth_date, role, contract_id, card_number, valid_until)
    select id, id, id, '1990-01-01', 'holder', 'C', id, '2099-12-31' from unnest('{ana,bia}'::text[]) id`,
  sql`insert into providers (id, type, name, specialties, rating_avg, rating_count)
    values ('both', 'clinic', 'A', '{}', 3, 2), ('one', 'clinic', 'B', '{}', 2, 1)`,
  sql`insert into treatments (id, member_id, provider_id, status, procedures, history, started_at, updated_at)
    select *, '[]', '[]', now(), now() from (values
      ('1', 'ana', 'both', 'completed'), ('2', 'bia', 'both', 'cancelled'), ('3', 'ana', 'one', 'cancelled')) care`,
  sql`insert into ratings (member_id, provider_id, stars, created_at)
    values ('ana', 'both', 5, now()), ('bia', 'both', 1, now()), ('ana', 'one', 2, now())`,
];

test('the upgrade takes the ratings of cancelled treatments out of the stored means', async () => {
  const { settings, remove } = await blankStorage();
  const config = readConfig(settings, 'demo');
  const released = await migrationsUpTo({ migration: journal.entries[5].when }, config.dataDir);
  const old = await openDatabase(config, console.error, released);
  for (const statement of STORED_BY_0_1) await old.db.execute(statement);
  await old.close();

  const { db, close } = await openDatabase(config, console.error);
  onTestFinished(() => close().then(remove));
  expect(await findProvider(db, 'both')).toMatchObject({ ratingAvg: 5, ratingCount: 1 });
  expect(await findProvider(db, 'one')).toMatchObject({ ratingAvg: 0, ratingCount: 0 });
});
