import { sql } from 'drizzle-orm';
import { strFromU8, unzipSync } from 'fflate';
import { readSheet } from 'read-excel-file/node';
import { extractText } from 'unpdf';
import { expect, test } from 'vitest';
import { startDesk } from './desk';

const { context, holder, otherHolder, agent, move, inReview, approved } = await startDesk();

async function pagesOf({ id }) {
  const { bytes } = await holder.call(`GET /requests/${id}/pdf`);
  return (await extractText(new Uint8Array(bytes))).text.map((page) => page.replace(/\s+/g, ' '));
}

test("a denial's PDF has its protocol, reason and re-analysis, names as spelled, and no payout data", async () => {
  const request = await inReview({
    providerName: 'Đặng Łukasz 🦷 Şahin',
    procedureCodes: ['81000030', '81000030'],
  });
  await move(request, { status: 'denied', reason: `Valor ≤ tabela ❤️${'\n'.repeat(200)}(cláusula 7.2)` });
  const pages = await pagesOf(request);
  expect(pages).toHaveLength(1);
  for (const words of [
    `Protocol ${request.protocol}`,
    'Denied',
    'Valor ≤ tabela (cláusula 7.2)',
    'within 7 business days',
    context.config.insurer.ombudsmanEmail,
    'Đặng Łukasz Şahin',
    '2 × Consulta odontológica',
  ])
    expect(pages[0]).toContain(words);
  expect(pages[0]).not.toContain(request.pixKey);
});

test('a long PDF loses nothing, and every page names its protocol', async () => {
  const request = await inReview();
  const pendingDocuments = Array.from(
    { length: 20 },
    (_, place) => `Laudo ${place}: ${'completo '.repeat(20)}`,
  );
  await move(request, { status: 'pending_docs', pendingDocuments });
  const pages = await pagesOf(request);
  expect(pages.join().match(/Laudo \d+/g)).toHaveLength(20);
  expect(pages).toEqual(
    ['1/2', '2/2'].map((place) => expect.stringMatching(`${request.protocol}.*${place}`)),
  );
});

test("a batch's sheet pays the filer, keeps zeros and centavos, and holds no formula", async () => {
  await context.db.execute(sql`update members set name = '=1+1' where id = 'livia'`);
  const bank = { code: '1', branch: '0012', account: '0004455-x' };
  const byBank = await approved({ memberId: 'livia', pixKey: null, bank }, otherHolder);
  const byPix = await approved({ pixKey: '11987654374', pixKeyType: 'phone', amountBRL: 1850 });
  const prior = await approved({ type: 'prior' });
  const { number } = (await agent.call('POST /staff/batches')).body;
  const later = await approved();

  const { bytes } = await agent.call(`GET /staff/batches/${number}/spreadsheet`);
  const rows = await readSheet(bytes);
  const rowOf = ({ protocol }) => rows.find(([cell]) => cell === protocol)?.slice(1);
  const payee = [expect.stringMatching(/^João/), '000.000.103-16'];
  expect(rowOf(byBank)).toEqual(['=1+1', ...payee, null, null, '001', '0012', '0004455-X', 19.99]);
  expect(rowOf(byPix)?.slice(3)).toEqual(['Phone', '+5511987654374', null, null, null, 1850]);
  expect([rowOf(prior), rowOf(later)]).toEqual([undefined, undefined]);
  expect(strFromU8(unzipSync(bytes)['xl/worksheets/sheet1.xml'])).not.toMatch(/<f[ >]/);
});
