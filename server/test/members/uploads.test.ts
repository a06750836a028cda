import fs from 'node:fs';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { pathOf } from '../../src/platform/files/store';
import { pdfOf } from '../platform/files';
import { startDemo } from './demoServer';

const { context, holder, suspended, agent } = await startDemo();

const picture = (width, height) => sharp({ create: { width, height, channels: 3, background: 'teal' } });

/** A small JPEG whose header claims another size. */
async function claiming(width, height, options) {
  const bytes = await picture(8, 8).jpeg(options).toBuffer();
  const frame = bytes.indexOf(Buffer.from([0xff, options.progressive ? 0xc2 : 0xc0]));
  bytes.writeUInt16BE(height, frame + 5);
  bytes.writeUInt16BE(width, frame + 7);
  return bytes;
}

test.each([
  ['110 megapixels', () => claiming(19_000, 19_000, {})],
  ['26 megapixels', () => claiming(6000, 5000, { progressive: true })],
  ['13 megapixels', () => claiming(4000, 4000, { progressive: true, chromaSubsampling: '4:4:4' })],
  ['20000 pixels', () => picture(20_001, 1).png().toBuffer()],
])('an image past %s is refused by its header', async (limit, make) => {
  const { status, body } = await holder.upload(await make());
  expect([status, body.message]).toEqual([413, expect.stringContaining(limit)]);
});

const noise = { type: 'gaussian', mean: 128, sigma: 30 };
const photo = (options?) =>
  sharp({ create: { width: 600, height: 800, channels: 3, noise } })
    .jpeg(options)
    .toBuffer();
const half = (bytes) => bytes.subarray(0, bytes.length / 2);
const followedBy = (bytes, text) => Buffer.concat([bytes, Buffer.from(text)]);

test.each([
  ['a JPEG without its last two bytes', async () => (await photo()).subarray(0, -2)],
  ['a JPEG without its last byte', async () => (await photo()).subarray(0, -1)],
  [
    'a progressive JPEG without its end mark',
    async () => (await photo({ progressive: true })).subarray(0, -2),
  ],
  ['a JPEG followed by a video', async () => followedBy(await photo(), 'ftypmp42'.repeat(9000))],
  ['a PNG without its last chunk', async () => (await picture(90, 90).png().toBuffer()).subarray(0, -12)],
  [
    'a PDF followed by a page of HTML',
    () => followedBy(pdfOf(), '<p>1 objeto do contrato, 2 obj.</p>'.repeat(900)),
  ],
  ['a PDF that ends in %%E', () => pdfOf().subarray(0, -3)],
  ['a PDF padded with zeros', () => followedBy(pdfOf(), '\0'.repeat(9000))],
  ['a PDF after blank lines', () => followedBy(Buffer.from('\ufeff\r\n'), pdfOf())],
])('%s is taken', async (_what, make) => {
  expect((await holder.upload(await make())).status).toBe(201);
});

test.each([
  ['half a JPEG', async () => half(await photo())],
  ['half a progressive JPEG', async () => half(await photo({ progressive: true }))],
  [
    'half a PNG',
    async () =>
      half(
        await sharp(await photo())
          .png()
          .toBuffer(),
      ),
  ],
  ['half a PDF', () => half(pdfOf())],
  ['a PDF cut in its signature', () => followedBy(pdfOf(), '4 0 obj <</Type /Sig /Contents <3082')],
  ['a PDF in name alone', () => Buffer.from('%PDF-1.4\nSession expired\n%%EOF')],
])('%s is refused', async (_what, make) => {
  expect((await holder.upload(await make())).body.code).toBe('file_broken');
});

test('a file that is gone from the disk is said to be so', async () => {
  const { url } = (await holder.upload()).body;
  fs.rmSync(pathOf(context.filesDir, url));
  expect(await holder.call(`GET ${url}`)).toMatchObject({ status: 404, body: { code: 'file_lost' } });
});

test('staff see a file only once it is sent to them', async () => {
  const refund = await holder.refund();
  const view = async () => (await agent.call(`GET /staff${refund.attachmentUrls[0]}`)).status;
  expect(await view()).toBe(404);
  await holder.call('POST /requests', refund);
  expect(await view()).toBe(200);
});

test("uploads sent at once stop at their sender's quota", async () => {
  const pdf = pdfOf();
  context.config.uploadQuotaBytes = 2.5 * pdf.length;
  const answers = await Promise.all([1, 2, 3, 4].map(() => suspended.upload(pdf)));
  expect(answers.flatMap(({ body }) => body.code ?? [])).toEqual(['upload_quota', 'upload_quota']);
});
