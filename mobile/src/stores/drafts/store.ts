import { create } from 'zustand';
import { isEmpty, type Draft } from './format';

type DraftsState = {
  /** Whose drafts these are. Null until they have been read, and after the sign-in ends. */
  account: string | null;
  drafts: Partial<Record<string, Draft>>;
  /** Storage keys whose last write failed. What they hold lives on in memory only. */
  unsavedKeys: string[];
};

export const NO_DRAFTS: DraftsState = { account: null, drafts: {}, unsavedKeys: [] };

export const useDraftsStore = create<DraftsState>(() => NO_DRAFTS);

export const getDraft = (id: string) => useDraftsStore.getState().drafts[id];

/** Newest first. */
export const listDrafts = (drafts = useDraftsStore.getState().drafts) =>
  Object.values(drafts)
    .filter((draft) => draft !== undefined)
    .sort((a, b) => b.updatedAt - a.updatedAt);

export const useDraft = (id: string) => useDraftsStore((state) => state.drafts[id]);
export const useDrafts = () =>
  listDrafts(useDraftsStore((state) => state.drafts)).filter((draft) => !isEmpty(draft));
export const useAreDraftsRead = () => useDraftsStore((state) => state.account !== null);
export const useHasUnsavedWork = () => useDraftsStore((state) => state.unsavedKeys.length > 0);

/** Drafts and queued items: all that a sign-out would delete. */
export const useUnsentCount = () => useDrafts().length;
