import { sumOf } from '@dental/domain/input/money';
import { whoActsNext } from '@dental/domain/rules/requestStatus';
import { expect, test } from 'vitest';
import { members } from '../../src/db/schema/members';
import { plans } from '../../src/db/schema/plans';
import { demoMembers } from '../../src/demo/members';
import { startDesk } from '../agents/desk';
import { diceOf } from '../faults/dice';
import { daysAgo } from '../members/demoServer';
import { actionsOn } from './actions';
import { AGENT_LIMIT, CAP, rulesFor } from './rules';

// docs/faults.md tells the method.
const SEED = process.env.MODEL_SEED ?? '1';
const RUNS = Number(process.env.MODEL_RUNS ?? 4);
const STEPS = 150;

/** More often than the others, or few requests would get as far as a payment. */
const FAVOURED = ['start', 'start', 'approve', 'approve', 'approve', 'approve'];

/** What takes an unfinished request on, by its payment or else its status, and who does it. */
const WAYS_ON = {
  submitted: ['agent', 'start'],
  in_review: ['agent', 'deny'],
  pending_docs: ['member', 'answer'],
  waiting: ['agent', 'gather'],
  batched: ['agent', 'payBatch'],
  returned: ['member', 'changePayout'],
};

const desk = await startDesk({ AGENT_LIMIT_BRL: String(AGENT_LIMIT) });
const { context, holder, agent } = desk;
await context.db.update(plans).set({ capCentavos: CAP * 100 });
await agent.call('POST /staff/batches');

async function checkServer(memberId, requests) {
  const { items } = (await holder.call(`GET /members/${memberId}/requests`)).body;
  expect(items).toHaveLength(requests.length);
  for (const request of requests) {
    const { id, status, paymentState, amountBRL, approvedBRL, pixKey, reanalysisOf, received } = request;
    const shown = items.find((item) => item.id === id);
    expect(shown).toMatchObject({ status, paymentState, amountBRL, approvedBRL, pixKey, reanalysisOf });
    expect(received, 'paid once, as approved, and only when it reads paid').toBe(
      status === 'paid' ? approvedBRL : 0,
    );
    expect(whoActsNext(shown)).toBe(WAYS_ON[paymentState ?? status]?.[0] ?? null);
    request.version = shown.version;
  }
  const owed = items.filter(({ paymentState }) => paymentState).map(({ approvedBRL }) => approvedBRL);
  expect(sumOf(owed), 'the cap holds').toBeLessThanOrEqual(CAP);
}

async function play(run, outcomes) {
  const id = `person-${run}`;
  const [marina] = demoMembers(daysAgo(0));
  await context.db
    .insert(members)
    .values({ ...marina, id, cpf: id, cardNumber: id, role: 'dependent', holderId: marina.id });
  const dice = diceOf(SEED, run);
  const requests = [];
  const actions = actionsOn(requests, desk, await holder.refund({ memberId: id }), dice);
  const plan = (name, request?) => ({
    name,
    ...actions[name](request, request && rulesFor(request, requests)),
  });

  async function attempt({ name, isAllowed, send, effect }) {
    const { status, body } = await send();
    const outcome = `${name} ${status < 300 ? 'done' : status < 500 ? 'refused' : 'failed'}`;
    expect(outcome, `run ${run}: ${JSON.stringify(body)}`).toBe(`${name} ${isAllowed ? 'done' : 'refused'}`);
    outcomes.add(outcome);
    if (isAllowed) await effect(body);
    await checkServer(id, requests);
  }

  await attempt(plan('file'));
  for (let step = 0; step < STEPS; step++) {
    const name = dice.pick([...Object.keys(actions), ...FAVOURED]);
    const options = requests.map((request) => plan(name, request));
    const allowed = options.filter(({ isAllowed }) => isAllowed);
    // A wrong action is likeliest to get through on a request that is still under way.
    const underWay = options.filter((_, at) => ['in_review', 'approved'].includes(requests[at].status));
    await attempt(dice.pick(dice.pick([allowed, allowed, allowed, underWay, options])) ?? dice.pick(options));
  }

  for (const request of requests) {
    for (let way; (way = WAYS_ON[request.paymentState ?? request.status]);) {
      const next = plan(way[1], request);
      expect(next.isAllowed, 'an unfinished request can be moved').toBe(true);
      await attempt(next);
    }
  }
  return Object.keys(actions);
}

test(
  `${RUNS} random lives of ${STEPS} actions follow the model, seed ${SEED}`,
  { timeout: RUNS * 60_000 },
  async () => {
    const outcomes = new Set(['file refused']);
    let names = [];
    for (let run = 0; run < RUNS; run++) names = await play(run, outcomes);
    // A run in which one of these never happened has shown less than it claims.
    const expected = names.flatMap((name) => [`${name} done`, `${name} refused`]);
    expect(expected.filter((outcome) => !outcomes.has(outcome))).toEqual([]);
  },
);
