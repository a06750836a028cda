import { readSheet } from 'read-excel-file/node';
import { confirm, createBatch, decisionCard, openRequest, tableRows } from '../support/console';
import { expect, LOGINS, test } from '../support/fixtures';
import { decide, familyOf, fileRequest } from '../support/refundApi';
import { button, daysFromToday } from '../support/refundForm';

const toDecide = async (agent, search = '') =>
  (await agent.get(`/staff/requests?status=submitted,in_review&q=${search}`)).items;

test('the queue follows due dates, filters, searches, and updates by itself', async ({
  openConsole,
  apiAs,
}) => {
  const [desk, holder, agent] = await Promise.all([openConsole(), apiAs(LOGINS.holder), apiAs(LOGINS.agent)]);
  const rows = tableRows(desk);
  await decide(agent, await fileRequest(holder, 'Clínica Negada'), {
    status: 'denied',
    reason: 'Sem recibo.',
  });
  await fileRequest(holder, 'Clínica da Espera');
  const waiting = await toDecide(agent);
  await expect(rows).toContainText(waiting.map(({ protocol }) => protocol));
  const { protocol } = await fileRequest(holder, 'Clínica Recém-Chegada');
  await expect(rows.last()).toContainText(protocol);

  await button(desk, 'Denied').click();
  await expect(rows.first()).toContainText('Denied');
  await expect(rows.filter({ hasNotText: 'Denied' })).toHaveCount(0);

  const { member, beneficiaries } = await familyOf(holder);
  const lists = await Promise.all(beneficiaries.map(({ id }) => holder.get(`/members/${id}/requests`)));
  const own = lists.flatMap(({ items }) => items).filter(({ filedBy }) => filedBy === member.id);
  for (const [typed, count] of [
    [protocol, 1],
    [LOGINS.holder, own.length],
    ['ninguém assim', 0],
    [member.name.toUpperCase(), lists[0].items.length],
  ]) {
    await desk.getByRole('searchbox').fill(typed);
    await expect(count ? rows : desk.getByText('Nothing found')).toHaveCount(count || 1);
  }

  await desk.clock.setFixedTime(`${daysFromToday(32)}T12:00:00-03:00`);
  await desk.getByRole('searchbox').fill(protocol);
  await expect(rows).toHaveText([/2 days overdue/]);
});

test('an agent works through the queue with the keyboard alone', async ({ openConsole, apiAs }) => {
  const [holder, agent] = await Promise.all([apiAs(LOGINS.holder), apiAs(LOGINS.agent)]);
  const [first, second] = [
    await fileRequest(holder, 'Teclado Um'),
    await fileRequest(holder, 'Teclado Dois'),
  ];
  const desk = await openConsole();
  await expect(tableRows(desk).first()).toBeVisible();
  await desk.keyboard.press('/');
  await desk.keyboard.type('teclado');
  await desk.keyboard.press('Tab');
  await expect(tableRows(desk)).toHaveCount(2);
  for (const key of ['j', 'j', 'k', 'Enter']) await desk.keyboard.press(key);
  await expect(decisionCard(desk)).toBeVisible();
  for (const key of ['d', 'ArrowRight', 'ArrowRight', 'Tab']) await desk.keyboard.press(key);
  await desk.keyboard.type('Sem nota fiscal.');
  await desk.keyboard.press('Control+Enter');
  await expect(decisionCard(desk).getByRole('button', { name: 'Next request' })).toBeFocused();
  expect((await agent.get(`/staff/requests/${first.id}`)).request).toMatchObject({
    status: 'denied',
    reason: 'Sem nota fiscal.',
  });

  await desk.keyboard.press('Enter');
  await expect(desk).toHaveTitle(new RegExp(second.protocol));
  await desk.keyboard.press('n');
  await expect(desk.getByText('You reached the end of this list.')).toBeVisible();
  expect(await toDecide(agent, 'teclado')).toMatchObject([{ id: second.id }]);
});

test('a batch is made, downloaded twice, and paid only after a confirmation', async ({
  openConsole,
  apiAs,
}) => {
  const [desk, holder, agent] = await Promise.all([openConsole(), apiAs(LOGINS.holder), apiAs(LOGINS.agent)]);
  const { id, protocol } = await decide(agent, await fileRequest(holder, 'Clínica do Lote'), {
    status: 'approved',
    approvedBRL: 40,
  });
  await createBatch(desk);

  async function download() {
    const [file] = await Promise.all([desk.waitForEvent('download'), button(desk, 'Spreadsheet').click()]);
    expect(file.suggestedFilename()).toMatch(/^batch-\d+\.xlsx$/);
    return readSheet(await file.path());
  }
  const sheet = await download();
  const rowIn = (rows) => rows.find((cells) => cells.includes(protocol));
  expect(rowIn(sheet)).toEqual(expect.arrayContaining(['001', '0123', '004455-X', 40]));

  await openRequest(desk, protocol);
  await expect(button(desk, 'Mark as paid')).toHaveCount(0);
  await desk.getByRole('link', { name: /paid with batch/ }).click();
  const pay = button(desk, 'Mark as paid');
  await pay.click();
  await desk.keyboard.press('Escape');
  await expect(pay).toBeFocused();
  expect((await holder.get(`/requests/${id}`)).status).toBe('approved');

  await pay.click();
  await confirm(desk, 'Mark as paid');
  await expect(desk.getByText(/^Paid on/)).toBeVisible();
  expect((await holder.get(`/requests/${id}`)).status).toBe('paid');
  expect(String(sheet)).not.toMatch(/paid/i);
  expect(String(await download())).toMatch(/paid/i);
});
