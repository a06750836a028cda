import { create } from 'zustand';

type Session =
  | { status: 'restoring' }
  | { status: 'signedOut'; wasRevoked?: boolean }
  /** The login was right, and no member has its CPF. */
  | { status: 'unmatched' }
  /** `accountId` is the id of the member who signed in. */
  | { status: 'signedIn'; accountId: string; cpf: string; token: string };

export const useSession = create<Session>(() => ({ status: 'restoring' }));

export const setSession = (session: Session) => useSession.setState(session, true);

export function currentAccount() {
  const session = useSession.getState();
  return session.status === 'signedIn' ? session : null;
}

export const currentAccountId = () => currentAccount()?.accountId ?? null;
