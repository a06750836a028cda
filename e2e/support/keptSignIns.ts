import { expect, type Page } from '@playwright/test';
import { signIn } from '../../server/src/cli/signIn';
import { putOffKeepingFiles } from './app';
import { LOGINS, PASSWORD } from './logins';
import { signInToApp } from './signIn';

// A sign-in is kept for the next test, as long as the server still honours it.

const tokens = new Map<string, string>();
const phones = new Map<string, { page: Page; stored: Record<string, string>; membership: string }>();

const signedWith = (token: string) => ({ headers: { authorization: `Bearer ${token}` } });

export async function tokenOf(url: string, login: string) {
  const kept = tokens.get(login);
  if (kept && (await fetch(`${url}/notifications`, signedWith(kept))).status !== 401) return kept;
  const token = await signIn(url, login, PASSWORD);
  tokens.set(login, token);
  return token;
}

async function membershipOf(page: Page, stored: Record<string, string>) {
  const { token, cpf } = JSON.parse(stored['credentials.v1'] ?? '');
  return (await page.request.post('/session/match', { ...signedWith(token), data: { cpf } })).text();
}

async function signInAndKeep(page: Page, cpf: string) {
  await signInToApp(page, cpf);
  await page.waitForFunction(() => localStorage['cache.card']);
  const stored = await page.evaluate(() =>
    Object.fromEntries(['credentials.v1', 'owner.v1', 'cache.card'].map((key) => [key, localStorage[key]])),
  );
  phones.set(cpf, { page, stored, membership: await membershipOf(page, stored) });
}

/** Opens Home as a phone that has just signed in. Tests of signing in itself call `signInToApp`. */
export async function openSignedIn(page: Page, cpf = LOGINS.holder) {
  await putOffKeepingFiles(page);
  const kept = phones.get(cpf);
  const isFree = kept?.page.isClosed() && page.url() === 'about:blank';
  if (!kept || !isFree || (await membershipOf(page, kept.stored)) !== kept.membership)
    return signInAndKeep(page, cpf);
  kept.page = page;
  await page.goto('/app/metadata.json');
  await page.evaluate((stored) => void Object.assign(localStorage, stored), kept.stored);
  await page.goto('/app/');
  await expect(page.getByRole('tab', { selected: true })).toBeVisible();
}
