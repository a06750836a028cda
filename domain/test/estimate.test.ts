import fc from 'fast-check';
import { expect, test } from 'vitest';
import { estimate } from '../src/rules/estimate';
import { anyCentavos, procedure, used } from './support/records';

const date = '2027-01-06';
const unlimited = { coverageStart: '2026-12-01', capBRL: null, usage: [] };

test('the estimate is the least of three limits, and names one that it equals', () => {
  const references = fc.array(fc.integer({ min: 0, max: 1_500_000 }), { minLength: 1, maxLength: 5 });
  fc.assert(
    fc.property(
      anyCentavos,
      references,
      fc.option(anyCentavos),
      anyCentavos,
      (amount, values, cap, spent) => {
        const coverage = values.map((value, index) =>
          procedure(`${index}`, { referenceValueBRL: value / 100 }),
        );
        const claim = { procedureCodes: coverage.map(({ id }) => id), amountBRL: amount / 100, date };
        const benefits = { ...unlimited, capBRL: cap && cap / 100, usage: [used(date, spent / 100)] };
        const limits = {
          amount,
          reference: values.reduce((sum, value) => sum + value),
          cap: cap === null ? Infinity : Math.max(0, cap - spent),
        };

        const { centavos, limitedBy } = estimate(claim, coverage, benefits).figure;
        expect(centavos).toBe(limits[limitedBy]);
        expect(Object.values(limits).every((limit) => centavos <= limit)).toBe(true);
      },
    ),
  );
});

test('a repeated code counts twice', () => {
  const claim = { procedureCodes: ['A', 'A'], amountBRL: 500, date };
  expect(estimate(claim, [procedure('A')], unlimited).figure).toEqual({
    centavos: 20_000,
    limitedBy: 'reference',
  });
});

test("the cap is that of the service date's plan year", () => {
  const benefits = { coverageStart: '2025-01-01', capBRL: 1000, usage: [used('2026-06-01', 960)] };
  const on = (day) =>
    estimate({ procedureCodes: ['A'], amountBRL: 80, date: day }, [procedure('A')], benefits);
  expect(on('2026-12-31').figure).toEqual({ centavos: 4000, limitedBy: 'cap' });
  expect(on('2027-01-01').figure).toEqual({ centavos: 8000, limitedBy: 'amount' });
});

test('a procedure with no reference value leaves the figure to be assessed', () => {
  const coverage = [procedure('A'), procedure('B', { referenceValueBRL: null })];
  expect(
    estimate({ procedureCodes: ['A', 'B'], amountBRL: 50, date }, coverage, unlimited).figure,
  ).toBeNull();
});

test('a waiting period and a spent limit warn once each, and leave the figure', () => {
  const coverage = [procedure('A', { waitingDays: 90, yearlyLimit: 2 })];
  const benefits = { ...unlimited, usage: [used('2026-12-20', 0, 'A')] };
  const result = estimate({ procedureCodes: ['A', 'A'], amountBRL: 150, date }, coverage, benefits);
  expect(result.figure.centavos).toBe(15_000);
  expect(result.warnings).toEqual([
    { kind: 'waiting', procedure: 'Procedure A', availableFrom: '2027-03-01' },
    { kind: 'yearly_limit', procedure: 'Procedure A', timesUsed: 1, yearlyLimit: 2 },
  ]);
});
