import { OWN_ANSWER_HEADER } from '@dental/domain/rules/ownAnswers';
import { expect, type Locator, type Page } from '@playwright/test';
import jsQR from 'jsqr';
import sharp from 'sharp';
import { violationsOn } from './axe';

export const OFFLINE_BANNER = /^Offline – last updated \d\d\/\d\d\/\d{4} \d\d:\d\d$/;

/** For `route.fulfill`: an answer that the app takes for our own server's, and not for a gateway's. */
export const ownAnswer = (status: number, json: object) => ({
  status,
  json,
  headers: { [OWN_ANSWER_HEADER]: '1' },
});

/** Tabs that were opened earlier stay in the page, hidden. */
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

export const openTab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true }).click();

export const cardOf = (page: Page, person: { name: string; socialName: string | null }) =>
  page.getByRole('group', { name: `Card of ${person.socialName ?? person.name}`, exact: true });

export const storedText = (page: Page) => page.evaluate(() => JSON.stringify({ ...localStorage }));

/** Holds the service worker back until `waitUntilStored`: keeping every screen's file takes as long as a start. */
export const putOffKeepingFiles = (page: Page) =>
  page.addInitScript(() => {
    const register = navigator.serviceWorker.register.bind(navigator.serviceWorker);
    const isWanted = new Promise((resolve) => addEventListener('keepfiles', resolve));
    navigator.serviceWorker.register = (...given) => isWanted.then(() => register(...given));
  });

/** Waits until the build's files and the whole family's records are in the browser. */
export async function waitUntilStored(page: Page, familySize: number) {
  await page.waitForFunction((size) => {
    dispatchEvent(new Event('keepfiles'));
    const [card, glossary, plan, treatments] = ['card', 'glossary', 'plan', 'treatments'].map(
      (row) => JSON.parse(localStorage[`cache.${row}`] ?? 'null')?.clientState.queries.length ?? 0,
    );
    const hasRecords = card === 2 && glossary > 0 && plan === size + 1 && treatments >= size;
    return hasRecords && navigator.serviceWorker.controller !== null;
  }, familySize);
}

/** What a scanner would read from a picture of this. */
export const scanQr = async (target: Page | Locator) => qrIn(await target.screenshot());

export async function qrIn(picture: Uint8Array) {
  const { data, info } = await sharp(picture).ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), info.width, info.height, { inversionAttempts: 'dontInvert' })
    ?.data;
}

/** Looks again while a press's ripple or an entrance still tints the page. */
export async function expectAccessible(page: Page) {
  await expect(async () => {
    const violations = await violationsOn(page);
    const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
    expect(serious.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`))).toEqual([]);
  }).toPass({ timeout: 30_000 });
}

const MOST_TAB_STOPS = 60;

/** Presses Tab until the target has the focus. */
export async function tabTo(target: Locator) {
  await expect(target).toBeVisible();
  for (let stops = 0; stops < MOST_TAB_STOPS; stops++) {
    if (await target.evaluate((element) => element === document.activeElement)) break;
    await target.page().keyboard.press('Tab');
  }
  await expect(target).toBeFocused();
}

export async function swipeLeft(page: Page, target: Locator) {
  const y = await target.evaluate((element) => element.getBoundingClientRect().top + 100);
  const devtools = await page.context().newCDPSession(page);
  const touch = (type: 'touchStart' | 'touchMove' | 'touchEnd', x?: number) =>
    devtools.send('Input.dispatchTouchEvent', { type, touchPoints: x ? [{ x, y }] : [] });
  await touch('touchStart', 350);
  for (let x = 320; x > 20; x -= 30) await touch('touchMove', x);
  await touch('touchEnd');
}
