import { addEventListener, getLinkingURL } from 'expo-linking';
import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useSession } from '@/stores/session';
import { routeOfRequest } from '@/utils/routes';

const requestIdIn = (url: string | null) => /\/requests\/([\da-f-]{36})/i.exec(url ?? '')?.[1];

/** The request that the app was opened for, until the member leaves it. */
let linkedId = requestIdIn(getLinkingURL());
let isOwed = false;

function followLink(isSignedIn: boolean, pathname: string) {
  if (!isSignedIn) isOwed = true;
  else if (!isOwed && requestIdIn(pathname) !== linkedId) linkedId = undefined;
  else if (isOwed && pathname === '/') {
    isOwed = false;
    if (linkedId) router.push(routeOfRequest(linkedId));
  }
}

/** The router sends a signed-out member to sign-in, then Home. This takes them on to the request that they came for. */
export function LinkAfterSignIn() {
  const isSignedIn = useSession(({ status }) => status === 'signedIn');
  const pathname = usePathname();
  useEffect(() => followLink(isSignedIn, pathname), [isSignedIn, pathname]);
  useEffect(() => {
    const links = addEventListener('url', ({ url }) => (linkedId = requestIdIn(url) ?? linkedId));
    return () => links.remove();
  }, []);
  return null;
}
