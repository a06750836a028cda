import { eq } from 'drizzle-orm';
import PDFDocument from 'pdfkit';
import { buffer } from 'node:stream/consumers';
import sharp from 'sharp';
import { expect, test, vi } from 'vitest';
import { receiptReadings } from '../../src/db/schema/receipts';
import { uploads } from '../../src/db/schema/uploads';
import { pageOf } from '../../src/platform/files/text/pdfText';
import { daysAgo, startDemo } from '../members/demoServer';
import { pdfOf } from '../platform/files';
import { INVOICE_READING, invoicePdf, photoOf } from './papers';

const { context, holder, dependent, otherHolder, agent, nobody } = await startDemo();

const OCR_PATIENCE = { timeout: 90_000, interval: 250 };

const upload = async (client, file) => (await client.upload(await file)).body.url;

async function read(client, url) {
  let answer;
  await vi.waitUntil(
    async () => (answer = await client.call(`GET ${url}/reading`)).status !== 202,
    OCR_PATIENCE,
  );
  expect(answer.status).toBe(200);
  return answer.body;
}

async function file(client, url, changes = {}) {
  const { status, body } = await client.file({ ...INVOICE_READING, attachmentUrls: [url], ...changes });
  expect(status).toBe(201);
  return body;
}

const review = async ({ id }) => {
  const reviewed = async () => {
    const { body } = await agent.call(`GET /staff/requests/${id}`);
    return !body.receipt.isReading && body;
  };
  return vi.waitUntil(reviewed, OCR_PATIENCE);
};

test("a PDF's text gives every field, and is read once", async () => {
  const url = await upload(holder, invoicePdf());
  const [reading, again] = await Promise.all([read(holder, url), read(holder, url)]);
  expect(reading).toEqual({
    ...INVOICE_READING,
    lines: [
      { procedureCode: '85100200', tooth: 26 },
      { procedureCode: '84000198', tooth: null },
    ],
    teeth: [26],
    suggestedCodes: [],
    warnings: [],
  });
  expect(again).toEqual(reading);

  await context.db.update(receiptReadings).set({ amountCentavos: 100 }).where(eq(receiptReadings.url, url));
  expect((await read(holder, url)).amountBRL).toBe(1);
});

test('a scan that lies upside down in a PDF is read by OCR', async () => {
  const scan = new PDFDocument({ size: 'A4' });
  scan.image(await photoOf(await invoicePdf(), 182), 0, 0, { fit: [595, 842] }).end();
  expect(await read(holder, await upload(holder, buffer(scan)))).toMatchObject(INVOICE_READING);
});

test('only those who may see a file may have it read, and they learn of nobody whom they may not see', async () => {
  const url = await upload(dependent, invoicePdf({ patient: 'Marina Albuquerque Teles' }));
  const statuses = [holder, otherHolder, agent, nobody].map(
    async (each) => (await each.call(`GET ${url}/reading`)).status,
  );
  expect(await Promise.all(statuses)).toEqual([404, 404, 403, 401]);
  expect(await read(dependent, url)).toMatchObject({ amountBRL: 390, memberId: null });
});

test.each([
  ['needsPassword', { userPassword: '0154' }],
  ['cancelled', { stamp: 'CANCELADA' }],
])('the member and the agent are both told of a useless file: %s', async (kind, options) => {
  const url = await upload(holder, invoicePdf(options));
  expect((await read(holder, url)).warnings).toEqual([{ kind, request: null }]);
  const { receipt } = await review(await file(holder, url, { serviceDate: daysAgo(30) }));
  expect(receipt).toMatchObject({ faults: [{ kind, url }], disagreements: [] });
});

