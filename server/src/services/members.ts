import type { Language } from '@dental/domain/text/language';
import { CONTACT_FIELDS, type ProfileChange } from '@dental/domain/wire/members';
import type { Membership } from '@dental/domain/wire/session';
import type { Account } from '../platform/callers';
import { warnFormerAddress } from './codeAddress';
import type { Context } from './context';
import { findCodeAddress, noteContactAddresses, setCodeAddress } from '../db/codeAddresses';
import {
  findMemberFile,
  listFamily,
  lockMember,
  updateProfile,
  wouldChange,
  type MemberChange,
} from '../db/members';
import { found, notFound, refusal } from '../platform/refusal';
import { memberRoom } from '../platform/hub';

const planNotFound = refusal(404, 'plan_not_found', 'Plano não encontrado', 'Plan not found');

/** Someone else's CPF gets the answer that an unknown one gets. */
export async function matchMembership({ db }: Context, account: Account, cpf: string): Promise<Membership> {
  const family =
    account.memberId !== null && account.cpf === cpf ? await listFamily(db, account.memberId) : [];
  if (!family[0]) throw planNotFound();
  return { ...family[0], beneficiaries: family.map(({ member }) => member) };
}

/** Call in a transaction. Gives the contact fields that changed. */
export async function saveProfile(context: Context, id: string, change: MemberChange, language: Language) {
  const tx = context.db;
  const member = await lockMember(tx, id);
  const fields = CONTACT_FIELDS.filter((name) => change[name] !== undefined)
    .map((name) => ({ name, from: member[name] || null, to: change[name] || null }))
    .filter(({ from, to }) => from !== to);
  const edited = fields.map(({ name }) => name);
  const trusted = await findCodeAddress(tx, member.cpf);
  await updateProfile(tx, id, change, [...new Set([...member.editedFields, ...edited])]);
  if (!edited.includes('email') || change.email === trusted) return fields;

  // Anyone with the phone for a minute can type an address, and the one it replaces may be lost: neither gets codes.
  await setCodeAddress(tx, id, null);
  await noteContactAddresses(tx, [id]);
  await warnFormerAddress(context, trusted, language);
  return fields;
}

export async function changeProfile(
  context: Context,
  viewer: string,
  id: string,
  change: ProfileChange,
  language: Language,
) {
  if (id !== viewer) throw notFound();
  // An app may send its push token at every opening, which must not wait for a row that an import holds.
  if (await wouldChange(context.db, id, change)) {
    await context.db.transaction((db) => saveProfile({ ...context, db }, id, change, language));
    context.hub.announce([memberRoom(id)], ['membership']);
  }
  return found(await findMemberFile(context.db, viewer, id)).member;
}
