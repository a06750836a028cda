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

/** Every statement, reason and justification. */
export const WORDS = 'Palavras sigilosas';

export const newLedger = () => ({
  calls: 0,
  resends: 0,
  overCap: 0,
  files: new Map(),
  requests: [],
  batches: [],
  leftOut: [],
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

/**
 * One beneficiary's requests, filed by their holder. Together they ask for about twice the plan's cap. The last of
 * `agents` is an administrator.
 */
export async function playBeneficiary({ memberId, holder, agents, ledger, diceFor }) {
  const read = ({ id }) => holder.call(`GET /requests/${id}`);
  const uploads = (dice) => times(dice.between(1, 2), () => holder.upload(dice));

  /** Two of the staff at once, from the same page. */
  const act = (staff, action, { id, version }, body, ...allowed) =>
    Promise.all(
      staff.map(async (agent) => {
        const route = `POST /staff/requests/${id}/${action}`;
        const answer = await agent.call(
          route,
          { id: randomUUID(), version, ...body },
          'stale_version',
          ...allowed,
        );
        if (answer.code === 'over_cap') ledger.overCap++;
      }),
    );
  const decide = (request, decision, ...allowed) =>
    act(agents, 'status', request, decision, 'for_administrators', ...allowed);
  const send = async (dice, route, body, ...allowed) =>
    (await times(dice.between(1, 2), () => holder.call(route, body, ...allowed)))[0];

  const file = async (dice, changes, ...allowed) =>
    send(
      dice,
      'POST /requests',
      {
        ...PRIVATE,
        id: randomUUID(),
        memberId,
        serviceDate: daysAgo(1),
        amountBRL: dice.between(2500_00, 4500_00) / 100,
        attachmentUrls: await uploads(dice),
        ...changes,
      },
      ...allowed,
    );

  function changePayout(dice, { id }, ...allowed) {
    const bank = { ...PRIVATE.bank, branch: String(dice.between(1, 99_999)) };
    return send(dice, `POST /requests/${id}/payout`, { bank }, ...allowed);
  }

  async function review(dice, filed) {
    const cancel =
      dice.chance(0.2) && holder.call(`POST /requests/${filed.id}/cancel`, undefined, 'illegal_move');
    await Promise.all([cancel, decide(filed, { status: 'in_review' })]);
    const request = await read(filed);
    if (request.status === 'cancelled' || dice.chance(0.6)) return request;
    await decide(request, { status: 'pending_docs', pendingDocuments: ['Laudo'] });
    const answer = dice.chance(0.7) ? { attachmentUrls: await uploads(dice) } : { statement: WORDS };
    await send(dice, `POST /requests/${filed.id}/documents`, { id: randomUUID(), ...answer });
    return read(filed);
  }

  const award = (dice, { amountBRL }) => ({
    approvedBRL: dice.chance(0.6) ? amountBRL : Math.ceil(amountBRL / 2),
    reason: WORDS,
    justification: WORDS,
  });

  async function judge(dice, request) {
    if (request.status !== 'in_review') return;
    // `invalid` is a refund whose prior request was paid first.
    if (dice.chance(0.9))
      await decide(request, { status: 'approved', ...award(dice, request) }, 'over_cap', 'invalid');
    const judged = await read(request);
    if (judged.status === 'in_review') await decide(judged, { status: 'denied', reason: 'Acima do teto' });
    else if (judged.type === 'prior') return payOrLink(dice, judged);
    else await putRight(dice, judged);
    if (judged.reanalysisOf || judged.approvedBRL === judged.amountBRL || dice.chance(0.5)) return;
    const asked = { id: randomUUID(), statement: WORDS };
    const reanalysis = await send(
      dice,
      `POST /requests/${judged.id}/reanalysis`,
      asked,
      'nothing_to_contest',
    );
    if (reanalysis.id) await judge(dice, await review(dice, reanalysis));
  }

  /** A correction, new payout data and a payment by hand race each other, and the other family's batches. */
  const putRight = (dice, request) =>
    Promise.all([
      dice.chance(0.4) &&
        act(
          agents.slice(-1),
          'correction',
          request,
          award(dice, request),
          'over_cap',
          'not_correctable',
          'over_difference',
        ),
      dice.chance(0.3) && changePayout(dice, request, 'payout_closed'),
      dice.chance(0.2) && decide(request, { status: 'paid' }, 'in_batch', 'illegal_move'),
    ]);

  /** An agent pays a prior request just as the member files its refund, naming it or not. */
  async function payOrLink(dice, prior) {
    const link = { providerCro: prior.providerCro, ...(dice.chance(0.5) && { priorRequestId: prior.id }) };
    const [refund] = await Promise.all([
      file(dice, { type: 'refund', ...link }, 'invalid'),
      pause(dice.between(0, 200)).then(() => decide(prior, { status: 'paid' }, 'prior_linked', 'over_cap')),
    ]);
    if (refund.id) await judge(dice, await review(dice, refund));
  }

  /** As a batch is paid, one of its rows is left out and another comes back from the bank. */
  async function payBatch(dice, agent, number) {
    const { payments } = await agent.call(`GET /staff/batches/${number}`);
    const own = new Set((await holder.call(`GET /members/${memberId}/requests`)).items.map(({ id }) => id));
    const [bounced, left] = payments.filter(({ requestId }) => own.has(requestId));
    async function leaveOut() {
      const route = `POST /staff/batches/${number}/payments/${left.id}/left-out`;
      if (!(await agent.call(route, {}, 'payment_settled')).code) ledger.leftOut.push(left.id);
    }
    const markPaid = () => agent.call(`POST /staff/batches/${number}/paid`);
    await Promise.all([left && leaveOut(), pause(dice.between(0, 400)).then(markPaid)]);
    if (!bounced) return;
    const request = await read({ id: bounced.requestId });
    await act(agents, 'returned', request, { reason: WORDS }, 'no_payment');
    if ((await read(request)).paymentState === 'returned') await changePayout(dice, request);
  }

  const stories = await times(REQUESTS_PER_BENEFICIARY, async (index) => {
    const dice = diceFor(index);
    const claim = { type: dice.chance(0.25) ? 'prior' : 'refund', providerCro: `SP ${index + 1}` };
    return { dice, request: await review(dice, await file(dice, claim)) };
  });
  // All at once, so that they compete for the cap.
  await Promise.all(stories.map(({ dice, request }) => judge(dice, request)));

  for (const batch of await Promise.all(
    agents.map((agent) => agent.call('POST /staff/batches', undefined, 'nothing_to_batch')),
  ))
    if (batch.number) ledger.batches.push(batch);
  const dice = diceFor('batches');
  for (const { number, paidAt } of (await agents[0].call('GET /staff/batches')).items)
    if (!paidAt) await payBatch(dice, agents[0], number);
}
