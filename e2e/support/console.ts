import { expect, type Page } from '@playwright/test';
import type { ApiClient } from './api';
import { LOGINS, test as base } from './fixtures';

// The console, driven in English as an agent would.

/** With the holder's and the agent's API, and the agent's console. */
export const test = base.extend<{ holder: ApiClient; agent: ApiClient; desk: Page }>({
  holder: async ({ apiAs }, use) => use(await apiAs(LOGINS.holder)),
  agent: async ({ apiAs }, use) => use(await apiAs(LOGINS.agent)),
  desk: async ({ openConsole }, use) => use(await openConsole()),
});

export const AMOUNT = 'Approved amount (R$)';

export const openSection = (page: Page, name: string) =>
  page.getByRole('navigation').getByRole('link', { name }).click();

export const decisionCard = (page: Page) => page.getByRole('region', { name: 'Decision' });
export const historyCard = (page: Page) => page.getByRole('region', { name: 'History' });
export const background = (page: Page) => page.getByRole('region', { name: 'What bears on the amount' });
export const tableRows = (page: Page) => page.locator('tbody').getByRole('row');

/** Finds a request in the queue, and opens it. */
export async function openRequest(page: Page, protocol: string, search = protocol) {
  await openSection(page, 'Requests');
  await page.getByRole('searchbox').fill(search);
  await page.getByRole('searchbox').press('Enter');
  await tableRows(page).filter({ hasText: protocol }).getByRole('link').click();
  await expect(decisionCard(page)).toBeVisible();
}

export const approve = (page: Page) => page.getByRole('button', { name: /^Approve/ }).click();

export const expectSaved = (page: Page, standing: string) =>
  expect(decisionCard(page)).toContainText(`Saved: ${standing}.`);

export const confirm = (page: Page, name: string) =>
  page.getByRole('dialog').getByRole('button', { name }).click();

/** Gathers the approved refunds, which opens the new batch. */
export async function createBatch(page: Page) {
  await openSection(page, 'Payments');
  await page.getByRole('button', { name: 'Create batch' }).click();
  await expect(page.getByRole('table', { name: 'Refunds' })).toBeVisible();
}

export async function payBatch(page: Page) {
  await page.getByRole('button', { name: 'Mark as paid' }).click();
  await confirm(page, 'Mark as paid');
  await expect(page.getByText(/^Paid on/)).toBeVisible();
}
