import { formatPhone } from '@dental/domain/input/display';
import { localized, type Language } from '@dental/domain/text/language';
import type { Insurer } from '@dental/domain/wire/session';
import { findCodeAddress, setCodeAddress } from '../db/codeAddresses';
import { queueMail } from './mail';
import type { Context } from './context';

const EMAIL_CHANGED = localized(
  ({ name, servicePhone }: Insurer) => ({
    subject: `${name}: seu e-mail foi alterado`,
    text: `O e-mail do seu cadastro foi alterado, e os códigos de acesso não virão mais para este endereço. Se você não pediu isso, ligue para ${formatPhone(servicePhone)}.`,
  }),
  ({ name, servicePhone }) => ({
    subject: `${name}: your e-mail was changed`,
    text: `The e-mail on your record was changed, and sign-in codes will no longer come to this address. If you did not ask for this, call ${formatPhone(servicePhone)}.`,
  }),
);

/** Sends a locked member's codes to `email`, or nowhere. Gives where they went until now. */
export async function moveCodeAddress(
  context: Context,
  member: { id: string; cpf: string },
  email: string | null,
  language: Language,
) {
  const former = await findCodeAddress(context.db, member.cpf);
  await setCodeAddress(context.db, member.id, email);
  if (former !== email) await warnFormerAddress(context, former, language);
  return former;
}

/** Whoever got the codes must hear that they stop, in case it was not their doing. Call in the transaction. */
export async function warnFormerAddress(context: Context, to: string | null, language: Language) {
  if (to) await queueMail(context, { to, ...EMAIL_CHANGED[language](context.config.insurer) });
}
