import { coverageAmong } from '../../db/imports/records';
import { announceToPlans } from '../../services/changes/audience';
import { checkReferences, valuesOf, type LoaderOf } from './loader';
import { uniqueKey } from './unique';

export const planLoader = (): LoaderOf<'plans'> => ({
  toRecord: ({ reimbursementCapBRL, ...values }) => ({ ...values, capCentavos: reimbursementCapBRL }),
  columnOf: { capCentavos: 'reimbursementCapBRL' },
  afterSave: async (changes) => valuesOf(changes, 'id'),
  announce: (context, planIds) => announceToPlans(context, { planIds }),
});

export const contractLoader = (): LoaderOf<'contracts'> => ({
  check: (pairs, run) => checkReferences(pairs, run, ['planId', 'plans', 'plan.unknown']),
  toRecord: (values) => values,
  afterSave: async (changes) => valuesOf(changes, 'id'),
  announce: (context, contractIds) => announceToPlans(context, { contractIds }),
});

const procedureKey = (planId: string, procedureCode: string) => `${procedureCode} ${planId}`;

export function coverageLoader(): LoaderOf<'coverage'> {
  const claimProcedure = uniqueKey('procedureCode');
  return {
    async check(pairs, run) {
      await checkReferences(pairs, run, ['planId', 'plans', 'plan.unknown']);
      const listed = await coverageAmong(run.db, valuesOf(pairs, 'planId'), valuesOf(pairs, 'procedureCode'));
      const owners = new Map(
        listed.map(({ id, planId, procedureCode }) => [procedureKey(planId, procedureCode), id]),
      );
      for (const { place, values } of pairs) {
        const { id, planId, procedureCode } = values;
        if (!planId || !procedureCode) continue;
        const key = procedureKey(planId, procedureCode);
        claimProcedure(run.faults, { place, id, key, shown: procedureCode }, owners.get(key));
      }
    },
    toRecord: ({ referenceValueBRL, ...values }, stored) => ({
      ...values,
      referenceCentavos: referenceValueBRL,
      active: values.active ?? stored?.active ?? true,
    }),
    columnOf: { referenceCentavos: 'referenceValueBRL' },
    afterSave: async (changes) =>
      changes.flatMap(({ values, stored = values }) => [values.planId, stored.planId]),
    announce: (context, planIds) => announceToPlans(context, { planIds }),
  };
}
