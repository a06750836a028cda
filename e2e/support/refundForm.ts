import { addDays, dayOf, formatDate } from '@dental/domain/input/dates';
import { expect, type Page } from '@playwright/test';
import type { SentFile } from './api';
import { openTab } from './app';
import { receiptPhoto } from './files';

// The app's request form, driven in English as a member would.

export const daysFromToday = (days: number) => addDays(dayOf(Date.now()), days);

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

export async function continueTo(page: Page, step: string) {
  await button(page, 'Continue').click();
  await expect(page.getByRole('heading', { name: step, level: 1 })).toBeVisible();
}

export async function chooseFiles(page: Page, files: SentFile[], source = 'Files') {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, source).click()]);
  await chooser.setFiles(files);
}

export async function attach(page: Page, files: SentFile[], source = 'Files') {
  await chooseFiles(page, files, source);
  for (const { name } of files) await expect(button(page, `Remove ${name}`)).toBeVisible();
}

export async function startRequest(page: Page) {
  await openTab(page, 'Reimbursement');
  await button(page, 'New').click();
}

/** Takes the first procedure that a search finds. */
export async function addProcedure(page: Page, search: string) {
  await button(page, 'Add procedure').click();
  await page.getByRole('searchbox').fill(search);
  await page.getByRole('dialog').getByRole('button', { name: /\d{8}/ }).first().click();
}

export async function fillUpToProcedures(page: Page, dentist: string) {
  await startRequest(page);
  await field(page, 'Service date').fill(formatDate(daysFromToday(-3)));
  await continueTo(page, 'Dentist');
  await field(page, 'Name of the dentist or clinic').fill(dentist);
  await field(page, 'CRO').fill('12345/sp');
  await continueTo(page, 'Procedures');
}

/** From the hub to the step that asks for documents. */
export async function fillUpToDocuments(page: Page, dentist: string) {
  await fillUpToProcedures(page, dentist);
  await addProcedure(page, 'raiz residual');
  await field(page, 'Amount paid (R$)').fill('R$ 1.850,00');
  await continueTo(page, 'Documents');
}

export async function fillFromDocuments(page: Page) {
  await continueTo(page, 'Payout');
  await page.getByRole('radio', { name: 'Phone' }).click();
  await field(page, 'Pix key').fill('(11) 98765-4374');
  await continueTo(page, 'Review');
}

/** From the hub to the review. */
export async function fillRefund(page: Page, dentist: string, files?: SentFile[]) {
  await fillUpToDocuments(page, dentist);
  await attach(page, files ?? [await receiptPhoto('receipt.jpg')]);
  await fillFromDocuments(page);
}

/** Submits, and gives the protocol number that the outcome card shows. */
export async function submitForProtocol(page: Page, timeout?: number) {
  await button(page, 'Submit request').click();
  const protocol = page.getByRole('dialog', { name: 'Request submitted' }).getByText(/^\d{20}$/);
  return protocol.innerText({ timeout });
}

/** Submits with no server in reach, and returns to the hub. */
export async function submitToQueue(page: Page) {
  await button(page, 'Submit request').click();
  await page.getByRole('dialog', { name: 'Waiting to send' }).getByRole('button', { name: 'Got it' }).click();
}

/** A request's or a draft's row in the hub. */
export const rowOf = (page: Page, dentist: string) => page.getByRole('button').filter({ hasText: dentist });
