import { and, eq, or, sql } from 'drizzle-orm';
import { only, prepared, type Db } from './database';
import { glossary } from './schema/glossary';
import { members } from './schema/members';
import { contracts, coverage } from './schema/plans';
import { isAmong } from './search';

/** A sum of the hashes of whole rows, so that neither their order nor a new column needs a thought. */
const checksumOf = (table: typeof coverage | typeof glossary) => ({
  checksum: sql<string>`coalesce(sum(hash_record_extended(${table}, 0)), 0)::text`,
});

const coverageStatement = prepared((db) =>
  db
    .select(checksumOf(coverage))
    .from(coverage)
    .where(eq(coverage.planId, sql.placeholder('planId')))
    .prepare('coverage_checksum'),
);

export const coverageChecksum = async (db: Db, planId: string) =>
  only(await coverageStatement(db).execute({ planId })).checksum;

const glossaryStatement = prepared((db) =>
  db.select(checksumOf(glossary)).from(glossary).prepare('glossary_checksum'),
);

export const glossaryChecksum = async (db: Db) => only(await glossaryStatement(db).execute()).checksum;

export type Audience = { contractIds?: string[]; planIds?: string[] };

/** Those of `memberIds` who are on one of the contracts or plans. */
export async function listInAudience(
  db: Db,
  memberIds: string[],
  { contractIds = [], planIds = [] }: Audience,
) {
  const rows = await db
    .select({ id: members.id })
    .from(members)
    .innerJoin(contracts, eq(contracts.id, members.contractId))
    .where(
      and(
        isAmong(members.id, memberIds),
        or(isAmong(contracts.id, contractIds), isAmong(contracts.planId, planIds)),
      ),
    );
  return rows.map(({ id }) => id);
}
