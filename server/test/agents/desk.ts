import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { onTestFinished, vi } from 'vitest';
import { startDemo } from '../members/demoServer';

/** The demo's procedures, with their reference values in reais. */
export const CONSULTATION = '81000030'; // 150
export const CLEANING = '84000198'; // 160, two a year
export const FILLING = '85100196'; // 180
export const ROOT_CANAL = '85200158'; // 1.200
export const CROWN = '85400114'; // 1.300, two a year, after 180 days
export const WISDOM_TOOTH = '82001286'; // 700

export const care = (procedureCode, ...teeth) => ({ procedureCodes: [procedureCode], teeth });

let dentists = 0;
/** Care by another dentist is other care, which keeps tests on one server apart. */
export const newDentist = () => ({ providerCro: `MG ${++dentists}` });

export const faultsOf = async (call) => Object.keys((await call).body.fields ?? {});
export const outcomeOf = async (call) => (await call).body.code ?? 'saved';
export const statuses = async (calls) => (await Promise.all(calls)).map(({ status }) => status).sort();

/** The demo, with the staff's moves. `approve` is an administrator's, and justified, so that any amount will do. */
export async function startDesk(settings?) {
  const demo = await startDemo(settings);
  const { holder, agent, admin, context } = demo;
  const act =
    (action, usualStaff) =>
    ({ id, version }, body, staff = usualStaff) =>
      staff.call(`POST /staff/requests/${id}/${action}`, { version, ...body });
  const move = act('status', agent);
  const start = async (request) => (await move(request, { status: 'in_review' })).body;
  const inReview = async (changes?, filer = holder) => start((await filer.file(changes)).body);
  const explained = { reason: 'Tabela.', justification: 'Conferido.' };
  const approve = (request, approvedBRL = request.amountBRL) =>
    move(request, { status: 'approved', approvedBRL, ...explained }, admin);
  return {
    ...demo,
    act,
    move,
    start,
    inReview,
    approve,
    approved: async (changes?, filer?) => (await approve(await inReview(changes, filer))).body,
    pay: (request) => move(request, { status: 'paid' }),
    correct: (request, approvedBRL, staff?) =>
      act('correction', admin)(request, { approvedBRL, ...explained }, staff),
    bounce: (request) => act('returned', agent)(request, { reason: 'Chave inexistente' }),
    contest: ({ id }, changes?, member = holder) =>
      member.call(`POST /requests/${id}/reanalysis`, {
        id: randomUUID(),
        statement: 'Discordo.',
        ...changes,
      }),
    setPayout: ({ id }, payout, member = holder) => member.call(`POST /requests/${id}/payout`, payout),
    reread: async ({ id }, member = holder) => (await member.call(`GET /requests/${id}`)).body,
    reviewOf: async ({ id }, staff = agent) => (await staff.call(`GET /staff/requests/${id}`)).body,
    async changeForTest(change, undo) {
      await context.db.execute(sql.raw(change));
      onTestFinished(async () => void (await context.db.execute(sql.raw(undo))));
    },
  };
}

/** Sets the clock to a time in São Paulo, for the rest of the test. */
export function travelTo(day, time = '12:00') {
  vi.setSystemTime(`${day}T${time}-03:00`);
  onTestFinished(() => void vi.useRealTimers());
}
