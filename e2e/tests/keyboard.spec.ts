import { formatDate } from '@dental/domain/input/dates';
import { expectAccessible, shown, tabTo } from '../support/app';
import { receiptPhoto, smallPdf } from '../support/files';
import { expect, LOGINS, openSignedIn, test } from '../support/fixtures';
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
  await openSignedIn(page);

  await test.step('each step takes the focus under its name, and an error takes it to its field', async () => {
    await enter(page.getByRole('tab', { name: 'Reimbursement' }));
    await enter(button(page, 'New'));
    await expectStep('Step 1 of 3: New request');
    await expectAccessible(page);
    await attach(await receiptPhoto('receipt.jpg'));

    await expectStep('Step 2 of 3: Request details');
    await enter(page.getByRole('radiogroup', { name: 'Beneficiary' }).getByRole('radio').last());
    await enter(field(page, 'Service date'), formatDate(daysFromToday(0)));
    await enter(field(page, 'Name of the dentist or clinic'), DENTIST);
    await enter(field(page, 'CRO'), '12345');
    await enter(field(page, "Dentist's CPF or CNPJ (optional)"), '12.abc.345/01de-35');
    await enter(button(page, 'Continue'));
    await expect(field(page, 'CRO')).toBeFocused();
    await expect(field(page, 'CRO')).toHaveAccessibleDescription(/state and number/);
    await expectAccessible(page);
    await page.keyboard.press('End');
    await page.keyboard.type('/sp');
  });

  await test.step('a sheet and the viewer give the focus back, and the estimate is announced', async () => {
    await enter(button(page, 'Add procedure'));
    await expectAccessible(page);
    await enter(dialog.getByRole('searchbox'), '8.510.019-6');
    await enter(page.getByRole('checkbox', { name: '16: 1st molar, upper, right' }));
    await expectAccessible(page);
    await tabTo(field(page, 'Tooth numbers'));
    await page.keyboard.press('End');
    await enter(field(page, 'Tooth numbers'), ' e 27');
    await expect(button(page, 'Add procedure')).toBeFocused();
    await enter(field(page, 'Amount paid (R$)'), '1.850');
    await expect(page.getByRole('status').last()).toContainText(/Estimated refund.*360,00/);

    await enter(button(page, 'Open receipt.jpg'));
    await expect(dialog).toHaveAccessibleName('receipt.jpg');
    await page.keyboard.press('Escape');
    await expect(button(page, 'Open receipt.jpg')).toBeFocused();

    await enter(button(page, 'Edit: Payout'));
    await enter(radio(page, 'Bank account'));
    await enter(page.getByRole('radio', { name: 'Savings' }));
    await enter(field(page, 'Bank'), 'itau');
    await enter(field(page, 'Branch'), '0042');
    await expectAccessible(page);
    await enter(field(page, 'Account with check digit'), '00123x');
    await enter(button(page, 'Continue'));
  });

  await test.step('the review and the outcome read in order', async () => {
    await expectStep('Step 3 of 3: Review');
    await expect(page.getByRole('group', { name: 'Review' })).toMatchAriaSnapshot(`
      - status:
        - text: /Estimated refund R\\$ 360,00 Limited by/
        - list:
          - listitem: /180,00 Tooth 16/
          - listitem: /180,00 Tooth 27/
      - text: Type of request Refund
      - text: /Dentist ${DENTIST} CRO-SP 12345/
      - 'button "Edit: Dentist"'
      - text: /Teeth 16, 27/
      - 'button "Edit: Procedures"'
      - text: /Amount R\\$ 1\\.850,00/
      - text: /Branch 0042 .*00123-X/
      - 'button "Edit: Payout"'
      - button "Open Document 1"
      - 'button "Edit: Documents"'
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
    bank: { code: '341', branch: '0042', account: '00123-X', accountType: 'savings' },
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
