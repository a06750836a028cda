import { useEffect } from 'react';
import { Navigate, Outlet, ScrollRestoration } from 'react-router';
import { ConnectionBanner } from '@/components/app/ConnectionBanner';
import { Sidebar } from '@/components/app/Sidebar';
import { useAccount, useIsAdmin } from '@/hooks/session';
import { COMMON_WORDS } from '@/locales/common';
import { startLiveUpdates } from '@/services/liveUpdates';
import { useSession } from '@/stores/session';
import { SignInPage } from './SignInPage';

/** Sign-in is drawn in place of any page, so the address that was asked for opens after it. */
export function Frame() {
  const account = useAccount();
  const token = useSession(({ grant }) => grant?.token);
  useEffect(() => (token ? startLiveUpdates(token) : undefined), [token]);
  if (!account) return <SignInPage />;
  return (
    <div key={token} className="flex min-h-dvh max-xl:flex-col">
      <a
        href="#content"
        className="link fixed left-8 top-8 z-20 rounded-control bg-card p-12 [&:not(:focus)]:sr-only"
      >
        {COMMON_WORDS.skip}
      </a>
      <Sidebar account={account} />
      <main
        id="content"
        tabIndex={-1}
        className="flex min-w-0 flex-1 flex-col gap-16 p-16 outline-none focus-visible:outline-none 2xl:p-24"
      >
        <ConnectionBanner />
        <Outlet />
      </main>
      <ScrollRestoration />
    </div>
  );
}

export const AdminOnly = () => (useIsAdmin() ? <Outlet /> : <Navigate to="/" replace />);
