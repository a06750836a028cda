import { sumOf } from '@dental/domain/input/money';
import { canMove, isLivePayment } from '@dental/domain/rules/requestStatus';
import { inArray } from 'drizzle-orm';
import sharp from 'sharp';
import { expect } from 'vitest';
import { audit } from '../../src/db/schema/audit';
import { notifications } from '../../src/db/schema/notifications';
import { batches, payments } from '../../src/db/schema/payments';
import { attachments, requests } from '../../src/db/schema/requests';
import { PLANS } from '../../src/demo/plans';

// What must hold after the fault run. Each check is soft, so that one run shows all that broke.

const CAP_CENTAVOS = PLANS[0].capCentavos;
const check = expect.soft;
const total = (rows) => rows.reduce((sum, row) => sum + row.approvedCentavos, 0);
const statusesOf = (events) => events.map(({ status }) => status);

export async function checkFiles({ files }) {
  for (const [url, { client, bytes, width }] of files) {
    const answer = await client.call(`GET ${url}`);
    check(answer.status, 'an acknowledged file is served').toBe(200);
    if (bytes) check(answer.bytes.equals(bytes), 'a PDF is as it was sent').toBe(true);
    else
      check((await sharp(answer.bytes).raw().toBuffer({ resolveWithObject: true })).info.width).toBe(width);
  }
}

function checkAcknowledged(ledger, rows) {
  const acknowledgedIds = new Set(ledger.requests.map(({ id }) => id));
  check(new Set(rows.map(({ id }) => id)), 'the requests are those acknowledged').toEqual(acknowledgedIds);
  const firstFiles = rows.flatMap(({ attachmentUrls, reanalysisOf }) =>
    reanalysisOf ? [] : attachmentUrls[0],
  );
  check(new Set(firstFiles).size, 'no request is doubled').toBe(firstFiles.length);
  const rowOf = new Map(rows.map((row) => [row.id, row]));
  for (const { id, protocol, history, attachmentUrls } of ledger.requests) {
    const row = rowOf.get(id);
    check(row?.protocol, 'a protocol never changes').toBe(protocol);
    check(row?.history.slice(0, history.length), 'an acknowledged change stands').toMatchObject(history);
    check(row?.attachmentUrls.slice(0, attachmentUrls.length)).toEqual(attachmentUrls);
  }
}

function checkRequest({ id, history, ...row }, tables, ledger) {
  const path = ['draft', ...statusesOf(history)];
  const isLegal = history.every(({ status, actor, kind }, step) =>
    kind
      ? status === (kind === 'payment_returned' ? 'approved' : path[step])
      : canMove(path[step], status, actor),
  );
  check(isLegal, `${path} is a legal path`).toBe(true);
  check([row.status, row.version]).toEqual([path.at(-1), history.length]);
  const rounds = history.flatMap(({ roundId, actionHash }) => roundId ?? actionHash ?? []);
  check(new Set(rounds).size, 'a round of documents, or a staff action, counts once').toBe(rounds.length);

  const news = tables.notifications.filter(({ refId }) => refId === id);
  for (const reader of [row.memberId, row.filedBy]) {
    const told = news.filter(({ memberId }) => memberId === reader).map(({ happening }) => happening);
    check(statusesOf(told), 'each change has its one notification').toEqual(statusesOf(history));
  }

  const tries = tables.payments.filter(({ requestId }) => requestId === id);
  const byHand = tries.filter(({ batchNumber }) => !batchNumber);
  const decisions = history.filter(({ actor, status }) => actor === 'agent' && status !== 'paid');
  const recorded = tables.audit.filter(({ target }) => target === row.protocol);
  check(recorded.length, 'each decision is audited once').toBe(decisions.length + byHand.length);

  const live = { state: row.paymentState, centavos: row.approvedCentavos, bank: row.bank };
  check(
    tries.filter(({ state }) => isLivePayment(state)),
    'it is paid once, as approved, where its filer said',
  ).toMatchObject(isLivePayment(row.paymentState) ? [live] : []);
  check(row.status === 'paid', 'it reads paid only while it is').toBe(row.paymentState === 'paid');
  check(
    tries.filter(({ state }) => state === 'returned'),
    'each return is in its history',
  ).toHaveLength(history.filter(({ kind }) => kind === 'payment_returned').length);

  const held = tables.attachments.filter(({ requestId }) => requestId === id).map(({ url }) => url);
  check(held.sort(), 'its files are safe from the sweep').toEqual(row.attachmentUrls.toSorted());
  check(held.filter((url) => !ledger.files.has(url))).toEqual([]);
}

