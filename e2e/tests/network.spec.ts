import { formatCep } from '@dental/domain/input/display';
import { fold } from '@dental/domain/text/search';
import type { Provider } from '@dental/domain/wire/network';
import type { Page } from '@playwright/test';
import type { ApiClient } from '../support/api';
import { expectAccessible, shown } from '../support/app';
import { expect, LOGINS, test } from '../support/fixtures';
import { familyOf } from '../support/refundApi';
import { button } from '../support/refundForm';
import { radio, searchBox, signInToTab } from '../support/screens';

const RIO = { latitude: -22.9068, longitude: -43.1729 };

const cards = (page: Page) => page.getByTestId('provider');

const find = (api: ApiClient, query: object): Promise<{ items: Provider[]; nextCursor: string }> =>
  api.get(`/providers?${new URLSearchParams({ ...query })}`);

/** The list starts with the providers that the API gives for a query. */
async function expectResults(page: Page, api: ApiClient, query: object) {
  const { items } = await find(api, query);
  expect(items.length).toBeGreaterThan(0);
  for (const [index, { name, city }] of items.slice(0, 5).entries()) {
    await expect(cards(page).nth(index)).toContainText(name);
    await expect(cards(page).nth(index)).toContainText(`${city}`);
  }
  return items as [Provider, ...Provider[]];
}

// It comes first, since the server keeps its list of cities for a minute.
test('an unfinished city is found, or its candidates are offered', async ({ page, apiAs }) => {
  const buffer = Buffer.from('id;type;name;city;uf\nacre;clinic;Clínica do Acre;Rio Branco;AC\n');
  await (
    await apiAs(LOGINS.admin)
  ).upload({ name: 'rede.csv', mimeType: 'text/csv', buffer }, '/staff/imports/providers');
  const place = searchBox(page, 'City or CEP');
  await signInToTab(page, 'Network');
  await place.fill('Campi');
  await expect(shown(page, 'Showing results for Campinas, SP.')).toBeVisible();
  await expect(cards(page).first()).toContainText('Campinas, SP');

  await place.fill('Rio');
  await expect(button(page, /^Rio /)).toHaveText(['Rio de Janeiro, RJ', 'Rio Branco, AC']);
  await button(page, 'Rio de Janeiro, RJ').click();
  await expect(place).toHaveValue('Rio de Janeiro, RJ');
  await expect(cards(page).first()).toContainText('Rio de Janeiro, RJ');
});

test('acceptance check 6: with location denied, the search uses the profile city', async ({
  page,
  apiAs,
}) => {
  const api = await apiAs(LOGINS.holder);
  const { city, uf } = (await familyOf(api)).member;
  const crashes: Error[] = [];
  page.on('pageerror', (error) => crashes.push(error));
  await page.context().grantPermissions([]);
  await signInToTab(page, 'Network');
  await searchBox(page, 'City or CEP').fill('Rio de Janeiro, RJ');
  await expectResults(page, api, { city: 'Rio de Janeiro', uf: 'RJ' });

  await radio(page, 'Near me').click();
  await expect(
    shown(page, `No permission to use your location. Showing your profile's city: ${city}, ${uf}.`),
  ).toBeVisible();
  await expectResults(page, api, { city, uf });
  await expect(cards(page).first()).not.toContainText(' km');
  await expectAccessible(page);
  expect(crashes).toEqual([]);
});

test.describe('with location allowed', () => {
  test.use({ geolocation: RIO, permissions: ['geolocation'] });
  const position = { lat: RIO.latitude, lng: RIO.longitude };

  test('"Near me" lists by distance, or by name', async ({ page, apiAs }) => {
    const api = await apiAs(LOGINS.holder);
    await signInToTab(page, 'Network');
    await radio(page, 'Near me').click();
    const [nearest] = await expectResults(page, api, position);
    for (const fact of [
      `${nearest.distanceKm?.toFixed(1)} km`,
      ...nearest.specialties,
      /Dentist|Clinic/,
      /rating/,
    ]) {
      await expect(cards(page).first()).toContainText(fact);
    }
    await expectAccessible(page);

    await radio(page, 'Name').click();
    await expectResults(page, api, { ...position, sort: 'name' });
  });

  test('a slow position falls back to the profile city, and is used when it comes', async ({
    page,
    apiAs,
  }) => {
    const api = await apiAs(LOGINS.holder);
    const { city, uf } = (await familyOf(api)).member;
    await page.addInitScript(() => {
      const answer = navigator.geolocation.getCurrentPosition.bind(navigator.geolocation);
      navigator.geolocation.getCurrentPosition = (...args) => addEventListener('fix', () => answer(...args));
    });
    await signInToTab(page, 'Network');
    await radio(page, 'Near me').click();
    await expect(shown(page, /^Your location is taking a while/)).toBeVisible();
    await expectResults(page, api, { city, uf });

    await page.evaluate(() => dispatchEvent(new Event('fix')));
    await expectResults(page, api, position);
  });
});

