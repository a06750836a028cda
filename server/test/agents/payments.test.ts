import { randomUUID } from 'node:crypto';
import { describe, expect, test, vi } from 'vitest';
import { care, faultsOf, FILLING, newDentist, outcomeOf, startDesk, statuses, travelTo } from './desk';

const desk = await startDesk();
const { holder, dependent, otherHolder, agent, admin, move, start, inReview, approve, approved, pay } = desk;
const { act, correct, bounce, contest, setPayout, reread, reviewOf } = desk;

const newKey = () => ({ pixKey: `${randomUUID().slice(0, 8)}@example.test` });
const flagsOf = async (request) => (await reviewOf(request)).flags.map(({ kind }) => kind);
const gather = async () => (await agent.call('POST /staff/batches')).body;
const payBatch = ({ number }) => agent.call(`POST /staff/batches/${number}/paid`);
const latestNews = async () => (await holder.call('GET /notifications')).body.items[0];

async function rowOf({ number }, { id }) {
  const { payments = [] } = (await agent.call(`GET /staff/batches/${number}`)).body;
  return payments.find(({ requestId }) => requestId === id);
}
const leaveOut = (batch, row) =>
  agent.call(`POST /staff/batches/${batch.number}/payments/${row.id}/left-out`, {});

describe('payout data', () => {
  test('only the filer sees it, changes it, cancels or contests', async () => {
    const byHolder = (await holder.file({ memberId: 'rafael' })).body;
    const byDependent = (await dependent.file({ memberId: 'rafael', ...newKey() })).body;
    for (const [request, relative] of [
      [byHolder, dependent],
      [byDependent, holder],
    ]) {
      expect(await reread(request, relative)).toMatchObject({
        id: request.id,
        pixKey: null,
        pixKeyType: null,
      });
      const triesOf = (member) => [
        member.call(`POST /requests/${request.id}/cancel`),
        setPayout(request, newKey(), member),
        setPayout(request, request, member),
        contest(request, {}, member),
      ];
      expect(await statuses(triesOf(relative))).toEqual([403, 403, 403, 403]);
      expect(await statuses(triesOf(otherHolder))).toEqual([404, 404, 404, 404]);
    }
  });

  test('it changes until its batch, once in the history, and marked in the review and the batch', async () => {
    const request = await inReview();
    const bank = { code: '341', branch: '0123', account: '4455-6', accountType: 'savings' };
    await setPayout(request, { bank });
    const { body } = await setPayout(request, { bank });
    expect(body).toMatchObject({ bank, pixKey: null, status: 'in_review', version: request.version + 1 });
    expect(body.history.at(-1)).toMatchObject({ kind: 'payout_changed', actor: 'member' });
    expect(await outcomeOf(approve(request))).toBe('stale_version');
    expect(await flagsOf(request)).toContain('payout_edited');
    await approve(body);
    expect(await rowOf(await gather(), request)).toMatchObject({ bank, marks: ['payout_edited'] });
    expect(await outcomeOf(setPayout(request, newKey()))).toBe('payout_closed');
  });

  test('an account that only gained its type, or another spelling, is not flagged as changed', async () => {
    const to = (bank) => ({
      memberId: 'rafael',
      pixKey: null,
      bank: { code: '104', branch: '0123', ...bank },
    });
    await approved(to({ account: '01300012345-6' }), dependent);
    const isFlagged = async (bank) =>
      (await flagsOf((await dependent.file(to(bank))).body)).includes('payout_changed');
    expect(await isFlagged({ branch: '123', account: '013 00012345-6', accountType: 'savings' })).toBe(false);
    expect(await isFlagged({ account: '01300012345-7' })).toBe(true);
  });

  test("changing it leaves the list of missing documents, and a CPF key that is not the filer's is flagged", async () => {
    const { body } = await move(await inReview(), { status: 'pending_docs', pendingDocuments: ['Laudo'] });
    const payTo = (pixKey) => setPayout(body, { pixKey, pixKeyType: 'cpf' });
    expect((await payTo('000.000.101-54')).body.pendingDocuments).toEqual(['Laudo']);
    expect(await flagsOf(body)).not.toContain('foreign_cpf_key');
    await payTo('000.000.102-35');
    expect(await flagsOf(body)).toContain('foreign_cpf_key');
  });
});

