import { AxiosError } from 'axios';
import { act, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import * as SecureStore from 'expo-secure-store';
import { openAuthSessionAsync } from 'expo-web-browser';
import { server } from '@/api/client';
import { signOut } from '@/services/session';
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

// e2e/native signs in at the real server. These cover a phone's mishaps, so the rest of the server stays silent.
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

test('an app that was ended behind the login page finishes from the link alone', async () => {
  await pressSignIn(() => ({ type: 'dismiss' }));
  screen.unmount();
  renderRouter('src/app', { initialUrl: `/${answer()}` });
  expect(await screen.findByText('Hello, Ana')).toBeOnTheScreen();
  expect(exchanges).toMatchObject([{ redirectUri: 'sorriso://signed-in' }]);
});

test('a keychain that cannot be written says so, and signs nobody in', async () => {
  await pressSignIn(() => {
    SecureStore.setItemAsync.mockRejectedValueOnce(new Error('Keystore failed'));
    return { type: 'success', url: `sorriso://${answer()}` };
  });
  expect(await screen.findByText('Could not finish signing in. Try again.')).toBeOnTheScreen();
});
