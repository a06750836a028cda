import type { ReimbursementRequest } from '@dental/domain/wire/requests';
import { create } from 'zustand';
import type { Draft, DraftFile } from './drafts/format';

/** The share of a file that has gone up, or `failed` when its last try broke off. */
export type UploadState = number | 'failed';

type ReadingState = 'running' | 'over';

/** What a draft became, and the receipt that it held. */
export type Arrival = { request: ReimbursementRequest; receipts: DraftFile[] };

/** What the outbox is doing right now. None of it is stored. */
type TransfersState = {
  sendingId: string | null;
  uploads: Partial<Record<string, UploadState>>;
  readings: Partial<Record<string, ReadingState>>;
  /** By draft, so that its screen can show the protocol number. */
  arrivals: Partial<Record<string, Arrival>>;
};

export const useTransfers = create<TransfersState>(() => ({
  sendingId: null,
  uploads: {},
  readings: {},
  arrivals: {},
}));

export const setUploadState = (name: string, state: UploadState | undefined) =>
  useTransfers.setState(({ uploads }) => ({ uploads: { ...uploads, [name]: state } }));

export const setReadingState = (name: string, state: ReadingState) =>
  useTransfers.setState(({ readings }) => ({ readings: { ...readings, [name]: state } }));

export type DraftState = 'draft' | 'unqueued' | 'waiting' | 'sending' | 'refused';

export function useDraftState(draft: Draft | undefined): DraftState {
  const isSending = useTransfers((state) => state.sendingId === draft?.id);
  if (draft && draft.stage !== 'editing') return isSending ? 'sending' : 'waiting';
  if (draft?.refusal) return 'refused';
  return draft?.wasUnqueued ? 'unqueued' : 'draft';
}

export function useUploadedPercent(draft: Draft | undefined) {
  const uploads = useTransfers((state) => state.uploads);
  const shares = (draft?.files ?? []).map((file) => (file.url ? 1 : Number(uploads[file.name]) || 0));
  return Math.round((100 * shares.reduce((sum, share) => sum + share, 0)) / (shares.length || 1));
}
