import { listInAudience, type Audience } from '../../db/changes';
import { memberRoom } from '../../platform/hub';
import type { Context } from '../context';

// A plan may have a million members, of whom few have the app open. So each server looks among its own apps.

const audiences = ({ hub }: Context) => hub.topic<Audience>('audience');

/** Call after the commit. Tells the open apps on these contracts or plans, and no others. */
export const announceToPlans = (context: Context, audience: Audience) => audiences(context).publish(audience);

async function tellOwnApps({ db, hub }: Context, audience: Audience) {
  const concerned = await listInAudience(db, hub.connectedMembers(), audience);
  hub.announceHere(concerned.map(memberRoom), ['membership']);
}

export const hearPlanAnnouncements = (context: Context) =>
  audiences(context).subscribe((audience) => context.background.run(tellOwnApps(context, audience)));
