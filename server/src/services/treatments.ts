import { movedTo } from '@dental/domain/rules/treatmentStatus';
import type { TreatmentChange } from '@dental/domain/wire/treatments';
import type { Staff } from '../platform/callers';
import type { Context } from './context';
import { recordAudit } from '../db/audit';
import { findMemberFile } from '../db/members';
import { notifyFamilies } from '../db/notifications';
import { findTreatment, listTreatments, lockTreatment, updateTreatment, versionOf } from '../db/treatments';
import { EVERYONE, type Scope } from '../db/visibility';
import { found, refusal } from '../platform/refusal';
import { memberRoom } from '../platform/hub';
import { recountAfter } from './ratings';

const changedMeanwhile = refusal(
  409,
  'stale_version',
  'O tratamento mudou desde que você o abriu. Confira-o de novo.',
  'The treatment has changed since you opened it. Check it again.',
);

const noteWithoutChange = refusal(
  409,
  'same_status',
  'O tratamento já tem este status, e uma observação só é salva com uma mudança.',
  'The treatment already has this status, and a note is saved only with a change.',
);

export async function historyPage({ db }: Context, scope: Scope, memberId: string, cursor?: string) {
  found(await findMemberFile(db, scope, memberId));
  return listTreatments(db, scope, memberId, cursor);
}

export async function staffHistoryPage(context: Context, staff: Staff, memberId: string, cursor?: string) {
  const page = await historyPage(context, EVERYONE, memberId, cursor);
  await recordAudit(context.db, staff, context.now(), { action: 'treatment.view', memberId });
  return page;
}

export const readTreatment = async ({ db }: Context, viewer: string, id: string) =>
  found(await findTreatment(db, viewer, id));

/** Any status may follow any other, so that a slip can be mended. The same change again changes nothing. */
export async function changeTreatment(
  { db, hub, now }: Context,
  staff: Staff,
  id: string,
  { status, note, version }: TreatmentChange,
) {
  const at = now();
  const updatedAt = at.toISOString();
  const readers = await db.transaction(async (tx) => {
    const before = found(await lockTreatment(tx, id));
    const { memberId, history } = before;
    if (before.status === status && (!note || note === history.at(-1)?.note)) return [];
    if (version !== undefined && version !== versionOf(before)) throw changedMeanwhile();
    if (before.status === status) throw noteWithoutChange();

    const imported = before.overruledStatus ?? before.status;
    await updateTreatment(tx, id, {
      ...movedTo(before, status),
      updatedAt,
      overruledStatus: imported === status ? null : imported,
      history: [...history, { status, at: updatedAt, note: note ?? null }],
    });
    await recountAfter(tx, [{ before, after: { ...before, status } }]);
    const details = { statusBefore: before.status, status, note };
    await recordAudit(tx, staff, at, { action: 'treatment.status', memberId, target: id, details });
    return notifyFamilies(tx, [{ memberId, refId: id, happening: { kind: 'treatment', status } }], updatedAt);
  });
  hub.announce(readers.map(memberRoom), ['treatments', 'notifications']);
  return found(await findTreatment(db, EVERYONE, id));
}
