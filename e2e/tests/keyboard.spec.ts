import { formatDate } from '@dental/domain/input/dates';
import { expectAccessible, shown, tabTo } from '../support/app';
import { receiptPhoto, smallPdf } from '../support/files';
import { expect, LOGINS, signInToApp, test } from '../support/fixtures';
import { decide, familyOf, requestsFor } from '../support/refundApi';
import { button, daysFromToday, field } from '../support/refundForm';
import { radio } from '../support/screens';

const DENTIST = 'Clínica do Teclado';

function keyboardOf(page) {
  async function enter(target, text = '') {
    await tabTo(target);
    await page.keyboard.type(text);
    await page.keyboard.press('Enter');
  }
  async function attach(file) {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), enter(button(page, 'Files'))]);
    await chooser.setFiles(file);
    await expect(shown(page, 'Ready')).toBeVisible();
  }
  return { enter, attach };
}

test('a request is filed and answered by keyboard alone, and a screen reader is told where it stands', async ({
  page,
  apiAs,
}) => {
  const holder = await apiAs(LOGINS.holder);
  const [, dependent] = (await familyOf(holder)).beneficiaries;
  const { enter, attach } = keyboardOf(page);
  const dialog = page.getByRole('dialog');
  const expectStep = (name) => expect(page.getByRole('group', { name })).toBeFocused();
  await signInToApp(page);

  await test.step('each step takes the focus under its name, and an error takes it to its field', async () => {
    await enter(page.getByRole('tab', { name: 'Reimbursement' }));
    await enter(button(page, 'New'));
    await expectStep('Step 1 of 6: New request');
    await enter(page.getByRole('radiogroup', { name: 'Beneficiary' }).getByRole('radio').last());
    await expectAccessible(page);
    await enter(field(page, 'Service date'), formatDate(daysFromToday(0)));

    await expectStep('Step 2 of 6: Dentist');
    await enter(field(page, 'Name of the dentist or clinic'), DENTIST);
    await enter(field(page, 'CRO'), '12345');
    await enter(field(page, "Dentist's CPF or CNPJ (optional)"), '12.abc.345/01de-35');
    await expect(field(page, 'CRO')).toBeFocused();
    await expect(field(page, 'CRO')).toHaveAccessibleDescription(/state and number/);
    await expectAccessible(page);
    await page.keyboard.press('End');
    await page.keyboard.type('/sp');
    await enter(button(page, 'Continue'));
  });

  await test.step('a sheet and the viewer give the focus back, and the estimate is announced', async () => {
    await expectStep('Step 3 of 6: Procedures');
    await enter(button(page, 'Add procedure'));
    await expect(dialog.getByRole('searchbox')).toBeFocused();
    await expectAccessible(page);
    await enter(dialog.getByRole('searchbox'), '8.510.019-6');
    await expect(button(page, 'Add procedure')).toBeFocused();
    await tabTo(field(page, 'Amount paid (R$)'));
    await page.keyboard.type('1.850');
    await expect(page.getByRole('status')).toContainText(/Estimated refund.*180,00/);
    await enter(field(page, 'Teeth (optional)'), '16 e 27');

    await expectStep('Step 4 of 6: Documents');
    await attach(await receiptPhoto('receipt.jpg'));
    await enter(button(page, 'Open receipt.jpg'));
    await expect(dialog).toHaveAccessibleName('receipt.jpg');
    await page.keyboard.press('Escape');
    await expect(button(page, 'Open receipt.jpg')).toBeFocused();
    await enter(button(page, 'Continue'));

    await expectStep('Step 5 of 6: Payout');
    await enter(radio(page, 'Bank account'));
    await enter(field(page, 'Bank'), 'itau');
    await enter(field(page, 'Branch'), '0042');
    await expectAccessible(page);
    await enter(field(page, 'Account with check digit'), '00123x');
  });

  await test.step('the review and the outcome read in order', async () => {
    await expectStep('Step 6 of 6: Review');
    await expect(page.getByRole('group', { name: 'Review' })).toMatchAriaSnapshot(`
      - status: /Estimated refund R\\$ 180,00 Limited by/
      - text: /Type of request Refund Beneficiary .+ Service date/
      - 'button "Edit: New request"'
      - text: /Dentist ${DENTIST} CRO-SP 12345/
      - 'button "Edit: Dentist"'
      - text: /Teeth 16, 27 Amount asked R\\$ 1\\.850,00/
      - 'button "Edit: Procedures"'
      - button "Open Document 1"
      - 'button "Edit: Documents"'
      - text: /Branch 0042 Account 00123-X/
      - 'button "Edit: Payout"'
    `);
    await enter(button(page, 'Submit request'));
    await expect(page.getByRole('dialog', { name: 'Request submitted' })).toMatchAriaSnapshot(`
      - status:
        - heading "Request submitted"
        - text: /Decision by/
      - text: /Protocol \\d{20}/
      - button "Copy protocol number"
    `);
    await enter(button(page, 'Follow the request'));
  });

  const [request] = await requestsFor(holder, DENTIST);
  expect(request).toMatchObject({
    memberId: dependent.id,
    providerTaxId: '12ABC34501DE35',
    teeth: [16, 27],
    amountBRL: 1850,
    bank: { code: '341', branch: '0042', account: '00123-X' },
  });

  await test.step("the agent's question is announced, and answered", async () => {
    await decide(await apiAs(LOGINS.agent), request, { status: 'pending_docs', pendingDocuments: ['Laudo'] });
    await expect(page.getByRole('status')).toContainText('It is your turn');
    await enter(button(page, 'Add document'));
    await attach(smallPdf('report.pdf'));
    await expectAccessible(page);
    await enter(button(page, 'Send documents'));
    await enter(button(page, 'Follow the request'));
    await expect(page.getByRole('status')).toContainText('We are reviewing your request');
  });
});
