import { createTransport } from 'nodemailer';
import { isLoopbackName } from '../auth/redirects';
import type { Context } from '../services/context';

type Mail = { to: string; subject: string; text: string };

const SMTP_TIMEOUT_MS = '15000';
/** All within the life of a code. */
const RETRY_DELAYS_MS = [2_000, 20_000, 120_000];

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

/** Without the server's words, which quote the address. */
function faultOf(error: unknown) {
  const { code, responseCode = 0 } = error as { code?: string; responseCode?: number };
  return { code, smtpStatus: responseCode || undefined, isPermanent: responseCode >= 500 };
}

/** Returns at once, and tries again unless refused for good. The demo, without a mail server, prints the message. */
export function sendMail({ config, background, log }: Context, mail: Mail) {
  if (!config.smtpUrl) return console.log(`\nE-mail to ${mail.to}: ${mail.subject}\n${mail.text}\n`);
  const transport = createTransport(withDefaults(config.smtpUrl));
  const from = { name: config.insurer.name, address: config.mailFrom };

  async function send([delay, ...later]: number[]) {
    try {
      await transport.sendMail({ from, ...mail });
    } catch (error) {
      const fault = faultOf(error);
      if (fault.isPermanent || !delay) return log.error(fault, 'mail not sent');
      log.warn(fault, 'mail delayed');
      // A shutdown does not wait for it: the member asks for another code.
      setTimeout(() => background.run(send(later)), delay).unref();
    }
  }
  background.run(send(RETRY_DELAYS_MS));
}

/** At the start, as no member is ever told that their mail failed. Cards are served either way. */
export async function checkMailServer({ config: { smtpUrl }, log }: Context) {
  try {
    if (smtpUrl) await createTransport(withDefaults(smtpUrl)).verify();
  } catch (error) {
    log.error(faultOf(error), 'the mail server in SMTP_URL does not answer, or refuses its login');
  }
}
