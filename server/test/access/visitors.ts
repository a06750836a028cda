import { createHash, randomUUID } from 'node:crypto';
import { io } from 'socket.io-client';
import { onTestFinished } from 'vitest';
import { signIn } from '../../src/cli/signIn';
import { createStaffAccount } from '../../src/auth/accounts';
import { totpOf } from './surroundings';

export const VERIFIER = 'v'.repeat(43);
export const APP_REQUEST = {
  redirectUri: 'dentalmember://signed-in',
  codeChallenge: createHash('sha256').update(VERIFIER).digest('base64url'),
  state: 'a state & more',
  lang: 'en',
};

/** Posts one of the hosted forms, or with no `form` opens its page. */
export async function visit(server, page, form?, { address = '203.0.113.1', ...query } = {}) {
  const response = await fetch(
    `${server.url}/session/${page}?${new URLSearchParams({ ...APP_REQUEST, ...query })}`,
    {
      ...(form && { method: 'POST', body: new URLSearchParams(form) }),
      headers: { 'x-forwarded-for': address },
      redirect: 'manual',
    },
  );
  return { status: response.status, headers: response.headers, html: await response.text() };
}

/** The page that a post led to: it is opened, or with a `form` posted. */
export function follow(server, { headers }, form?) {
  const { pathname, searchParams } = new URL(headers.get('location'), server.url);
  return visit(server, pathname.replace('/session/', ''), form, Object.fromEntries(searchParams));
}

export async function signInNewStaff({ url, context }, role, name = 'Álvaro') {
  const { account, password, totpUri } = await createStaffAccount(context, {
    name,
    role,
    email: `${randomUUID()}@example.test`,
  });
  return { ...account, token: await signIn(url, account.email, password, totpOf(totpUri, context.now())) };
}

export const nextEvent = (socket, event) => new Promise((resolve) => socket.once(event, resolve));

export async function connect({ url }, token) {
  const socket = io(url, {
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
    reconnectionDelay: 50,
  });
  onTestFinished(() => void socket.close());
  await new Promise((resolve, reject) => socket.once('connect', resolve).once('connect_error', reject));
  return socket;
}
