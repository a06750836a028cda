import { readSheet } from 'read-excel-file/node';
import { freePort } from '../../scripts/lib/freePort.mjs';
import { startMailServer } from '../../server/test/access/surroundings';
import { expectAccessible, openTab, shown } from '../support/app';
import { approve, decisionCard, openRequest, openSection, test } from '../support/console';
import { expect, LOGINS, openSignedIn, signInToApp } from '../support/fixtures';
import { decide, fileRequest, fillings } from '../support/refundApi';
import { button } from '../support/refundForm';
import { radio } from '../support/screens';

test("a decision's mail outlives a kill, the console tells its state, and its link survives signing in", async ({
  page,
  server,
  holder,
  desk,
}) => {
  const port = await freePort();
  const settings = { SMTP_URL: `smtp://127.0.0.1:${port}` };
  await server.restart(settings);
  const { protocol } = await fileRequest(holder, 'Clínica do Correio', fillings(17));
  await openRequest(desk, protocol);
  await approve(desk);
  await expect(decisionCard(desk)).toContainText('The e-mail to the filer is waiting to be sent.');

  await server.stop('SIGKILL');
  const smtp = await startMailServer(port);
  await server.start(settings);
  await expect.poll(() => smtp.texts, { timeout: 60_000 }).toHaveLength(1);
  smtp.close();
  await expect(decisionCard(desk)).toContainText('The filer was e-mailed.');

  await page.goto(/http:\S+/.exec(smtp.texts[0])[0]);
  await signInToApp(page);
  await expect(shown(page, 'Clínica do Correio')).toBeVisible();
  await expect(page).toHaveURL(/requests/);
});

test("the year's statement is the member's PDF and the administrator's spreadsheet", async ({
  page,
  holder,
  agent,
  openConsole,
}) => {
  const filed = await fileRequest(holder, 'Clínica do Leão', fillings(27));
  await decide(agent, await decide(agent, filed, { status: 'approved', approvedBRL: 40 }), {
    status: 'paid',
  });
  const year = filed.protocol.slice(6, 10);
  const downloadBy = async (control) =>
    (await Promise.all([control.page().waitForEvent('download'), control.click()]))[0];

  await openSignedIn(page);
  await openTab(page, 'Reimbursement');
  await button(page, 'Income tax statement').click();
  await radio(page, year).click();
  await expectAccessible(page);
  const pdf = await downloadBy(button(page, `Save the PDF for ${year}`));
  expect(pdf.suggestedFilename()).toBe(`informe-${year}.pdf`);

  const desk = await openConsole(LOGINS.admin);
  await openSection(desk, 'Payments');
  await desk.getByLabel("A year's refunds").selectOption(year);
  const rows = await readSheet(await (await downloadBy(button(desk, "Download the year's refunds"))).path());
  const [refunded, refundedForEarlier] = rows.find((row) => row.includes('Clínica do Leão')).slice(-2);
  expect(refunded + refundedForEarlier).toBe(40);
});
