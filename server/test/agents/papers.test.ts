import { sql } from 'drizzle-orm';
import { strFromU8, unzipSync } from 'fflate';
import { readSheet } from 'read-excel-file/node';
import { extractText } from 'unpdf';
import { expect, test } from 'vitest';
import { care, FILLING, newDentist, startDesk } from './desk';

const desk = await startDesk();
const { context, holder, otherHolder, agent, move, inReview, approved, pay, bounce, contest } = desk;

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
    'Consulta odontológica',
  ])
    expect(pages[0]).toContain(words);
  expect(pages[0]).not.toContain(request.pixKey);
});

test("a cut's PDF has the three amounts and each line's cause, and never says paid of a returned payment", async () => {
  const request = await inReview({ ...care(FILLING, 16, 26), amountBRL: 500, pixKey: 'errada@example.test' });
  const lines = [{ approvedBRL: 180 }, { approvedBRL: 0, reason: 'Não está no recibo.' }];
  const { body } = await move(request, { status: 'approved', approvedBRL: 180, lines });
  const text = (await pagesOf(request)).join(' ');
  expect(text).toMatch(
    /Partly approved.*asked R\$ 500,00 Amount estimated R\$ 360,00 Amount approved R\$ 180,00/,
  );
  expect(text).toMatch(
    /Tooth 16.*approved: R\$ 180,00 Limited by the plan's.*Tooth 26.*R\$ 0,00 Não está no recibo/,
  );

  await bounce((await pay(body)).body);
  const returned = (await pagesOf(request)).join(' ');
  expect(returned).toContain('Chave inexistente');
  expect(returned).not.toContain('Paid');
  const [reanalysis] = await pagesOf((await contest(request)).body);
  expect(reanalysis).toContain(`Reanalysis of protocol ${request.protocol}`);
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
    ['1/3', '2/3', '3/3'].map((place) => expect.stringMatching(`${request.protocol}.*${place}`)),
  );
});

test("a batch's sheet pays the filer, keeps zeros and centavos, holds no formula, and says when it is paid", async () => {
  await context.db.execute(sql`update members set name = '=1+1' where id = 'livia'`);
  const bank = { code: '1', branch: '0012', account: '0004455-x', accountType: 'savings' };
  const byBank = await approved({ memberId: 'livia', pixKey: null, bank }, otherHolder);
  const byPix = await approved({ amountBRL: 1850 });
  await desk.setPayout(byPix, { pixKey: '11987654374', pixKeyType: 'phone' });
  const prior = await approved({ type: 'prior', ...newDentist() });
  const { number } = (await agent.call('POST /staff/batches')).body;
  const later = await approved();

  const { bytes } = await agent.call(`GET /staff/batches/${number}/spreadsheet`);
  const rows = await readSheet(bytes);
  const rowOf = ({ protocol }) => rows.find(([cell]) => cell === protocol)?.slice(1);
  expect(rows[0].slice(0, 3)).toEqual(['Protocol', 'Beneficiary', 'Payee']);
  const payee = [expect.stringMatching(/^João/), '000.000.103-16'];
  expect(rowOf(byBank)).toEqual([
    '=1+1',
    ...payee,
    null,
    null,
    '001',
    '0012',
    '0004455-X',
    19.99,
    'Savings account',
    'To pay',
    null,
  ]);
  expect(rowOf(byPix)?.slice(3, 9)).toEqual(['Phone', '+5511987654374', null, null, null, 1850]);
  expect(rowOf(byPix)?.at(-1)).toBe('Details changed after filing');
  expect([rowOf(prior), rowOf(later)]).toEqual([undefined, undefined]);
  expect(strFromU8(unzipSync(bytes)['xl/worksheets/sheet1.xml'])).not.toMatch(/<f[ >]/);

  await agent.call(`POST /staff/batches/${number}/paid`);
  await bounce(await desk.reread(byPix));
  const paidBytes = (await agent.call(`GET /staff/batches/${number}/spreadsheet`)).bytes;
  const [, ...paid] = await readSheet(paidBytes, `Batch ${number} (PAID)`);
  expect(paid.map((row) => row[rows[0].indexOf('Standing')])).toEqual(
    rows.slice(2).map(() => expect.stringMatching(/^PAID on /)),
  );
});
