import { symmetricEncrypt } from 'better-auth/crypto';
import { findDueMail, findLastMail, insertMails } from '../../db/mail';
import { tryMailServer, type Mail } from '../../platform/mail';
import type { Context } from '../context';
import { attemptMail, destinationOf } from './delivery';

// Every mail goes through the database, so that it outlives a restart and an outage of the mail server.

const LOOK_EVERY_MS = 2_000;

/** Call with the change's transaction as the context's `db`. It leaves at the next look. */
export async function queueMail({ db, config, now }: Context, { to, ...words }: Mail, expiresAt?: string) {
  const sealed = await symmetricEncrypt({ key: config.secret, data: JSON.stringify(words) });
  await insertMails(db, [{ recipient: to, content: { sealed }, dueAt: now().toISOString(), expiresAt }]);
}

/** Returns at once. A round ends at a delay, which most often is the mail server's and not one mail's. */
export function sendDueMail(context: Context) {
  const { db, now, background, outbox } = context;
  async function sendAll() {
    while (outbox.isOpen) {
      const mail = await findDueMail(db, now().toISOString());
      if (!mail || (await attemptMail(context, mail)) === 'waiting') return;
    }
  }
  if (!outbox.oneAtATime.pendingCount) background.run(outbox.oneAtATime(sendAll));
}

/** Only a server sends, never a command. Gives the function that stops it. */
export function openOutbox(context: Context) {
  context.outbox.isOpen = true;
  const timer = setInterval(sendDueMail, LOOK_EVERY_MS, context).unref();
  return async () => {
    context.outbox.isOpen = false;
    clearInterval(timer);
  };
}

/** What became of the mail about a request's last mailed event. */
export async function lastMailOf({ db }: Context, requestId: string) {
  const mail = await findLastMail(db, requestId);
  if (!mail || 'sealed' in mail.content) return null;
  const state = mail.state === 'waiting' ? (destinationOf(mail).bar ?? mail.state) : mail.state;
  return { state, version: mail.content.version };
}

/** At the start, as no member is ever told that their mail failed. Cards are served either way. */
export async function checkMailServer({ config, log }: Context) {
  const fault = await tryMailServer(config);
  if (fault) log.error(fault, 'the mail server in SMTP_URL does not answer, or refuses its login');
}
