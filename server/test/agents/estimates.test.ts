import { describe, expect, test } from 'vitest';
import { daysAgo } from '../members/demoServer';
import { pdfOf } from '../platform/files';
import { invoicePdf } from '../receipts/papers';
import {
  care,
  CLEANING,
  CONSULTATION,
  CROWN,
  faultsOf,
  FILLING,
  newDentist,
  outcomeOf,
  ROOT_CANAL,
  startDesk,
  statuses,
  WISDOM_TOOTH,
} from './desk';

const desk = await startDesk();
const { holder, dependent, otherHolder, agent, admin, move, start, inReview, approve, approved, pay } = desk;
const { reviewOf, reread, changeForTest } = desk;

const figureOf = async (request) => (await reviewOf(request)).estimate.figure;
const deny = (request) => move(request, { status: 'denied', reason: 'Já pago.' });
const estimatesOf = ({ lines }) => lines.map(({ estimatedBRL, cause }) => [estimatedBRL, cause]);

describe('a request is lines', () => {
  test('one filling on three teeth is three lines, and R$ 540', async () => {
    const { body } = await holder.file({ ...care(FILLING, 16, 26, 36), ...newDentist(), amountBRL: 750 });
    expect(body).toMatchObject({ estimatedBRL: 540, procedureCodes: [FILLING], teeth: [16, 26, 36] });
    expect(body.lines).toMatchObject(
      [16, 26, 36].map((tooth) => ({ tooth, estimatedBRL: 180, cause: 'reference' })),
    );
    expect(await figureOf(body)).toEqual({ centavos: 540_00, limitedBy: 'reference' });
  });

  test('lines come back as the two lists too, and either spelling is a resend of the other', async () => {
    const lines = [{ procedureCode: CONSULTATION }, { procedureCode: FILLING, tooth: '17' }];
    const { procedureCodes, ...refund } = await holder.refund();
    const { body } = await holder.call('POST /requests', { ...refund, lines });
    const lists = { procedureCodes: [CONSULTATION, FILLING], teeth: [17] };
    expect(body).toMatchObject(lists);
    expect(await holder.call('POST /requests', { ...refund, ...lists })).toMatchObject({ status: 200, body });
    const swapped = [{ procedureCode: CONSULTATION, tooth: 17 }, { procedureCode: FILLING }];
    expect(await outcomeOf(holder.call('POST /requests', { ...refund, lines: swapped }))).toBe('id_reused');
    expect(await faultsOf(holder.file({ lines: [{ procedureCode: '86000098' }] }))).toEqual(['lines']);
    expect(await faultsOf(holder.file({ procedureCodes: null }))).toEqual(['procedureCodes']);
  });

  test('an agent decides line by line, and the member reads the cause of each cut', async () => {
    const request = await inReview({ ...care(FILLING, 16, 26, 36), ...newDentist(), amountBRL: 750 });
    const lines = [
      { approvedBRL: 180 },
      { approvedBRL: 180 },
      { approvedBRL: 0, reason: 'Não está no recibo.' },
    ];
    for (const wrong of [
      { approvedBRL: 361, lines },
      { approvedBRL: 360, lines: lines.slice(0, 2) },
    ])
      expect(await faultsOf(move(request, { status: 'approved', ...wrong }))).toEqual(['lines']);
    await move(request, { status: 'approved', approvedBRL: 360, lines });
    expect(await reread(request)).toMatchObject({
      amountBRL: 750,
      estimatedBRL: 540,
      approvedBRL: 360,
      reason: 'Não está no recibo.',
      lines: [
        { cause: 'reference' },
        { approvedBRL: 180 },
        { ...lines[2], estimatedBRL: 180, cause: 'decision' },
      ],
    });
  });

  test('it keeps the terms and names that it was filed under', async () => {
    const request = await inReview({ ...care(ROOT_CANAL, 27), ...newDentist(), amountBRL: 1500 });
    const setPlan = (id) => `update contracts set plan_id = '${id}' where id = 'contract-group'`;
    await changeForTest(setPlan('plan-basic'), setPlan('plan-full'));
    const rename = (from, to) => `update coverage set name = '${to}' where name = '${from}'`;
    const { name } = request.lines[0];
    await changeForTest(rename(name, 'Outro nome'), rename('Outro nome', name));
    expect(await reviewOf(request)).toMatchObject({
      plan: { name: 'Odonto Pleno', reimbursementCapBRL: 10_000 },
      procedures: [{ name: 'Tratamento endodôntico multirradicular' }],
      estimate: { figure: { centavos: 1200_00 } },
    });
  });
});

