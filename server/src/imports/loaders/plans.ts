import type { ImportRow } from '@dental/domain/imports/rows';
import { and, inArray } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { members } from '../../db/schema/members';
import { contracts, coverage, plans } from '../../db/schema/plans';
import { isAmong } from '../records';
import { checkReferences, idsOf, membersAndHolders, type Loader } from './loader';
import { uniqueKey } from './unique';

function membersOnPlans(db: Db, planIds: string[]) {
  const theirContracts = db
    .select({ id: contracts.id })
    .from(contracts)
    .where(isAmong(contracts.planId, planIds));
  return membersAndHolders(db, inArray(members.contractId, theirContracts));
}

export const planLoader = (): Loader<ImportRow<'plans'>, typeof plans> => ({
  table: plans,
  toRecord: ({ reimbursementCapBRL, ...values }) => ({ ...values, capCentavos: reimbursementCapBRL }),
  afterSave: (pairs, { db }) => membersOnPlans(db, idsOf(pairs)),
  subjects: ['membership'],
});

export const contractLoader = (): Loader<ImportRow<'contracts'>, typeof contracts> => ({
  table: contracts,
  check: (pairs, run) => checkReferences(pairs, run, ['planId', plans, 'plan.unknown']),
  toRecord: (values) => values,
  afterSave: (pairs, { db }) => membersAndHolders(db, isAmong(members.contractId, idsOf(pairs))),
  subjects: ['membership'],
});

const procedureKey = ({ planId, procedureCode }: { planId: string; procedureCode: string }) =>
  `${procedureCode} ${planId}`;

export function coverageLoader(): Loader<ImportRow<'coverage'>, typeof coverage> {
  const claimProcedure = uniqueKey('procedureCode');
  const plansTold = new Set<string>();
  return {
    table: coverage,
    async check(pairs, run) {
      await checkReferences(pairs, run, ['planId', plans, 'plan.unknown']);
      const among = (field: 'planId' | 'procedureCode') =>
        isAmong(
          coverage[field],
          pairs.map(({ values }) => values[field]),
        );
      const listed = await run.db
        .select()
        .from(coverage)
        .where(and(among('planId'), among('procedureCode')));
      const owners = new Map(listed.map((item) => [procedureKey(item), item.id]));
      for (const { row, values } of pairs) {
        const key = procedureKey(values);
        claimProcedure(run.faults, { row, id: values.id, key, shown: values.procedureCode }, owners.get(key));
      }
    },
    toRecord: ({ referenceValueBRL, ...values }) => ({ ...values, referenceCentavos: referenceValueBRL }),
    afterSave(pairs, { db }) {
      const planIds = pairs.flatMap(({ values, stored }) => [values.planId, stored?.planId ?? values.planId]);
      return membersOnPlans(
        db,
        planIds.filter((id) => !plansTold.has(id) && plansTold.add(id)),
      );
    },
    subjects: ['membership'],
  };
}
