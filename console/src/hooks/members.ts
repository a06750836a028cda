import { useMutation, useQuery } from '@tanstack/react-query';
import { KEYS } from '@/api/keys';
import { endSignIns, issueAccessCode, readMemberFile, searchMembers } from '@/api/members';
import { usePages } from './usePages';

const FRESH_MS = 60_000;

export const useMemberSearch = (search: string) =>
  usePages(KEYS.members(search), (cursor) => searchMembers(search, cursor), {
    enabled: Boolean(search),
    staleTime: FRESH_MS,
  });

export const useMemberFile = (id: string, enabled = true) =>
  useQuery({ queryKey: KEYS.member(id), queryFn: () => readMemberFile(id), enabled, staleTime: FRESH_MS });

export const useAccessCode = (id: string) =>
  useMutation({ mutationFn: () => issueAccessCode(id), gcTime: 0 });

export const useSignInsEnd = (id: string) => useMutation({ mutationFn: () => endSignIns(id) });
