import fs from 'node:fs';
import { expect, LOGINS, test } from '../support/fixtures';

test('an administrator fills in a template, mends it, checks it and imports it', async ({
  openConsole,
  apiAs,
}) => {
  const page = await openConsole(LOGINS.admin);
  const press = (name) => page.getByRole('button', { name, exact: true }).click();
  await page.getByRole('link', { name: 'Imports' }).click();
  const [download] = await Promise.all([page.waitForEvent('download'), press('Download template')]);
  const template = fs.readFileSync(await download.path(), 'utf8');
  const fileOf = (row) => ({ name: 'planos.csv', mimeType: 'text/csv', buffer: Buffer.from(template + row) });
  const choose = (row) => page.getByLabel('File', { exact: true }).setInputFiles(fileOf(row));

  await choose('NOVO;Plano Novo;talvez;1.850,00;;');
  await press('Import');
  await expect(page.getByRole('row', { name: /Row 2.*reimbursementCovered.*Use yes or no/ })).toBeVisible();

  await choose('NOVO;Plano Novo;sim;1.850,00;;Nacional');
  await press('Check without saving');
  await expect(page.getByText('Nothing is saved yet')).toBeVisible();
  await press('Import');
  await expect(page.getByRole('status').filter({ hasText: 'File imported' })).toContainText('Created1');

  await test.step('blank cells clear values only after a yes', async () => {
    const byColumn = page.getByRole('table', { name: 'Changes by column' });
    await choose('NOVO;Plano Novo;sim;;;');
    await press('Import');
    await expect(byColumn).toHaveText('ColumnBlank, keptreimbursementCapBRL1coverageArea1');
    await press('Import and clear');
    const question = page.getByRole('dialog');
    await expect(question).toContainText('reimbursementCapBRL (1), coverageArea (1)');
    await question.getByRole('button', { name: 'Import and clear' }).click();
    await expect(byColumn).toHaveText('ColumnValues clearedreimbursementCapBRL1coverageArea1');
  });

  await test.step('the true result outlives a cut connection and a reload', async () => {
    const row = 'OUTRO;Outro Plano;não;;;';
    const admin = await apiAs(LOGINS.admin);
    await page.route('**/staff/imports/plans*', async (route) => {
      await admin.upload(fileOf(row), '/staff/imports/plans');
      await route.abort('connectionreset');
    });
    await choose(row);
    await press('Import');
    const last = page.getByRole('region', { name: 'Last import' });
    await expect(last).toContainText(/planos\.csv.*File imported.*Created1/);
    await expect(page.getByRole('alert')).toHaveCount(0);
    await page.reload();
    await expect(last).toContainText(/planos\.csv.*File imported.*Created1/);
  });

  await test.step('a new address clears the rest of the old one only after a yes', async () => {
    const importAt = async (address) => {
      const buffer = Buffer.from(`id;type;name;street;city;complement\nNOVA;clinic;Sé;${address}\n`);
      await page.getByLabel('File', { exact: true }).setInputFiles({ ...fileOf(''), buffer });
      await press('Import');
    };
    const last = page.getByRole('region', { name: 'Last import' });
    await page.getByLabel('What to import').selectOption('providers');
    await importAt('Rua Velha;Santos;sala 2');
    await expect(last).toContainText(/Providers.*Created1/);
    await importAt('Rua Nova;Recife;');
    await expect(last).toContainText('would clear these values: complement (1)');
    await press('Import and clear');
    await page.getByRole('dialog').getByRole('button', { name: 'Import and clear' }).click();
    await expect(last).toContainText(/File imported.*Updated1/);
  });
});
