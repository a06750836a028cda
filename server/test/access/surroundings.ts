import { execFileSync } from 'node:child_process';
import { createHmac } from 'node:crypto';
import { once } from 'node:events';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { base32 } from '@better-auth/utils/base32';
import { SMTPServer } from 'smtp-server';
import { sendDueMail } from '../../src/services/mail';

// What a live server needs around it, and the demo does without.

/** RFC 6238, as an authenticator app does it from the QR code's address. */
export function totpOf(uri, now) {
  const counter = Buffer.alloc(8);
  counter.writeBigUInt64BE(BigInt(Math.floor(now / 30_000)));
  const secret = base32.decode(new URL(uri).searchParams.get('secret'));
  const digest = createHmac('sha1', secret).update(counter).digest();
  return String((digest.readUInt32BE(digest[19] & 15) & 0x7fffffff) % 1e6).padStart(6, '0');
}

export function selfSignedCertificate(folder) {
  const [TLS_CERT_FILE, TLS_KEY_FILE] = ['cert.pem', 'key.pem'].map((name) => path.join(folder, name));
  const request = 'req -x509 -newkey rsa:2048 -nodes -subj /CN=test -addext subjectAltName=IP:127.0.0.1';
  execFileSync('openssl', [...request.split(' '), '-out', TLS_CERT_FILE, '-keyout', TLS_KEY_FILE], {
    stdio: 'ignore',
  });
  return { TLS_CERT_FILE, TLS_KEY_FILE };
}

const decodeQuotedPrintable = (raw) =>
  raw
    .replace(/=\r\n/g, '')
    .replace(/(?:=[0-9A-F]{2})+/g, (hex) => Buffer.from(hex.replaceAll('=', ''), 'hex'));

/**
 * `inbox` gets each message's address and code, and `texts` its words.
 * `refusals` takes SMTP statuses, one for each of the next messages.
 */
export async function startMailServer(port = 0) {
  const [inbox, texts, refusals] = [[], [], []];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onRcptTo({ address }, _session, done) {
      const responseCode = refusals.shift();
      done(responseCode && Object.assign(new Error(`Not for ${address}`), { responseCode }));
    },
    async onData(message, { envelope }, done) {
      const whole = await text(message).catch(() => null);
      if (whole === null) return;
      const words = decodeQuotedPrintable(whole);
      texts.push(words);
      inbox.push({
        to: envelope.rcptTo[0].address,
        code: /Your code is (\d+)/.exec(words)?.[1],
      });
      done();
    },
  });
  // A killed server drops its connection, even within a message.
  smtp.on('error', () => undefined);
  await once(smtp.listen(port, '127.0.0.1'), 'listening');
  return {
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    inbox,
    texts,
    refusals,
    close: () => smtp.close(),
  };
}

/** Waits for the mail that is due, without waiting for the outbox's next look. */
export async function flushMail(context) {
  sendDueMail(context);
  await context.background.finish();
}
