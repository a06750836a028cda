import { createHash } from 'node:crypto';
import type { StaffAction, StaffNote } from '@dental/domain/wire/staffRequests';
import { recordAudit } from '../../db/audit';
import { only, type Db } from '../../db/database';
import { recordEvent, type Changes } from '../../db/requests/events';
import { lockRequest, toRequest, type RequestRow } from '../../db/requests/read';
import type { StoredEvent } from '../../db/schema/requests';
import { EVERYONE, type Scope } from '../../db/visibility';
import type { Staff } from '../../platform/callers';
import { found } from '../../platform/refusal';
import type { Context } from '../context';
import { announceRequests } from './announce';
import { staleVersion } from './refusals';

// The frame of every change to a filed request.

type Outcome = { rows: RequestRow[]; readers: string[] };

/** What an event says, without who made it and when. */
export type EventDetails = Partial<StoredEvent> & Pick<StoredEvent, 'status'>;

export const hashOf = (content: object) =>
  createHash('sha256').update(JSON.stringify(content)).digest('base64url');

/** For what was done before, its reply perhaps lost. */
export const unchanged = (request: RequestRow): Outcome => ({ rows: [request], readers: [] });

/** Locks the request, does `change` in one transaction, and then tells open apps. */
export async function changeRequest(
  context: Context,
  scope: Scope,
  id: string,
  change: (tx: Db, request: RequestRow) => Promise<Outcome>,
) {
  const { rows, readers } = await context.db.transaction(async (tx) =>
    change(tx, found(await lockRequest(tx, scope, id))),
  );
  announceRequests(context, readers);
  return toRequest(only(rows), scope);
}

export const agentEvent = (staff: Staff, at: Date, details: EventDetails): StoredEvent => ({
  ...details,
  at: at.toISOString(),
  note: details.note ?? null,
  actor: 'agent',
  actorName: staff.name,
});

export const withNote = (
  request: RequestRow,
  staff: Staff,
  at: Date,
  kind: StaffNote['kind'],
  text?: string,
) =>
  text
    ? [...request.staffNotes, { kind, text, staffName: staff.name, at: at.toISOString() }]
    : request.staffNotes;

type Audited = Parameters<typeof recordAudit>[3];

export const auditRequest = (db: Db, staff: Staff, at: Date, request: RequestRow, audited: Audited) =>
  recordAudit(db, staff, at, { ...audited, memberId: request.memberId, target: request.protocol });

type StaffChange = { event: EventDetails; changes: Changes; audited: Audited };

/** An event that staff make on the version that they saw, with its audit entry. */
export function changeAsStaff(
  context: Context,
  staff: Staff,
  id: string,
  action: StaffAction,
  plan: (tx: Db, request: RequestRow, at: Date) => Promise<StaffChange>,
) {
  const actionHash = action.id && hashOf(action);
  return changeRequest(context, EVERYONE, id, async (tx, request) => {
    if (actionHash && request.history.some((event) => event.actionHash === actionHash))
      return unchanged(request);
    if (action.version !== request.version) throw staleVersion();
    const at = context.now();
    const { event, changes, audited } = await plan(tx, request, at);
    await auditRequest(tx, staff, at, request, audited);
    return recordEvent(tx, [id], { event: agentEvent(staff, at, { ...event, actionHash }), changes });
  });
}