test('a blank page and a picture with no print give blanks, and do not defeat the reader', async () => {
  const warn = vi.spyOn(context.log, 'warn');
  const shades = sharp(Buffer.from([90, 140, 190, 240]), { raw: { width: 2, height: 2, channels: 1 } });
  for (const bytes of [pdfOf(), shades.png().toBuffer()]) {
    const reading = await read(holder, await upload(holder, bytes));
    expect(Object.values(reading).flat().filter(Boolean)).toEqual([]);
  }
  expect(warn).not.toHaveBeenCalled();
  warn.mockRestore();
});

test('the agent sees where a request and its receipt disagree, though the app never had it read', async () => {
  const url = await upload(holder, invoicePdf());
  const changes = {
    memberId: 'marina',
    amountBRL: 930,
    serviceDate: daysAgo(9),
    providerCro: 'CRO-RJ 1',
    providerTaxId: '00000010669',
  };
  expect((await review(await file(holder, url, changes))).receipt.disagreements).toEqual([
    { field: 'amountBRL', url, read: 390 },
    { field: 'serviceDate', url, read: INVOICE_READING.serviceDate },
    { field: 'providerTaxId', url, read: '11222333000181' },
    { field: 'providerCro', url, read: 'CRO-SP 45678' },
    { field: 'memberId', url, read: 'Rafael Albuquerque Teles' },
  ]);
});

test("an invoice used before warns its own family and the agent, and a relative's share is not suspect", async () => {
  const pdf = await invoicePdf({ serial: 77 });
  const copy = (mark) => Buffer.concat([pdf, Buffer.from(`% ${mark}\n`)]);
  const first = await file(holder, await upload(holder, pdf));
  expect((await review(first)).receipt).toMatchObject({ disagreements: [], providerTaxId: '11222333000181' });
  const request = { id: first.id, protocol: first.protocol, memberId: 'rafael' };
  const warningsOf = async (client, bytes) => (await read(client, await upload(client, bytes))).warnings;

  expect(await warningsOf(holder, pdf)).toEqual([{ kind: 'sameFile', request }]);
  expect(await warningsOf(holder, copy('saved again'))).toEqual([{ kind: 'alreadyFiled', request }]);
  expect(await warningsOf(holder, invoicePdf())).toEqual([{ kind: 'alreadyFiled', request }]);
  expect(await warningsOf(otherHolder, pdf)).toEqual([]);

  const usesOf = ({ flags }) =>
    flags.filter(({ kind }) => kind === 'same_invoice').map((flag) => flag.requestId);
  const relative = await review(
    await file(holder, await upload(holder, copy('hers')), { memberId: 'marina' }),
  );
  expect([usesOf(relative), relative.sameReceipt.map(({ id }) => id)]).toEqual([[], [first.id]]);
  const stranger = await file(otherHolder, await upload(otherHolder, copy('his')), { memberId: 'joao' });
  expect(usesOf(await review(stranger))).toEqual([relative.request.id, first.id]);
});

test('past the hourly limit a new reading is refused, and a stored one is still given', async () => {
  const url = await upload(otherHolder, invoicePdf());
  await read(otherHolder, url);
  const at = new Date().toISOString();
  const urls = Array.from({ length: 60 }, (_, index) => `/uploads/${index}.pdf`);
  await context.db
    .insert(uploads)
    .values(urls.map((url) => ({ url, uploader: 'member:joao', sha256: url, size: 1, createdAt: at })));
  await context.db.insert(receiptReadings).values(urls.map((url) => ({ url, readFor: 'joao', readAt: at })));

  expect((await otherHolder.call(`GET ${await upload(otherHolder, invoicePdf())}/reading`)).status).toBe(429);
  expect((await otherHolder.call(`GET ${url}/reading`)).status).toBe(200);
});

test('a ligature does not break its word', () => {
  const edges = { f: [77.8, 81.1], i: [77.8, 82.2], s: [85.8, 91.6] };
  const letters = Object.entries(edges).map(([text, [left, right]]) => ({
    text,
    left,
    right,
    top: 0,
    bottom: 12.3,
    degrees: 0,
  }));
  expect(pageOf(letters).words).toMatchObject([{ text: 'fis' }]);
});
