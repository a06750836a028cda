import { formatDate } from '@dental/domain/input/dates';
import { expectAccessible, openTab, shown } from '../support/app';
import { receiptPhoto } from '../support/files';
import { expect, LOGINS, signInToApp, test } from '../support/fixtures';
import { familyOf, requestsFor } from '../support/refundApi';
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

test('a suspended contract blocks new requests', async ({ page }) => {
  await signInToApp(page, LOGINS.suspended);
  await openTab(page, 'Reimbursement');
  await expect(shown(page, 'New requests are blocked')).toBeVisible();
  await expect(button(page, 'New')).toHaveCount(0);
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
  await button(page, 'Add procedure').click();
  await page.getByRole('searchbox').fill('RESTAURACAO');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Restauração/ })
    .first()
    .click();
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

test('a refund for a dependent is filed by keyboard alone, with each error at its field', async ({
  page,
  apiAs,
}) => {
  const holder = await apiAs(LOGINS.holder);
  const [, dependent] = (await familyOf(holder)).beneficiaries;
  await signInToApp(page);
  await form.startRequest(page);

  async function tabTo(target) {
    await expect(target).toBeVisible();
    for (let presses = 0; presses < 40; presses++) {
      if (await target.evaluate((element) => element === document.activeElement)) return;
      await page.keyboard.press('Tab');
    }
    throw new Error(`Tab never reaches ${target}`);
  }
  async function enter(target, text = '') {
    await tabTo(target);
    await page.keyboard.type(text);
    await page.keyboard.press('Enter');
  }

  await enter(page.getByRole('radiogroup', { name: 'Beneficiary' }).getByRole('radio').last());
  await expectAccessible(page);
  await enter(field(page, 'Service date'), formatDate(form.daysFromToday(0)));
  await enter(field(page, 'Name of the dentist or clinic'), 'Clínica do Teclado');
  await enter(field(page, 'CRO'), '12345');
  await enter(field(page, "Dentist's CPF or CNPJ (optional)"), '12.abc.345/01de-35');
  await expect(field(page, 'CRO')).toBeFocused();
  await expect(field(page, 'CRO')).toHaveAccessibleDescription(/state and number/);
  await expectAccessible(page);
  await field(page, 'CRO').fill('sp12345');
  await enter(button(page, 'Continue'));
  await enter(button(page, 'Add procedure'));
  await expectAccessible(page);
  await enter(
    page
      .getByRole('dialog')
      .getByRole('button', { name: /reference/ })
      .first(),
  );
  await tabTo(field(page, 'Amount paid (R$)'));
  await page.keyboard.type('1.850');
  await enter(field(page, 'Teeth (optional)'), '16 e 27');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), enter(button(page, 'Files'))]);
  await chooser.setFiles(await receiptPhoto('receipt.jpg'));
  await expect(shown(page, 'Ready')).toBeVisible();
  await enter(button(page, 'Continue'));
  await enter(page.getByRole('radio', { name: 'Bank account' }));
  await enter(field(page, 'Bank'), 'itau');
  await enter(field(page, 'Branch'), '0042');
  await expectAccessible(page);
  await enter(field(page, 'Account with check digit'), '00123x');
  await enter(button(page, 'Submit request'));
  await enter(button(page, 'Follow the request'));

  expect(await requestsFor(holder, 'Clínica do Teclado')).toMatchObject([
    {
      memberId: dependent?.id,
      providerTaxId: '12ABC34501DE35',
      teeth: [16, 27],
      amountBRL: 1850,
      bank: { code: '341', branch: '0042', account: '00123-X' },
    },
  ]);
});
