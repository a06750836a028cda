import { deliverMail, tryMailServer, type Mail } from '../platform/mail';
import type { Context } from './context';

/** All within the life of a code. */
const RETRY_DELAYS_MS = [2_000, 20_000, 120_000];

/** Returns at once, and tries again unless refused for good. */
export function sendMail({ config, background, log }: Context, mail: Mail) {
  async function send([delay, ...later]: number[]) {
    const fault = await deliverMail(config, mail);
    if (!fault) return;
    if (fault.isPermanent || !delay) return log.error(fault, 'mail not sent');
    log.warn(fault, 'mail delayed');
    // A shutdown does not wait for it: the member asks for another code.
    setTimeout(() => background.run(send(later)), delay).unref();
  }
  background.run(send(RETRY_DELAYS_MS));
}

/** At the start, as no member is ever told that their mail failed. Cards are served either way. */
export async function checkMailServer({ config, log }: Context) {
  const fault = await tryMailServer(config);
  if (fault) log.error(fault, 'the mail server in SMTP_URL does not answer, or refuses its login');
}
