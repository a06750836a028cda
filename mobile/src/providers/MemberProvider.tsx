import { useQuery } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { MembershipContext, membershipQuery } from '@/hooks/members';
import { afterPaint } from '@/utils/afterPaint';
import { startMemberServices } from './memberServices';

export function MemberProvider({ accountId, children }: { accountId: string; children: ReactNode }) {
  const { data } = useQuery(membershipQuery);
  useEffect(() => afterPaint(() => startMemberServices(accountId)), [accountId]);
  return data ? <MembershipContext value={data}>{children}</MembershipContext> : null;
}
