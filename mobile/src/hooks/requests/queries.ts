import { toReais } from '@dental/domain/input/money';
import { awardedCentavos } from '@dental/domain/rules/requestActions';
import type { ReimbursementRequest } from '@dental/domain/wire/requests';
import { skipToken, useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { KEYS } from '@/api/keys';
import { cancelRequest, getRequest } from '@/api/requests';
import { familyRequestsQuery, rememberRequest } from '@/services/requestCache';
import { serverData } from '@/services/serverData';
import { readPayout } from '@/stores/drafts/payouts';
import { useMembership } from '../members';

export const useRequests = () => useInfiniteQuery(familyRequestsQuery(useMembership().beneficiaries));

/** The list holds whole requests, so any of them opens at once, and offline. The newer copy wins. */
export function useRequest(id: string | undefined) {
  const list = useRequests();
  const detail = useQuery({
    queryKey: KEYS.requests.detail(id ?? ''),
    queryFn: id ? () => getRequest(id) : skipToken,
  });
  const listed = list.data?.find((request) => request.id === id);
  // Of two alike, only the one read by itself is sure to hold the payout data.
  const isListNewer = listed && listed.version > (detail.data?.version ?? 0);
  const { data, dataUpdatedAt } = isListNewer ? { data: listed, dataUpdatedAt: list.dataUpdatedAt } : detail;
  return { data, dataUpdatedAt, error: detail.error, isFetching: detail.isFetching, refetch: detail.refetch };
}

/** What a prior request promises, with its reanalyses or the request that it contests. Null until it is read. */
export function usePromisedBRL(priorId: string | null | undefined) {
  const prior = useRequest(priorId ?? undefined).data;
  const original = useRequest(prior?.reanalysisOf ?? undefined).data ?? prior;
  return original ? toReais(awardedCentavos(original)) : null;
}

/** A change that is made at once or not at all, and so waits in no queue. */
export const useRequestChange = <Change = void>(send: (change: Change) => Promise<ReimbursementRequest>) =>
  useMutation({
    mutationFn: send,
    onSuccess: rememberRequest,
    // Staff may have moved it on first.
    onError: () => void serverData.invalidateQueries({ queryKey: KEYS.requests.all }),
  });

export const useCancelRequest = (id: string) => useRequestChange(() => cancelRequest(id));

/** Undefined until secure storage has answered. */
export function useStoredPayout(id: string) {
  const account = useMembership().member.id;
  return useQuery({ queryKey: KEYS.payout(id), queryFn: () => readPayout(account, id), gcTime: 0 }).data;
}
