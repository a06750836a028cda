import fs from 'node:fs';
import { cardOf, OFFLINE_BANNER, openTab, shown, storedText, waitUntilStored } from '../support/app';
import { expect, LOGINS, signInToApp, test } from '../support/fixtures';
import { coverWholeTable, importRows } from '../support/imports';
import { button } from '../support/refundForm';
import { meterOpenings } from '../support/traffic';

test('a family of three on the whole TUSS table opens for a few kilobytes', async ({
  page,
  server,
  apiAs,
}) => {
  await coverWholeTable(await apiAs(LOGINS.admin), await apiAs(LOGINS.otherFamily), 'joao');
  const { firstSignIn, reopening } = await meterOpenings(page, server.port);
  expect(firstSignIn.bytes).toBeLessThan(80_000);
  expect(reopening.paths.length).toBeLessThanOrEqual(4);
  expect(reopening.bytes).toBeLessThan(5_000);
});

test('what changed while the app was closed is stored at its next opening', async ({ page, apiAs }) => {
  const [procedure] = (await (await apiAs(LOGINS.holder)).get('/members/marina/coverage')).items;
  const admin = await apiAs(LOGINS.admin);
  await signInToApp(page);
  await waitUntilStored(page, 2);
  await page.goto('about:blank');
  await importRows(admin, 'coverage', [{ ...procedure, name: 'Renomeado com o app fechado' }]);
  await importRows(admin, 'glossary', [
    { id: 'novo', term: 'Termo novo', definition: 'Chegou com o app fechado.' },
  ]);
  await page.goto('/app/');
  await expect.poll(() => storedText(page)).toContain('Renomeado com o app fechado');
  await expect.poll(() => storedText(page)).toContain('Chegou com o app fechado.');
});

test.describe(() => {
  test.use({ serviceWorkers: 'block' });

  test('a cache of format 1 opens whole with no server, and gives way to its first answer', async ({
    page,
    apiAs,
  }) => {
    // What version 0.1.0 stored for the demo's holder, with its long lists cut short.
    const lines = fs.readFileSync(new URL('../support/cacheFormat1.jsonl', import.meta.url), 'utf8');
    const rows = lines
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line));
    const stored = (key) =>
      rows
        .flatMap(([, row]) => row.clientState.queries)
        .find(({ queryKey }) => queryKey.join().startsWith(key)).state.data;
    const { member, beneficiaries } = stored('membership');
    const { token } = await apiAs(LOGINS.holder);
    await page.route('/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
    await page.goto('/blank');
    await page.evaluate(
      (entries) =>
        entries.forEach(
          ([key, value]) => (localStorage[key] = key === 'owner.v1' ? value : JSON.stringify(value)),
        ),
      [
        ...rows,
        ['owner.v1', member.id],
        ['credentials.v1', { accountId: member.id, cpf: member.cpf, token }],
      ],
    );
    await page.route(
      (url) => !url.pathname.startsWith('/app'),
      (route) => route.abort(),
    );

    await page.goto('/app/card');
    for (const person of beneficiaries) await expect(cardOf(page, person)).toContainText('Odonto Pleno');
    await expect(shown(page, OFFLINE_BANNER)).toBeVisible();
    await openTab(page, 'Home');
    for (const [tile, text] of [
      ['Coverage', stored('coverage')[0].name],
      ['History', stored('treatments,list,marina')[0].providerName],
      ['Dictionary', stored('glossary')[0].term],
    ]) {
      await page.getByRole('button', { name: tile }).click();
      await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
      await button(page, 'Back').click();
    }
    for (const { id, protocol, procedureCodes, teeth } of stored('requests,list').pages[0].items) {
      await page.goto(`/app/requests/${id}`);
      const names = stored('coverage').flatMap(({ procedureCode, name }) =>
        procedureCodes.includes(procedureCode) ? name : [],
      );
      for (const text of [protocol, ...names, ...teeth])
        await expect(page.getByRole('main')).toContainText(String(text));
    }

    await page.unrouteAll();
    await page.goto('/app/glossary');
    await page.getByRole('searchbox').fill('Cárie');
    await expect(shown(page, 'Cárie')).toBeVisible();
    await expect(shown(page, OFFLINE_BANNER)).toHaveCount(0);
  });
});
