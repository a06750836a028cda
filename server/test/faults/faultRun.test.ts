import { setTimeout as pause } from 'node:timers/promises';
import { expect, onTestFinished, test } from 'vitest';
import { readConfig } from '../../src/platform/config';
import { openContext } from '../../src/services/context';
import { members } from '../../src/db/schema/members';
import { demoMembers } from '../../src/demo/members';
import { askPostgres } from '../access/install';
import { startMailServer } from '../access/surroundings';
import { clientOf, daysAgo } from '../members/demoServer';
import { diceOf } from './dice';
import { newLedger, persistent, playBeneficiary, PRIVATE, WORDS } from './people';
import { checkFiles, checkLog, checkTables } from './promises';
import { startProxy } from './proxy';
import { demoStorage, isPostgres, serverProcess } from './serverProcess';

// docs/faults.md tells the method.
const SEED = process.env.FAULT_SEED ?? '1';
const KILLS = Number(process.env.FAULT_KILLS ?? 2);

const CUT_ODDS = { reply: 0.08, request: 0.03, database: 0.01 };
const HOLDERS = { holder: 'marina', otherHolder: 'joao' };
const DEPENDENTS_EACH = 5 * KILLS;
const PREFIX = 'dependent-';
const dependentId = (holderId, index) => `${PREFIX}${holderId}-${index}`;

async function inProcess(settings, work) {
  const context = await openContext(readConfig(settings, 'demo'));
  return work(context).finally(context.close);
}

/** Many more dependents, each with a cap of their own to reach. */
async function addDependents(context) {
  const dependents = demoMembers(daysAgo(0))
    .filter(({ id }) => Object.values(HOLDERS).includes(id))
    .flatMap((holder) =>
      Array.from({ length: DEPENDENTS_EACH }, (_, index) => {
        const id = dependentId(holder.id, index);
        return { ...holder, id, cpf: id, role: 'dependent', holderId: holder.id };
      }),
    );
  await context.db.insert(members).values(dependents);
}

/** Kills follow the count of answers, not the clock, so a slow machine does as much between them. */
async function keepKilling({ server, ledger, database, state }) {
  const dice = diceOf(SEED, 'kills');
  async function afterSomeAnswers() {
    const due = ledger.calls + dice.between(20, 120);
    while (ledger.calls < due && server.isRunning() && !state.isOver) await pause(5);
  }
  for (; state.kills < KILLS && !state.isOver; state.kills++) {
    await afterSomeAnswers();
    database?.cutAll();
    await afterSomeAnswers();
    await server.kill();
    if (dice.chance(0.25)) {
      // Again as it starts, when the embedded database is recovering.
      server.start().catch(() => undefined);
      await pause(dice.between(500, 2500));
      await server.kill();
      state.killsAtStart++;
    }
    await server.start();
  }
}

test(
  `nothing is lost or doubled through ${KILLS} kills, seed ${SEED}`,
  { timeout: 300_000 + KILLS * 40_000 },
  async () => {
    const { name, settings, tokens } = await demoStorage();
    await inProcess(settings, addDependents);
    const database = isPostgres ? await startProxy(settings.DATABASE_URL) : undefined;
    const smtp = await startMailServer();
    onTestFinished(smtp.close);
    const server = await serverProcess({
      SMTP_URL: smtp.url,
      ...settings,
      AGENT_LIMIT_BRL: '3500',
      ...(database && { DATABASE_URL: database.url }),
    });
    const network = await startProxy(server.url);
    await server.start();

    const ledger = newLedger();
    const person = (login) => persistent(clientOf(network.url, tokens[login]), ledger);
    const state = { kills: 0, killsAtStart: 0, isOver: false };

    async function playFamily([login, holderId]) {
      const [holder, ...agents] = [login, 'agent', 'admin'].map(person);
      for (let index = 0; index < DEPENDENTS_EACH && state.kills < KILLS; index++) {
        const memberId = dependentId(holderId, index);
        await playBeneficiary({
          memberId,
          holder,
          agents,
          ledger,
          diceFor: (story) => diceOf(SEED, memberId, story),
        });
      }
    }

    const cuts = diceOf(SEED, 'cuts');
    network.cutsAt = (_chunk, way) => cuts.chance(CUT_ODDS[way]);
    // Starting takes few chunks, and a server that cannot reach its database then rightly ends.
    if (database) database.cutsAt = () => server.isListening() && cuts.chance(CUT_ODDS.database);
    await Promise.all([
      keepKilling({ server, ledger, database, state }),
      Promise.all(Object.entries(HOLDERS).map(playFamily)).finally(() => (state.isOver = true)),
    ]);
    for (const line of [network, database ?? {}]) line.cutsAt = () => false;

    await checkFiles(ledger);
    // The link that listens is the one that keeps talking when all is quiet.
    const listeners = `select from pg_stat_activity
      where datname = $1 and query = 'select 1' and query_start > now() - interval '6 seconds'`;
    if (database)
      await expect
        .poll(async () => (await askPostgres(listeners, [name])).rowCount, { timeout: 30_000 })
        .toBe(1);
    await server.stop();
    const rows = await inProcess(settings, ({ db }) => checkTables(db, ledger, PREFIX));
    const { providerName, providerTaxId, bank, procedureCodes } = PRIVATE;
    checkLog(server.log(), [
      providerName,
      providerTaxId,
      bank.account,
      ...procedureCodes,
      WORDS,
      'marina',
      ...Object.values(tokens),
    ]);

    const { calls, resends, overCap, files } = ledger;
    const figures = {
      requests: rows.length,
      files: files.size,
      calls,
      resends,
      overCap,
      reanalyses: rows.filter(({ reanalysisOf }) => reanalysisOf).length,
      putRight: rows.flatMap(({ history }) => history.filter(({ kind }) => kind)).length,
      batches: new Set(ledger.batches.map(({ number }) => number)).size,
      droppedReplies: network.cuts.reply,
      ...(database && { databaseCuts: database.cuts.request + database.cuts.reply }),
    };
    console.log(
      JSON.stringify({ seed: SEED, kills: state.kills, killsAtStart: state.killsAtStart, ...figures }),
    );
    // A run in which one of these never happened has shown less than it claims.
    expect(Object.keys(figures).filter((figure) => !figures[figure])).toEqual([]);
    expect(state.kills).toBe(KILLS);
  },
);
