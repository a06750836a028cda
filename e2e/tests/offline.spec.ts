import { once } from 'node:events';
import fs from 'node:fs/promises';
import net from 'node:net';
import { addDays, formatDate } from '@dental/domain/input/dates';
import fastifyStatic from '@fastify/static';
import Fastify from 'fastify';
import { writeServiceWorker } from '../../mobile/scripts/serviceWorker.mjs';
import { inRoot } from '../../scripts/lib/run.mjs';
import { cardOf, OFFLINE_BANNER, openTab, scanQr, shown, waitUntilStored } from '../support/app';
import { expect, LOGINS, signInToApp, test } from '../support/fixtures';

const DAY_MS = 86_400_000;

/** Signs in and opens nothing but Home. */
async function loadOnce(page, apiAs) {
  const api = await apiAs(LOGINS.holder);
  const membership = await api.post('/session/match', { cpf: LOGINS.holder });
  const [term] = (await api.get('/glossary')).items;
  await signInToApp(page);
  await waitUntilStored(page, 2);
  return { api, ...membership, term };
}

async function reopen(page, path, time?) {
  const reopened = await page.context().newPage();
  await page.close();
  if (time) await reopened.clock.install({ time });
  await reopened.goto(path);
  return reopened;
}

async function expectCardAndDictionary(page, { beneficiaries, plan, term }) {
  await openTab(page, 'Card');
  for (const person of beneficiaries) {
    await expect(cardOf(page, person)).toContainText(plan.name);
    await expect(cardOf(page, person)).toContainText(formatDate(person.validUntil));
  }
  await expect(shown(page, OFFLINE_BANNER).last()).toBeVisible();
  await expect.poll(() => scanQr(page)).toBe(beneficiaries[0].cardNumber);

  await openTab(page, 'Home');
  await page.getByRole('button', { name: 'Dictionary' }).click();
  await expect(shown(page, term.term)).toBeVisible();
  await expect(shown(page, OFFLINE_BANNER).last()).toBeInViewport();
}

test('acceptance check 9: Card and Dictionary show cached data in airplane mode', async ({
  page,
  context,
  apiAs,
}) => {
  const loaded = await loadOnce(page, apiAs);
  await context.setOffline(true);
  await expectCardAndDictionary(page, loaded);

  await context.setOffline(false);
  await expect(shown(page, OFFLINE_BANNER)).toHaveCount(0);
});

test('acceptance checks 1 and 9 hold when reopened offline, and again 200 days on', async ({
  page,
  server,
  apiAs,
}) => {
  const loaded = await loadOnce(page, apiAs);
  await server.stop();
  const reopened = await reopen(page, '/app');
  await expectCardAndDictionary(reopened, loaded);
  await expectCardAndDictionary(await reopen(reopened, '/app/', Date.now() + 200 * DAY_MS), loaded);
});

test('a dependent’s coverage and history are there offline, though never opened', async ({
  page,
  server,
  apiAs,
}) => {
  const { api, beneficiaries } = await loadOnce(page, apiAs);
  const { id } = beneficiaries[1];
  const procedure = (await api.get(`/members/${id}/coverage`)).items.findLast(({ name }) => /ção/.test(name));
  const [treatment] = (await api.get(`/members/${id}/treatments`)).items;
  await server.stop();

  const reopened = await reopen(page, '/app/coverage');
  await reopened.getByRole('radio').last().click();
  const item = reopened.getByRole('article').filter({ hasText: procedure.procedureCode });
  for (const typed of [procedure.name.replaceAll('ção', 'cao').toUpperCase(), procedure.procedureCode]) {
    await reopened.getByRole('searchbox').fill(typed);
    await expect(item).toContainText(procedure.name);
  }
  await expect(reopened.getByRole('article')).toHaveCount(1);

  await reopened.getByRole('button', { name: 'Back' }).click();
  await reopened.getByRole('button', { name: 'History' }).click();
  await expect(reopened.getByText(treatment.providerName).first()).toBeVisible();
});

test('offline, the card is valid through its last day and no longer', async ({ page, server, apiAs }) => {
  const { member } = await loadOnce(page, apiAs);
  await server.stop();
  const lastDay = await reopen(page, '/app/card', `${member.validUntil}T23:30:00-03:00`);
  await expect(cardOf(lastDay, member)).toContainText('Valid until');
  await expect(cardOf(lastDay, member)).not.toContainText('Not valid');

  await lastDay.clock.setSystemTime(`${addDays(member.validUntil, 1)}T00:00:01-03:00`);
  await lastDay.clock.fastForward('01:01');
  await expect(cardOf(lastDay, member)).toContainText(
    `Not validIt expired after ${formatDate(member.validUntil)}.`,
  );
});

test('a network that takes calls and never answers holds nothing back', async ({ page, server, apiAs }) => {
  const { member } = await loadOnce(page, apiAs);
  await server.stop();
  const sockets = [];
  const silent = net.createServer((socket) => sockets.push(socket.on('error', () => {})));
  await once(silent.listen(server.port, '127.0.0.1'), 'listening');
  try {
    const reopened = await reopen(page, '/app/card');
    await expect(cardOf(reopened, member)).toBeVisible();
    await expect(shown(reopened, OFFLINE_BANNER)).toBeVisible();
    expect(sockets.length).toBeGreaterThan(0);
  } finally {
    sockets.forEach((socket) => socket.destroy());
    await once(silent.close(), 'close');
  }
});

test('the web build moves to a new release by itself, and keeps the card', async ({ page, server, apiAs }, {
  outputDir,
}) => {
  const { member } = await loadOnce(page, apiAs);
  await server.stop();
  await fs.cp(inRoot('dist/app'), outputDir, { recursive: true });
  const html = await fs.readFile(`${outputDir}/index.html`, 'utf8');
  await fs.writeFile(`${outputDir}/index.html`, html.replace('<body>', '<body data-release="next">'));
  await writeServiceWorker(outputDir, '/app');
  const nextRelease = Fastify({ forceCloseConnections: true }).register(fastifyStatic, {
    root: outputDir,
    prefix: '/app/',
    setHeaders: (response) => response.setHeader('service-worker-allowed', '/app'),
  });
  await nextRelease.listen({ port: server.port });
  try {
    const reopened = await reopen(page, '/app/card');
    await expect(reopened.locator('body')).toHaveAttribute('data-release', 'next');
    await expect(cardOf(reopened, member)).toBeVisible();
  } finally {
    await nextRelease.close();
  }
});
