import { test } from '../support/console';
import { doublePress } from '../support/doublePress';
import { receiptPhoto } from '../support/files';
import { expect, openSignedIn } from '../support/fixtures';
import { decide, fileRequest, requestsFor } from '../support/refundApi';
import * as form from '../support/refundForm';

const { button } = form;

test('a double tap neither skips the review nor dismisses the protocol', async ({ page, holder }) => {
  const DENTIST = 'Clínica do Dedo Ligeiro';
  await openSignedIn(page);
  await form.startWithFiles(page);
  await form.fillCare(page, DENTIST);
  await form.fillPixKey(page);
  await doublePress(button(page, 'Continue'));
  await button(page, 'Submit request').click({ trial: true });
  expect(await requestsFor(holder, DENTIST)).toEqual([]);

  await doublePress(button(page, 'Submit request'));
  await button(page, 'Follow the request').click({ trial: true });
  const [request, ...doubles] = await requestsFor(holder, DENTIST);
  await expect(page.getByRole('dialog', { name: 'Request submitted' })).toContainText(request.protocol);
  expect(doubles).toEqual([]);
});

test('a double tap neither deletes two files nor sends half a round of documents', async ({
  page,
  holder,
  agent,
}) => {
  const pending = { status: 'pending_docs', pendingDocuments: ['Laudo', 'Radiografia', 'Comprovante'] };
  const { id } = await decide(agent, await fileRequest(holder, 'Clínica dos Papéis'), pending);
  await openSignedIn(page);
  await page.goto(`/app/requests/${id}`);
  await button(page, 'Add document').click();
  await form.attach(page, await Promise.all(['a.jpg', 'b.jpg', 'c.jpg'].map((name) => receiptPhoto(name))));
  await doublePress(button(page, 'Remove a.jpg'));
  await button(page, 'Back').click();

  await doublePress(button(page, 'Add document'));
  await button(page, 'Send documents').click({ trial: true });
  await expect(button(page, /^Remove/)).toHaveCount(2);
  expect(await holder.get(`/requests/${id}`)).toMatchObject({ status: 'pending_docs' });
});