describe('the same care counts once', () => {
  test('one root canal in three receipts of R$ 600 comes to R$ 1.200', async () => {
    const instalment = { ...care(ROOT_CANAL, 46), ...newDentist(), amountBRL: 600 };
    const outcomes = [];
    const requests = await Promise.all(
      [70, 40, 10].map((days) => inReview({ ...instalment, serviceDate: daysAgo(days) })),
    );
    for (const request of requests)
      outcomes.push(await faultsOf(move(request, { status: 'approved', approvedBRL: 600 })));
    expect(outcomes).toEqual([[], [], ['justification']]);
    const third = await reviewOf(requests[2]);
    expect(third.estimate.figure).toEqual({ centavos: 0, limitedBy: 'same_care' });
    expect(third.sameTeeth).toMatchObject([
      { approvedBRL: 600 },
      { approvedBRL: 600, lines: [{ tooth: 46 }] },
    ]);
    expect(estimatesOf((await holder.file(instalment)).body)).toEqual([[0, 'same_care']]);
    for (const other of [{ teeth: [47] }, newDentist(), { memberId: 'rafael' }])
      expect((await holder.file({ ...instalment, ...other })).body.estimatedBRL).toBe(600);
  });

  test('leaving the tooth out does not hide it from the agent', async () => {
    const file = async (...teeth) => (await holder.file(care('85200166', ...teeth))).body;
    const [named, other, unnamed] = [await file(13), await file(23), await file()];
    const shownWith = async (request) => (await reviewOf(request)).sameTeeth.map(({ id }) => id);
    expect([await shownWith(named), await shownWith(unnamed)]).toEqual([[unnamed.id], [other.id, named.id]]);
  });

  test('instalments use a yearly limit once', async () => {
    const instalment = { memberId: 'rafael', ...care(CROWN, 11), ...newDentist(), amountBRL: 400 };
    for (const days of [30, 20]) await approved({ ...instalment, serviceDate: daysAgo(days) });
    for (const teeth of [[11], [12]])
      expect((await holder.file({ ...instalment, teeth })).body.estimatedBRL).toBe(400);
  });
});

test('one receipt of R$ 390 for two people is linked, not suspect, and pays R$ 390 at most', async () => {
  const attachmentUrls = [(await holder.upload(await invoicePdf())).body.url];
  const claim = { ...care(ROOT_CANAL, 16), ...newDentist(), amountBRL: 230, attachmentUrls };
  const first = await approved(claim);
  const second = await inReview({ ...claim, memberId: 'rafael' });
  expect(await outcomeOf(approve(second))).toBe('over_receipt');
  const { flags, sameReceipt, estimate } = await reviewOf(second);
  expect(flags.filter(({ requestId }) => requestId === first.id)).toEqual([]);
  expect([sameReceipt, estimate.figure]).toMatchObject([
    [{ id: first.id }],
    { centavos: 160_00, limitedBy: 'receipt' },
  ]);
  expect(await outcomeOf(approve(second, 160))).toBe('saved');
});

test('a receipt also holds when two of a family each file it, and both are approved at once', async () => {
  const [receipt, cancelled] = [await invoicePdf(), await invoicePdf({ stamp: 'CANCELADA' })];
  async function file(memberId, filer) {
    const uploads = await Promise.all([receipt, cancelled].map((bytes) => filer.upload(bytes)));
    const attachmentUrls = uploads.map(({ body }) => body.url);
    return inReview(
      { memberId, ...care(ROOT_CANAL, 17), ...newDentist(), amountBRL: 390, attachmentUrls },
      filer,
    );
  }
  const both = [await file('marina', holder), await file('rafael', dependent)];
  expect(await statuses(both.map((request) => approve(request)))).toEqual([200, 422]);
});

test("a dependent who files the holder's receipt again is flagged", async () => {
  const bytes = pdfOf();
  const file = async (filer) =>
    (await filer.file({ memberId: 'rafael', attachmentUrls: [(await filer.upload(bytes)).body.url] })).body;
  const { id } = await file(holder);
  const { flags } = await reviewOf(await file(dependent));
  expect(flags.filter(({ kind }) => kind === 'same_file')).toMatchObject([
    { other: { id, amountBRL: 19.99 } },
  ]);
});

