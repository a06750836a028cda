import { expect, type Page } from '@playwright/test';

// The console, driven in English as an agent would.

export const openSection = (page: Page, name: string) =>
  page.getByRole('navigation').getByRole('link', { name }).click();

export const decisionCard = (page: Page) => page.getByRole('region', { name: 'Decision' });
export const historyCard = (page: Page) => page.getByRole('region', { name: 'History' });
export const tableRows = (page: Page) => page.locator('tbody').getByRole('row');

/** Finds a request in the queue by its protocol, and opens it. */
export async function openRequest(page: Page, protocol: string) {
  await openSection(page, 'Requests');
  await page.getByRole('searchbox').fill(protocol);
  await tableRows(page).filter({ hasText: protocol }).getByRole('link').click();
  await expect(decisionCard(page)).toBeVisible();
}

export const approve = (page: Page) => page.getByRole('button', { name: /^Approve/ }).click();

export const confirm = (page: Page, name: string) =>
  page.getByRole('dialog').getByRole('button', { name }).click();

/** Gathers the approved refunds, and gives the new batch's row. */
export async function createBatch(page: Page) {
  await openSection(page, 'Payments');
  await page.getByRole('button', { name: 'Create batch' }).click();
  await expect(page.getByText(/^Batch \d+ created/)).toBeVisible();
  return tableRows(page).first();
}
