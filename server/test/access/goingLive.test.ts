import { once } from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import https from 'node:https';
import { expect, onTestFinished, test } from 'vitest';
import { mayReturnTo } from '../../src/auth/redirects';
import { readConfig } from '../../src/platform/config';
import { LIVE_SETTINGS, makeStorage, startLive } from './install';
import { selfSignedCertificate } from './surroundings';
import { connect, nextEvent, signInNewStaff } from './visitors';

async function newStorage() {
  const storage = await makeStorage();
  onTestFinished(storage.remove);
  return storage.settings;
}

test('serve names all that is missing at once, and a blank is missing', () => {
  for (const name of Object.keys(LIVE_SETTINGS))
    expect(() => readConfig({ AUTH_SECRET: ' ' }, 'serve')).toThrow(name);
});

test.each([
  ['PUBLIC_URL', 'http://app.example.test'],
  ['PUBLIC_URL', 'https://app.example.test/plano'],
  ['TRUSTED_PROXIES', 'true'],
  ['AUTH_SECRET', 'too-short'],
  ['SMTP_URL', 'user:hunter2@mail'],
  ['TLS_CERT_FILE', 'alone.pem'],
  ['SERVICE_PHONE', 'ligue já'],
  ['PORT', 'eighty'],
])('%s=%s is refused by name, and not quoted', (name, value) => {
  const read = () => readConfig({ ...LIVE_SETTINGS, [name]: value }, 'serve');
  expect(read).toThrow(name);
  expect(read).not.toThrow(value);
});

test('phones become digits, and blanks take their defaults', () => {
  expect(readConfig({ ...LIVE_SETTINGS, PORT: '', DATABASE_URL: '' }, 'serve')).toMatchObject({
    port: 4000,
    databaseUrl: undefined,
    insurer: { ansRegistration: '123456', servicePhone: '08001234567', ombudsmanPhone: '1130001000' },
  });
});

test('the demo returns to Metro and Expo Go on this machine alone', () => {
  const mayReturn = (uri) => mayReturnTo(readConfig({}, 'demo'), uri);
  const here = [
    'http://localhost:8081/signed-in',
    'http://[::1]:4000/app/signed-in',
    'exp://127.0.0.1:8081/--/signed-in',
  ];
  const away = ['exp://example.test/--/signed-in', 'http://localhost@example.test/signed-in'];
  expect([...here, ...away].filter(mayReturn)).toEqual(here);
});

test('it serves https with its own certificate', async () => {
  const settings = await newStorage();
  const certificate = selfSignedCertificate(settings.DATA_DIR);
  const server = await startLive({ ...settings, ...certificate, TRUSTED_PROXIES: '' });
  const [response] = await once(
    https.get(`${server.url}/health`, { ca: fs.readFileSync(certificate.TLS_CERT_FILE) }),
    'response',
  );
  expect(response.resume().statusCode).toBe(200);
  await server.close();
});

test('rates are limited by account, and by an address that a header cannot change', async () => {
  const server = await startLive({
    ...(await newStorage()),
    RATE_LIMIT_PER_MINUTE: '2',
    TRUSTED_PROXIES: '192.0.2.1',
  });
  const { token } = await signInNewStaff(server, 'agent');
  const statuses = [];
  for (let host = 0; host < 20; host++)
    statuses.push(
      (await fetch(`${server.url}/health`, { headers: { 'x-forwarded-for': `203.0.113.${host}` } })).status,
    );
  for (let calls = 0; calls < 3; calls++)
    statuses.push((await server.call('GET /staff/session', token)).status);
  expect(statuses).toEqual([...Array(19).fill(200), 429, 200, 200, 429]);
  await server.close();
});

test('a shutdown answers the request under way, and leaves sockets free to come back', async () => {
  const server = await startLive(await newStorage());
  const socket = await connect(server, (await signInNewStaff(server, 'agent')).token);
  const headers = { 'content-type': 'application/json', expect: '100-continue' };
  const slow = http.request(`${server.url}/staff/session`, { method: 'POST', headers });
  await once(slow, 'continue');

  const dropped = nextEvent(socket, 'disconnect');
  const closed = server.close();
  expect(await dropped).toBe('transport close');
  socket.close();
  slow.end(JSON.stringify({ email: 'nobody@example.test', password: 'x' }));
  const [response] = await once(slow, 'response');
  expect(response.resume().statusCode).toBe(401);
  await closed;
});