describe('care that the plan does not owe is estimated at nothing, with its cause, and can still be sent', () => {
  test('a third cleaning against a limit of two', async () => {
    const cleaning = (days) => ({
      memberId: 'livia',
      ...care(CLEANING),
      amountBRL: 160,
      serviceDate: daysAgo(days),
    });
    const atOnce = await otherHolder.file({
      ...cleaning(40),
      procedureCodes: Array(3).fill(CLEANING),
      amountBRL: 480,
    });
    expect(estimatesOf(atOnce.body)).toEqual([
      [160, 'reference'],
      [160, 'reference'],
      [0, 'yearly_limit'],
    ]);
    for (const days of [30, 20]) await approved(cleaning(days), otherHolder);
    const third = await inReview(cleaning(10), otherHolder);
    expect(estimatesOf(third)).toEqual([[0, 'yearly_limit']]);
    expect(await faultsOf(move(third, { status: 'approved', approvedBRL: 160 }))).toEqual(['justification']);
  });

  test.each([
    ['waiting', { ...care(CROWN, 21) }],
    ['before_cover', { serviceDate: daysAgo(101) }],
  ])('%s', async (cause, changes) => {
    const { body } = await otherHolder.file({ memberId: 'joao', ...changes });
    expect(estimatesOf(body)).toEqual([[0, cause]]);
    expect(await figureOf(body)).toEqual({ centavos: 0, limitedBy: cause });
  });

  test.each([
    ['valid_until', `'${daysAgo(-500)}'`],
    ['ended_on', 'null'],
  ])('after %s, also when the insurer learns of it after the filing', async (column, usual) => {
    const file = async (days) =>
      (await dependent.file({ memberId: 'rafael', serviceDate: daysAgo(days) })).body;
    const filedBefore = await file(4);
    const set = (value) => `update members set ${column} = ${value} where id = 'rafael'`;
    await changeForTest(set(`'${daysAgo(5)}'`), set(usual));
    expect([estimatesOf(await file(5)), estimatesOf(await file(4))]).toEqual([
      [[19.99, 'amount']],
      [[0, 'after_cover']],
    ]);
    expect(await figureOf(filedBefore)).toEqual({ centavos: 0, limitedBy: 'after_cover' });
  });
});

describe('a prior request and its refund', () => {
  const treatment = () => ({
    memberId: 'rafael',
    ...care(WISDOM_TOOTH, 38),
    ...newDentist(),
    amountBRL: 700,
  });
  const priorFor = (claim) => approved({ ...claim, type: 'prior' });

  test('are linked by themselves, and the prior request is then never paid', async () => {
    const claim = treatment();
    const prior = await priorFor(claim);
    const body = await holder.refund({ ...claim, teeth: [] });
    const refund = (await holder.call('POST /requests', body)).body;
    expect(refund.priorRequestId).toBe(prior.id);
    expect((await holder.call('POST /requests', body)).status).toBe(200);
    expect(await outcomeOf(pay(prior))).toBe('prior_linked');
    await pay((await approve(await start(refund))).body);
    expect(await outcomeOf(pay(prior))).toBe('prior_linked');
  });

  test('once the prior request is paid, not even an administrator pays its care again', async () => {
    const claim = treatment();
    const prior = await priorFor(claim);
    await pay(prior);
    const refund = await inReview(claim);
    expect(estimatesOf(refund)).toEqual([[0, 'prior_paid']]);
    expect((await reviewOf(refund)).prior).toMatchObject({ id: prior.id, status: 'paid' });
    expect(await faultsOf(approve(refund))).toEqual(['approvedBRL']);
    await deny(refund);
    expect(await faultsOf(approve(await start((await desk.contest(refund)).body)))).toEqual(['approvedBRL']);
    expect(await faultsOf(approve(await inReview({ ...claim, teeth: [], serviceDate: daysAgo(9) })))).toEqual(
      ['approvedBRL'],
    );
  });

  test('a paid one that names no tooth stands against later instalments, and against a second one', async () => {
    const claim = treatment();
    await pay(await priorFor({ ...claim, teeth: [] }));
    await deny(await inReview(claim));
    const later = async (changes?) =>
      estimatesOf(await inReview({ ...claim, serviceDate: daysAgo(1), ...changes }));
    expect([await later(), await later({ type: 'prior' }), await later({ teeth: [28] })]).toEqual([
      [[0, 'prior_paid']],
      [[0, 'same_care']],
      [[700, 'amount']],
    ]);
  });

  test('a line that the agent struck from it is not estimated again in its refund', async () => {
    const claim = { ...care(FILLING, 31, 32), ...newDentist(), amountBRL: 400 };
    const lines = [{ approvedBRL: 180 }, { approvedBRL: 0, reason: 'Estética.' }];
    await move(await inReview({ ...claim, type: 'prior' }), { status: 'approved', approvedBRL: 180, lines });
    expect(estimatesOf(await inReview(claim))).toEqual([
      [180, 'prior'],
      [0, 'prior'],
    ]);
  });

  test('raised by a reanalysis, it is one promise, which one refund uses up', async () => {
    const claim = { ...newDentist(), amountBRL: 200 };
    const { body: prior } = await approve(await inReview({ ...claim, type: 'prior' }), 90);
    const { body: raise } = await approve(await start((await desk.contest(prior)).body), 40);
    const refund = await inReview({
      ...claim,
      ...newDentist(),
      serviceDate: daysAgo(15),
      priorRequestId: prior.id,
    });
    expect(estimatesOf(refund)).toEqual([[130, 'prior']]);
    expect((await reread(raise)).linkedRefundId).toBe(refund.id);
    for (const again of [pay(raise), holder.file({ ...claim, priorRequestId: raise.id })])
      expect(await outcomeOf(again)).toBe('prior_linked');
    const next = await inReview({ ...claim, serviceDate: daysAgo(8) });
    expect(next).toMatchObject({ estimatedBRL: 150, priorRequestId: null });
  });

  test('a paid prior request for one consultation does not stand against the next', async () => {
    const claim = { ...newDentist(), amountBRL: 150 };
    await pay(await priorFor(claim));
    const on = (days) => inReview({ ...claim, serviceDate: daysAgo(days) });
    await deny(await on(12));
    expect([estimatesOf(await on(12)), estimatesOf(await on(6))]).toEqual([
      [[0, 'prior_paid']],
      [[150, 'amount']],
    ]);
  });

  test('are not both paid when the refund came first, or when both are tried at once', async () => {
    const claim = treatment();
    const refund = await inReview(claim);
    const prior = await priorFor(claim);
    expect(await statuses([pay(prior), approve(refund)])).toEqual([200, 409]);
    expect(await reread(refund)).toMatchObject({ status: 'approved', priorRequestId: prior.id });
  });

  test('approved at R$ 800, it holds its refund and further instalments to R$ 800, and says so', async () => {
    const claim = { ...care(CROWN, 24), ...newDentist(), amountBRL: 1500 };
    await approve(await inReview({ ...claim, type: 'prior' }), 800);
    const refund = await inReview(claim);
    expect(estimatesOf(refund)).toEqual([[800, 'prior']]);
    expect(await figureOf(refund)).toEqual({ centavos: 800_00, limitedBy: 'prior' });
    await approve(refund, 500);
    const next = await reviewOf((await holder.file({ ...claim, serviceDate: daysAgo(1) })).body);
    expect(next).toMatchObject({ request: { estimatedBRL: 300 }, prior: { approvedBRL: 800 } });
  });
});

