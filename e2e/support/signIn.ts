import { expect, type Page } from '@playwright/test';
import { LOGINS, PASSWORD } from './logins';

const signInButton = (page: Page) => page.getByRole('button', { name: /^(Sign in|Entrar)$/ });
const passwordField = (page: Page) => page.getByLabel(/^(Password|Senha)$/);

/** Opens the app first, unless the page already shows it. */
export async function openLoginPopup(page: Page) {
  if (!page.url().includes('/app')) await page.goto('/app/');
  const [popup] = await Promise.all([page.waitForEvent('popup'), signInButton(page).click()]);
  return popup;
}

export async function submitLogin(popup: Page, cpf = LOGINS.holder, password = PASSWORD) {
  await popup.getByLabel('CPF', { exact: true }).fill(cpf);
  await passwordField(popup).fill(password);
  await Promise.all([popup.waitForEvent('close'), signInButton(popup).click({ noWaitAfter: true })]);
}

/** Through the real login popup. */
export async function signInToApp(page: Page, cpf?: string, password?: string) {
  await submitLogin(await openLoginPopup(page), cpf, password);
  await expect(page).not.toHaveURL(/sign-in/);
  await expect(signInButton(page)).toBeHidden();
}

export async function signInToConsole(page: Page, email = LOGINS.agent, password = PASSWORD) {
  await page.goto('/console/');
  await page.getByLabel('E-mail', { exact: true }).fill(email);
  await passwordField(page).fill(password);
  await signInButton(page).click();
  await expect(passwordField(page)).toBeHidden();
}
