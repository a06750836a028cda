import { startAccountWork } from '@/services/accountWork';
import { followServer } from '@/services/liveUpdates';

/** What runs while a member is signed in. */
export function startMemberServices(accountId: string) {
  const stops = [followServer(), startAccountWork(accountId)];
  return () => stops.forEach((stop) => stop());
}