describe('paying too much is harder than paying right', () => {
  const waitingForAdmin = async () =>
    (await admin.call('GET /staff/requests?waitsFor=admin')).body.items.map(({ id }) => id);

  test('above the estimate needs a justification, which staff and the audit log see, and no member', async () => {
    const request = await inReview({ ...newDentist(), serviceDate: daysAgo(50), amountBRL: 400 });
    const decision = { status: 'approved', approvedBRL: 400 };
    expect(await move(request, { ...decision, justification: ' ' })).toMatchObject({ status: 422 });
    const justification = 'Urgência sem rede na cidade';
    expect((await move(request, { ...decision, justification })).status).toBe(200);
    expect((await reviewOf(request)).staffNotes).toMatchObject([
      { text: justification, staffName: 'Carla Menezes' },
    ]);
    const { items } = (await admin.call('GET /staff/audit')).body;
    expect(items.find(({ action }) => action === 'request.status').details).toEqual({
      statusBefore: 'in_review',
      status: 'approved',
      amountBRL: 400,
      note: justification,
    });
    for (const route of [`GET /requests/${request.id}`, 'GET /members/marina/requests'])
      expect(String((await holder.call(route)).bytes)).not.toContain(justification);
  });

  test('R$ 9.000 for a consultation is for an administrator, who finds it once it is referred', async () => {
    const request = await inReview({ memberId: 'theo', amountBRL: 9000 }, otherHolder);
    const decision = {
      status: 'approved',
      approvedBRL: 2000.01,
      reason: 'Acordo.',
      justification: 'Liminar.',
    };
    expect((await move(request, decision)).status).toBe(403);
    expect(await waitingForAdmin()).not.toContain(request.id);
    await agent.call(`POST /staff/requests/${request.id}/referral`, { note: 'Há uma liminar.' });
    expect(await waitingForAdmin()).toContain(request.id);
    expect(await faultsOf(move(request, { ...decision, justification: null }, admin))).toEqual([
      'justification',
    ]);
    expect((await move(request, decision, admin)).status).toBe(200);
    expect(await waitingForAdmin()).not.toContain(request.id);
  });

  test("a request estimated above the limit waits for an administrator by itself, and the limit itself is an agent's", async () => {
    const request = await inReview({ ...care(ROOT_CANAL, 36, 37), ...newDentist(), amountBRL: 2400 });
    expect(await waitingForAdmin()).toContain(request.id);
    expect((await move(request, { status: 'approved', approvedBRL: 2000, reason: 'Recibo.' })).status).toBe(
      200,
    );
  });
});
