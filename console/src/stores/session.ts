import type { StaffGrant } from '@dental/domain/wire/staff';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

// The app's web build shares this storage, and a member's sign-out there spares only `device.` keys.
const STORAGE_KEY = 'device.console';

type Session = { grant: StaffGrant | null; hasExpired: boolean };

export const useSession = create<Session>()(
  persist((): Session => ({ grant: null, hasExpired: false }), {
    name: STORAGE_KEY,
    version: 1,
    partialize: ({ grant }) => ({ grant }),
  }),
);

// Every tab follows a sign-in or a sign-out.
window.addEventListener('storage', ({ key }) => {
  if (key === STORAGE_KEY) void useSession.persist.rehydrate();
});

export const currentToken = () => useSession.getState().grant?.token;

/** Ends the sign-in that the server refused. A late answer to an earlier one changes nothing. */
export function expireSession(token: string | undefined) {
  if (token && token === currentToken()) useSession.setState({ grant: null, hasExpired: true });
}
