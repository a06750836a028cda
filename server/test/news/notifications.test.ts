import { expect, test } from 'vitest';
import { startDesk } from '../agents/desk';
import { daysAgo } from '../members/demoServer';

const { holder, dependent, move, inReview, approved, pay } = await startDesk();

const latest = async (reader = holder) => (await reader.call('GET /notifications/latest')).body;
const changesOf = async ({ id }) =>
  (await holder.call('GET /notifications')).body.items.filter(({ refId }) => refId === id);
const readAll = async () =>
  holder.call('POST /notifications/read', {
    upTo: (await holder.call('GET /notifications')).body.items[0].id,
  });

test('six requests are six rows, the one that needs the member first, and every change is still recorded', async () => {
  await readAll();
  const waiting = await inReview({ memberId: 'rafael', amountBRL: 70 });
  await move(waiting, { status: 'pending_docs', pendingDocuments: ['Recibo'] });
  const paid = [];
  for (const days of [3, 4, 5, 6, 7])
    paid.unshift((await pay(await approved({ serviceDate: daysAgo(days) }))).body);

  const { items, unreadCount } = await latest();
  const unread = items.filter(({ read }) => !read);
  expect(unreadCount).toBe(6);
  expect(unread.map(({ refId }) => refId)).toEqual([waiting, ...paid].map(({ id }) => id));
  expect(unread[0]).toMatchObject({
    needsYou: true,
    person: expect.stringContaining('Rafael'),
    request: { status: 'pending_docs', amountBRL: 70 },
  });
  expect((await changesOf(paid[0])).map(({ read }) => read)).toEqual([false, false, false, true]);

  await holder.call(`POST /notifications/${unread[1].id}/read`);
  expect((await changesOf(paid[0])).map(({ read }) => read)).toEqual([true, true, true, true]);
  expect((await latest()).unreadCount).toBe(5);
});

test('"mark all read" leaves what came after it, and what is someone else\'s', async () => {
  const request = await inReview({ memberId: 'rafael' });
  const [{ id: upTo }] = await changesOf(request);
  await move(request, { status: 'denied', reason: 'Não.' });
  const theirs = await latest(dependent);
  await holder.call('POST /notifications/read', { upTo });
  expect((await latest()).items.filter(({ read }) => !read)).toMatchObject([{ refId: request.id }]);
  expect(await latest(dependent)).toEqual(theirs);
});
