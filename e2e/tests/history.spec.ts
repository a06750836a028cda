import { TREATMENT_STATUSES } from '@dental/domain/rules/treatmentStatus';
import { TREATMENT_STATUS_NAMES } from '@dental/domain/text/treatments';
import type { Treatment } from '@dental/domain/wire/treatments';
import type { Page } from '@playwright/test';
import type { ApiClient } from '../support/api';
import { expectAccessible, OFFLINE_BANNER, shown, waitUntilStored } from '../support/app';
import { expect, LOGINS, openSignedIn, test } from '../support/fixtures';
import { familyOf } from '../support/refundApi';
import { button } from '../support/refundForm';
import { heading, radio, searchBox, signInToTile } from '../support/screens';

const cards = (page: Page) => page.getByTestId('treatment');

/** The holder's treatments, and the dependent's. */
async function historiesOf(api: ApiClient) {
  const { beneficiaries } = await familyOf(api);
  const pages = await Promise.all(beneficiaries.map(({ id }) => api.get(`/members/${id}/treatments`)));
  return pages.map(({ items }) => items) as [Treatment[], Treatment[]];
}

const providersOf = (treatments: Treatment[]) => treatments.map(({ providerName }) => providerName);

test('the history filters by status, follows the beneficiary, and opens offline', async ({
  page,
  apiAs,
  server,
}) => {
  const [own, dependents] = await historiesOf(await apiAs(LOGINS.holder));
  await openSignedIn(page);
  await waitUntilStored(page, 2);
  await server.stop();
  await page.reload();
  await button(page, 'History').click();
  await expect(shown(page, OFFLINE_BANNER)).toBeVisible();
  await expect(cards(page)).toContainText(providersOf(own));
  await expectAccessible(page);

  for (const status of TREATMENT_STATUSES) {
    const matching = own.filter((treatment) => treatment.status === status);
    await radio(page, TREATMENT_STATUS_NAMES.en[status]).click();
    await expect(cards(page)).toHaveCount(matching.length);
    await expect(cards(page)).toContainText(providersOf(matching));
  }
  await radio(page, 'All').click();
  await page.getByRole('radiogroup', { name: 'Beneficiary' }).getByRole('radio').last().click();
  await expect(cards(page)).toHaveCount(dependents.length);

  const [{ procedures, history, providerName }] = dependents as [Treatment];
  await cards(page).first().click();
  await expect(button(page, `${providerName} Dentist or clinic`)).toBeVisible();
  for (const { name, code, tooth } of procedures) {
    await expect(shown(page, `${name}`).first()).toBeVisible();
    await expect(shown(page, `${tooth ? `Tooth ${tooth} · ` : ''}Code ${code}`)).toBeVisible();
  }
  await expect(page.getByRole('listitem')).toContainText(
    history.map(({ status }) => TREATMENT_STATUS_NAMES.en[status]),
  );
  await expectAccessible(page);
});

test("an agent's change notifies, opens the treatment, and lets the member rate", async ({ page, apiAs }) => {
  const [holder, agent] = await Promise.all([apiAs(LOGINS.holder), apiAs(LOGINS.agent)]);
  const [own] = await historiesOf(holder);
  const { id, providerName } = own.find(({ status }) => status === 'in_progress') as Treatment;
  await openSignedIn(page);
  await waitUntilStored(page, 2);
  await agent.post(`/staff/treatments/${id}/status`, { status: 'completed', note: 'Alta em consulta' });

  await page.getByRole('alert', { name: 'Notifications' }).getByRole('button').first().click();
  await expect(page.getByRole('listitem').last()).toContainText(/Completed.*Alta em consulta/);
  await expect
    .poll(async () => (await holder.get('/notifications')).items[0])
    .toMatchObject({ refId: id, read: true });
  await button(page, `${providerName} Dentist or clinic`).click();
  await expect(button(page, 'Rate')).toBeEnabled();
});

test("a link to the holder's treatment shows a dependent nothing", async ({ page, apiAs }) => {
  const [[treatment]] = await historiesOf(await apiAs(LOGINS.holder));
  await openSignedIn(page, LOGINS.dependent);
  await page.goto(`/app/treatments/${treatment?.id}`);
  await expect(shown(page, 'Treatment not found')).toBeVisible();
});

test('the dictionary runs A to Z, searches without accents, and links related terms', async ({ page }) => {
  const terms = page.getByTestId('term');
  await signInToTile(page, 'Dictionary');
  await expect(terms).toContainText([
    'Abscesso',
    'Aparelho ortodôntico',
    'Área de abrangência',
    'Autorização',
  ]);
  await expectAccessible(page);

  await searchBox(page, 'Search for a term').fill('xyz');
  await expect(shown(page, 'No term found')).toBeVisible();
  await searchBox(page, 'Search for a term').fill('obturacao');
  await expect(terms).toHaveText([/^Restauração/]);
  await searchBox(page, 'Search for a term').fill('CARENCIA');
  await terms.first().click();
  await expect(heading(page, 'Carência')).toBeVisible();
  await button(page, 'Vigência').click();
  await expect(heading(page, 'Vigência')).toBeVisible();
  await expect(shown(page, /^O período em que o plano está valendo/)).toBeVisible();
  await expectAccessible(page);
});
