import type { Language } from '@dental/domain/text/language';
import type { ContactCorrection } from '@dental/domain/wire/members';
import { recordAudit } from '../db/audit';
import { findCodeAddress } from '../db/codeAddresses';
import { findMemberFile } from '../db/members';
import { searchMembers } from '../db/memberSearch';
import { wholePage } from '../db/paging';
import { EVERYONE } from '../db/visibility';
import type { Staff } from '../platform/callers';
import { memberRoom } from '../platform/hub';
import { found } from '../platform/refusal';
import type { Context } from './context';
import { saveProfile } from './members';

// Members as staff see them.

export async function findMembers(
  { db, now }: Context,
  staff: Staff,
  { q, cursor }: { q?: string; cursor?: string },
) {
  if (!q) return wholePage([]);
  await recordAudit(db, staff, now(), { action: 'member.search', target: q });
  return searchMembers(db, q, cursor);
}

export async function openMemberFile({ db, now }: Context, staff: Staff, id: string) {
  const file = found(await findMemberFile(db, EVERYONE, id));
  await recordAudit(db, staff, now(), { action: 'member.view', memberId: id });
  return { ...file, codeEmail: await findCodeAddress(db, file.member.cpf) };
}

export async function correctContact(
  context: Context,
  staff: Staff,
  memberId: string,
  correction: ContactCorrection,
  language: Language,
) {
  const { member } = found(await findMemberFile(context.db, EVERYONE, memberId));
  await context.db.transaction(async (tx) => {
    const fields = await saveProfile({ ...context, db: tx }, memberId, correction, language);
    await recordAudit(tx, staff, context.now(), { action: 'member.contact', memberId, details: { fields } });
  });
  context.hub.announce([memberRoom(memberId)], ['membership']);
  return { ...member, ...correction };
}
