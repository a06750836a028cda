import type { ImportRow } from '@dental/domain/imports/rows';
import { dayOf } from '@dental/domain/input/dates';
import { notifyFamilies, type News } from '../../db/notifications';
import { members } from '../../db/schema/members';
import { providers } from '../../db/schema/network';
import { treatments } from '../../db/schema/treatments';
import { isAmong } from '../records';
import { checkReferences, membersAndHolders, type Loader } from './loader';

type Values = ImportRow<'treatments'>;
type Stored = typeof treatments.$inferSelect;

/** An agent, or a later export, has spoken since. */
const isOutdated = (values: Values, stored: Stored | undefined) =>
  stored !== undefined && values.updatedAt < stored.updatedAt;

function toRecord(values: Values, stored: Stored | undefined): Stored {
  if (stored && isOutdated(values, stored)) return stored;
  const { status, updatedAt } = values;
  const step = stored?.status === status ? [] : [{ status, at: updatedAt, note: null }];
  return { ...values, overruledStatus: null, history: [...(stored?.history ?? []), ...step] };
}

export const treatmentLoader = (): Loader<Values, typeof treatments> => ({
  table: treatments,
  async check(pairs, run) {
    await checkReferences(pairs, run, ['memberId', members, 'member.unknown']);
    await checkReferences(pairs, run, ['providerId', providers, 'provider.unknown']);
    const today = dayOf(run.now);
    for (const { row, values, stored } of pairs) {
      if (stored && stored.memberId !== values.memberId)
        run.faults.add(row, 'memberId', 'treatment.otherMember', values.memberId);
      // It would outrank every true change until that day.
      if (dayOf(values.updatedAt) > today) run.faults.add(row, 'updatedAt', 'date.future');
    }
  },
  toRecord,
  countedAs: ({ values, stored }) => (isOutdated(values, stored) ? 'outdated' : undefined),
  async afterSave(pairs, { db, now }) {
    const news = pairs.flatMap(({ values: { id, memberId, status }, stored }): News[] =>
      stored && stored.status !== status
        ? [{ memberId, refId: id, happening: { kind: 'treatment', status } }]
        : [],
    );
    await notifyFamilies(db, news, now);
    return membersAndHolders(
      db,
      isAmong(
        members.id,
        pairs.map(({ values }) => values.memberId),
      ),
    );
  },
  subjects: ['treatments', 'notifications'],
});
