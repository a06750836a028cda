import { formatDate } from '@dental/domain/input/dates';
import { expectAccessible, openTab, shown } from '../support/app';
import { receiptPhoto } from '../support/files';
import { expect, LOGINS, signInToApp, test } from '../support/fixtures';
import { decide, fileRequest, requestsFor } from '../support/refundApi';
import * as form from '../support/refundForm';

const { button, field } = form;

test('acceptance check 2: a plan without reimbursement says so, and has no "New"', async ({ page }) => {
  await signInToApp(page, LOGINS.noReimbursement);
  await openTab(page, 'Reimbursement');
  await expect(shown(page, 'Your plan does not include reimbursement')).toBeVisible();
  await expect(button(page, 'Contact support')).toBeVisible();
  await expect(button(page, 'New')).toHaveCount(0);

  await page.goto('/app/requests/new');
  await expect(shown(page, 'Your plan does not include reimbursement')).toBeVisible();
  await expect(button(page, 'Continue')).toHaveCount(0);
});

test('acceptance check 3: a future service date is refused, and nothing is queued or sent', async ({
  page,
}) => {
  await signInToApp(page);
  const posts: string[] = [];
  page.on(
    'request',
    (request) =>
      /\/(requests|uploads)$/.test(request.url()) && request.method() === 'POST' && posts.push(request.url()),
  );
  // At 22:00 in São Paulo it is already tomorrow in UTC.
  await page.clock.setFixedTime(`${form.daysFromToday(0)}T22:00:00-03:00`);
  await form.startRequest(page);
  const tomorrow = formatDate(form.daysFromToday(1));
  await field(page, 'Service date').pressSequentially(tomorrow.replaceAll('/', ''));
  await button(page, 'Continue').click();
  await expect(page.getByRole('alert')).toContainText('cannot be in the future');
  await expect(field(page, 'Service date')).toHaveValue(tomorrow);

  await field(page, 'Service date').fill(formatDate(form.daysFromToday(-366)));
  await expect(page.getByRole('alert')).toContainText('last 365 days');
  await field(page, 'Service date').fill(form.daysFromToday(-365));
  await form.continueTo(page, 'Dentist');
  await button(page, 'Save and exit').click();
  await expect(form.rowOf(page, 'no dentist yet')).toContainText('Draft');
  await expect(shown(page, 'Waiting to send')).toHaveCount(0);
  expect(posts).toEqual([]);
});

test('acceptance check 4: a refund with 2 photos appears as submitted, with 2 attachment URLs', async ({
  page,
  apiAs,
}) => {
  await signInToApp(page);
  await form.fillUpToDocuments(page, 'Clínica Dois Retratos');
  await form.attach(page, [await receiptPhoto('front.jpg'), await receiptPhoto('back.jpg')], 'Photos');
  await expectAccessible(page);
  await form.fillFromDocuments(page);
  await expect(page.getByRole('status').filter({ hasText: 'Estimated refund' })).toContainText(
    "Limited by the plan's reference value",
  );
  await expectAccessible(page);
  const protocol = await form.submitForProtocol(page);
  await expectAccessible(page);

  const [request, ...others] = await requestsFor(await apiAs(LOGINS.holder), 'Clínica Dois Retratos');
  expect(others).toEqual([]);
  expect(request).toMatchObject({
    protocol,
    status: 'submitted',
    amountBRL: 1850,
    providerCro: 'CRO-SP 12345',
    serviceDate: form.daysFromToday(-3),
    pixKey: '+5511987654374',
    attachmentUrls: [expect.any(String), expect.any(String)],
  });

  await button(page, 'Follow the request').click();
  await expect(button(page, /^Open Document \d$/)).toHaveCount(2);
  await expectAccessible(page);
  await button(page, 'Back').click();
  await expect(form.rowOf(page, 'Clínica Dois Retratos')).toContainText('Submitted');
  await expectAccessible(page);
});

test('a repeat request takes the last dentist and payout data in a tap each', async ({ page, apiAs }) => {
  await signInToApp(page);
  await form.fillRefund(page, 'Clínica de Sempre');
  const protocol = await form.submitForProtocol(page);
  await page.waitForFunction((text) => localStorage['cache.requests'].includes(text), protocol);
  await page.reload();
  await expect(shown(page, protocol)).toBeVisible();
  await page.goto('/app/');

  await form.startRequest(page);
  await page.getByRole('radio', { name: 'Prior request' }).click();
  await form.continueTo(page, 'Dentist');
  await button(page, /Use the last dentist/).click();
  await form.continueTo(page, 'Procedures');
  await form.addProcedure(page, 'RESTAURACAO');
  await expect(button(page, /^One more: Restauração/)).toBeVisible();
  await button(page, /^One more/).click();
  await field(page, 'Amount quoted (R$)').fill('19,99');
  await form.continueTo(page, 'Documents');
  await form.attach(page, [await receiptPhoto('quote.jpg')]);
  await form.continueTo(page, 'Payout');
  await button(page, /Use the details of the last request/).click();
  await form.continueTo(page, 'Review');
  await form.submitForProtocol(page);

  const [prior] = await requestsFor(await apiAs(LOGINS.holder), 'Clínica de Sempre');
  expect(prior).toMatchObject({ type: 'prior', serviceDate: null, amountBRL: 19.99, pixKeyType: 'phone' });
  expect(prior?.procedureCodes).toEqual([prior?.procedureCodes[0], prior?.procedureCodes[0]]);
});

test('the estimate says what limits it, and a waiting period or a yearly limit warns without blocking', async ({
  page,
  apiAs,
}) => {
  // This family's cover began 100 days ago. An approval leaves R$ 50 of its cap.
  const holder = await apiAs(LOGINS.otherFamily);
  const filed = await fileRequest(holder, 'Clínica do Teto', { amountBRL: 9950 }, LOGINS.otherFamily);
  await decide(await apiAs(LOGINS.agent), filed, { status: 'approved', approvedBRL: 9950 });
  await signInToApp(page, LOGINS.otherFamily);
  await form.fillUpToProcedures(page, 'Clínica da Estimativa');
  const estimate = page.getByRole('status').filter({ hasText: 'Estimated refund' });

  await form.addProcedure(page, 'panoramica');
  await field(page, 'Amount paid (R$)').fill('19,99');
  await expect(estimate).toContainText(/19,99Limited by the amount paid/);
  await field(page, 'Amount paid (R$)').fill('1850.00');
  await expect(estimate).toContainText(/50,00Limited by what is left of the plan's yearly cap/);
  await button(page, /^One more/).click();
  await expect(shown(page, /over the yearly limit/)).toBeVisible();
  await form.addProcedure(page, '82000883');
  await expect(estimate).toContainText('To be assessed');
  await form.addProcedure(page, 'nucleo');
  await expect(shown(page, /in its waiting period/)).toBeVisible();
  await form.continueTo(page, 'Documents');
});
