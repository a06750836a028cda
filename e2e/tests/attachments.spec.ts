import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { expectAccessible, shown } from '../support/app';
import { receiptPhoto, smallPdf } from '../support/files';
import { expect, LOGINS, openSignedIn, test } from '../support/fixtures';
import { requestsFor } from '../support/refundApi';
import * as form from '../support/refundForm';

const { button } = form;

test('a 14 MB photo is shrunk and set upright, a WebP and a large clear PNG become JPEGs on white, and a PDF with no extension or type stays as it is', async ({
  page,
  apiAs,
}) => {
  const huge = await receiptPhoto('huge.jpg', { width: 4000, height: 3000, grain: 30 });
  huge.buffer = await sharp(huge.buffer)
    .withMetadata({ orientation: 6 })
    .jpeg({ quality: 100, chromaSubsampling: '4:4:4' })
    .toBuffer();
  expect(huge.buffer.length).toBeGreaterThan(14e6);
  const clear = sharp({ create: { width: 40, height: 40, channels: 4, background: '#0000' } });
  const webp = { name: 'clear.webp', mimeType: 'image/webp', buffer: await clear.webp().toBuffer() };
  const clearPng = sharp({ create: { width: 800, height: 800, channels: 4, background: '#0000' } });
  const png = {
    name: 'clear.png',
    mimeType: 'image/png',
    buffer: await clearPng.png({ compressionLevel: 0 }).toBuffer(),
  };
  const pdf = { ...smallPdf('report'), mimeType: '' };

  await openSignedIn(page);
  await form.fillRefund(page, 'Clínica dos Formatos', { files: [huge, pdf, webp, png] });
  await form.submitForProtocol(page);

  const holder = await apiAs(LOGINS.holder);
  const [request] = await requestsFor(holder, 'Clínica dos Formatos');
  const [photo, document, ...converted] = await Promise.all(
    request.attachmentUrls.map(async (url) => (await holder.raw.get(url)).body()),
  );
  const { width, height } = await sharp(photo).metadata();
  expect(photo.length).toBeLessThan(2e6);
  expect(height).toBeGreaterThan(Math.max(width, 1600));
  expect(converted).toHaveLength(2);
  for (const picture of converted) {
    expect((await sharp(picture).metadata()).format).toBe('jpeg');
    expect((await sharp(picture).stats()).channels[0].min).toBeGreaterThan(250);
  }
  expect(document.equals(pdf.buffer)).toBe(true);

  // With the phone's own copies gone, the files come from the server.
  await button(page, 'Follow the request').click();
  await page.evaluate(() => void indexedDB.deleteDatabase('keyval-store'));
  await page.reload();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Open Document 2').click(),
  ]);
  expect((await readFile(await download.path())).equals(pdf.buffer)).toBe(true);
  await button(page, 'Open Document 1').click();
  await expect(page.getByRole('dialog').getByRole('img', { name: 'Document 1' })).toHaveJSProperty(
    'naturalHeight',
    height,
  );
  await expectAccessible(page);
});

test('each file that cannot be sent says why, and the good ones stay', async ({ page }) => {
  const bytes = (name, mimeType, size) => ({ name, mimeType, buffer: Buffer.alloc(size, 'x') });
  await openSignedIn(page);
  await form.startRequest(page);
  await button(page, 'Fill in by hand').click();
  await form.fillCare(page, 'Clínica dos Enganos');
  await form.fillPixKey(page);
  await button(page, 'Continue').click();
  await expect(shown(page, 'Attach at least one document.')).toBeVisible();

  const good = await receiptPhoto('good.jpg');
  await form.chooseFiles(page, [
    bytes('notes.txt', 'text/plain', 10),
    bytes('empty.pdf', 'application/pdf', 0),
    bytes('long.pdf', 'application/pdf', 10 * 2 ** 20 + 1),
    bytes('photo.heic', 'image/heic', 100),
    bytes('fake.jpg', 'image/jpeg', 100),
    good,
    { ...good, name: 'copy.jpg' },
  ]);
  const problems = page.getByRole('alert').filter({ hasText: 'notes.txt' });
  await expect(problems).toContainText('notes.txt: Only JPEG, PNG or PDF');
  await expect(problems).toContainText('empty.pdf: The file is empty');
  await expect(problems).toContainText('long.pdf: The file is over 10 MB');
  await expect(problems).toContainText(/photo\.heic: .*HEIC/);
  await expect(problems).toContainText('copy.jpg: This file is already attached');
  await expect(shown(page, 'Ready')).toHaveCount(1);

  await button(page, 'Continue').click();
  await expect(shown(page, 'Remove the refused file to continue.')).toBeVisible();
  await button(page, 'Remove fake.jpg').click();
  await form.chooseFiles(
    page,
    Array.from({ length: 11 }, (_, index) => smallPdf(`${index}.pdf`)),
  );
  await expect(shown(page, 'The limit is 10 files: 2 were left out.')).toBeVisible();
  await expect(button(page, 'Camera')).toBeDisabled();
  await form.continueTo(page, 'Review');
});

test.describe(() => {
  test.use({ serviceWorkers: 'block' });

  test('a failed upload keeps its file, and offers a retry', async ({ page }) => {
    await openSignedIn(page);
    await form.startRequest(page);
    await page.route(
      '**/uploads',
      (route) => route.fulfill({ status: 500, json: { code: 'internal', message: 'Failed' } }),
      { times: 1 },
    );
    await form.attach(page, [await receiptPhoto('receipt.jpg')]);
    await expect(shown(page, 'The upload failed. The file is kept.')).toBeVisible();
    await button(page, 'Try again: receipt.jpg').click();
    await expect(shown(page, 'Ready')).toBeVisible();
  });
});
