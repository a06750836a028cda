import { cardOf, OFFLINE_BANNER, ownAnswer, shown } from '../support/app';
import { expect, LOGINS, openSignedIn, test } from '../support/fixtures';
import { expectSentOnce } from '../support/outbox';
import { familyOf } from '../support/refundApi';
import { button, fillRefund, rowOf, submitToQueue } from '../support/refundForm';

// Playwright cannot step into calls that pass a service worker.
test.use({ serviceWorkers: 'block' });

const DAY_MS = 86_400_000;
const htmlPage = (status) => ({ status, contentType: 'text/html', body: '<h1>Em manutenção</h1>' });

const NOT_OUR_WORD = {
  'a maintenance page': htmlPage(200),
  'a maintenance notice in JSON': { json: { status: 'maintenance' } },
  'an empty answer': { status: 204 },
  "a gateway's 401": htmlPage(401),
  "a gateway's 401 in JSON": { status: 401, json: { code: 'unauthorized', message: 'No API key' } },
  "a gateway's 403": htmlPage(403),
  "a gateway's 404 in JSON": { status: 404, json: { code: 'NotFound', message: 'No route' } },
  'our answer, cut short': { headers: ownAnswer(200, {}).headers, body: '{"parts":[{"subject":"memb' },
  'our own fault': ownAnswer(500, { code: 'server_error', message: 'Something failed on our side.' }),
};

const isApi = (url) => !url.pathname.startsWith('/app');
const answerAllWith = (page, answer) => page.route(isApi, (route) => route.fulfill(answer));
const storedQueries = (page) =>
  page.evaluate(() =>
    ['card', 'plan', 'requests', 'treatments', 'glossary']
      .flatMap((row) => JSON.parse(localStorage[`cache.${row}`] ?? 'null')?.clientState.queries ?? [])
      .map(({ state }) => state.data),
  );

test("nothing but our server's own word replaces the card or ends the sign-in", async ({ page, apiAs }) => {
  const { member } = await familyOf(await apiAs(LOGINS.holder));
  await openSignedIn(page);
  await expect.poll(() => storedQueries(page)).toHaveLength(10);
  const before = await storedQueries(page);
  const checkedOn = await page.evaluate(() => new Date().toLocaleDateString('pt-BR'));
  await page.goto('about:blank');
  await page.clock.install({ time: Date.now() + 40 * DAY_MS });

  for (const [name, answer] of Object.entries(NOT_OUR_WORD)) {
    await test.step(name, async () => {
      await answerAllWith(page, answer);
      await Promise.all([page.waitForResponse('/changes'), page.goto('/app/card')]);
      await expect(shown(page, OFFLINE_BANNER)).toContainText(checkedOn);
      await expect(cardOf(page, member)).toBeVisible();
      expect(await storedQueries(page)).toEqual(before);
    });
  }
  await page.unrouteAll();
  await expect(shown(page, OFFLINE_BANNER)).toHaveCount(0);
});

test('a queued request names why it waits, and no gateway loses or refuses it', async ({ page, apiAs }) => {
  await openSignedIn(page);
  await fillRefund(page, 'Clínica da Espera');
  await answerAllWith(page, NOT_OUR_WORD['a maintenance notice in JSON']);
  await submitToQueue(page);
  await rowOf(page, 'Clínica da Espera').click();

  const tooOften = ownAnswer(429, { code: 'too_often', message: 'Too often' });
  for (const [answer, cause] of [
    [null, /once there is a connection/],
    [NOT_OUR_WORD['our own fault'], /^Our service has a fault/],
    [tooOften, /^Too much was sent/],
    [NOT_OUR_WORD["a gateway's 403"], /^Our service has a fault/],
  ]) {
    await page.route(isApi, (route) => (answer ? route.fulfill(answer) : route.abort()));
    await button(page, 'Send now').click();
    await expect(shown(page, cause)).toBeVisible();
  }
  await page.unrouteAll();
  await page.goto('/app/reimbursement');
  await expectSentOnce(page, await apiAs(LOGINS.holder), 'Clínica da Espera');
});
