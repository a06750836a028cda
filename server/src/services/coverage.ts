import { listCoverage } from '../db/coverage';
import { findMemberFile } from '../db/members';
import { wholePage } from '../db/paging';
import { listUsage } from '../db/usage';
import { found } from '../platform/refusal';
import type { Context } from './context';

export async function coveragePage({ db }: Context, viewer: string, memberId: string) {
  const { plan } = found(await findMemberFile(db, viewer, memberId));
  return wholePage(await listCoverage(db, plan.id));
}

export async function usagePage({ db }: Context, viewer: string, memberId: string) {
  found(await findMemberFile(db, viewer, memberId));
  return wholePage(await listUsage(db, viewer, memberId));
}