test('city, CEP, name and specialty each narrow the search, whatever the accents', async ({
  page,
  apiAs,
}) => {
  const api = await apiAs(LOGINS.holder);
  const place = searchBox(page, 'City or CEP');
  await signInToTab(page, 'Network');
  await place.fill('rio de janeiro');
  const [inRio] = await expectResults(page, api, { city: 'Rio de Janeiro' });

  await place.fill('2004002');
  await expect(shown(page, 'A CEP has 8 digits, like 04022-020.')).toBeVisible();
  await expect(cards(page)).toHaveCount(0);
  await place.fill(formatCep(`${inRio.cep}`));
  await expectResults(page, api, { cep: inRio.cep });
  await expect(cards(page).first()).not.toContainText(' km');

  await place.fill('sao paulo/sp');
  const saoPaulo = { city: 'São Paulo', uf: 'SP' };
  await button(page, 'Specialty: All specialties').click();
  await radio(page, 'Endodontia').click();
  const found = await expectResults(page, api, { ...saoPaulo, specialty: 'Endodontia' });
  const { name } = found.findLast((provider) => /[áãéíóç]/.test(provider.name)) ?? found[0];
  await searchBox(page, 'Dentist or clinic name').fill(fold(name));
  await expect(cards(page).first()).toContainText(name);

  await searchBox(page, 'Dentist or clinic name').fill('zzz');
  await expect(shown(page, 'No accredited provider found')).toBeVisible();
  await button(page, 'Clear name and specialty').click();
  await expectResults(page, api, saoPaulo);
});

test('a CEP keeps to its state and points out another city', async ({ page }) => {
  const place = searchBox(page, 'City or CEP');
  const notice = shown(page, /^The closest CEP with a result is in Campinas, SP\./);
  await signInToTab(page, 'Network');
  await place.fill('11010-000');
  await expect(notice).toBeVisible();
  await place.fill('29010-000');
  await expect(shown(page, 'No accredited provider found')).toBeVisible();

  await searchBox(page, 'Dentist or clinic name').fill('Dr Caio');
  await place.fill('13038-100');
  await expect(cards(page).first()).toHaveText(/^Caio.*Campinas, SPNo ratings$/);
  await expect(cards(page).last()).toHaveText(/^Caio.*São Paulo, SP.*Another city$/);
  await expect(notice).toBeHidden();
  await expectAccessible(page);
});

test('scrolling brings the next page, and a failed search can be tried again', async ({ page, apiAs }) => {
  const api = await apiAs(LOGINS.holder);
  const { nextCursor } = await find(api, {});
  const [fiftyFirst] = (await find(api, { cursor: nextCursor })).items as [Provider];
  await signInToTab(page, 'Network');
  await expect(cards(page).first()).toBeVisible();

  await page.route('**/providers?**', (route) => route.fulfill({ status: 500 }));
  await searchBox(page, 'City or CEP').fill('Lugar Nenhum');
  await expect(shown(page, 'Could not load this')).toBeVisible();
  await page.unrouteAll();
  await button(page, 'Try again').click();
  await button(page, 'Search the whole network').click();
  await expectResults(page, api, {});

  await page.mouse.move(200, 600);
  await expect(async () => {
    await page.mouse.wheel(0, 800);
    await expect(cards(page).nth(50)).toContainText(fiftyFirst.name, { timeout: 200 });
  }).toPass({ intervals: [0] });
});
