import { expect, test } from '../support/fixtures';

test('the root leads to the app', async ({ request }) => {
  expect((await request.get('/')).url()).toMatch(/\/app$/);
});

for (const site of ['app', 'console']) {
  test(`any page of the ${site} opens, and is never cached`, async ({ request }) => {
    const page = await request.get(`/${site}/members/M.1`);
    expect(page.headers()).toMatchObject({
      'content-type': expect.stringContaining('text/html'),
      'cache-control': 'no-cache',
    });
  });

  test(`the ${site}'s scripts come compressed, to be kept for good`, async ({ request }) => {
    const [, script] = /src="([^"]+\.js)"/.exec(await (await request.get(`/${site}`)).text());
    expect((await request.get(script)).headers()).toMatchObject({
      'content-encoding': 'br',
      'cache-control': expect.stringContaining('immutable'),
    });
  });

  test(`a missing file of the ${site} is not found, and may come later`, async ({ request }) => {
    const missing = await request.get(`/${site}/assets/gone-${'0'.repeat(32)}.js`);
    expect(missing.status()).toBe(404);
    expect(missing.headers()['cache-control']).toBe('no-cache');
    expect((await request.get(`/${site}/..%2F..%2Fpackage.json`)).status()).toBe(404);
  });
}
