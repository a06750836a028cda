import { movedWithTreatment } from '@dental/domain/rules/treatmentStatus';
import type { TreatmentChange } from '@dental/domain/wire/treatments';
import type { Staff } from '../platform/callers';
import type { Context } from './context';
import { recordAudit } from '../db/audit';
import { findMemberFile } from '../db/members';
import { notifyFamilies } from '../db/notifications';
import { findTreatment, listTreatments, lockTreatment, updateTreatment } from '../db/treatments';
import { EVERYONE, type Scope } from '../db/visibility';
import { found } from '../platform/refusal';
import { memberRoom } from '../platform/hub';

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

/** Any status may follow any other, so that a slip can be mended. The same status again changes nothing. */
export async function changeTreatment(
  { db, hub, now }: Context,
  staff: Staff,
  id: string,
  { status, note }: TreatmentChange,
) {
  const at = now();
  const updatedAt = at.toISOString();
  const readers = await db.transaction(async (tx) => {
    const { memberId, ...before } = found(await lockTreatment(tx, id));
    if (before.status === status) return [];
    await updateTreatment(tx, id, {
      status,
      updatedAt,
      overruledStatus: before.overruledStatus ?? before.status,
      procedures: movedWithTreatment(before, status),
      history: [...before.history, { status, at: updatedAt, note: note ?? null }],
    });
    const details = { statusBefore: before.status, status, note };
    await recordAudit(tx, staff, at, { action: 'treatment.status', memberId, target: id, details });
    return notifyFamilies(tx, [{ memberId, refId: id, happening: { kind: 'treatment', status } }], updatedAt);
  });
  hub.announce(readers.map(memberRoom), ['treatments', 'notifications']);
  return found(await findTreatment(db, EVERYONE, id));
}
