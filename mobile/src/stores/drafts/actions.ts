import { fileStoreOf } from '@/device/files/fileStore';
import { newId } from '@/device/ids';
import { keyValue } from '@/device/keyValue';
import { storageName } from '@/utils/storageName';
import { isEmpty, type DocumentsDraft, type Draft, type DraftFile } from './format';
import { LAST_PAYOUT, readPayout, removePayout, savePayout } from './payouts';
import { getDraft, NO_DRAFTS, useDraftsStore } from './store';
import { upgraded } from './upgrade';
import { writeInOrder, writesSettled } from './writes';

// One key a draft, so that a damaged one, or one from a later release, harms no other and is left as it is.
const prefixOf = (account: string) => `draft.${storageName(account)}.`;

const keysOf = async (account: string) =>
  (await keyValue.getAllKeys()).filter((key) => key.startsWith(prefixOf(account)));

async function readDraft(key: string): Promise<Draft | null> {
  try {
    return upgraded(JSON.parse((await keyValue.getItem(key)) ?? ''));
  } catch {
    return null;
  }
}

/** An empty draft is listed nowhere. It is kept this long for a form that a reload or a kill has interrupted. */
const EMPTY_DRAFT_LIFE_MS = 86_400_000;

export async function openDrafts(account: string, signal: AbortSignal) {
  await writesSettled();
  const stored = await Promise.all((await keysOf(account)).map(readDraft));
  if (signal.aborted) return;
  const drafts = Object.fromEntries(stored.flatMap((draft) => (draft ? [[draft.id, draft]] : [])));
  useDraftsStore.setState({ ...NO_DRAFTS, account, drafts });
  for (const draft of stored)
    if (draft && Date.now() - draft.updatedAt > EMPTY_DRAFT_LIFE_MS) removeIfEmpty(draft.id);
}

export const closeDrafts = () => useDraftsStore.setState(NO_DRAFTS);

export async function saveDraft(draft: Draft) {
  const { account, drafts } = useDraftsStore.getState();
  if (!account) return;
  useDraftsStore.setState({ drafts: { ...drafts, [draft.id]: draft } });
  const key = prefixOf(account) + draft.id;
  await writeInOrder(key, () => keyValue.setItem(key, JSON.stringify(draft)));
}

type Change = Partial<Omit<DocumentsDraft, 'version' | 'id' | 'kind' | 'requestId' | 'providerName'>>;

/** Does nothing to a draft that has been sent or discarded meanwhile, or that is another account's. */
export async function changeDraft(id: string, change: Change) {
  const draft = getDraft(id);
  if (draft) await saveDraft({ ...draft, ...change });
}

export const changeFiles = (id: string, change: (files: DraftFile[]) => DraftFile[]) =>
  changeDraft(id, { files: change(getDraft(id)?.files ?? []) });

export const changeFile = (id: string, name: string, change: Partial<DraftFile>) =>
  changeFiles(id, (files) => files.map((file) => (file.name === name ? { ...file, ...change } : file)));

export async function removeDraft(id: string) {
  const { account, drafts } = useDraftsStore.getState();
  const { [id]: draft, ...others } = drafts;
  if (!account || !draft) return;
  useDraftsStore.setState({ drafts: others });
  const key = prefixOf(account) + id;
  // The record goes first: a kill in between must not leave a draft without its files.
  await writeInOrder(key, async () => {
    await keyValue.removeItem(key);
    await Promise.all(draft.files.map((file) => fileStoreOf(account, 'drafts').remove(file.name)));
  });
  await removePayout(account, id);
}

/** Looking at a form and leaving it keeps nothing. */
export function removeIfEmpty(id: string) {
  const draft = getDraft(id);
  if (draft && isEmpty(draft)) void removeDraft(id);
}

/** Gives a draft a new id, as its own is now a request's. `follow` runs while both exist. */
export async function moveDraft(oldId: string, follow: (id: string) => void) {
  const { account, drafts } = useDraftsStore.getState();
  const draft = drafts[oldId];
  if (!account || !draft) return;
  const id = newId();
  const payout = await readPayout(account, oldId);
  if (payout) await savePayout(account, id, payout);
  await saveDraft({ ...draft, id, refusal: null, wasUnqueued: true });
  // The files are now the new draft's, and must not go with the old one.
  await changeDraft(oldId, { files: [] });
  follow(id);
  await removeDraft(oldId);
}

export async function wipeDrafts(account: string) {
  await writesSettled();
  const prefix = prefixOf(account);
  const keys = await keysOf(account);
  const ids = [...keys.map((key) => key.slice(prefix.length)), LAST_PAYOUT];
  await Promise.all(ids.map((id) => removePayout(account, id)));
  await Promise.all([keyValue.multiRemove(keys), fileStoreOf(account, 'drafts').clear()]);
}
