import sharp from 'sharp';
import { expect, test } from 'vitest';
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

test('staff see a file only once it is sent to them', async () => {
  const refund = await holder.refund();
  const view = async () => (await agent.call(`GET /staff${refund.attachmentUrls[0]}`)).status;
  expect(await view()).toBe(404);
  await holder.call('POST /requests', refund);
  expect(await view()).toBe(200);
});

test("uploads sent at once stop at their sender's quota", async () => {
  const pdf = Buffer.from(`%PDF-1.4\n${' '.repeat(1000)}%%EOF`);
  context.config.uploadQuotaBytes = 2.5 * pdf.length;
  const answers = await Promise.all([1, 2, 3, 4].map(() => suspended.upload(pdf)));
  expect(answers.flatMap(({ body }) => body.code ?? [])).toEqual(['upload_quota', 'upload_quota']);
});
