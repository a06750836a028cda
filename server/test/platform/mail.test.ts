import { execFile } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { SMTPServer } from 'smtp-server';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { deliverMail } from '../../src/platform/mail';
import { selfSignedCertificate } from '../access/surroundings';

const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'dental-mail-'));
afterAll(() => fs.rmSync(folder, { recursive: true }));
const { TLS_CERT_FILE, TLS_KEY_FILE } = selfSignedCertificate(folder);

const [USER, PASSWORD] = ['acesso@example.test', 'p@ss/word#1'];
const LOGIN = `${encodeURIComponent(USER)}:${encodeURIComponent(PASSWORD)}`;
const MAIL = { to: 'ana@example.test', subject: 'Hello', text: 'A line' };
const configOf = (smtpUrl) => ({ smtpUrl, insurer: { name: 'Sorriso' }, mailFrom: USER });

async function startRelay(options = {}, host = '127.0.0.1') {
  const received = [];
  const smtp = new SMTPServer({
    cert: fs.readFileSync(TLS_CERT_FILE),
    key: fs.readFileSync(TLS_KEY_FILE),
    disableReverseLookup: true,
    onAuth: ({ username, password }, _session, done) =>
      password === PASSWORD ? done(null, { user: username }) : done(new Error('No')),
    async onData(message, { secure, user }, done) {
      received.push({ secure, user, hasText: (await text(message)).includes(MAIL.text) });
      done();
    },
    ...options,
  }).on('error', () => undefined);
  await once(smtp.listen(0, host), 'listening');
  onTestFinished(() => smtp.close());
  return { address: `${host}:${smtp.server.address().port}`, received };
}

/** Node reads its extra authorities as it starts. */
async function deliverTrustingRelay(smtpUrl) {
  const script = `import { deliverMail } from './src/platform/mail.ts';
    console.log(await deliverMail(...${JSON.stringify([configOf(smtpUrl), MAIL])}));`;
  const args = ['--import', 'tsx', '--input-type', 'module', '--eval', script];
  const options = {
    cwd: path.join(import.meta.dirname, '../..'),
    env: { NODE_EXTRA_CA_CERTS: TLS_CERT_FILE },
  };
  return (await promisify(execFile)(process.execPath, args, options)).stdout.trim();
}

test.each(['smtps', 'smtp'])('%s:// logs in and delivers over TLS', async (scheme) => {
  const { address, received } = await startRelay({ secure: scheme === 'smtps' });
  expect(await deliverTrustingRelay(`${scheme}://${LOGIN}@${address}?requireTLS=true`)).toBe('undefined');
  expect(received).toEqual([{ secure: true, user: USER, hasText: true }]);
});

test.each(['', '?requireTLS=false'])(
  'a local relay with its own certificate gets mail: "%s"',
  async (query) => {
    const { address, received } = await startRelay();
    expect(await deliverMail(configOf(`smtp://${LOGIN}@${address}${query}`), MAIL)).toBeUndefined();
    expect(received).toMatchObject([{ secure: true }]);
  },
);

test.each([
  ['smtps', ''],
  ['smtp', '?requireTLS=true'],
])('where TLS is required, an unknown certificate is refused by name: %s %s', async (scheme, query) => {
  const { address, received } = await startRelay({ secure: scheme === 'smtps' });
  const fault = await deliverMail(configOf(`${scheme}://${LOGIN}@${address}${query}`), MAIL);
  expect(fault).toMatchObject({ reason: expect.stringContaining('self-signed'), isPermanent: false });
  expect(received).toEqual([]);
});

test.runIf(process.platform === 'linux')('mail for another host is never sent in clear', async () => {
  const { address, received } = await startRelay({ disabledCommands: ['STARTTLS'] }, '127.0.0.2');
  expect(await deliverMail(configOf(`smtp://${LOGIN}@${address}`), MAIL)).toMatchObject({ code: 'ETLS' });
  expect(received).toEqual([]);
});

test('a wrong password is a fault that holds neither it nor an address', async () => {
  const { address } = await startRelay();
  const fault = await deliverMail(configOf(`smtp://ana:wrong@${address}`), MAIL);
  expect(fault).toEqual({ code: 'EAUTH', smtpStatus: 535, isPermanent: false });
});