describe('a payment', () => {
  test('returned after it was marked paid, it no longer reads paid, and new data pays it once', async () => {
    const [bad, good] = [newKey(), newKey()];
    const [request, neighbour] = [await approved(bad), await approved()];
    const first = await gather();
    await payBatch(first);
    const { body } = await bounce(await reread(request));
    expect(body).toMatchObject({ status: 'approved', paymentState: 'returned' });
    expect(body.history.at(-1)).toMatchObject({ kind: 'payment_returned', note: 'Chave inexistente' });
    expect(await latestNews()).toMatchObject({ refId: request.id, title: expect.stringMatching(/returned/) });
    expect((await reread(neighbour)).status).toBe('paid');
    expect((await payBatch(first)).body).toMatchObject({ count: first.count - 1, returnedCount: 1 });

    expect(await outcomeOf(bounce(body))).toBe('no_payment');
    expect(await outcomeOf(pay(body))).toBe('payout_needed');
    expect((await gather()).code).toBe('nothing_to_batch');
    expect(await faultsOf(setPayout(request, bad))).toEqual(['pixKey']);
    expect((await holder.call('GET /payouts')).body).toMatchObject({
      suggested: { pixKey: neighbour.pixKey },
      returned: [bad],
    });
    expect(await flagsOf((await holder.file(bad)).body)).toContain('payout_returned');

    await setPayout(request, good);
    const second = await gather();
    expect((await payBatch(second)).body).toMatchObject({ count: 1, totalBRL: 19.99 });
    expect((await gather()).code).toBe('nothing_to_batch');
    expect([await rowOf(first, request), await rowOf(second, request)]).toMatchObject([
      { ...bad, state: 'returned', reason: 'Chave inexistente' },
      { ...good, state: 'paid' },
    ]);
    expect((await holder.call('GET /payouts')).body.suggested).toMatchObject(good);
    expect((await dependent.call('GET /payouts')).body.returned).toEqual([]);
  });

  test('left out or returned before its batch is paid, it is not paid with the others', async () => {
    const [left, bounced, kept] = [await approved(), await approved(newKey()), await approved()];
    const batch = await gather();
    const row = await rowOf(batch, left);
    expect(await statuses([leaveOut(batch, row), leaveOut(batch, row), bounce(bounced)])).toEqual([
      200, 200, 200,
    ]);
    const next = await gather();
    await leaveOut(batch, row);
    expect((await payBatch(batch)).body).toMatchObject({ count: 1, totalBRL: 19.99 });
    const states = await Promise.all(
      [left, bounced, kept].map(async (each) => (await reread(each)).paymentState),
    );
    expect(states).toEqual(['batched', 'returned', 'paid']);
    expect(await rowOf(next, left)).toMatchObject({ state: 'batched' });
    expect(await outcomeOf(leaveOut(batch, await rowOf(batch, kept)))).toBe('payment_settled');
  });

  test('returned by mistake, an administrator marks it paid again, and it is not paid twice', async () => {
    const key = newKey();
    const { body: request } = await bounce((await pay(await approved(key))).body);
    const arrived = { status: 'paid', justification: 'Consta no extrato.' };
    const unvouched = [move(request, arrived), move(request, { status: 'paid' }, admin)];
    expect(await statuses(unvouched)).toEqual([409, 409]);
    await move(request, arrived, admin);
    expect(await reviewOf(request)).toMatchObject({
      request: { status: 'paid', paymentState: 'paid' },
      staffNotes: [{}, { text: arrived.justification }],
    });
    expect(await outcomeOf(setPayout(request, newKey()))).toBe('payout_closed');
    expect((await holder.call('GET /payouts')).body.suggested).toMatchObject(key);
  });

  test('a prior request that was paid by hand and returned joins a batch too', async () => {
    const prior = await approved({ type: 'prior', ...care(FILLING, 45), ...newDentist(), ...newKey() });
    await bounce((await pay(prior)).body);
    expect(await faultsOf(holder.file({ priorRequestId: prior.id }))).toEqual(['priorRequestId']);
    await setPayout(prior, newKey());
    expect(await rowOf(await gather(), prior)).toMatchObject({ state: 'batched' });
  });
});

