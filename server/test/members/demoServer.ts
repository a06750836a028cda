import { randomUUID } from 'node:crypto';
import { addDays, dayOf } from '@dental/domain/input/dates';
import { afterAll } from 'vitest';
import { claimData, seedOnce } from '../../src/cli/installation';
import { signIn } from '../../src/cli/signIn';
import { DEMO_LOGINS, DEMO_PASSWORD } from '../../src/demo/logins';
import { seedDemo } from '../../src/demo/seed';
import { makeStorage } from '../access/install';
import { copiesOf } from '../storage';
import { pdfOf } from '../platform/files';
import { buildApp } from '../../src/app';
import { readConfig } from '../../src/platform/config';
import { openContext } from '../../src/services/context';

export const daysAgo = (days) => addDays(dayOf(Date.now()), -days);

export function clientOf(url, token?) {
  async function call(route, body?) {
    const [method, path] = route.split(' ');
    const isJson = body && !(body instanceof FormData);
    const headers = {
      'accept-language': 'en',
      ...(token && { authorization: `Bearer ${token}` }),
      ...(isJson && { 'content-type': 'application/json' }),
    };
    const response = await fetch(url + path, {
      method,
      headers,
      body: isJson ? JSON.stringify(body) : body,
      redirect: 'manual',
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const answersJson = response.headers.get('content-type')?.includes('json');
    return { status: response.status, bytes, body: answersJson ? JSON.parse(bytes.toString()) : null };
  }
  function upload(bytes = pdfOf()) {
    const form = new FormData();
    form.append('file', new Blob([bytes]), 'recibo.pdf');
    return call('POST /uploads', form);
  }
  const refund = async (changes = {}) => ({
    id: randomUUID(),
    memberId: 'marina',
    type: 'refund',
    providerName: 'Helena Sampaio',
    providerCro: '12345/sp',
    procedureCodes: ['81000030'],
    serviceDate: daysAgo(2),
    amountBRL: 19.99,
    pixKey: 'marina.pix@example.test',
    attachmentUrls: [(await upload()).body.url],
    ...changes,
  });
  const file = async (changes?) => call('POST /requests', await refund(changes));
  return { call, upload, refund, file };
}

async function serveDemo(settings, prepare?) {
  const context = await openContext(readConfig({ LOG_LEVEL: 'error', ...settings }, 'demo'));
  await prepare?.(context);
  const api = await buildApp(context);
  const url = await api.listen({ host: '127.0.0.1', port: 0 });
  return { context, url, close: () => api.close().then(context.close) };
}

/** What the demo command leaves, with a token for each login. */
export const copyOfDemo = copiesOf(async (settings) => {
  const seed = (context) => claimData(context).then(() => seedOnce(context, seedDemo));
  const { url, close } = await serveDemo(settings, seed);
  const tokens = {};
  for (const [name, { login }] of Object.entries(DEMO_LOGINS))
    tokens[name] = await signIn(url, login, DEMO_PASSWORD);
  await close();
  return { tokens };
}, makeStorage);

/** The real server on the demo's records, with a client for each demo login. */
export async function startDemo(settings = {}) {
  const storage = await copyOfDemo();
  const { context, url, close } = await serveDemo({ ...storage.settings, ...settings });
  afterAll(() => close().then(storage.remove));
  const clients = { nobody: clientOf(url) };
  for (const [name, token] of Object.entries(storage.tokens)) clients[name] = clientOf(url, token);
  return { context, url, ...clients };
}
