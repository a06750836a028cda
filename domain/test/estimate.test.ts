import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from '../src/input/dates';
import { sumOf } from '../src/input/money';
import { awardedLines, decisionProblems } from '../src/rules/decision';
import { estimate } from '../src/rules/estimate';
import { linesOf } from '../src/rules/lines';
import { usageOf } from '../src/rules/sameCare';
import { anyCentavos, procedure, used } from './support/records';

const date = '2027-01-06';
const unlimited = { coverageStart: '2020-12-01', capBRL: null, usage: [] };
const CONSULTATION = '81000030';

/** Lines from text such as `A:16 B`. */
const lines = (text) =>
  text
    .split(' ')
    .map((line) => ({ procedureCode: line.split(':')[0], tooth: Number(line.split(':')[1]) || null }));
const claimOf = (text, amountBRL, changes?) => ({
  type: 'refund',
  lines: lines(text),
  amountBRL,
  date,
  providerCro: 'CRO-SP 123',
  ...changes,
});
const approval = (claim, ...amounts) => ({
  ...claim,
  lines: claim.lines.map((line, at) => ({ ...line, approvedBRL: amounts[at] })),
});
const PLAN = [
  procedure('A'),
  procedure('B'),
  procedure(CONSULTATION),
  procedure('X', { referenceValueBRL: null }),
];
const after = (...approvals) => ({ ...unlimited, usage: usageOf(approvals) });

test.each([
  ['A B', [16, 26], 'A:16 B:26'],
  ['A', [16, 26, 36], 'A:16 A:26 A:36'],
  ['A B', [46], 'A:46 B:46'],
  ['A A', [16], 'A:16 A'],
  ['A B', [16, 26, 36], 'A B'],
  [CONSULTATION, [16, 26], CONSULTATION],
  [`${CONSULTATION} A B`, [16, 26], `${CONSULTATION} A:16 B:26`],
])('%s on the teeth %j is %s', (codes, teeth, expected) => {
  expect(linesOf(codes.split(' '), teeth)).toEqual(lines(expected));
});

const references = fc.array(fc.integer({ min: 0, max: 1_500_000 }), { minLength: 1, maxLength: 5 });
const planOf = (values) =>
  values.map((value, index) => procedure(`${index}`, { referenceValueBRL: value / 100 }));
const onTooth16 = (plan) => plan.map(({ id }) => `${id}:16`).join(' ');

test('the estimate is the least of three limits, names one that it equals, and is the sum of its lines', () => {
  fc.assert(
    fc.property(
      anyCentavos,
      references,
      fc.option(anyCentavos),
      anyCentavos,
      (amount, values, cap, spent) => {
        const plan = planOf(values);
        const benefits = { ...unlimited, capBRL: cap && cap / 100, usage: [used(date, spent / 100)] };
        const limits = {
          amount,
          reference: sumOf(values),
          cap: cap === null ? Infinity : Math.max(0, cap - spent),
        };

        const result = estimate(claimOf(onTooth16(plan), amount / 100), plan, benefits);
        const { centavos, limitedBy } = result.figure;
        expect([centavos, centavos]).toEqual([limits[limitedBy], Math.min(...Object.values(limits))]);
        expect(sumOf(result.lines.map((line) => line.centavos))).toBe(centavos);
        expect(result.lines.filter((line, at) => line.centavos < 0 || line.centavos > values[at])).toEqual(
          [],
        );
      },
    ),
  );
});

test('however care is split into instalments, it gets what it would get at once', () => {
  fc.assert(
    fc.property(references, fc.array(anyCentavos, { minLength: 1, maxLength: 12 }), (values, instalments) => {
      const plan = planOf(values);
      const approvals = [];
      let given = 0;
      for (const [month, centavos] of instalments.entries()) {
        const claim = claimOf(onTooth16(plan), centavos / 100, { date: addDays(date, 30 * month) });
        const result = estimate(claim, plan, after(...approvals));
        approvals.push(approval(claim, ...result.lines.map((line) => line.centavos / 100)));
        given += result.figure.centavos;
      }
      expect(given).toBe(Math.min(sumOf(values), sumOf(instalments)));
    }),
  );
});

