import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, daysBetween } from '../src/input/dates';
import { capLeft, planYear, procedureStanding } from '../src/rules/benefits';
import { anyDay, procedure, used } from './support/records';

test.each([
  ['2024-03-12', '2027-03-11', '2026-03-12', '2027-03-11'],
  ['2024-03-12', '2027-03-12', '2027-03-12', '2028-03-11'],
  ['2024-02-29', '2027-02-28', '2026-03-01', '2027-02-28'],
  ['2024-02-29', '2028-02-29', '2028-02-29', '2029-02-28'],
  [null, '2027-07-01', '2027-01-01', '2027-12-31'],
])('with coverage from %s, %s is in the year %s to %s', (start, day, from, to) => {
  expect(planYear(start, day)).toEqual({ from, to });
});

test('plan years hold their day, last a year, and follow one another with no gap', () => {
  const anyStart = fc.oneof(anyDay, fc.constantFrom(null, '2024-02-29'));
  fc.assert(
    fc.property(anyStart, anyDay, (start, day) => {
      const { from, to } = planYear(start, day);
      expect(from <= day && day <= to).toBe(true);
      expect([365, 366]).toContain(daysBetween(from, to) + 1);
      expect(planYear(start, to)).toEqual({ from, to });
      expect(planYear(start, addDays(to, 1)).from).toBe(addDays(to, 1));
    }),
  );
});

const benefits = {
  coverageStart: '2025-03-12',
  capBRL: 1000,
  usage: [used('2026-03-11', 900, 'A'), used('2026-03-12', 0.1, 'A', 'A'), used('2027-03-11', 0.2, 'B')],
};

test('the cap counts one plan year, in exact centavos, and never goes below zero', () => {
  expect(capLeft(benefits, '2026-08-01')).toBe(99_970);
  expect(capLeft(benefits, '2026-03-11')).toBe(10_000);
  expect(capLeft({ ...benefits, capBRL: 500 }, '2026-03-11')).toBe(0);
  expect(capLeft({ ...benefits, capBRL: null }, '2026-03-11')).toBeNull();
});

test('a yearly limit counts every use of a code in the plan year', () => {
  const standing = (day) => procedureStanding(procedure('A', { yearlyLimit: 3 }), benefits, day);
  expect(standing('2026-08-01')).toMatchObject({ timesUsed: 2, timesLeft: 1 });
  expect(standing('2027-03-12')).toMatchObject({ timesUsed: 0, timesLeft: 3 });
});

test('a waiting period ends on the day that it names', () => {
  const item = procedure('A', { waitingDays: 30 });
  expect(procedureStanding(item, benefits, '2025-04-10').availableFrom).toBe('2025-04-11');
  expect(procedureStanding(item, benefits, '2025-04-11').availableFrom).toBeNull();
  expect(
    procedureStanding(item, { ...benefits, coverageStart: null }, '2025-04-10').availableFrom,
  ).toBeNull();
});
