import type { Page } from '@playwright/test';
import { openTab } from './app';
import { openSignedIn } from './keptSignIns';
import { button } from './refundForm';

export const radio = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });
export const searchBox = (page: Page, name: string) => page.getByRole('searchbox', { name, exact: true });
export const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });

/** A timeline's step that has happened carries its time; one still ahead does not. */
export const pastSteps = (page: Page) =>
  page.getByRole('listitem').filter({ hasText: /\d\d:\d\d/, visible: true });

export async function signInToTab(page: Page, tab: string, cpf?: string) {
  await openSignedIn(page, cpf);
  await openTab(page, tab);
}

export async function signInToRequest(page: Page, { id }: { id: string }, cpf?: string) {
  await openSignedIn(page, cpf);
  await page.goto(`/app/requests/${id}`);
}

/** Signs in, and taps one of Home's tiles. */
export async function signInToTile(page: Page, tile: string, cpf?: string) {
  await openSignedIn(page, cpf);
  await button(page, tile).click();
}
