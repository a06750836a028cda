import { addDays, formatDate } from '@dental/domain/input/dates';
import { planYear } from '@dental/domain/rules/benefits';
import { expectAccessible, openTab, shown, storedText } from '../support/app';
import { receiptPhoto } from '../support/files';
import { expect, LOGINS, openSignedIn, test } from '../support/fixtures';
import { decide, familyOf, fileRequest, requestsFor } from '../support/refundApi';
import * as form from '../support/refundForm';
import { heading, radio, signInToTile } from '../support/screens';

const { button, field } = form;
const estimateOf = (page) => page.getByRole('status').filter({ hasText: 'Estimated refund' });

test('acceptance check 2: a plan without reimbursement says so, and has no "New"', async ({ page }) => {
  await openSignedIn(page, LOGINS.noReimbursement);
  await openTab(page, 'Reimbursement');
  await expect(shown(page, 'Your plan does not include reimbursement')).toBeVisible();
  await expect(button(page, 'Contact support')).toBeVisible();
  await expect(button(page, 'New')).toHaveCount(0);

  await page.goto('/app/requests/new');
  await expect(shown(page, 'Your plan does not include reimbursement')).toBeVisible();
  await expect(button(page, 'Files')).toHaveCount(0);
});

test('acceptance check 3: a future service date is refused, and nothing is queued or sent', async ({
  page,
}) => {
  await openSignedIn(page);
  const posts: string[] = [];
  page.on(
    'request',
    (request) =>
      /\/(requests|uploads)$/.test(request.url()) && request.method() === 'POST' && posts.push(request.url()),
  );
  // At 22:00 in São Paulo it is already tomorrow in UTC.
  await page.clock.setFixedTime(`${form.daysFromToday(0)}T22:00:00-03:00`);
  await form.startRequest(page);
  await button(page, 'Fill in by hand').click();
  const date = field(page, 'Service date');
  const tomorrow = formatDate(form.daysFromToday(1));
  await date.pressSequentially(tomorrow.replaceAll('/', ''));
  await button(page, 'Continue').click();
  await expect(date).toHaveAccessibleDescription(/cannot be in the future/);
  await expect(date).toHaveValue(tomorrow);

  await date.fill(formatDate(form.daysFromToday(-366)));
  await expect(date).toHaveAccessibleDescription(/last 365 days/);
  await date.fill(form.daysFromToday(-365));
  await expect(date).toHaveAttribute('aria-invalid', 'false');
  await button(page, 'Save and exit').click();
  await expect(form.rowOf(page, 'no dentist yet')).toContainText('Draft');
  await expect(shown(page, 'Waiting to send')).toHaveCount(0);
  expect(posts).toEqual([]);
});