test('a statement answers for a document, once', async () => {
  const { body: request } = await move(await inReview(), {
    status: 'pending_docs',
    pendingDocuments: ['Raio X'],
  });
  const answer = (round) => holder.call(`POST /requests/${request.id}/documents`, round);
  const round = { id: randomUUID(), attachmentUrls: [], statement: 'Não foi feito raio X.' };
  expect(await faultsOf(answer({ ...round, statement: ' ' }))).toEqual(['attachmentUrls']);
  const { body } = await answer(round);
  expect(body).toMatchObject({ status: 'in_review', pendingDocuments: [] });
  expect(body.history.at(-1).statement).toBe(round.statement);
  expect((await answer({ ...round, attachmentUrls: undefined })).body).toEqual(body);
  expect(await outcomeOf(answer({ ...round, statement: 'Foi, sim.' }))).toBe('id_reused');

  await move(body, { status: 'pending_docs', pendingDocuments: ['Laudo'] });
  const attachmentUrls = [(await holder.upload()).body.url];
  await answer({ id: randomUUID(), attachmentUrls });
  expect((await reviewOf(request)).newAttachmentUrls).toEqual(attachmentUrls);
});

describe('a reanalysis', () => {
  const cut = async () =>
    (await approve(await inReview({ ...care(FILLING, 16, 26, 36), ...newDentist(), amountBRL: 750 }), 360))
      .body;

  test('is a linked request for the difference, which an administrator decides', async () => {
    const original = await cut();
    const id = randomUUID();
    const answers = await Promise.all([contest(original, { id }), contest(original, { id })]);
    expect(await statuses(answers)).toEqual([200, 201]);
    const { body } = answers[0];
    expect(body).toMatchObject({
      id,
      reanalysisOf: original.id,
      status: 'submitted',
      version: 1,
      pixKey: original.pixKey,
    });
    expect(body).toMatchObject({ amountBRL: 390, estimatedBRL: 180, history: [{ statement: 'Discordo.' }] });
    expect(body.protocol).not.toBe(original.protocol);
    expect(await outcomeOf(contest(original, { id, statement: 'Outra coisa.' }))).toBe('id_reused');
    for (const named of [original, body]) expect(await outcomeOf(contest(named))).toBe('reanalysis_live');

    const reanalysis = await start(body);
    expect(await reviewOf(body)).toMatchObject({ contested: { id: original.id }, waitsForAdmin: true });
    expect(await flagsOf(body)).not.toContain('same_file');
    for (const status of ['approved', 'denied'])
      expect((await move(reanalysis, { status, approvedBRL: 1, reason: 'Não.' })).status).toBe(403);
    expect(await faultsOf(approve(reanalysis, 390.01))).toEqual(['approvedBRL']);
    await move(reanalysis, { status: 'approved', approvedBRL: 180, reason: 'Tabela.' }, admin);
    expect(await reread(original)).toMatchObject({
      approvedBRL: 360,
      reanalyses: [{ id, approvedBRL: 180 }],
    });
    expect((await contest(body)).body).toMatchObject({
      reanalysisOf: original.id,
      amountBRL: 210,
      estimatedBRL: 0,
    });
  });

  test('is due in 7 business days, holidays passed over', async () => {
    const original = await cut();
    travelTo('2026-12-23');
    const { body } = await contest(original);
    vi.useRealTimers();
    expect(body.dueDate).toBe('2027-01-05');
  });

  test('needs a denial or a cut', async () => {
    for (const request of [await inReview(), await approved()])
      expect(await outcomeOf(contest(request))).toBe('nothing_to_contest');
    const { body } = await move(await inReview(), { status: 'denied', reason: 'Sem recibo.' });
    expect(await faultsOf(contest(body, { statement: '' }))).toEqual(['statement']);
    expect((await contest(body)).body.amountBRL).toBe(19.99);
  });

  test('is estimated at no more than a correction has left of the difference', async () => {
    const claim = { ...care(FILLING, 24), ...newDentist(), amountBRL: 100 };
    const { body: original } = await approve(await inReview(claim), 40);
    const { body: reanalysis } = await contest(original);
    await correct(original, 90);
    expect((await reviewOf(reanalysis)).estimate.figure.centavos).toBe(10_00);
  });

  test('and a correction together never give more than was asked', async () => {
    const original = await cut();
    const reanalysis = await start((await contest(original)).body);
    expect(await statuses([correct(original, 750), approve(reanalysis)])).toEqual([200, 422]);
  });
});

