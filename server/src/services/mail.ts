import { createTransport } from 'nodemailer';
import { isLoopbackName } from '../auth/redirects';
import type { Context } from '../context';

export type Mail = { to: string; subject: string; text: string };

const SMTP_TIMEOUT_MS = '15000';

/** The address's own options win. Mail that leaves the machine is encrypted unless they say otherwise. */
function withDefaults(smtpUrl: string) {
  const url = new URL(smtpUrl);
  url.search = new URLSearchParams({
    requireTLS: String(!isLoopbackName(url.hostname)),
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
    ...Object.fromEntries(url.searchParams),
  }).toString();
  return url.href;
}

/** Returns at once, and a failure goes to the log. The demo, without a mail server, prints the message. */
export function sendMail({ config, background }: Context, { to, subject, text }: Mail) {
  if (!config.smtpUrl) return console.log(`\nE-mail to ${to}: ${subject}\n${text}\n`);
  const from = { name: config.insurer.name, address: config.mailFrom };
  background.run(createTransport(withDefaults(config.smtpUrl)).sendMail({ from, to, subject, text }));
}
