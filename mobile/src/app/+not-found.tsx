import { Redirect } from 'expo-router';
import { useSession } from '@/stores/session';

const FIRST_SCREENS = {
  signedIn: '/',
  unmatched: '/plan-not-found',
  signedOut: '/sign-in',
  restoring: '/',
} as const;

export default function NotFoundRoute() {
  return <Redirect href={FIRST_SCREENS[useSession().status]} />;
}
