import { fileStoreOf } from '@/device/files/fileStore';
import { keyValue } from '@/device/keyValue';
import { storageName } from '@/utils/storageName';
import { DRAFT_VERSION, type Draft, type DraftFile } from './format';
import { LAST_PAYOUT, removePayout } from './payouts';
import { getDraft, NO_DRAFTS, useDraftsStore } from './store';
import { writeInOrder, writesSettled } from './writes';

// One key a draft, so that a damaged one, or one from a later release, harms no other and is left as it is.
const prefixOf = (account: string) => `draft.${storageName(account)}.`;

const keysOf = async (account: string) =>
  (await keyValue.getAllKeys()).filter((key) => key.startsWith(prefixOf(account)));

async function readDraft(key: string): Promise<Draft | null> {
  try {
    const draft = JSON.parse((await keyValue.getItem(key)) ?? '');
    return draft.version === DRAFT_VERSION ? draft : null;
  } catch {
    return null;
  }
}

export async function openDrafts(account: string, signal: AbortSignal) {
  await writesSettled();
  const stored = await Promise.all((await keysOf(account)).map(readDraft));
  if (signal.aborted) return;
  const drafts = Object.fromEntries(stored.flatMap((draft) => (draft ? [[draft.id, draft]] : [])));
  useDraftsStore.setState({ ...NO_DRAFTS, account, drafts });
}

export const closeDrafts = () => useDraftsStore.setState(NO_DRAFTS);

export async function saveDraft(draft: Draft) {
  const { account, drafts } = useDraftsStore.getState();
  if (!account) return;
  useDraftsStore.setState({ drafts: { ...drafts, [draft.id]: draft } });
  const key = prefixOf(account) + draft.id;
  await writeInOrder(key, () => keyValue.setItem(key, JSON.stringify(draft)));
}

type Change = Partial<Pick<Draft, 'stage' | 'files' | 'refusal' | 'isPicking' | 'updatedAt'>>;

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

export async function wipeDrafts(account: string) {
  await writesSettled();
  const prefix = prefixOf(account);
  const keys = await keysOf(account);
  const ids = [...keys.map((key) => key.slice(prefix.length)), LAST_PAYOUT];
  await Promise.all(ids.map((id) => removePayout(account, id)));
  await Promise.all([keyValue.multiRemove(keys), fileStoreOf(account, 'drafts').clear()]);
}
