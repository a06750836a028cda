import { createTransport } from 'nodemailer';
import type { SMTPError } from 'nodemailer/lib/smtp-connection';
import { isLoopbackName } from './addresses';
import type { Config } from './config';

export type Mail = { to: string; subject: string; text: string };

/** Fit for the log: it leaves out the mail server's own words, which quote the address. */
export type MailFault = { code?: string; smtpStatus?: number; reason?: string; isPermanent: boolean };

const SMTP_TIMEOUT_MS = '15000';

/**
 * The address's own options win. Mail that leaves the machine is encrypted unless they say otherwise. A relay that may
 * be spoken to in clear is not turned down for its certificate.
 */
function transportTo(smtpUrl: string) {
  const url = new URL(smtpUrl);
  const requireTLS = url.searchParams.get('requireTLS') ?? String(!isLoopbackName(url.hostname));
  const mayBeClear = url.protocol === 'smtp:' && requireTLS === 'false';
  url.search = new URLSearchParams({
    requireTLS,
    ...(mayBeClear && { opportunisticTLS: 'true', 'tls.rejectUnauthorized': 'false' }),
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
    ...Object.fromEntries(url.searchParams),
  }).toString();
  return createTransport(url.href);
}

async function faultOf(attempt: Promise<unknown>): Promise<MailFault | undefined> {
  try {
    await attempt;
  } catch (error) {
    const { code, command, message, responseCode = 0 } = error as SMTPError;
    return {
      code,
      smtpStatus: responseCode || undefined,
      // Node's own words, such as "self-signed certificate".
      reason: code === 'ESOCKET' ? message : undefined,
      // A refused login or sender is the operator's to mend, and the mail can wait for that.
      isPermanent: responseCode >= 500 && (command === 'RCPT TO' || command === 'DATA'),
    };
  }
}

/** Tries once, and gives the fault if there was one. The demo, without a mail server, prints the message. */
export async function deliverMail({ smtpUrl, insurer, mailFrom }: Config, mail: Mail) {
  if (!smtpUrl) return void console.log(`\nE-mail to ${mail.to}: ${mail.subject}\n${mail.text}\n`);
  return faultOf(transportTo(smtpUrl).sendMail({ from: { name: insurer.name, address: mailFrom }, ...mail }));
}

/** Connects and logs in, and gives the fault if there was one. */
export const tryMailServer = async ({ smtpUrl }: Config) =>
  smtpUrl ? faultOf(transportTo(smtpUrl).verify()) : undefined;
