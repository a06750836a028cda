import { formatCardNumber } from '@dental/domain/input/display';
import { cardOf, openTab, scanQr, shown, swipeLeft } from '../support/app';
import {
  approve,
  createBatch,
  decisionCard,
  historyCard,
  openRequest,
  payBatch,
  tableRows,
} from '../support/console';
import { receiptPhoto, smallPdf } from '../support/files';
import { expect, LOGINS, signInToApp, test } from '../support/fixtures';
import { familyOf, requestsFor } from '../support/refundApi';
import { button, field, fillRefund, rowOf, submitForProtocol } from '../support/refundForm';
import { pastSteps } from '../support/screens';

const DENTIST = 'Clínica do Caminho Inteiro';
const STATUSES = ['Submitted', 'In review', 'Partly approved', 'Paid'];

test('the main job: show the card, file a refund, see it paid, and find it all after a restart', async ({
  page,
  browser,
  openConsole,
  apiAs,
  server,
}) => {
  const api = await apiAs(LOGINS.holder);
  const [holder, dependent] = (await familyOf(api)).beneficiaries;
  const pdf = smallPdf('report.pdf');

  await test.step('the holder signs in and swipes between two cards', async () => {
    await signInToApp(page);
    await openTab(page, 'Card');
    await expect(cardOf(page, holder)).toContainText(formatCardNumber(holder.cardNumber));
    await expect.poll(() => scanQr(page)).toBe(holder.cardNumber);
    await swipeLeft(page, cardOf(page, holder));
    await expect(cardOf(page, dependent)).toBeInViewport({ ratio: 1 });
    await expect.poll(() => scanQr(page)).toBe(dependent.cardNumber);
  });

  const desk = await openConsole();
  const protocol = await test.step('they file a refund with two files', async () => {
    await fillRefund(page, DENTIST, { files: [await receiptPhoto('receipt.jpg'), pdf] });
    const given = await submitForProtocol(page);
    await button(page, 'Follow the request').click();
    await expect(pastSteps(page)).toContainText(STATUSES.slice(0, 1));
    return given;
  });

  await test.step('an agent approves and pays it, and the open timeline follows', async () => {
    await tableRows(desk).filter({ hasText: protocol }).getByRole('link').click();
    await expect(desk.getByRole('region', { name: 'Request', exact: true })).toContainText(DENTIST);
    await expect(desk.getByRole('img', { name: 'Image 1' })).toHaveJSProperty('naturalHeight', 400);
    await field(desk, 'Approved amount (R$)').fill('87,65');
    await field(desk, 'Reason').fill('Valor da tabela do plano.');
    await approve(desk);
    await expect(pastSteps(page)).toContainText(STATUSES.slice(0, 3));

    await createBatch(desk);
    await payBatch(desk);
    await expect(pastSteps(page)).toContainText(STATUSES);
  });

  await server.restart();

  await test.step('the server kept the request, its files and both sign-ins', async () => {
    const [request, ...doubles] = await requestsFor(api, DENTIST);
    expect(doubles).toEqual([]);
    expect(request).toMatchObject({
      protocol,
      memberId: dependent.id,
      status: 'paid',
      amountBRL: 1850,
      approvedBRL: 87.65,
    });
    expect(await (await api.raw.get(request.attachmentUrls[1])).body()).toEqual(pdf.buffer);

    await desk.reload();
    await openRequest(desk, protocol);
    await expect(decisionCard(desk)).toContainText('87,65');
    await expect(historyCard(desk).getByRole('listitem')).toContainText(STATUSES.toReversed());
    await expect(desk.getByRole('img', { name: 'Image 1' })).toHaveJSProperty('naturalHeight', 400);

    // Another phone has nothing stored, so it shows only what the server gives it.
    const otherPhone = await browser.newPage({ baseURL: server.url });
    await signInToApp(otherPhone);
    await page.goto('/app/');
    for (const phone of [page, otherPhone]) {
      await openTab(phone, 'Reimbursement');
      await rowOf(phone, DENTIST).click();
      await expect(shown(phone, protocol)).toBeVisible();
      await expect(shown(phone, 'Valor da tabela do plano.')).toBeVisible();
      await expect(pastSteps(phone)).toContainText(STATUSES);
    }
    await otherPhone.close();
  });
});
