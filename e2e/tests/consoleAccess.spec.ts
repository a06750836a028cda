import { expectAccessible } from '../support/app';
import { expect, LOGINS, signInToConsole, test } from '../support/fixtures';
import { familyOf, fileRequest } from '../support/refundApi';

const LOOKS = [
  { colorScheme: 'light', width: 1280, textPercent: 100 },
  { colorScheme: 'dark', width: 320, textPercent: 200 },
] as const;

for (const { colorScheme, width, textPercent } of LOOKS) {
  test(`every console page is accessible and fits ${width} points at ${textPercent}% text, in ${colorScheme}`, async ({
    page: desk,
    apiAs,
  }) => {
    const holder = await apiAs(LOGINS.holder);
    await signInToConsole(desk, LOGINS.admin);
    const { member } = await familyOf(holder);
    const { id } = await fileRequest(holder, `Clínica ${'Odontológica'.repeat(12)}`);
    await desk.setViewportSize({ width, height: 800 });
    await desk.emulateMedia({ colorScheme });
    const devtools = await desk.context().newCDPSession(desk);
    await devtools.send('Page.setFontSizes', { fontSizes: { standard: (16 * textPercent) / 100 } });
    const paths = [
      'requests',
      `requests/${id}`,
      'batches',
      `chats/${member.id}`,
      'members',
      `members/${member.id}`,
      'imports',
      'accounts',
      'audit',
      'nowhere',
    ];
    for (const path of paths) {
      await desk.goto(`/console/${path}`);
      await expect(desk.getByRole('heading', { level: 1 })).toBeVisible();
      await expect(desk.getByText('Loading…')).toHaveCount(0);
      await expectAccessible(desk);
      expect(await desk.evaluate(() => document.documentElement.scrollWidth), path).toBeLessThanOrEqual(
        width,
      );
    }
    await expect(desk.locator('body')).toHaveCSS('font-size', `${(14 * textPercent) / 100}px`);
  });
}

test('a page that cannot load says so, and loads on a retry', async ({ openConsole }) => {
  const desk = await openConsole();
  // A member's file, since a list would also load again by itself.
  await desk.route('**/staff/members/marina', (route) => route.abort());
  await desk.goto('/console/members/marina');
  await expect(desk.getByRole('alert')).toContainText('The server did not answer.');
  await desk.unrouteAll();
  await desk.getByRole('button', { name: 'Try again' }).click();
  await expect(desk.getByRole('button', { name: 'Issue access code' })).toBeVisible();
});
