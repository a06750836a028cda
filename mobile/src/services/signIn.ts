import type { AuthorizeQuery } from '@dental/domain/wire/session';
import { create } from 'zustand';
import { ServerFailure } from '@/api/failure';
import { exchangeCode } from '@/api/session';
import { SERVER_URL } from '@/constants/server';
import { digestOf } from '@/device/digest';
import { newId } from '@/device/ids';
import { closeLoginPopup, openLoginPage, redirectUri } from '@/device/loginBrowser';
import { onOtherTabWrite, tabSecrets } from '@/device/tabs';
import { LANGUAGE } from '@/locales/language';
import { SESSION_WORDS } from '@/locales/session';
import { useSession } from '@/stores/session';
import { readCredentials } from './credentials';
import { openSession, restoreSession } from './session';

/** Stored, since Android may end the app while the member fetches a code from their e-mail. */
const ATTEMPT_KEY = 'signInAttempt.v1';

type Attempt = { state: string; verifier: string };
type LoginAnswer = { code?: string | null; state?: string | null };

export const useSignIn = create<{ isFinishing: boolean; problem?: string }>(() => ({ isFinishing: false }));

const report = (error: unknown) =>
  useSignIn.setState({ problem: error instanceof ServerFailure ? error.message : SESSION_WORDS.notFinished });

let isStarting = false;
let lastCode: string | undefined;

export async function startSignIn() {
  if (isStarting) return;
  isStarting = true;
  useSignIn.setState({ problem: undefined });
  try {
    const verifier = `${newId()}${newId()}`;
    const state = newId();
    await tabSecrets.set(ATTEMPT_KEY, JSON.stringify({ state, verifier } satisfies Attempt));
    const query = {
      redirectUri: redirectUri(),
      codeChallenge: await digestOf(verifier),
      state,
      lang: LANGUAGE,
    } satisfies AuthorizeQuery;
    const returnedTo = await openLoginPage(`${SERVER_URL}/session/authorize?${new URLSearchParams(query)}`);
    if (returnedTo) {
      const { searchParams } = new URL(returnedTo);
      await finishSignIn({ code: searchParams.get('code'), state: searchParams.get('state') });
    }
  } catch (error) {
    report(error);
  }
  isStarting = false;
}

/** Android delivers the answer twice, to the browser call and to the `signed-in` route. The first one counts. */
export async function finishSignIn({ code, state }: LoginAnswer) {
  if (!code || code === lastCode) return;
  lastCode = code;
  useSignIn.setState({ isFinishing: true, problem: undefined });
  try {
    const attempt: Attempt | null = JSON.parse((await tabSecrets.get(ATTEMPT_KEY)) ?? 'null');
    if (!attempt || attempt.state !== state) throw new Error('This answer is for no sign-in started here');
    await tabSecrets.remove(ATTEMPT_KEY);
    await openSession(
      await exchangeCode({ code, codeVerifier: attempt.verifier, redirectUri: redirectUri() }),
    );
  } catch (error) {
    report(error);
  }
  useSignIn.setState({ isFinishing: false });
}

/** Resolves when the member closes the page. */
export const openEmailConfirmation = () =>
  openLoginPage(`${SERVER_URL}/session/confirm-email?lang=${LANGUAGE}`);

const isWaitingForSignIn = () =>
  useSession.getState().status === 'signedOut' && !useSignIn.getState().isFinishing;

async function joinStoredSession() {
  if (!isWaitingForSignIn() || !(await readCredentials())) return;
  await restoreSession();
  if (!isWaitingForSignIn()) closeLoginPopup();
}

/** A browser tab left on the sign-in screen joins the sign-in that another tab makes. */
export function followOtherTabs() {
  let joining = Promise.resolve();
  return onOtherTabWrite(() => (joining = joining.then(joinStoredSession)));
}
