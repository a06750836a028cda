import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  canMove,
  isOverdue,
  movesFrom,
  REQUEST_STATUSES,
  standingOf,
  whoActsNext,
} from '../src/rules/requestStatus';

const ACTORS = ['member', 'agent'] as const;

test('these are all the moves', () => {
  const moves = REQUEST_STATUSES.flatMap((from) =>
    ACTORS.flatMap((actor) => movesFrom(from, actor).map((to) => `${actor}: ${from} > ${to}`)),
  );
  expect(moves).toEqual([
    'member: draft > submitted',
    'member: submitted > cancelled',
    'agent: submitted > in_review',
    'agent: in_review > pending_docs',
    'agent: in_review > approved',
    'agent: in_review > denied',
    'member: pending_docs > in_review',
    'agent: approved > paid',
  ]);
});

test('whatever is tried, a request is paid once at most, after approval, and cancelled only before review', () => {
  const attempt = fc.tuple(fc.constantFrom(...REQUEST_STATUSES), fc.constantFrom(...ACTORS));
  const endings = new Set();
  fc.assert(
    fc.property(fc.array(attempt, { minLength: 100, maxLength: 200 }), (attempts) => {
      const path = ['draft'];
      for (const [to, actor] of attempts) if (canMove(path.at(-1), to, actor)) path.push(to);
      endings.add(path.at(-1));
      if (path.includes('paid'))
        expect(path.slice(path.indexOf('paid') - 2)).toEqual(['in_review', 'approved', 'paid']);
      if (path.includes('cancelled')) expect(path).toEqual(['draft', 'submitted', 'cancelled']);
      if (path.includes('denied')) expect(path.at(-1)).toBe('denied');
    }),
  );
  expect([...endings]).toEqual(expect.arrayContaining(['paid', 'cancelled', 'denied']));
});

test.each([
  ['in_review', null, 'agent'],
  ['pending_docs', null, 'member'],
  ['approved', 'waiting', 'agent'],
  ['approved', 'returned', 'member'],
  ['approved', null, null],
  ['paid', 'paid', null],
])('%s with the payment %s waits for %s, and is late only on the insurer', (status, paymentState, actor) => {
  const request = { status, paymentState, dueDate: '2027-02-05' };
  expect(whoActsNext(request)).toBe(actor);
  expect(isOverdue(request, '2027-02-05')).toBe(false);
  expect(isOverdue(request, '2027-02-06')).toBe(actor === 'agent');
});

test.each([
  [100, 'waiting', 'approved'],
  [99.99, 'batched', 'partly_approved'],
  [0, null, 'nothing_due'],
  [50, 'returned', 'payment_returned'],
])('R$ %d approved of 100, with the payment %s, reads as %s', (approvedBRL, paymentState, standing) => {
  expect(standingOf({ status: 'approved', amountBRL: 100, approvedBRL, paymentState })).toBe(standing);
});
