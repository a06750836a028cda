import { isDeepStrictEqual } from 'node:util';
import type { ImportRow } from '@dental/domain/imports/rows';
import { parseMoment } from '@dental/domain/imports/spellings';
import { dayOf } from '@dental/domain/input/dates';
import { movedTo, ownOutcomesOf } from '@dental/domain/rules/treatmentStatus';
import { membersBy, type Stored } from '../../db/imports/records';
import { notifyFamilies, type News } from '../../db/notifications';
import { memberRoom } from '../../platform/hub';
import { recountAfter } from '../../services/ratings';
import { checkReferences, valuesOf, type LoaderOf, type Run } from './loader';

type Values = ImportRow<'treatments'>;
type Treatment = Stored<'treatments'>;

/** When the row was written, if that tells whether it came before the record. A day with no time may not. */
function writtenAt({ updatedAt }: Values, stored: Treatment) {
  const isSameDay = updatedAt !== stored.updatedAt && updatedAt === parseMoment(dayOf(stored.updatedAt));
  return isSameDay ? null : updatedAt;
}

/** An agent, or a later export, has spoken since. A row with no date is old if it repeats what an agent replaced. */
function isOutdated(values: Values, stored: Treatment) {
  const at = writtenAt(values, stored);
  return at ? at < stored.updatedAt : values.status === stored.overruledStatus;
}

/** A procedure that the row lists as it is stored keeps what is known of its outcome. */
function ownOutcomesIn(values: Values, stored: Treatment | undefined) {
  const known =
    stored &&
    ownOutcomesOf(stored).filter((place) =>
      isDeepStrictEqual(stored.procedures[place], values.procedures[place]),
    );
  return ownOutcomesOf({ ...values, ownOutcomes: known });
}

function toRecord(values: Values, stored: Treatment | undefined, { now }: Run): Partial<Treatment> {
  const { updatedAt: givenAt, ...facts } = values;
  const ownOutcomes = ownOutcomesIn(values, stored);
  const stepAt = (at: string) => ({ status: values.status, at, note: null });
  if (!stored) {
    const updatedAt = givenAt ?? (values.startedAt < now ? values.startedAt : now);
    return { ...facts, ownOutcomes, updatedAt, history: [stepAt(updatedAt)] };
  }
  const at = writtenAt(values, stored);
  if (isOutdated(values, stored))
    return at ? {} : { ...facts, ...movedTo({ ...values, ownOutcomes }, stored.status) };
  const updatedAt = at ?? (isDeepStrictEqual({ ...stored, ...facts }, stored) ? stored.updatedAt : now);
  const history = stored.status === values.status ? stored.history : [...stored.history, stepAt(updatedAt)];
  return { ...facts, ownOutcomes, updatedAt, history, overruledStatus: null };
}

export const treatmentLoader = (): LoaderOf<'treatments'> => ({
  async check(pairs, run) {
    await checkReferences(pairs, run, ['memberId', 'members', 'member.unknown']);
    await checkReferences(pairs, run, ['providerId', 'providers', 'provider.unknown']);
    for (const { place, values, stored } of pairs) {
      const { memberId, updatedAt } = values;
      if (stored && memberId && stored.memberId !== memberId)
        run.faults.add(place, 'memberId', 'treatment.otherMember', memberId);
      // It would outrank every true change until that day.
      if (updatedAt && dayOf(updatedAt) > run.today) run.faults.add(place, 'updatedAt', 'date.future');
    }
  },
  toRecord,
  tally({ values, stored }, report) {
    if (stored && isOutdated(values, stored)) report.outdated = (report.outdated ?? 0) + 1;
  },
  async afterSave(saved, { db, now }) {
    const news = saved.flatMap(({ stored, changes: { status } }): News[] =>
      stored && status
        ? [{ memberId: stored.memberId, refId: stored.id, happening: { kind: 'treatment', status } }]
        : [],
    );
    await notifyFamilies(db, news, now);
    await recountAfter(
      db,
      saved.map(({ values, stored, changes }) => ({
        before: stored,
        after: { ...(stored ?? values), ...changes },
      })),
    );
    const patients = await membersBy(db, 'id', valuesOf(saved, 'memberId'));
    return patients.flatMap(({ id, holderId }) => [id, holderId ?? id]);
  },
  announce: ({ hub }, memberIds) => hub.announce(memberIds.map(memberRoom), ['treatments', 'notifications']),
});
