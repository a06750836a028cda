import fc from 'fast-check';
import { expect, test } from 'vitest';
import { decisionProblems } from '../src/rules/decision';
import { canMove, isOverdue, movesFrom, REQUEST_STATUSES, whoActsNext } from '../src/rules/requestStatus';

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
  ['refund', 'in_review', 'agent'],
  ['refund', 'pending_docs', 'member'],
  ['refund', 'approved', 'agent'],
  ['prior', 'approved', null],
  ['refund', 'paid', null],
])('a %s that is %s waits for %s, and is late only on the insurer', (type, status, actor) => {
  const request = { type, status, dueDate: '2027-02-05' };
  expect(whoActsNext(request)).toBe(actor);
  expect(isOverdue(request, '2027-02-05')).toBe(false);
  expect(isOverdue(request, '2027-02-06')).toBe(actor === 'agent');
});

test.each([
  [{ status: 'approved', approvedBRL: 100 }, {}],
  [{ status: 'approved', approvedBRL: 100.01 }, { approvedBRL: 'approved.aboveAsked' }],
  [{ status: 'approved', approvedBRL: 99.99 }, { reason: 'reason.partial' }],
  [{ status: 'approved' }, { approvedBRL: 'amount.positive' }],
  [{ status: 'denied' }, { reason: 'reason.denial' }],
  [{ status: 'pending_docs', pendingDocuments: [] }, { pendingDocuments: 'pendingDocuments.required' }],
])('with R$ 100 asked, %j lacks %j', (decision, problems) => {
  expect(decisionProblems(decision, 100)).toEqual(problems);
});
