import { recordAudit } from '../db/audit';
import { findMemberFile } from '../db/members';
import { searchMembers } from '../db/memberSearch';
import { wholePage } from '../db/paging';
import { EVERYONE } from '../db/visibility';
import type { Staff } from '../platform/callers';
import { found } from '../platform/refusal';
import type { Context } from './context';

// Members as staff see them.

export async function findMembers(
  { db, now }: Context,
  staff: Staff,
  { q, cursor }: { q?: string; cursor?: string },
) {
  if (!q) return wholePage([]);
  await recordAudit(db, staff, now(), { action: 'member.search' });
  return searchMembers(db, q, cursor);
}

export async function openMemberFile({ db, now }: Context, staff: Staff, id: string) {
  const file = found(await findMemberFile(db, EVERYONE, id));
  await recordAudit(db, staff, now(), { action: 'member.view', memberId: id });
  return file;
}