function checkMoney(rows) {
  const spending = rows.filter(
    ({ type, status }) => status === 'paid' || (type === 'refund' && status === 'approved'),
  );
  for (const id of new Set(rows.map(({ memberId }) => memberId))) {
    const spent = total(spending.filter(({ memberId }) => memberId === id));
    check(spent, 'the cap holds').toBeLessThanOrEqual(CAP_CENTAVOS);
  }
  // Each story has a dentist of its own.
  const storiesOf = (type) =>
    spending.filter((row) => row.type === type).map((row) => row.memberId + row.providerCro);
  check(
    storiesOf('prior').filter((story) => storiesOf('refund').includes(story)),
    'a prior request and its refund are not both paid',
  ).toEqual([]);
  for (const { id, amountCentavos } of rows) {
    const given = total(rows.filter((row) => row.id === id || row.reanalysisOf === id));
    check(given, 'with its reanalyses, a request gets no more than it asked').toBeLessThanOrEqual(
      amountCentavos,
    );
  }
}

function checkBatches(ledger, tables) {
  const rowsIn = (number) => tables.payments.filter(({ batchNumber }) => batchNumber === number);
  for (const { number, count, totalBRL } of ledger.batches) {
    const found = [rowsIn(number).length, sumOf(rowsIn(number).map(({ centavos }) => centavos)) / 100];
    check(found, 'a batch keeps its rows').toEqual([count, totalBRL]);
  }
  const leftOut = tables.payments.filter(({ state }) => state === 'left_out').map(({ id }) => id);
  check(new Set(leftOut), 'the rows left out are those acknowledged').toEqual(new Set(ledger.leftOut));
  tables.batches.forEach(({ number, paidAt }, index) => {
    check(number, 'batch numbers have no gap').toBe(index + 1);
    const states = rowsIn(number).map(({ state }) => state);
    check(states, 'what stands of a batch is paid whole').not.toContain(paidAt ? 'batched' : 'paid');
  });
}

/** Gives the run's own requests, whose beneficiaries' ids start with `prefix`. */
export async function checkTables(db, ledger, prefix) {
  const tables = {
    requests: await db.select().from(requests),
    attachments: await db.select().from(attachments),
    notifications: await db.select().from(notifications).orderBy(notifications.id),
    audit: await db
      .select()
      .from(audit)
      .where(inArray(audit.action, ['request.status', 'request.correct', 'payment.return'])),
    payments: await db.select().from(payments),
    batches: await db.select().from(batches).orderBy(batches.number),
  };
  const rows = tables.requests.filter(({ memberId }) => memberId.startsWith(prefix));
  checkAcknowledged(ledger, rows);
  for (const row of rows) checkRequest(row, tables, ledger);
  checkMoney(rows);
  checkBatches(ledger, tables);
  return rows;
}

/** Every line is JSON, as a crash's dump would not be, and none holds anything in `secrets`. */
export function checkLog(log, secrets) {
  const lines = log.split('\n').filter(Boolean);
  check(lines.filter((line) => !line.startsWith('{"level"'))).toEqual([]);
  check(lines.filter((line) => secrets.some((secret) => line.includes(secret)))).toEqual([]);
}
