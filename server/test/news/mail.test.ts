import { afterAll, beforeEach, expect, onTestFinished, test } from 'vitest';
import { freePort } from '../../../scripts/lib/freePort.mjs';
import { mails } from '../../src/db/schema/mail';
import { flushMail, startMailServer } from '../access/surroundings';
import { newDentist, startDesk } from '../agents/desk';
import { demoStorage, isPostgres, runningDemo } from '../faults/serverProcess';
import { daysAgo } from '../members/demoServer';

const smtp = await startMailServer();
const desk = await startDesk({ SMTP_URL: smtp.url, LOG_LEVEL: 'silent' });
const { context, holder, move, inReview, approved, correct, pay, bounce, setPayout, reviewOf } = desk;
const ADDRESS = (await holder.call('POST /session/match', { cpf: '00000010154' })).body.member.email;
const MISSING = { status: 'pending_docs', pendingDocuments: ['Radiografia'] };

afterAll(smtp.close);
beforeEach(async () => void (await context.db.delete(mails)));

/** The mails that leave now, or would in so many hours. */
async function newMail(hours = 0) {
  await flushMail(context);
  await flushMail({ ...context, now: () => new Date(Date.now() + hours * 3_600_000) });
  const texts = smtp.texts.splice(0);
  return smtp.inbox
    .splice(0)
    .map(({ to }, index) => ({ to, text: texts[index].split('\r\n\r\n').slice(1).join('\n') }));
}

const saying = (words) => ({ to: ADDRESS, text: expect.stringContaining(words) });
const stateOf = async (request) => (await reviewOf(request)).mail?.state;
const changeHolder = (change, undo) =>
  desk.changeForTest(...[change, undo].map((set) => `update members set ${set} where id = 'marina'`));

test('the filer is mailed each event, with the protocol and a link and nothing of the care', async () => {
  const request = await approved({ memberId: 'rafael', amountBRL: 87.65 });
  const paid = await pay((await correct(request, 76.54)).body);
  await bounce(paid.body);
  await setPayout(request, { pixKey: 'outra@example.test' });
  const sent = await newMail();
  expect(sent).toEqual(['análise', 'Corrigimos', 'Enviamos', 'devolveu', 'Se não foi você'].map(saying));
  for (const { text } of sent) {
    expect(text).toContain(request.protocol);
    expect(text).toContain(`/app/requests/${request.id}`);
    expect(text).not.toMatch(/Helena|Rafael|Consulta|R\$|87,65|76,54|outra@|Chave/);
  }
  expect(await stateOf(request)).toBe('sent');
  expect(await newMail(21 * 24)).toEqual([]);
});

// The key of the first test's returned payment is refused from here on.
const another = (days) => ({ ...newDentist(), serviceDate: daysAgo(days), pixKey: 'nova@example.test' });

test('reminders go after 7 and 20 days, and stop at the answer', async () => {
  const [unanswered, answered] = [await inReview(another(3)), await inReview(another(4))];
  expect(await newMail()).toEqual([]);
  for (const request of [unanswered, answered]) await move(request, MISSING);
  expect((await newMail()).map(({ text }) => /documentos/.test(text) && !/Radiografia/.test(text))).toEqual([
    true,
    true,
  ]);
  await holder.call(`POST /requests/${answered.id}/documents`, {
    id: crypto.randomUUID(),
    statement: 'Não há.',
  });
  const reminders = [];
  for (const day of [6.9, 7.1, 19.9, 20.1, 60]) reminders.push(await newMail(day * 24));
  expect(reminders).toEqual([[], [saying(unanswered.protocol)], [], [saying(unanswered.protocol)], []]);
});

test('the notification switch stops all but a security mail', async () => {
  await changeHolder('notify_enabled = false', 'notify_enabled = true');
  const request = await approved(another(5));
  expect([await stateOf(request), await newMail(), await stateOf(request)]).toEqual([
    'switched_off',
    [],
    'switched_off',
  ]);
  await setPayout(request, { pixKey: 'terceira@example.test' });
  expect(await newMail()).toEqual([saying('Se não foi você')]);
});

test('staff are told of a filer with no address, and of one that the mail server refuses', async () => {
  smtp.refusals.push(550);
  const refused = await approved(another(6));
  expect([await newMail(), await stateOf(refused)]).toEqual([[], 'failed']);
  await changeHolder('email = null', `email = '${ADDRESS}'`);
  const request = await approved(another(7));
  expect([await stateOf(request), await newMail()]).toEqual(['no_address', []]);
});

test('a mail outlasts hours of outage, and goes once', async () => {
  smtp.refusals.push(...Array(100).fill(421));
  const request = await approved(another(8));
  for (const hours of [1, 5, 9]) expect(await newMail(hours)).toEqual([]);
  expect(await stateOf(request)).toBe('waiting');
  smtp.refusals.length = 0;
  expect([await newMail(10), await newMail(11)]).toEqual([[saying(request.protocol)], []]);
});

test('a delayed mail that says paid does not arrive after the one that says returned', async () => {
  const request = await approved({ ...another(9), pixKey: 'quarta@example.test' });
  await newMail();
  smtp.refusals.push(421);
  const { body: paid } = await pay(request);
  await flushMail(context);
  await bounce(paid);
  expect(await newMail(1)).toEqual(['Enviamos', 'devolveu'].map(saying));
});

async function deny({ holder, agent }) {
  const { id } = (await holder.file()).body;
  await agent.call(`POST /staff/requests/${id}/status`, { version: 1, status: 'in_review' });
  return (
    await agent.call(`POST /staff/requests/${id}/status`, { version: 2, status: 'denied', reason: 'Não.' })
  ).body;
}

test('a kill between a change and its mail loses neither a decision nor the warning of a changed address', async () => {
  const port = await freePort();
  const server = await runningDemo(await demoStorage(), undefined, { SMTP_URL: `smtp://127.0.0.1:${port}` });
  const { protocol } = await deny(server);
  await server.otherHolder.call('PATCH /members/joao', { email: 'novo@example.test' });
  await server.kill();
  const late = await startMailServer(port);
  onTestFinished(late.close);
  await server.start();
  await expect.poll(() => late.texts, { timeout: 60_000 }).toHaveLength(2);
  expect(late.texts.join()).toContain(protocol);
  expect(late.texts.join()).toContain('The e-mail on your record was changed');
});

test.runIf(isPostgres)('two servers send each mail once', async () => {
  const storage = await demoStorage();
  const servers = await Promise.all(
    [1, 2].map(() => runningDemo(storage, undefined, { SMTP_URL: smtp.url })),
  );
  const denied = [];
  for (let turn = 0; turn < 20; turn++) denied.push(...(await Promise.all(servers.map(deny))));
  await expect.poll(() => smtp.texts.length, { timeout: 60_000 }).toBeGreaterThanOrEqual(denied.length);
  await Promise.all(servers.map(({ stop }) => stop()));
  const mailed = (await newMail()).map(({ text }) => /\d{20}/.exec(text)[0]);
  expect(mailed.sort()).toEqual(denied.map(({ protocol }) => protocol).sort());
});
