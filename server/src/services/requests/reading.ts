import { findMemberFile } from '../../db/members';
import { findKnownPayouts } from '../../db/requests/payments';
import { findRequest, listRequests, toRequest } from '../../db/requests/read';
import { found } from '../../platform/refusal';
import type { Context } from '../context';

export const readRequest = async ({ db }: Context, viewer: string, id: string) =>
  toRequest(found(await findRequest(db, viewer, id)), viewer);

export async function requestPage(
  { db }: Context,
  viewer: string,
  memberId: string,
  cursor: string | undefined,
) {
  const page = await listRequests(db, viewer, memberId, cursor);
  // Only an empty page leaves open whether the viewer may see this member.
  if (!page.items.length && memberId !== viewer) found(await findMemberFile(db, viewer, memberId));
  return page;
}

export const readKnownPayouts = ({ db }: Context, viewer: string) => findKnownPayouts(db, viewer);
