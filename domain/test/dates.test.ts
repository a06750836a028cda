import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, dayOf, daysBetween, formatDate, formatInstant, parseDate } from '../src/input/dates';
import { serviceDateProblem } from '../src/rules/filing';
import { anyDay } from './support/records';

test.each([
  '10/03/2027',
  '10/3/2027',
  '10-03-2027',
  '10.03.2027',
  '10032027',
  '2027-03-10',
  ' 10 03 2027 ',
  '10/03/27',
  '10-mar-27',
  '10mar2027',
  '10. 03. 2027.',
  '20270310',
  '10 / 03 / 2027',
  '\u200e10\u201303\u20132027',
])('%j is 10 March', (typed) => expect(parseDate(typed)).toBe('2027-03-10'));

test.each([
  '29/02/2027',
  '31/04/2027',
  '03/13/2027',
  '00/01/2027',
  '10/03/90',
  '100327',
  '10/03/202',
  '10/03/0027',
  '',
  'ontem',
])('%j is no day', (typed) => expect(parseDate(typed)).toBeNull());

test.each([
  ['10/mar/2027', '2027-03-10'],
  ['1º de Março de 2027', '2027-03-01'],
  ['31-DEZ-2027', '2027-12-31'],
  ['5 de set. de 2027', '2027-09-05'],
  ['13 May 2027', '2027-05-13'],
  ['August 2, 2027', '2027-08-02'],
  ['30 fev 2027', null],
  ['10 ju 2027', null],
  ['10 marte 2027', null],
])('%j, with its month by name, is %j', (typed, day) => expect(parseDate(typed)).toBe(day));

test('10/03 is shown as 10/03', () => expect(formatDate('2027-03-10')).toBe('10/03/2027'));

test('at 22:00 in São Paulo, tomorrow is still refused', () => {
  const tenAtNight = '2027-03-11T01:00:00Z';
  expect(formatInstant(tenAtNight)).toBe('10/03/2027 22:00');
  expect(serviceDateProblem('2027-03-10', dayOf(tenAtNight))).toBeNull();
  expect(serviceDateProblem('2027-03-11', dayOf(tenAtNight))).toBe('serviceDate.future');
});

test('a refund takes today to day 365, and not day 366', () => {
  expect(serviceDateProblem('2026-03-10', '2027-03-10')).toBeNull();
  expect(serviceDateProblem('2027-03-10', '2028-03-10')).toBe('serviceDate.tooOld');
  fc.assert(
    fc.property(anyDay, (today) => {
      const problems = [1, 0, -365, -366].map((days) => serviceDateProblem(addDays(today, days), today));
      expect(problems).toEqual(['serviceDate.future', null, null, 'serviceDate.tooOld']);
    }),
  );
});

test('a shown day reads back as itself', () => {
  fc.assert(fc.property(anyDay, (day) => parseDate(formatDate(day)) === day));
});

test('counting days undoes adding them, and days sort as text', () => {
  fc.assert(
    fc.property(anyDay, fc.integer({ min: -2000, max: 2000 }), (day, days) => {
      expect(daysBetween(day, addDays(day, days))).toBe(days);
      expect(addDays(day, days) > day).toBe(days > 0);
    }),
  );
});

test("today agrees with the time zone database's São Paulo", () => {
  const saoPaulo = new Intl.DateTimeFormat('sv', { timeZone: 'America/Sao_Paulo' });
  const moment = fc.date({ min: new Date('2019-03-01'), max: new Date('2040-01-01'), noInvalidDate: true });
  fc.assert(fc.property(moment, (at) => dayOf(at) === saoPaulo.format(at)));
});