test('acceptance check 4: a refund with 2 photos appears as submitted, with 2 attachment URLs', async ({
  page,
  apiAs,
}) => {
  await openSignedIn(page);
  await form.startWithFiles(
    page,
    [await receiptPhoto('front.jpg'), await receiptPhoto('back.jpg')],
    'Photos',
  );
  const serviceDate = await form.fillCare(page, 'Clínica Dois Retratos');
  await form.fillPixKey(page);
  await expectAccessible(page);
  await form.continueTo(page, 'Review');
  await expect(estimateOf(page)).toContainText("Limited by the plan's reference value");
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
    serviceDate,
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

test('the picker knows everyday words, and the estimate goes line by line without blocking', async ({
  page,
  apiAs,
}) => {
  // This family's cover began 100 days ago.
  await openSignedIn(page, LOGINS.otherFamily);
  await form.startWithFiles(page);
  const sheet = page.getByRole('dialog');
  await button(page, 'Add procedure').click();
  await expect(heading(page, 'Most common')).toBeVisible();
  await sheet.getByRole('searchbox').fill('aparelho');
  await expect(sheet.getByText('Covered only in the network').first()).toBeVisible();
  await expect(sheet.getByRole('button', { name: /Aparelho/ })).toHaveCount(0);
  await button(page, 'Close').click();

  await form.fillCare(page, 'Clínica da Estimativa', { procedure: 'núcleo', teeth: [21], amount: '2.000' });
  await radio(page, 'Today').click();
  await form.fillPixKey(page);
  await form.continueTo(page, 'Review');
  await expect(estimateOf(page)).toContainText(/R\$\s0,00.*waiting period/);
  await expect(shown(page, /available from .*You can still send it/s)).toBeVisible();

  await button(page, 'Edit: Procedures').click();
  await form.addProcedure(page, 'obturações', [16, 26, 36]);
  await form.addProcedure(page, 'limpeza');
  await button(page, /^One more/).click();
  await button(page, /^One more/).click();
  await expect(estimateOf(page)).toContainText('860,00');
  await form.continueTo(page, 'Review');
  await expect(estimateOf(page).getByRole('listitem')).toHaveText([
    /R\$\s0,00Tooth 21.*waiting period/,
    ...[16, 26, 36].map((tooth) => new RegExp(`180,00Tooth ${tooth}.*reference value`)),
    /160,00/,
    /160,00/,
    /R\$\s0,00.*yearly limit/,
  ]);
  await expectAccessible(page);
  await form.submitForProtocol(page);
  const id = new URL(page.url()).searchParams.get('draft');
  const request = await (await apiAs(LOGINS.otherFamily)).get(`/requests/${id}`);
  expect(request).toMatchObject({ estimatedBRL: 860, teeth: [21, 16, 26, 36] });
});

test('a refund begun with "New" is told of the prior request that it matches', async ({ page, apiAs }) => {
  const crown = {
    providerCro: 'SP 12345',
    lines: [{ procedureCode: '85400114', tooth: 11 }],
    amountBRL: 1500,
  };
  const prior = await fileRequest(await apiAs(LOGINS.holder), 'Clínica da Coroa', {
    ...crown,
    type: 'prior',
  });
  await decide(await apiAs(LOGINS.agent), prior, { status: 'approved', approvedBRL: 800, reason: 'Tabela' });
  await openSignedIn(page);
  await form.startWithFiles(page);
  await form.fillCare(page, 'Clínica da Coroa', { procedure: '85400114', teeth: [11], amount: '1500' });
  await radio(page, 'Today').click();
  await form.fillPixKey(page);
  await form.continueTo(page, 'Review');
  await expect(estimateOf(page)).toContainText(/800,00.*prior request/);
  await expect(shown(page, /has a prior request approved at R\$\s800,00/)).toBeVisible();
});

test('a key that the bank returned is neither offered nor taken again', async ({ page, apiAs }) => {
  const ownKey = { bank: null, pixKey: LOGINS.dependent, pixKeyType: 'cpf' };
  const filed = await fileRequest(
    await apiAs(LOGINS.dependent),
    'Clínica da Devolução',
    ownKey,
    LOGINS.dependent,
  );
  const admin = await apiAs(LOGINS.admin);
  const approved = await decide(admin, filed, { status: 'approved', approvedBRL: 40 });
  const { version } = await decide(admin, approved, { status: 'paid' });
  await admin.post(`/staff/requests/${filed.id}/returned`, { version, reason: 'Chave inexistente' });

  await openSignedIn(page, LOGINS.dependent);
  await form.startWithFiles(page);
  await field(page, 'CRO').click();
  await form.fillPixKey(page, LOGINS.dependent);
  await expect(radio(page, 'Pix to my CPF')).toHaveCount(0);
  await button(page, 'Continue').click();
  await expect(field(page, 'Pix key')).toHaveAccessibleDescription(/already returned/);

  // Its type is asked only of a key that fits two.
  await expect(radio(page, 'Phone')).toHaveCount(0);
  await field(page, 'Pix key').fill('11987654374');
  await expect(page.getByRole('radiogroup', { name: 'Type of key' }).getByRole('radio')).toHaveText([
    'CPF',
    'Phone',
  ]);
});

test('on a small phone each error scrolls into view, and a form that was only looked at leaves no draft', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openSignedIn(page);
  await form.startRequest(page);
  await radio(page, 'Prior request').click();
  await radio(page, 'Refund').click();
  await form.chooseFiles(page, []);
  await button(page, 'Fill in by hand').click();
  await button(page, 'Continue').click();
  await expect(shown(page, 'Attach at least one document.')).toBeInViewport({ ratio: 1 });
  await button(page, 'Save and exit').click();
  await expect.poll(() => storedText(page)).not.toContain('draft.');

  await form.startWithFiles(page);
  await form.fillCare(page, 'Clínica Apertada', { amount: '1,850' });
  await form.fillPixKey(page, 'not a key');
  await field(page, 'Service date').click();
  await button(page, 'Continue').click();
  await expect(shown(page, /^Type the amount in reais/)).toBeInViewport({ ratio: 1 });
  await field(page, 'Amount paid (R$)').fill('1850');
  await field(page, 'Service date').click();
  await button(page, 'Continue').click();
  await expect(shown(page, /^Check the key/)).toBeInViewport({ ratio: 1 });
});

test('Coverage knows everyday words, and says when a used-up procedure is available again', async ({
  page,
  apiAs,
}) => {
  const holder = await apiAs(LOGINS.otherFamily);
  const { member } = await familyOf(holder, LOGINS.otherFamily);
  // He has had his one panoramic X-ray of the year, in the network.
  await signInToTile(page, 'Coverage', LOGINS.otherFamily);

  await page.getByRole('searchbox').fill('raio x');
  const renewal = addDays(planYear(member.coverageStart, form.daysFromToday(0)).to, 1);
  await expect(page.getByTestId('procedure-81000405')).toContainText(
    `Available again on ${formatDate(renewal)}`,
  );
  await page.getByRole('searchbox').fill('canal');
  await expect(page.getByRole('article').first()).toContainText(/Root canal.*Tratamento endodôntico/);
  await page.getByRole('searchbox').fill('implante');
  await expect(heading(page, 'No procedure found')).toBeVisible();
});
