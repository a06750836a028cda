import fs from 'node:fs';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { readConfig } from '../../src/platform/config';
import { PACKAGE_DIR } from '../../src/platform/paths';
import { LIVE_SETTINGS, makeStorage, startLive } from '../access/install';
import { startDemo } from '../members/demoServer';

const { url, holder, admin } = await startDemo();

const ID = '00000000-0000-4000-8000-000000000000';

test.each([
  ['/members/marina/requests', holder, '0000-01-01T00:00:00Z'],
  ['/members/marina/treatments', holder, '0000-01-01T00:00:00Z'],
  ['/staff/requests', admin, '0000-01-01'],
])('%s refuses a cursor of the year 0000', async (list, client, key) => {
  const cursor = Buffer.from(JSON.stringify([key, ID])).toString('base64url');
  expect((await client.call(`GET ${list}?cursor=${cursor}`)).body.fields).toHaveProperty('cursor');
});

const builtSite = ['app', 'console'].find((site) =>
  fs.existsSync(path.join(PACKAGE_DIR, 'dist', site, 'index.html')),
);

test.runIf(builtSite).each([
  [{ range: 'bytes=99999999-' }, 416],
  [{ 'if-match': '"other"' }, 412],
  [{ 'if-unmodified-since': 'Mon, 01 Jan 1990 00:00:00 GMT' }, 412],
])('a site answers %o with %i', async (headers, status) => {
  const answer = await fetch(`${url}/${builtSite}`, { headers: { ...headers, 'accept-encoding': 'br' } });
  expect([answer.status, await answer.json()]).toMatchObject([status, { message: expect.any(String) }]);
});

test('TRUSTED_PROXIES takes the ranges that a server can start with', () => {
  const read = (TRUSTED_PROXIES) => () => readConfig({ ...LIVE_SETTINGS, TRUSTED_PROXIES }, 'serve');
  for (const range of ['0.0.0.0/0', '10.0.0.0/33', '::/0', 'fd00::/129', '10.0.0.0/'])
    expect(read(range)).toThrow('TRUSTED_PROXIES must be');
  expect(read('10.0.0.1, 10.0.0.0/32, fd00::/128, loopback')).not.toThrow();
});

test.each(['203.0.113.7', '[2001:db8::7]'])(
  '%s is one address, whatever port is forwarded',
  async (address) => {
    const { settings, remove } = await makeStorage();
    const server = await startLive({ ...settings, RATE_LIMIT_PER_MINUTE: '1' });
    onTestFinished(() => server.close().then(remove));
    const statusFor = async (forwarded) =>
      (await fetch(`${server.url}/insurer`, { headers: { 'x-forwarded-for': forwarded } })).status;
    for (let port = 5000; port < 5010; port++) expect(await statusFor(`${address}:${port}`)).toBe(200);
    expect([await statusFor(`${address}:6000`), await statusFor('203.0.113.8:6000')]).toEqual([429, 200]);
  },
);
