import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import sharp from 'sharp';
import { expect } from 'vitest';
import { daysAgo } from '../members/demoServer';
import { pdfOf } from '../platform/files';

// What members and agents do in the fault run. Every answer that the server gives them goes in the ledger.

const REQUESTS_PER_BENEFICIARY = 8;
const RETRY_MS = 100;
const GIVE_UP_MS = 90_000;

/** Each stands in every request, and must stand in no log. */
export const PRIVATE = {
  providerName: 'Doutora Sigilosa',
  providerTaxId: '52998224725',
  bank: { code: '341', branch: '7391', account: '86420975-3' },
  procedureCodes: ['81000030'],
};

export const newLedger = () => ({
  calls: 0,
  resends: 0,
  overCap: 0,
  files: new Map(),
  requests: [],
  batches: [],
});

/** As the app's queue does: the same call again after a network error or a 5xx. */
async function insist(ledger, send, allowed) {
  const deadline = Date.now() + GIVE_UP_MS;
  for (; ; ledger.resends++, await pause(RETRY_MS)) {
    const answer = await send().catch((error) => ({ status: 599, body: String(error) }));
    if (answer.status >= 500 && Date.now() < deadline) continue;
    ledger.calls++;
    if (answer.status >= 300) expect(allowed, JSON.stringify(answer.body)).toContain(answer.body?.code);
    if (answer.body?.history) ledger.requests.push(answer.body);
    return answer.body;
  }
}

/** A client whose calls end in an answer: a success, or a refusal with one of the codes `allowed`. */
export const persistent = (client, ledger) => ({
  call: (route, body?, ...allowed) => insist(ledger, () => client.call(route, body), allowed),
  async upload(dice) {
    const create = { width: dice.between(50, 400), height: 90, channels: 3, background: 'teal' };
    const pdf = dice.chance(0.7) && pdfOf(randomUUID().repeat(dice.between(1, 4000)));
    const bytes = pdf || (await sharp({ create }).jpeg().toBuffer());
    const { url } = await insist(ledger, () => client.upload(bytes), []);
    ledger.files.set(url, { client, ...(pdf ? { bytes } : { width: create.width }) });
    return url;
  },
});

const times = (count, act) => Promise.all(Array.from({ length: count }, (_, index) => act(index)));

/** One beneficiary's requests, filed by their holder. Together they ask for about twice the plan's cap. */
export async function playBeneficiary({ memberId, holder, agents, ledger, diceFor }) {
  const read = ({ id }) => holder.call(`GET /requests/${id}`);
  const uploads = (dice) => times(dice.between(1, 2), () => holder.upload(dice));

  /** Two agents at once, from the same page. */
  const decide = ({ id, version }, decision, ...allowed) =>
    Promise.all(
      agents.map(async (agent) => {
        const route = `POST /staff/requests/${id}/status`;
        const answer = await agent.call(route, { version, ...decision }, 'stale_version', ...allowed);
        if (answer.code === 'over_cap') ledger.overCap++;
      }),
    );

  async function file(dice, changes, ...allowed) {
    const request = {
      ...PRIVATE,
      id: randomUUID(),
      memberId,
      providerCro: 'SP 12345',
      serviceDate: daysAgo(1),
      amountBRL: dice.between(2500_00, 4500_00) / 100,
      attachmentUrls: await uploads(dice),
      ...changes,
    };
    const [first] = await times(dice.between(1, 2), () => holder.call('POST /requests', request, ...allowed));
    return first;
  }

  async function review(dice, filed) {
    const cancel =
      dice.chance(0.2) && holder.call(`POST /requests/${filed.id}/cancel`, undefined, 'illegal_move');
    await Promise.all([cancel, decide(filed, { status: 'in_review' })]);
    const request = await read(filed);
    if (request.status === 'cancelled' || dice.chance(0.6)) return request;
    await decide(request, { status: 'pending_docs', pendingDocuments: ['Laudo'] });
    const round = { id: randomUUID(), attachmentUrls: await uploads(dice) };
    await times(dice.between(1, 2), () => holder.call(`POST /requests/${filed.id}/documents`, round));
    return read(filed);
  }

  async function judge(dice, request) {
    if (request.status !== 'in_review') return;
    if (dice.chance(0.9))
      await decide(request, { status: 'approved', approvedBRL: request.amountBRL }, 'over_cap');
    const judged = await read(request);
    if (judged.status === 'in_review') await decide(judged, { status: 'denied', reason: 'Acima do teto' });
    else if (judged.type === 'prior') await payOrLink(dice, judged);
    else if (dice.chance(0.2)) await decide(judged, { status: 'paid' }, 'in_batch', 'illegal_move');
  }

  /** An agent pays a prior request just as the member makes a refund of it. */
  async function payOrLink(dice, prior) {
    const [refund] = await Promise.all([
      file(dice, { type: 'refund', priorRequestId: prior.id }, 'invalid'),
      pause(dice.between(0, 200)).then(() => decide(prior, { status: 'paid' }, 'prior_linked', 'over_cap')),
    ]);
    if (refund.id) await judge(dice, await review(dice, refund));
  }

  const stories = await times(REQUESTS_PER_BENEFICIARY, async (index) => {
    const dice = diceFor(index);
    return {
      dice,
      request: await review(dice, await file(dice, { type: dice.chance(0.25) ? 'prior' : 'refund' })),
    };
  });
  // All at once, so that they compete for the cap.
  await Promise.all(stories.map(({ dice, request }) => judge(dice, request)));

  await Promise.all(
    agents.map(async (agent) => {
      const batch = await agent.call('POST /staff/batches', undefined, 'nothing_to_batch');
      if (batch.number) ledger.batches.push(batch);
      for (const { number, paidAt } of (await agent.call('GET /staff/batches')).items)
        if (!paidAt) ledger.batches.push(await agent.call(`POST /staff/batches/${number}/paid`));
    }),
  );
}
