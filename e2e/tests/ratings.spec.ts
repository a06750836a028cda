import type { Provider } from '@dental/domain/wire/network';
import type { Treatment } from '@dental/domain/wire/treatments';
import type { ApiClient } from '../support/api';
import { expectAccessible, shown } from '../support/app';
import { expect, LOGINS, openSignedIn, test } from '../support/fixtures';
import { familyOf } from '../support/refundApi';
import { button, field } from '../support/refundForm';
import { heading, radio, searchBox, signInToTab } from '../support/screens';

async function completedWith(api: ApiClient) {
  const { items }: { items: Treatment[] } = await api.get(
    `/members/${(await familyOf(api)).member.id}/treatments`,
  );
  return items.filter(({ status }) => status === 'completed').map(({ providerId }) => providerId);
}

test('acceptance check 7: with no completed treatment, Rate is disabled and says why', async ({
  page,
  apiAs,
}) => {
  const api = await apiAs(LOGINS.holder);
  const treatedBy = await completedWith(api);
  const { items }: { items: Provider[] } = await api.get('/providers');
  const stranger = items.find(({ id, phone }) => phone && !treatedBy.includes(id)) as Provider;
  await signInToTab(page, 'Network');
  await searchBox(page, 'City or CEP').fill(`${stranger.cep}`);
  await page.getByTestId('provider').filter({ hasText: stranger.name }).first().click();

  await expect(heading(page, stranger.name)).toBeVisible();
  await expect(button(page, 'Rate')).toBeDisabled();
  await expect(shown(page, 'You can rate once you have completed a treatment here.')).toBeVisible();
  await expect(page.getByText(`${stranger.street}, ${stranger.number}`)).toBeVisible();
  await expect(button(page, /^Call /)).toContainText(`${stranger.phone?.slice(-4)}`);
  await expectAccessible(page);
});

test('acceptance check 8: a rating edited from 4 stars to 2 counts once', async ({ page, apiAs }) => {
  const api = await apiAs(LOGINS.holder);
  const path = `/providers/${(await completedWith(api))[0]}`;
  const before = await api.get(path);
  const count = before.ratingCount + (before.myRating ? 0 : 1);
  await openSignedIn(page);
  await page.goto(`/app${path}`);

  await button(page, 'Rate').click();
  await radio(page, '4 stars').click();
  await field(page, 'Comment (optional)').fill('Pontual e atenciosa');
  await expectAccessible(page);
  await button(page, 'Submit rating').click();
  await expect(shown(page, '4 stars Pontual e atenciosa')).toBeVisible();
  const withFour = await api.get(path);

  await button(page, 'Rate').click();
  await expect(radio(page, '4 stars')).toBeChecked();
  await radio(page, '2 stars').click();
  await button(page, 'Submit rating').click();
  await expect(shown(page, '2 stars Pontual e atenciosa')).toBeVisible();

  const withTwo = await api.get(path);
  expect([withFour.ratingCount, withTwo.ratingCount]).toEqual([count, count]);
  expect(Math.abs(withFour.ratingAvg - withTwo.ratingAvg - 2 / count)).toBeLessThan(0.11);
  await expect(
    shown(page, new RegExp(`^${withTwo.ratingAvg.toFixed(1)} \\(${count} ratings?\\)$`)),
  ).toBeVisible();
});

test('a rating that fails to send keeps its comment, also after going back', async ({ page, apiAs }) => {
  const [providerId] = await completedWith(await apiAs(LOGINS.holder));
  await openSignedIn(page);
  await page.goto(`/app/providers/${providerId}`);
  await button(page, 'Rate').click();
  await radio(page, '5 stars').click();
  await field(page, 'Comment (optional)').fill('a'.repeat(510));
  await expect(shown(page, '500 of 500 characters')).toBeVisible();

  await page.route('**/ratings', (route) => route.abort());
  await button(page, 'Submit rating').click();
  await expect(shown(page, /^No connection to the server/)).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Rate').click();
  await expect(field(page, 'Comment (optional)')).toHaveValue('a'.repeat(500));
});

test("a parent reads why they cannot rate a child's dentist, and that a cancelled treatment's rating does not count", async ({
  page,
  apiAs,
}) => {
  const agent = await apiAs(LOGINS.agent);
  async function move(memberId: string, status: string) {
    const [{ id, providerId }] = (await agent.get(`/staff/members/${memberId}/treatments`)).items;
    await agent.post(`/staff/treatments/${id}/status`, { status });
    await page.goto(`/app/providers/${providerId}`);
    await expect(button(page, 'Rate')).toBeDisabled();
  }
  await openSignedIn(page, LOGINS.otherFamily);
  await move('livia', 'completed');
  await expect(
    shown(page, /^The treatment completed here was for Lívia.* Only the patient can rate/),
  ).toBeVisible();

  await move('joao', 'cancelled');
  await expect(shown(page, 'No ratings')).toBeVisible();
  await expect(shown(page, /^Your rating does not count in the average/)).toBeVisible();
});
