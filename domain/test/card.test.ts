import { expect, test } from 'vitest';
import { dayOf } from '../src/input/dates';
import { cardFault, displayName } from '../src/rules/card';

const member = { validUntil: '2027-03-10' };

test('a card is valid to the last minute of its last day in São Paulo', () => {
  expect(cardFault(member, { status: 'active' }, dayOf('2027-03-10T23:59:59-03:00'))).toBeNull();
  expect(cardFault(member, { status: 'active' }, dayOf('2027-03-11T00:00:00-03:00'))).toBe('expired');
});

test('a card is valid from the day its cover starts, through the day its member leaves', () => {
  const staying = { ...member, coverageStart: '2027-02-01', endedOn: '2027-02-20' };
  const days = ['2027-01-31', '2027-02-01', '2027-02-20', '2027-02-21', '2027-04-01'];
  expect(days.map((day) => cardFault(staying, { status: 'active' }, day))).toEqual([
    'notStarted',
    null,
    null,
    'ended',
    'ended',
  ]);
});

test.each(['suspended', 'cancelled'])('a %s contract is the reason, whatever the date', (status) => {
  expect(cardFault(member, { status }, '2027-01-01')).toBe(status);
  expect(cardFault(member, { status }, '2028-01-01')).toBe(status);
});

test('a social name takes the place of the registered one', () => {
  expect(displayName({ name: 'Registered', socialName: 'Social' })).toBe('Social');
  expect(displayName({ name: 'Registered', socialName: null })).toBe('Registered');
});
