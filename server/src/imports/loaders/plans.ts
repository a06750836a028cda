import type { ImportRow } from '@dental/domain/imports/rows';
import { and } from 'drizzle-orm';
import { contracts, coverage, plans } from '../../db/schema/plans';
import { isAmong } from '../records';
import { checkReferences, type Loader } from './loader';
import { uniqueKey } from './unique';

/** One of these rows may concern a million members, of whom few have the app open. */
const TELLS_EVERY_APP = { subjects: ['membership' as const], concernsEveryone: true };

export const planLoader = (): Loader<ImportRow<'plans'>, typeof plans> => ({
  table: plans,
  toRecord: ({ reimbursementCapBRL, ...values }) => ({ ...values, capCentavos: reimbursementCapBRL }),
  ...TELLS_EVERY_APP,
});

export const contractLoader = (): Loader<ImportRow<'contracts'>, typeof contracts> => ({
  table: contracts,
  check: (pairs, run) => checkReferences(pairs, run, ['planId', plans, 'plan.unknown']),
  toRecord: (values) => values,
  ...TELLS_EVERY_APP,
});

const procedureKey = ({ planId, procedureCode }: { planId: string; procedureCode: string }) =>
  `${procedureCode} ${planId}`;

export function coverageLoader(): Loader<ImportRow<'coverage'>, typeof coverage> {
  const claimProcedure = uniqueKey('procedureCode');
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
    ...TELLS_EVERY_APP,
  };
}
