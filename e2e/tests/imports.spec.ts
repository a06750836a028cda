import fs from 'node:fs';
import { expect, LOGINS, test } from '../support/fixtures';

test('an administrator fills in a template, mends it, checks it and imports it', async ({ openConsole }) => {
  const page = await openConsole(LOGINS.admin);
  const press = (name) => page.getByRole('button', { name, exact: true }).click();
  await page.getByRole('link', { name: 'Imports' }).click();
  const [download] = await Promise.all([page.waitForEvent('download'), press('Download template')]);
  const template = fs.readFileSync(await download.path(), 'utf8');
  const choose = (row) =>
    page
      .getByLabel('File', { exact: true })
      .setInputFiles({ name: 'planos.csv', mimeType: 'text/csv', buffer: Buffer.from(template + row) });

  await choose('NOVO;Plano Novo;talvez;1.850,00');
  await press('Import');
  await expect(page.getByRole('row', { name: /Row 2.*reimbursementCovered.*Use yes or no/ })).toBeVisible();

  await choose('NOVO;Plano Novo;sim;1.850,00');
  await press('Check without saving');
  await expect(page.getByText('Nothing is saved yet')).toBeVisible();
  await press('Import');
  await expect(page.getByRole('status').filter({ hasText: 'File imported' })).toContainText('Created1');
});
