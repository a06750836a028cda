import { INVOICE_READING, invoicePdf, photoOf } from '../../server/test/receipts/papers';
import { expect, LOGINS, test } from '../support/fixtures';

test('the server reads an invoice, as a PDF and as a photo', async ({ apiAs }) => {
  test.slow();
  const holder = await apiAs(LOGINS.holder);
  const pdf = await invoicePdf();
  const files = [
    { name: 'nota.pdf', mimeType: 'application/pdf', buffer: pdf },
    { name: 'nota.jpg', mimeType: 'image/jpeg', buffer: await photoOf(pdf) },
  ];
  for (const file of files) {
    const { url } = await holder.upload(file);
    await expect.poll(() => holder.get(`${url}/reading`), { timeout: 70_000 }).toMatchObject(INVOICE_READING);
  }
});
