import { sql } from 'drizzle-orm';
import { readSheet } from 'read-excel-file/node';
import { extractText } from 'unpdf';
import { expect, test } from 'vitest';
import { care, FILLING, startDesk } from './desk';

const desk = await startDesk();
const { context, holder, dependent, otherHolder, admin, inReview, start, approve, pay, bounce, contest } =
  desk;

const CLINIC = { providerName: '=Clínica Alfa', providerCro: 'MG 1', providerTaxId: '12.ABC.345/01DE-35' };

/** Pays it, and moves the care and the payment to years that the demo's own requests never reach. */
async function refund(request, approvedBRL, servedOn, paidAt) {
  const paid = (await pay((await approve(request, approvedBRL)).body)).body;
  await context.db.execute(sql`update requests set service_date = ${servedOn} where id = ${paid.id}`);
  await context.db.execute(sql`update payments set settled_at = ${paidAt} where request_id = ${paid.id}`);
  return paid;
}

const filling = (tooth, amountBRL, changes?) =>
  inReview({ ...CLINIC, ...care(FILLING, tooth), amountBRL, ...changes });

const cut = await refund(await filling(11, 250), 100, '2020-03-01', '2020-03-20T12:00Z');
await refund(await start((await contest(cut)).body), 50, '2020-03-01', '2020-04-20T12:00Z');
await refund(await filling(12, 200.5, { providerTaxId: null }), 180, '2020-12-01', '2021-01-01T02:00Z');
await refund(await filling(13, 120, { memberId: 'rafael' }), 110, '2020-12-20', '2021-01-10T12:00Z');
await filling(14, 999);
await bounce(await refund(await filling(15, 170), 170, '2020-05-01', '2020-05-20T12:00Z'));

const rowsOf = async (year) =>
  (await readSheet((await admin.call(`GET /staff/tax-statements/${year}`)).bytes)).slice(1);
async function textOf(member, year) {
  const { bytes } = await member.call(`GET /tax-statements/${year}`);
  return (await extractText(new Uint8Array(bytes))).text.join().replace(/\s+/g, ' ');
}

test("a year's rows count the expense once, only money that arrived, and each refund in its own year", async () => {
  const clinic = ['=Clínica Alfa', 'CRO-MG 1', '12.ABC.345/01DE-35'];
  const [marina, rafael] = [
    ['Marina', '000.000.101-54'],
    ['Rafael', '000.000.102-35'],
  ].map(([name, cpf]) => [expect.stringContaining(name), cpf, ...clinic]);
  expect(await rowsOf(2020)).toEqual([
    [...marina, 450.5, 330, 0],
    [...rafael, 120, 0, 0],
  ]);
  expect(await rowsOf(2021)).toEqual([[...rafael, 0, 0, 110]]);
});

test("a member's PDF has the same rows, for those whose requests they see", async () => {
  const family = await textOf(holder, 2020);
  expect(family).toContain('12.ABC.345/01DE-35 Amount paid R$ 450,50 Refunded R$ 330,00');
  expect(family).toContain('000.000.102-35');
  expect(await textOf(dependent, 2020)).not.toContain('000.000.101-54');
  expect(await textOf(dependent, 2021)).toContain('Refund for an earlier year R$ 110,00');
  expect(await textOf(otherHolder, 2020)).toContain('No refund was paid');
});

test('a dentist with no CPF or CNPJ is one row, however the CRO was written', async () => {
  for (const [tooth, providerCro] of [
    [21, 'MG 70'],
    [22, 'MG 0070-PV'],
  ])
    await refund(
      await filling(tooth, 100, { providerCro, providerTaxId: null }),
      90,
      '2019-03-01',
      '2019-03-20T12:00Z',
    );
  expect((await rowsOf(2019)).map((row) => row.slice(-4))).toEqual([[null, 200, 180, 0]]);
});
