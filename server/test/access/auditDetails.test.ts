import { expect, test } from 'vitest';
import { startDemo } from '../members/demoServer';

const { holder, agent, admin } = await startDemo();
const lastEntry = async () => (await admin.call('GET /staff/audit')).body.items[0];

test("a decision's entry holds the member, the statuses and the amount", async () => {
  const { id, version, protocol } = (await holder.file()).body;
  const move = (change) => agent.call(`POST /staff/requests/${id}/status`, change);
  await move({ version, status: 'in_review' });
  await move({ version: version + 1, status: 'approved', approvedBRL: 19.99 });
  expect(await lastEntry()).toMatchObject({
    memberId: 'marina',
    target: protocol,
    details: { statusBefore: 'in_review', status: 'approved', amountBRL: 19.99 },
  });
});

test("a treatment's entry holds its statuses", async () => {
  await agent.call('POST /staff/treatments/treatment-1/status', { status: 'cancelled' });
  expect((await lastEntry()).details).toEqual({ statusBefore: 'completed', status: 'cancelled' });
});

test("an import's entry holds the file's name and the counts", async () => {
  const form = new FormData();
  form.append('file', new Blob(['id,name,reimbursementCovered\nP9,Novo,sim\n']), 'planos de março.csv');
  await admin.call('POST /staff/imports/plans', form);
  expect((await lastEntry()).details).toEqual({ fileName: 'planos de março.csv', created: 1, updated: 0 });
});

test('a search of the queue is an entry, with its words', async () => {
  await agent.call('GET /staff/requests?q=marina');
  expect(await lastEntry()).toMatchObject({ action: 'request.search', target: 'marina' });
});