describe('a correction', () => {
  test("is an administrator's, with a reason that the member reads, until the batch", async () => {
    const request = await approved({ ...care(FILLING, 15), ...newDentist(), amountBRL: 500 });
    expect((await correct(request, 100, agent)).status).toBe(403);
    const bare = (body) => act('correction', admin)(request, body);
    expect(await faultsOf(bare({ approvedBRL: 100 }))).toEqual(['reason']);
    expect(await faultsOf(bare({ approvedBRL: 181, reason: 'Erro.' }))).toEqual(['justification']);
    await bare({ approvedBRL: 180, reason: 'Erro de digitação.' });
    const corrected = await reread(request);
    expect(corrected).toMatchObject({ status: 'approved', approvedBRL: 180, lines: [{ approvedBRL: 180 }] });
    expect(corrected.history.at(-1)).toMatchObject({
      kind: 'corrected',
      fromBRL: 500,
      toBRL: 180,
      note: 'Erro de digitação.',
    });
    expect(await latestNews()).toMatchObject({ refId: request.id, read: false });
    expect(await rowOf(await gather(), request)).toMatchObject({ amountBRL: 180 });
    expect(await outcomeOf(correct(corrected, 1))).toBe('not_correctable');
  });

  test('down to nothing pays nothing, frees the care, and can be contested or undone', async () => {
    const claim = { ...care(FILLING, 14), ...newDentist(), amountBRL: 180 };
    const { body } = await correct(await approved(claim), 0);
    expect(body).toMatchObject({ status: 'approved', approvedBRL: 0, paymentState: null });
    expect(await outcomeOf(pay(body))).toBe('nothing_to_pay');
    expect(await rowOf(await gather(), body)).toBeUndefined();
    expect((await contest(body)).body.estimatedBRL).toBe(180);
    expect((await correct(body, 90)).body.paymentState).toBe('waiting');
  });

  test('does not send a returned payment back to the key that failed', async () => {
    const returned = (await bounce((await pay(await approved(newKey()))).body)).body;
    expect((await correct((await correct(returned, 0)).body, 10)).body.paymentState).toBe('returned');
  });
});

test('a decision resent under its id is reported as saved, and an edited one is not', async () => {
  const request = await inReview();
  const decision = { id: randomUUID(), status: 'denied', reason: 'Sem recibo.' };
  const { body } = await move(request, decision);
  expect(await move(request, decision)).toMatchObject({ status: 200, body });
  expect(await outcomeOf(move(request, { ...decision, reason: 'Outro motivo.' }))).toBe('stale_version');
});

describe('the queue', () => {
  const found = async (q) =>
    (await agent.call(`GET /staff/requests?${new URLSearchParams({ q })}`)).body.items;

  test("finds a protocol's last digits, a pasted one, the payee's CPF and a dentist", async () => {
    const dentist = {
      providerName: 'Débora Falcão',
      providerCro: 'RJ 45.678',
      providerTaxId: '12.ABC.345/01DE-35',
    };
    const { id, protocol } = (await otherHolder.file({ memberId: 'livia', ...dentist })).body;
    const alone = [
      protocol.slice(-6),
      `final ${protocol.slice(-4)}`,
      `Protocolo: ${protocol}`,
      'Dra. debora falcao',
    ];
    for (const q of [...alone, 'CRO/RJ 45678', '45678', dentist.providerTaxId])
      expect(
        (await found(q)).map((item) => item.id),
        q,
      ).toEqual([id]);
    expect((await found('000.000.103-16')).map((item) => item.id)).toContain(id);
    expect(await found('100%')).toEqual([]);
  });

  test('"next" keeps to the search, and passes over what a colleague has open or an agent cannot decide', async () => {
    const q = 'Clínica Próxima';
    const file = async (changes?) => (await holder.file({ providerName: q, ...changes })).body.id;
    const large = await file({ ...care('85200158', 17, 18), ...newDentist(), amountBRL: 2400 });
    const [first, second, third] = [await file(), await file(), await file()];
    const next = async (staff, after?) =>
      (await staff.call('POST /staff/requests/next', { q, after })).body.id;
    expect([await next(agent), await next(admin), await next(admin, large)]).toEqual([first, large, second]);
    expect((await reviewOf({ id: second })).openBy).toBe('Paulo Rezende');
    expect([await next(agent, first), await next(agent, third)]).toEqual([third, first]);
    await admin.call(`PUT /staff/requests/${third}/viewing`);
    expect(await next(agent, first)).toBeNull();
    await admin.call(`DELETE /staff/requests/${third}/viewing`);
    expect((await found(q)).map(({ openBy }) => openBy)).toEqual([null, null, 'Paulo Rezende', null]);
  });
});
