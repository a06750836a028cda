import { expect, type Page } from '@playwright/test';
import type { ApiClient } from './api';
import { OFFLINE_BANNER, openTab, shown, waitUntilStored } from './app';
import { requestsFor } from './refundApi';
import { button, rowOf } from './refundForm';

export async function goOffline(page: Page) {
  await waitUntilStored(page, 2);
  await page.context().setOffline(true);
  await expect(shown(page, OFFLINE_BANNER).last()).toBeVisible();
}

export async function expectSentOnce(page: Page, holder: ApiClient, dentist: string) {
  await expect(rowOf(page, dentist)).toHaveText([/Submitted/], { timeout: 90_000 });
  expect(await requestsFor(holder, dentist)).toMatchObject([
    { status: 'submitted', attachmentUrls: [expect.any(String)] },
  ]);
}

export async function signOut(page: Page) {
  await openTab(page, 'Profile');
  await button(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(button(page, 'Sign in')).toBeVisible();
}
