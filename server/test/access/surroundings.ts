import { execFileSync } from 'node:child_process';
import { createHmac } from 'node:crypto';
import { once } from 'node:events';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { base32 } from '@better-auth/utils/base32';
import { SMTPServer } from 'smtp-server';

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

/** `inbox` gets each message, with its code if it has one. `refusals` takes SMTP statuses, one for each of the next messages. */
export async function startMailServer() {
  const [inbox, refusals] = [[], []];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onRcptTo({ address }, _session, done) {
      const responseCode = refusals.shift();
      done(responseCode && Object.assign(new Error(`Not for ${address}`), { responseCode }));
    },
    async onData(message, { envelope }, done) {
      inbox.push({
        to: envelope.rcptTo[0].address,
        code: /Your code is (\d+)/.exec(await text(message))?.[1],
      });
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    inbox,
    refusals,
    close: () => smtp.close(),
  };
}
