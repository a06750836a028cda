import type { MailState } from '@dental/domain/rules/mail';
import { symmetricDecrypt } from 'better-auth/crypto';
import { claimMail, postponeMail, settleMail, type MailRow } from '../../db/mail';
import { deliverMail, type Mail } from '../../platform/mail';
import type { Context } from '../context';
import { requestMailWords } from './requestText';

/** How long a dead server's claim keeps the others off a mail. A living one renews it. */
const CLAIM_MS = 30_000;
const LONGEST_DELAY_MS = 60_000;

export function destinationOf({ recipient, filerEmail, notifyEnabled }: MailRow) {
  if (recipient) return { to: recipient };
  if (!filerEmail) return { bar: 'no_address' as const };
  return notifyEnabled ? { to: filerEmail } : { bar: 'switched_off' as const };
}

const wordsOf = async ({ config }: Context, { content, requestId }: MailRow): Promise<Omit<Mail, 'to'>> =>
  'sealed' in content
    ? JSON.parse(await symmetricDecrypt({ key: config.secret, data: content.sealed }))
    : requestMailWords(config, content, `/app/requests/${requestId}`);

async function deliver(context: Context, mail: MailRow): Promise<MailState> {
  const { to, bar } = destinationOf(mail);
  if (bar) return bar;
  const fault =
    mail.expiresAt < context.now().toISOString()
      ? { reason: 'it waited too long', isPermanent: true }
      : await deliverMail(context.config, { to, ...(await wordsOf(context, mail)) });
  if (!fault) return 'sent';
  if (fault.isPermanent) context.log.error(fault, 'mail not sent');
  else context.log.warn(fault, 'mail delayed');
  return fault.isPermanent ? 'failed' : 'waiting';
}

/** One try at one mail. Gives its state after it, or nothing when another server was first. */
export async function attemptMail(context: Context, mail: MailRow) {
  const { db, now, background } = context;
  const after = (ms: number) => new Date(now().getTime() + ms).toISOString();
  if (!(await claimMail(db, mail, after(CLAIM_MS)))) return undefined;
  const renewal = setInterval(() => background.run(postponeMail(db, mail.id, after(CLAIM_MS))), CLAIM_MS / 6);
  const state = await deliver(context, mail).finally(() => clearInterval(renewal));
  const delayMs = Math.min(1000 * 2 ** mail.attempts, LONGEST_DELAY_MS);
  await (state === 'waiting' ? postponeMail(db, mail.id, after(delayMs)) : settleMail(db, mail, state));
  return state;
}
