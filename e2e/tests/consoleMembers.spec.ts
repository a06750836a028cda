import { confirm, openSection, tableRows } from '../support/console';
import { expect, LOGINS, test } from '../support/fixtures';
import { familyOf } from '../support/refundApi';
import { button, field } from '../support/refundForm';

async function openMember(desk, cpf) {
  await openSection(desk, 'Members');
  await desk.getByRole('searchbox').fill(cpf);
  await button(desk, 'Search').click();
  await tableRows(desk).getByRole('link').click();
  await expect(desk.getByRole('region', { name: 'Personal data' })).toContainText(cpf);
}

test("a treatment's new status reaches the member", async ({ openConsole, apiAs }) => {
  const [desk, holder] = await Promise.all([openConsole(), apiAs(LOGINS.holder)]);
  const { items } = await holder.get(`/members/${(await familyOf(holder)).member.id}/treatments`);
  const index = items.findIndex(({ status }) => status === 'in_progress');
  await openMember(desk, LOGINS.holder);
  const row = tableRows(desk).nth(index);
  await row.getByRole('button', { name: 'Change status' }).click();
  await desk.getByLabel('New status').selectOption('Completed');
  await field(desk, 'Note to the member (optional)').fill('Alta dada.');
  await confirm(desk, 'Save');
  await expect(row).toContainText('Completed');

  const { id } = items[index];
  expect((await holder.get(`/treatments/${id}`)).history.at(-1)).toMatchObject({
    status: 'completed',
    note: 'Alta dada.',
  });
  expect((await holder.get('/notifications')).items[0]).toMatchObject({ kind: 'treatment', refId: id });
});

test("no status is preselected, and a stale page meets a colleague's change with its note kept", async ({
  openConsole,
  apiAs,
}) => {
  const [desk, colleague] = await Promise.all([openConsole(), apiAs(LOGINS.admin)]);
  const stored = async () => (await colleague.get('/staff/members/livia/treatments')).items[0];
  const dialog = desk.getByRole('dialog');
  await desk.goto('/console/members/livia');
  await button(desk, 'Change status').click();
  await field(desk, 'Note to the member (optional)').fill('Desistiu.');
  await confirm(desk, 'Save');
  await expect(dialog).toContainText('Choose one of the statuses.');

  await colleague.post(`/staff/treatments/${(await stored()).id}/status`, {
    status: 'completed',
    note: 'Alta dada.',
  });
  await desk.getByLabel('New status').selectOption('Cancelled');
  await confirm(desk, 'Save');
  await expect(dialog).toContainText(/Completed since .*Alta dada\..*The treatment has changed/);
  await expect(desk.getByLabel('New status')).toHaveValue('');
  expect((await stored()).status).toBe('completed');

  await desk.getByLabel('New status').selectOption('Cancelled');
  await confirm(desk, 'Save');
  await expect(dialog).toBeHidden();
  expect((await stored()).history.slice(-2)).toMatchObject([
    { note: 'Alta dada.' },
    { status: 'cancelled', note: 'Desistiu.' },
  ]);
});

test('an agent issues an access code and ends sign-ins, and both are audited', async ({
  openConsole,
  apiAs,
}) => {
  const [desk, dependent] = await Promise.all([openConsole(), apiAs(LOGINS.dependent)]);
  const { member } = await familyOf(dependent, LOGINS.dependent);
  await openMember(desk, LOGINS.dependent);
  const [answer] = await Promise.all([
    desk.waitForResponse('**/access-code'),
    button(desk, 'Issue access code').click(),
  ]);
  await expect(desk.getByRole('region', { name: 'App access' })).toContainText((await answer.json()).code);

  await button(desk, 'End sign-ins').click();
  await confirm(desk, 'End sign-ins');
  await expect(desk.getByText('Every sign-in was ended.')).toBeVisible();
  expect((await dependent.raw.get('/notifications')).status()).toBe(401);

  const admin = await openConsole(LOGINS.admin);
  await openSection(admin, 'Audit log');
  await admin.getByRole('searchbox').fill(member.name);
  await expect(tableRows(admin).filter({ hasNotText: member.socialName ?? member.name })).toHaveCount(0);
  await expect(tableRows(admin)).toContainText([
    'Ended sign-ins',
    'Issued an access code',
    'Viewed treatments',
    'Opened the member file',
  ]);
  await expect(tableRows(admin).filter({ hasText: 'Opened the member file' })).toHaveCount(1);
});
