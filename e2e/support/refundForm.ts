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

export const tooth = (page: Page, number: number) => page.getByRole('checkbox', { name: `${number}:` });

/** Takes the first procedure that a search finds. One that is done tooth by tooth asks for them. */
export async function addProcedure(page: Page, search: string, teeth: number[] = []) {
  const sheet = page.getByRole('dialog');
  await button(page, 'Add procedure').click();
  await sheet.getByRole('searchbox').fill(search);
  await sheet.getByRole('button', { name: /\d{8}/ }).first().click();
  await expect(sheet.getByRole('searchbox')).toBeHidden();
  if (await sheet.isHidden()) return;
  for (const number of teeth) await tooth(page, number).click();
  await button(page, teeth.length ? 'Done' : 'I do not know the tooth').click();
}

/** From the hub to the page of details. */
export async function startWithFiles(page: Page, files?: SentFile[], source?: string) {
  await startRequest(page);
  await attach(page, files ?? [await receiptPhoto('receipt.jpg')], source);
  await expect(page.getByRole('heading', { name: 'Request details' })).toBeVisible();
}

type Care = { procedure?: string; teeth?: number[]; amount?: string };

// Each refund is for another day, or all but the first would be the same care.
let daysAgo = 0;

export async function fillCare(page: Page, dentist: string, care: Care = {}) {
  const { procedure = 'raiz residual', teeth, amount = 'R$ 1.850,00' } = care;
  const serviceDate = daysFromToday(-1 - (daysAgo++ % 60));
  await field(page, 'Service date').fill(formatDate(serviceDate));
  await field(page, 'Name of the dentist or clinic').fill(dentist);
  await field(page, 'CRO').fill('12345/sp');
  await addProcedure(page, procedure, teeth);
  await field(page, 'Amount paid (R$)').fill(amount);
  return serviceDate;
}

/** Types a key, in place of the one that the form may have filled in. */
export async function fillPixKey(page: Page, pixKey = '(11) 98765-4374') {
  const choice = page.getByRole('radio', { name: 'Another Pix key' });
  if (await choice.isHidden()) await button(page, 'Edit: Payout').click();
  await choice.click();
  await field(page, 'Pix key').fill(pixKey);
}

/** From the hub to the review, by hand. */
export async function fillRefund(
  page: Page,
  dentist: string,
  { files, pixKey, ...care }: Care & { files?: SentFile[]; pixKey?: string } = {},
) {
  await startWithFiles(page, files);
  await fillCare(page, dentist, care);
  await fillPixKey(page, pixKey);
  await continueTo(page, 'Review');
}

/** What a form that an earlier request has filled in still lacks. */
export async function addReceiptAndDate(page: Page) {
  await attach(page, [await receiptPhoto('receipt.jpg')]);
  await page.getByRole('radio', { name: 'Today' }).click();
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
