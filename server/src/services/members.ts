import { formatPhone } from '@dental/domain/input/display';
import { localized, type Language } from '@dental/domain/text/language';
import type { ProfileChange } from '@dental/domain/wire/members';
import type { Insurer, Membership } from '@dental/domain/wire/session';
import type { Account } from '../platform/callers';
import type { Context } from './context';
import { findMemberFile, listFamily, lockMember, updateProfile, wouldChange } from '../db/members';
import { found, notFound, refusal } from '../platform/refusal';
import { memberRoom } from '../platform/hub';
import { sendMail } from './mail';

const planNotFound = refusal(404, 'plan_not_found', 'Plano não encontrado', 'Plan not found');

/** Sign-in codes go to the e-mail on file, so its owner must hear when it is replaced. */
const EMAIL_CHANGED = localized(
  ({ name, servicePhone }: Insurer) => ({
    subject: `${name}: seu e-mail foi alterado`,
    text: `O e-mail do seu cadastro foi alterado no aplicativo, e os códigos de acesso não virão mais para este endereço. Se não foi você, ligue para ${formatPhone(servicePhone)}.`,
  }),
  ({ name, servicePhone }) => ({
    subject: `${name}: your e-mail was changed`,
    text: `The e-mail on your record was changed in the app, and sign-in codes will no longer come to this address. If this was not you, call ${formatPhone(servicePhone)}.`,
  }),
);

/** Someone else's CPF gets the answer that an unknown one gets. */
export async function matchMembership({ db }: Context, account: Account, cpf: string): Promise<Membership> {
  const family =
    account.memberId !== null && account.cpf === cpf ? await listFamily(db, account.memberId) : [];
  if (!family[0]) throw planNotFound();
  return { ...family[0], beneficiaries: family.map(({ member }) => member) };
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
  if (await wouldChange(context.db, id, change)) await saveProfile(context, id, change, language);
  return found(await findMemberFile(context.db, viewer, id)).member;
}

async function saveProfile(context: Context, id: string, change: ProfileChange, language: Language) {
  const before = await context.db.transaction(async (tx) => {
    const member = await lockMember(tx, id);
    const { notifyEnabled, pushToken, ...contact } = change;
    const fields = Object.keys(contact) as (keyof typeof contact)[];
    const edited = fields.filter((field) => (contact[field] || null) !== member[field]);
    await updateProfile(tx, id, change, [...new Set([...member.editedFields, ...edited])]);
    return member;
  });
  if (before.email && change.email && change.email !== before.email) {
    sendMail(context, { to: before.email, ...EMAIL_CHANGED[language](context.config.insurer) });
  }
  context.hub.announce([memberRoom(id)], ['membership']);
}