test.each([
  ['A:16', 'A:16', { date: addDays(date, 365) }, 0],
  ['A:16', 'A:16', { date: addDays(date, -365), providerCro: 'CRO-SP N00123' }, 0],
  ['A:16', 'A:16', { providerCro: 'CRO-SP 123PV' }, 0],
  ['A:16', 'A:16', { date: addDays(date, 366) }, 100],
  ['A:16', 'A:16', { providerCro: 'CRO-RJ 123' }, 100],
  ['A:16', 'A:26 A:26', {}, 100],
  ['A:16', 'A', {}, 0],
  ['A', 'A:16 A:26', {}, 100],
  ['A', 'A', { providerCro: 'CRO-RJ 123' }, 0],
  ['A', 'A A', { date: addDays(date, 1) }, 100],
  [`${CONSULTATION}:16`, `${CONSULTATION}:26`, {}, 0],
])('after %s was refunded in full, %s with %j is estimated at R$ %d', (first, second, changes, reais) => {
  const benefits = after(approval(claimOf(first, 100), 100));
  expect(estimate(claimOf(second, 500, changes), PLAN, benefits).figure.centavos).toBe(reais * 100);
});

test("the cap is that of the service date's plan year", () => {
  const benefits = { coverageStart: '2025-01-01', capBRL: 1000, usage: [used('2026-06-01', 960)] };
  const on = (day) => estimate(claimOf('A', 80, { date: day }), PLAN, benefits);
  expect(on('2026-12-31').figure).toEqual({ centavos: 4000, limitedBy: 'cap' });
  expect(on('2027-01-01').figure).toEqual({ centavos: 8000, limitedBy: 'amount' });
});

test('a procedure with no reference value is to be assessed, until a prior request gives it one', () => {
  expect(estimate(claimOf('A X', 500), PLAN, unlimited).figure).toBeNull();
  const prior = approval(
    claimOf('X', 300, { prior: { id: 'p', caseIds: ['p'], isPaid: false, refund: null } }),
    250,
  );
  expect(estimate(claimOf('A X', 500), PLAN, after(prior))).toMatchObject({
    figure: { centavos: 350_00, limitedBy: 'prior' },
    priorRequestId: 'p',
  });
});

test('a waiting period and a spent limit each take their own lines to nothing', () => {
  const plan = [procedure('A', { waitingDays: 90 }), procedure('B', { yearlyLimit: 2 })];
  const benefits = { ...unlimited, coverageStart: '2026-12-01', usage: [used('2026-12-20', 0, 'B')] };
  const result = estimate(claimOf('A B B', 500), plan, benefits);
  expect(result.lines.map(({ centavos, cause }) => [centavos, cause])).toEqual([
    [0, 'waiting'],
    [100_00, 'reference'],
    [0, 'yearly_limit'],
  ]);
  expect(result.warnings).toEqual([
    { kind: 'waiting', procedure: 'Procedure A', availableFrom: '2027-03-01' },
    { kind: 'yearly_limit', procedure: 'Procedure B', timesUsed: 1, yearlyLimit: 2 },
  ]);
});

const reviewOf = (claim, plan = PLAN) => ({ request: claim, estimate: estimate(claim, plan, unlimited) });

test('a total that is approved is shared among the lines to the centavo', () => {
  fc.assert(
    fc.property(
      references,
      fc.boolean(),
      anyCentavos,
      anyCentavos,
      (values, isUnassessed, asked, approved) => {
        const plan = [...planOf(values), ...(isUnassessed ? PLAN.slice(-1) : [])];
        const awarded = awardedLines(
          { approvedBRL: approved / 100 },
          reviewOf(claimOf(onTooth16(plan), asked / 100), plan),
        );
        expect(sumOf(awarded.map((line) => line.approvedCentavos))).toBe(approved);
      },
    ),
  );
});

const byLine = (...amounts) => ({
  approvedBRL: sumOf(amounts),
  lines: amounts.map((approvedBRL) => ({ approvedBRL, reason: 'Tabela' })),
});

test.each([
  [{ approvedBRL: 200, reason: 'Tabela' }, {}],
  [{ approvedBRL: 200 }, { reason: 'reason.partial' }],
  [{ approvedBRL: 300 }, { justification: 'justification.required' }],
  [{ approvedBRL: 300, justification: 'Urgência' }, {}],
  [{ approvedBRL: 300.01 }, { approvedBRL: 'approved.aboveAsked' }],
  [byLine(100, 0), {}],
  [byLine(101, 0), { justification: 'justification.required' }],
  [{}, { approvedBRL: 'amount.positive' }],
  [{ status: 'denied' }, { reason: 'reason.denial' }],
  [{ status: 'pending_docs', pendingDocuments: [] }, { pendingDocuments: 'pendingDocuments.required' }],
])('with R$ 300 asked and R$ 200 estimated, %j lacks %j', (decision, problems) => {
  expect(decisionProblems({ status: 'approved', ...decision }, reviewOf(claimOf('A B', 300)))).toEqual(
    problems,
  );
});
