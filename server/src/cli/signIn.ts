import { createHash, randomBytes } from 'node:crypto';
import { errorBody } from '@dental/domain/wire/common';
import { z } from 'zod';

const ENGLISH = { 'accept-language': 'en' };
const FIRST_ERROR_ON_PAGE = /(?:role="alert"|aria-invalid="true"[^>]*>\s*<p[^>]*)>([^<]+)/;

async function postForToken(url: URL, body: object) {
  const headers = { ...ENGLISH, 'content-type': 'application/json' };
  const response = await fetch(url, { method: 'POST', headers, body: JSON.stringify(body) });
  const answer = await response.json();
  if (!response.ok) throw new Error(errorBody.parse(answer).message);
  return z.object({ token: z.string() }).parse(answer).token;
}

/** Does what the phone app does: the login page's form, then the code exchange. */
async function signInMember(origin: string, cpf: string, password: string) {
  const redirectUri = `${process.env.APP_SCHEME || 'dentalmember'}://signed-in`;
  const codeVerifier = randomBytes(32).toString('base64url');
  const codeChallenge = createHash('sha256').update(codeVerifier).digest('base64url');
  const query = new URLSearchParams({ redirectUri, codeChallenge, state: 'command-line' });
  const response = await fetch(new URL(`/session/authorize?${query}`, origin), {
    method: 'POST',
    headers: ENGLISH,
    body: new URLSearchParams({ cpf, password }),
    redirect: 'manual',
  });
  const page = await response.text();
  const returnUrl = response.headers.get('location');
  if (!returnUrl)
    throw new Error(FIRST_ERROR_ON_PAGE.exec(page)?.[1] ?? `The login page answered ${response.status}.`);
  const code = new URL(returnUrl).searchParams.get('code');
  return postForToken(new URL('/session/token', origin), { code, codeVerifier, redirectUri });
}

/** A bearer token from the real login of a running server, for a CPF or a staff e-mail. */
export const signIn = (origin: string, login: string, password: string, totp?: string) =>
  login.includes('@')
    ? postForToken(new URL('/staff/session', origin), { email: login, password, totp })
    : signInMember(origin, login, password);
