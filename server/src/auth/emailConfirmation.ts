import type { Language } from '@dental/domain/text/language';
import type { CodeAddress } from '@dental/domain/wire/session';
import { findCodeAddress, lockContactAddress } from '../db/codeAddresses';
import type { Account } from '../platform/callers';
import { refusal } from '../platform/refusal';
import { moveCodeAddress } from '../services/codeAddress';
import type { Context } from '../services/context';
import { countAttempt, forgiveAttempt, type Attempt } from './attempts';
import { mailCode, spendCode, wrongCode } from './codes';
import { MAIL_WORDS } from './mailText';
import { checkMemberPassword, type AuthContext, type Credentials } from './session';
import { sealTicket, type Ticket } from './tickets';

// A contact address is trusted with codes once one person has shown both the password and the mailbox.

const noAddress = refusal(
  422,
  'no_email',
  'Seu cadastro não tem e-mail. Salve um em Perfil, no aplicativo, e volte aqui.',
  'You have no e-mail on file. Save one under Profile in the app, then come back.',
);

export const readCodeAddress = async ({ db }: Context, { cpf }: Account): Promise<CodeAddress> => ({
  codeEmail: await findCodeAddress(db, cpf),
});

/** Gives the ticket that the mailed code works with, so the code is of no use to whoever only reads the mailbox. */
export async function askToConfirm(context: AuthContext, credentials: Credentials, language: Language) {
  const { cpf, address } = credentials;
  await checkMemberPassword(context, credentials);
  const email = (await lockContactAddress(context.db, cpf))?.email;
  if (!email) throw noAddress();
  await countAttempt(context, { kind: 'confirmation', account: cpf, address });
  const ticket = await sealTicket(context, { cpf, email });
  await mailCode(context, cpf, 'confirmation', [email, ticket], MAIL_WORDS[language].confirmation);
  return ticket;
}

export async function confirmAddress(
  context: Context,
  { ticket, code, address }: { ticket?: Ticket; code: string; address: string },
  language: Language,
) {
  if (!ticket) throw wrongCode();
  const attempt: Attempt = { kind: 'code', account: ticket.cpf, address };
  await countAttempt(context, attempt);
  await context.db.transaction(async (db) => {
    const member = await lockContactAddress(db, ticket.cpf);
    if (!member?.email) throw wrongCode();
    await spendCode({ ...context, db }, ticket.cpf, code, [[member.email, ticket.sealed]]);
    await moveCodeAddress({ ...context, db }, member, member.email, language);
  });
  await forgiveAttempt(context, attempt);
}
