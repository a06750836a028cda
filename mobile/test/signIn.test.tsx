import { createHash } from 'node:crypto';
import { AxiosError } from 'axios';
import { act, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { router } from 'expo-router';
import * as SecureStore from 'expo-secure-store';
import { openAuthSessionAsync } from 'expo-web-browser';
import { server } from '@/api/client';
import { keyValue } from '@/device/keyValue';
import { restoreSession, signOut } from '@/services/session';
import { serverData } from '@/services/serverData';
import { setSession } from '@/stores/session';
import { ownAnswer } from './support/answers';
import { membership } from './support/family';

// A build with its own APP_SCHEME.
jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  return { ...actual, __esModule: true, default: { ...actual.default, expoConfig: { scheme: 'sorriso' } } };
});
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('@/services/liveUpdates', () => ({ followServer: () => () => {} }));
jest.mock('@/services/accountWork', () => ({
  startAccountWork: () => () => {},
  wipeAccountWork: async () => {},
}));

const ANSWERS = {
  '/session/token': { token: 'made-up-token', cpf: membership.member.cpf },
  '/session/match': membership,
};

let exchanges;
let codeCount = 0;

// The browser tests cover the real server. These cover what only a phone does, so the rest of it stays silent.
beforeEach(() => {
  exchanges = [];
  server.defaults.adapter = async (config) => {
    if (config.url === '/session/token') exchanges.push(JSON.parse(config.data));
    if (!ANSWERS[config.url]) throw new AxiosError('Network Error', 'ERR_NETWORK', config);
    return ownAnswer(config, ANSWERS[config.url]);
  };
});

afterEach(() => act(signOut));

const loginQuery = () => new URL(openAuthSessionAsync.mock.lastCall[0]).searchParams;
const answer = () => `signed-in?code=code-${codeCount}&state=${loginQuery().get('state')}`;

async function pressSignIn(browserResult) {
  codeCount++;
  openAuthSessionAsync.mockReset().mockImplementation(async () => browserResult());
  renderRouter('src/app');
  fireEvent.press(await screen.findByRole('button', { name: 'Sign in' }));
  await waitFor(() => expect(openAuthSessionAsync).toHaveBeenCalled());
}

const returned = () => ({ type: 'success', url: `sorriso://${answer()}` });

test('an answer that comes both to the browser call and as a link is exchanged once, with PKCE', async () => {
  await pressSignIn(() => {
    router.push(`/${answer()}`);
    return returned();
  });
  expect(await screen.findByText('Hello, Ana')).toBeOnTheScreen();
  expect(exchanges).toHaveLength(1);
  expect(exchanges[0].redirectUri).toBe('sorriso://signed-in');
  expect(createHash('sha256').update(exchanges[0].codeVerifier).digest('base64url')).toBe(
    loginQuery().get('codeChallenge'),
  );
  expect(
    await screen.findAllByRole('button', {
      name: /^(Card|Find provider|History|Coverage|Reimbursement|Dictionary|Contact|Profile)$/,
    }),
  ).toHaveLength(8);
});

test('an app that was ended behind the login page finishes from the link alone', async () => {
  await pressSignIn(() => ({ type: 'dismiss' }));
  screen.unmount();
  renderRouter('src/app', { initialUrl: `/${answer()}` });
  expect(await screen.findByText('Hello, Ana')).toBeOnTheScreen();
});

test('a keychain that cannot be written says so, and signs nobody in', async () => {
  await pressSignIn(() => {
    SecureStore.setItemAsync.mockRejectedValueOnce(new Error('Keystore failed'));
    return returned();
  });
  expect(await screen.findByText('Could not finish signing in. Try again.')).toBeOnTheScreen();
});

test('the token stays out of plain storage, and the next start opens the card with no server', async () => {
  await pressSignIn(returned);
  await screen.findByText('Hello, Ana');
  await waitFor(async () => expect(await keyValue.getItem('cache.card')).toContain('Ana Exemplo'));
  const rows = await keyValue.multiGet(await keyValue.getAllKeys());
  const secret = await SecureStore.getItemAsync('credentials.v1');
  expect(JSON.stringify(rows)).not.toContain('made-up-token');

  // The app ends: its memory goes, and its storage stays.
  screen.unmount();
  setSession({ status: 'restoring' });
  serverData.clear();
  await keyValue.multiSet(rows);
  await SecureStore.setItemAsync('credentials.v1', secret);
  server.defaults.adapter = () => new Promise(() => {});
  await restoreSession();
  renderRouter('src/app', { initialUrl: '/card' });
  expect(await screen.findByText('1234 0000 0000 0002')).toBeOnTheScreen();
  expect(await screen.findByText(/^Offline – last updated/, {}, { timeout: 5_000 })).toBeOnTheScreen();
});
