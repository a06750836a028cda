import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { care, ROOT_CANAL } from '../agents/desk';
import { daysAgo } from '../members/demoServer';
import { AGENT_LIMIT, isOpen, isWithBank } from './rules';

/**
 * All that people can do. For a request of the model, each action says whether it `isAllowed`, how to `send` it, and
 * its `effect` on the model once the server has agreed. `received` is the bank's account of a request: it follows the
 * amounts that the server hands out, not the model's.
 */
export function actionsOn(requests, desk, filing, dice) {
  const { holder, agent, admin, act, move, bounce, contest, setPayout } = desk;
  const newKey = () => `${randomUUID().slice(0, 8)}@example.test`;
  const change = (request, changes) => () => Object.assign(request, changes);
  const add =
    (request) =>
    ({ id }) =>
      requests.push({
        ...request,
        id,
        status: 'submitted',
        approvedBRL: null,
        paymentState: null,
        received: 0,
        needsKey: false,
      });
  const plainMove = (from, status, details?) => (request) => ({
    isAllowed: request.status === from,
    send: () => move(request, { status, ...details }, admin),
    effect: change(request, { status }),
  });

  /** Often the very edge of what may be given. The estimate of a prior request is not modelled, so it is justified. */
  function awardFor(request, { refundEstimate, most }) {
    const amounts = [
      refundEstimate,
      refundEstimate,
      refundEstimate + 1,
      most,
      most + 1,
      dice.between(0, most),
      0,
    ];
    const approvedBRL = dice.pick(amounts);
    const justification = request.type === 'prior' || dice.chance(0.4) ? 'Conferido.' : null;
    const isSound = approvedBRL <= most && Boolean(justification || approvedBRL <= refundEstimate);
    return { isSound, approvedBRL, body: { approvedBRL, justification, reason: 'Tabela.' } };
  }

  const rowsOf = async ({ number }) => (await agent.call(`GET /staff/batches/${number}`)).body.payments;

  return {
    file() {
      const type = dice.chance(0.3) ? 'prior' : 'refund';
      const claim = {
        type,
        tooth: dice.pick([16, 26, 36, 46]),
        amountBRL: dice.between(300, 1500),
        pixKey: newKey(),
      };
      const body = {
        ...filing,
        ...claim,
        ...care(ROOT_CANAL, claim.tooth),
        serviceDate: daysAgo(dice.between(0, 60)),
      };
      return {
        isAllowed: true,
        send: () => holder.call('POST /requests', { ...body, id: randomUUID() }),
        effect: add({ ...claim, reanalysisOf: null }),
      };
    },
    cancel: (request) => ({
      isAllowed: ['submitted', 'cancelled'].includes(request.status),
      send: () => holder.call(`POST /requests/${request.id}/cancel`),
      effect: change(request, { status: 'cancelled' }),
    }),
    start: plainMove('submitted', 'in_review'),
    askForDocuments: plainMove('in_review', 'pending_docs', { pendingDocuments: ['Laudo'] }),
    deny: plainMove('in_review', 'denied', { reason: 'Sem recibo.' }),
    answer: (request) => ({
      isAllowed: request.status === 'pending_docs',
      send: () =>
        holder.call(`POST /requests/${request.id}/documents`, { id: randomUUID(), statement: 'Não há.' }),
      effect: change(request, { status: 'in_review' }),
    }),
    approve(request, rules) {
      const { isSound, approvedBRL, body } = awardFor(request, rules);
      const staff = dice.pick([agent, admin, admin]);
      const mayDecide = staff === admin || (approvedBRL <= AGENT_LIMIT && !request.reanalysisOf);
      return {
        isAllowed: request.status === 'in_review' && approvedBRL > 0 && isSound && mayDecide,
        send: () => move(request, { status: 'approved', ...body }, staff),
        effect: change(request, {
          status: 'approved',
          approvedBRL,
          paymentState: request.type === 'refund' ? 'waiting' : null,
        }),
      };
    },
    correct(request, rules) {
      const { isSound, approvedBRL, body } = awardFor(request, rules);
      const isDue = approvedBRL > 0 && (request.type === 'refund' || request.paymentState);
      const paymentState = isDue ? (request.needsKey ? 'returned' : 'waiting') : null;
      const wouldPayBoth = isDue && request.type === 'prior' && rules.hasRefund;
      return {
        isAllowed: request.status === 'approved' && !isWithBank(request) && isSound && !wouldPayBoth,
        send: () => act('correction', admin)(request, body),
        effect: change(request, { approvedBRL, paymentState }),
      };
    },
    contest: (request, { original, withheld, canBeContested }) => ({
      isAllowed: canBeContested,
      send: () => contest(request),
      effect: add({ ...original, amountBRL: withheld, reanalysisOf: original.id, row: undefined }),
    }),
    changePayout(request) {
      const pixKey = newKey();
      return {
        isAllowed: isOpen(request) || (request.status === 'approved' && !isWithBank(request)),
        send: () => setPayout(request, { pixKey }),
        effect: change(request, { pixKey, needsKey: false, paymentState: request.paymentState && 'waiting' }),
      };
    },
    payByHand: (request, { hasRefund, capLeft }) => ({
      isAllowed:
        request.approvedBRL > 0 &&
        [null, 'waiting'].includes(request.paymentState) &&
        (request.type === 'refund' || (!hasRefund && request.approvedBRL <= capLeft)),
      send: () => move(request, { status: 'paid' }),
      effect: ({ approvedBRL }) =>
        Object.assign(request, {
          status: 'paid',
          paymentState: 'paid',
          received: request.received + approvedBRL,
        }),
    }),
    gather: () => ({
      isAllowed: requests.some(({ paymentState }) => paymentState === 'waiting'),
      send: () => agent.call('POST /staff/batches'),
      async effect(batch) {
        const waiting = requests.filter(({ paymentState }) => paymentState === 'waiting');
        const rows = await rowsOf(batch);
        expect(rows).toMatchObject(waiting.map(({ id, pixKey }) => ({ requestId: id, pixKey })));
        waiting.forEach((request, at) =>
          Object.assign(request, { paymentState: 'batched', row: { ...rows[at], batch } }),
        );
      },
    }),
    payBatch: ({ row }) => ({
      isAllowed: Boolean(row),
      send: () => agent.call(`POST /staff/batches/${row?.batch.number ?? 0}/paid`),
      async effect() {
        if (row.batch.isPaid) return;
        row.batch.isPaid = true;
        for (const { requestId, amountBRL, state } of await rowsOf(row.batch))
          if (state === 'paid') requests.find(({ id }) => id === requestId).received += amountBRL;
        for (const request of requests)
          if (request.row?.batch === row.batch && request.paymentState === 'batched')
            Object.assign(request, { status: 'paid', paymentState: 'paid' });
      },
    }),
    leaveOut: (request) => ({
      isAllowed: request.paymentState === 'batched',
      send: () =>
        agent.call(
          `POST /staff/batches/${request.row?.batch.number ?? 0}/payments/${request.row?.id ?? 0}/left-out`,
          {},
        ),
      effect: change(request, { paymentState: 'waiting', row: undefined }),
    }),
    bounce: (request) => ({
      isAllowed: isWithBank(request),
      send: () => bounce(request),
      effect: change(request, {
        status: 'approved',
        paymentState: 'returned',
        needsKey: true,
        received: request.received - (request.status === 'paid' ? request.approvedBRL : 0),
      }),
    }),
  };
}
