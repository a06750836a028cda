import { expectAccessible, openTab, shown, waitUntilStored } from '../support/app';
import { expect, LOGINS, test } from '../support/fixtures';
import { familyOf } from '../support/refundApi';
import { button, field } from '../support/refundForm';
import { radio, searchBox, signInToTab } from '../support/screens';

test('acceptance check 10: a 7-digit CEP blocks saving, with an error', async ({ page, apiAs }) => {
  const api = await apiAs(LOGINS.holder);
  const { member } = await familyOf(api);
  await signInToTab(page, 'Profile');
  await field(page, 'CEP').fill('0402202');
  await field(page, 'Street').fill('Rua Não Salva');
  await button(page, 'Save').click();

  await expect(shown(page, 'A CEP has 8 digits, like 04022-020.')).toBeVisible();
  await expect(field(page, 'CEP')).toBeFocused();
  expect((await familyOf(api)).member).toMatchObject({ cep: member.cep, street: member.street });
  expect((await api.raw.patch(`/members/${member.id}`, { data: { cep: '0402202' } })).status()).toBe(422);
  await expectAccessible(page);

  await button(page, 'Discard').click();
  await expect(field(page, 'Street')).toHaveValue(`${member.street}`);
  await expect(shown(page, /^A CEP has/)).toBeHidden();
});

test('phones and CEPs are read as people type or paste them', async ({ page, apiAs }) => {
  const api = await apiAs(LOGINS.holder);
  await signInToTab(page, 'Profile');
  await field(page, 'CEP').fill('04.022-021');
  for (const [how, typed, stored, tidied] of [
    ['fill', '+55 11 99374-0395', '11993740395', '(11) 99374-0395'],
    ['pressSequentially', '(11) 3333-4444', '1133334444', '(11) 3333-4444'],
    ['pressSequentially', '+55 21 99374-0395', '21993740395', '(21) 99374-0395'],
    ['pressSequentially', '5531993740395', '31993740395', '(31) 99374-0395'],
  ] as const) {
    await field(page, 'Mobile').clear();
    await field(page, 'Mobile')[how](typed);
    await button(page, 'Save').click();
    await expect(shown(page, 'Details saved.')).toBeVisible();
    await expect(field(page, 'Mobile')).toHaveValue(tidied);
    expect((await familyOf(api)).member).toMatchObject({ mobile: stored, cep: '04022021' });
  }
});

test('the caret stays in the middle of a CEP, and what is typed during a slow save is kept', async ({
  page,
  apiAs,
}) => {
  const api = await apiAs(LOGINS.holder);
  await signInToTab(page, 'Profile');
  await field(page, 'CEP').fill('04022-020');
  for (const key of [...Array(5).fill('ArrowLeft'), 'Backspace', 'Backspace', '5', '7'])
    await page.keyboard.press(key);
  await expect(field(page, 'CEP')).toHaveValue('04572-020');

  const held = [];
  await page.route('**/members/marina', (route) => void held.push(route), { times: 1 });
  await button(page, 'Save').click();
  await expect.poll(() => held).toHaveLength(1);
  await field(page, 'District').fill('Brooklin');
  const answered = page.waitForResponse('**/members/marina');
  await held[0].continue();
  await answered;

  await expect(button(page, 'Discard')).toBeEnabled();
  await expect(field(page, 'District')).toHaveValue('Brooklin');
  await button(page, 'Save').click();
  await expect(shown(page, 'Details saved.')).toBeVisible();
  expect((await familyOf(api)).member).toMatchObject({ cep: '04572020', district: 'Brooklin' });
});

test('a failed save keeps what was typed, and the saved city becomes the search', async ({
  page,
  server,
}) => {
  await signInToTab(page, 'Profile');
  await field(page, 'City').fill('Rio de Janeiro');
  await field(page, 'State').fill('rj');
  await waitUntilStored(page, 2);
  await server.stop();
  await button(page, 'Save').click();
  await expect(shown(page, /^No connection to the server/)).toBeVisible();

  await server.start();
  await expect(shown(page, /^Offline/)).toBeHidden();
  await button(page, 'Save').click();
  await expect(field(page, 'State')).toHaveValue('RJ');
  await openTab(page, 'Network');
  await expect(searchBox(page, 'City or CEP')).toHaveValue('Rio de Janeiro, RJ');
});

test('identity is read-only, and the switch and the theme act at once and last', async ({ page, apiAs }) => {
  const api = await apiAs(LOGINS.holder);
  await signInToTab(page, 'Profile');
  await expect(shown(page, LOGINS.holder)).toBeVisible();
  await expect(page.getByRole('textbox', { name: /Name|CPF|Birth/ })).toHaveCount(0);
  await expect(button(page, /^Contact support.*cannot be deleted from the app/)).toBeVisible();

  await field(page, 'Number').fill('77');
  await page.getByRole('switch', { name: 'Notifications' }).click();
  await expect.poll(async () => (await familyOf(api)).member.notifyEnabled).toBe(false);
  await expect(field(page, 'Number')).toHaveValue('77');

  await radio(page, 'Dark').click();
  await page.reload();
  await expect(radio(page, 'Dark')).toBeChecked();
  await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(11, 15, 16)');
  await expect(page.getByRole('switch', { name: 'Notifications' })).not.toBeChecked();
  await expectAccessible(page);
});
