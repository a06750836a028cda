import { PALETTES } from '@dental/domain/look/palette';
import { expect, LOGINS, PASSWORD } from '../support/fixtures';
import { receiptPdf } from '../support/receipts';
import { decide, familyOf, requestsFor } from '../support/refundApi';
import { daysFromToday } from '../support/refundForm';
import type { App } from './driver/app';
import { test } from './driver/fixtures';
import { Phone, PLATFORMS } from './host/phone';
import { shownViews, textOf } from './host/views';

const FILLING = '85100196';
const CARD_NUMBER = /^\d{4} \d{4} \d{4} \d{4}$/;
const SLOW_STARTERS = /^(?:WorkletsModule|ReanimatedModule|Networking\.sendRequest|WebSocketModule\.connect)/;

/** From React Native's ARGB number to the palette's spelling. */
const hexOf = (argb: unknown) =>
  (Number(argb) >>> 0)
    .toString(16)
    .padStart(8, '0')
    .replace(/(..)(.*)/, (_all, alpha, rgb) => `#${rgb}${alpha === 'ff' ? '' : alpha}`);

const groundsOf = (views: App['views']) =>
  views.flatMap(({ props }) => (props.backgroundColor ? hexOf(props.backgroundColor) : []));

for (const [index, platform] of PLATFORMS.entries()) {
  // One phone, from its first start to its sign-out. Each test starts the app cold.
  test.describe.serial(platform, () => {
    let phone: Phone;
    const token = () => JSON.parse(phone.keychain.get('credentials.v1') ?? '{}').token as string;

    test('signs in through the login page, and keeps the token in the keychain alone', async ({
      launch,
      server,
    }) => {
      phone = new Phone(platform, server.url, { cpf: LOGINS.holder, password: PASSWORD });
      const app = launch(phone);
      await app.tap('Sign in');
      await app.sees(CARD_NUMBER);
      await app.until('the stored glossary', () => phone.storage.has('cache.glossary'));

      expect(app.calls).toEqual(
        expect.arrayContaining(['ReanimatedModule.installTurboModule', 'Networking.sendRequest']),
      );
      // Android delivers the login page's answer twice.
      expect(phone.requests.filter((request) => request === 'POST /session/token')).toHaveLength(1);
      expect(token()).toBeTruthy();
      expect([...phone.storage].join()).not.toContain(token());
    });

    test('offline, draws the stored card before Reanimated or any request starts, and shares it', async ({
      launch,
    }) => {
      phone.isOnline = false;
      const app = launch(phone);
      expect((await app.callsBefore(CARD_NUMBER)).filter((call) => SLOW_STARTERS.test(call))).toEqual([]);
      const cardNumber = textOf(await app.sees(CARD_NUMBER));
      await app.sees(/^Offline – last updated/);

      await app.tap(/Open the card/);
      await app.tap('Show QR code');
      await app.find('the QR code', ({ props }) => /^QR code of /.test(String(props.accessibilityLabel)));
      await app.tap('Close');
      await app.tap('Share');
      await app.tap('Send picture');
      const picture = await app.until('the share sheet', () => phone.shared.pop());
      expect(picture).toMatchObject({ name: 'card.png', mimeType: 'image/png' });
      expect(String(picture.buffer)).toContain(cardNumber);
      phone.isOnline = true;
    });

    test('files a refund from a receipt, through sheets that rise and drag', async ({ launch, apiAs }) => {
      const holder = await apiAs(LOGINS.holder);
      const { member } = await familyOf(holder);
      const clinic = `Clínica Exemplo ${platform} Ltda`;
      const date = daysFromToday(-2);
      const services = [`${FILLING} Restauração em resina 1 face, dente 16`];
      phone.document = await receiptPdf('recibo.pdf', {
        clinic,
        patient: member,
        date,
        amount: '500,00',
        services,
      });
      phone.calendarDay = daysFromToday(-3 - index);
      phone.colorScheme = 'dark';

      const app = launch(phone);
      await app.tap('Reimbursement');
      await app.tap('New');
      await app.tap('Files');
      await app.tap('Edit: Service date');
      await app.tap('Choose on the calendar');
      await app.tap('Edit: Procedures');
      await app.tap('Add procedure');
      await app.type('Search for a procedure', 'xyzzy');
      await app.sees(/^We did not find that/);
      await app.tap('Close');
      await app.tap('Tooth 16');
      await app.find(
        'the risen sheet',
        ({ animated }) => JSON.stringify(animated.transform) === '[{"translateY":0}]',
      );
      expect(groundsOf(app.views)).toEqual(expect.arrayContaining([PALETTES.dark.scrim, PALETTES.dark.card]));
      await app.tap(/^26:/);
      await app.dragDown('Which teeth?');
      await app.control('Teeth 16, 26');
      await app.tap('Edit: Payout');
      await app.tap('Another Pix key');
      await app.type('Pix key', `${platform}@example.test`);
      await app.tap('Continue');
      await app.tap('Submit request');
      await app.sees('Request submitted');

      const protocol = textOf(await app.sees(/^\d{20}$/));
      const requests = await requestsFor(holder, clinic);
      const lines = [16, 26].map((tooth) => ({ procedureCode: FILLING, tooth }));
      expect(requests).toMatchObject([
        {
          protocol,
          lines,
          serviceDate: phone.calendarDay,
          amountBRL: 500,
          pixKey: `${platform}@example.test`,
        },
      ]);
      const attached = await holder.raw.get(requests[0]!.attachmentUrls[0]!);
      expect(await attached.body()).toEqual(phone.document.buffer);

      await app.tap('Follow the request');
      await app.tap('Save as PDF');
      const printout = await app.until('the share sheet', () => phone.shared.pop());
      expect(printout).toMatchObject({ name: `${protocol}.pdf`, mimeType: 'application/pdf' });
      expect(String(printout.buffer)).toMatch(/^%PDF-/);

      await decide(await apiAs(LOGINS.agent), requests[0]!, { status: 'in_review' });
      // The app's time does not wait for what the server sends unasked.
      await expect(() => app.sees(/^We are reviewing your request/)).toPass({ timeout: 60_000 });
    });

    test('in dark mode, draws the other screens, and the tabs on the dark page', async ({ launch }) => {
      phone.colorScheme = 'dark';
      const app = launch(phone);
      await app.sees(CARD_NUMBER);
      for (const tab of ['card', 'network', 'reimbursement', 'profile']) {
        await app.openLink(tab);
        const screen = await app.find('the tab', ({ type }) => type.startsWith('RNSTabsScreen'));
        expect(groundsOf(shownViews(screen.children))[0], tab).toBe(PALETTES.dark.page);
      }
      for (const [path, title] of Object.entries({
        'card-details': 'Card details',
        coverage: 'Coverage',
        treatments: 'History',
        glossary: 'Dictionary',
        notifications: 'Notifications',
        contact: 'Contact',
        chat: 'Chat',
      })) {
        await app.openLink(path);
        await app.sees(title);
      }
    });

    test('signs out with an unsent draft, and leaves nothing on the phone', async ({ launch, server }) => {
      const headers = { authorization: `Bearer ${token()}` };
      const app = launch(phone);
      await app.tap('Reimbursement');
      await app.tap('New');
      await app.tap('Files');
      await app.sees('Request details');
      await app.tap('Save and exit');
      const ownFiles = () => [...phone.files.keys()].filter((uri) => uri.startsWith('file:'));
      expect(ownFiles().join()).toMatch(/card\.png.*\/drafts\//);

      await app.openLink('profile');
      await app.tap('Sign out');
      await app.sees('1 unsent request will be deleted.');
      await app.tap('Sign out');
      await app.control('Sign in');
      await app.pause(2_000);
      expect([...phone.storage.keys(), ...phone.keychain.keys(), ...ownFiles()]).toEqual([]);
      expect((await fetch(`${server.url}/payouts`, { headers })).status).toBe(401);
    });
  });
}
