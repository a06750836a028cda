import { isRefusal } from '@/api/failure';
import { uploadFile } from '@/api/uploads';
import { ATTACHMENT_WORDS } from '@/locales/attachments';
import { changeFile } from '@/stores/drafts/actions';
import { getDraft, useDraftsStore } from '@/stores/drafts/store';
import { setUploadState } from '@/stores/transfers';
import { extensionOf, keepUploaded, ownFileStore } from '../files';

// The form uploads a file as it is attached, and the queue may ask for the same one meanwhile.
const running = new Map<string, Promise<void>>();

const isUnsent = (draftId: string, name: string) =>
  getDraft(draftId)?.files.some((file) => file.name === name && !file.url && !file.refusal);

async function upload(draftId: string, name: string) {
  const uri = await ownFileStore('drafts').uriOf(name);
  if (!uri) return changeFile(draftId, name, { refusal: ATTACHMENT_WORDS.gone });
  // It stops as the file is removed, its draft is discarded or the sign-in ends.
  const controller = new AbortController();
  const stopIfUnwanted = () => isUnsent(draftId, name) || controller.abort();
  const stopWatching = useDraftsStore.subscribe(stopIfUnwanted);
  stopIfUnwanted();
  try {
    setUploadState(name, 0);
    const onProgress = (share: number) => setUploadState(name, share);
    const file = { uri, extension: extensionOf(name) };
    const url = await uploadFile(file, { signal: controller.signal, onProgress }).finally(stopWatching);
    await Promise.allSettled([keepUploaded(url, uri), changeFile(draftId, name, { url })]);
  } catch (error) {
    if (!isRefusal(error)) {
      setUploadState(name, 'failed');
      throw error;
    }
    await changeFile(draftId, name, { refusal: error.message });
  }
  setUploadState(name, undefined);
}

/** Uploads what a draft still lacks, file by file. One that breaks off holds no other back, and then rejects the whole. */
export async function uploadFilesOf(draftId: string) {
  const failures: unknown[] = [];
  for (const { name } of getDraft(draftId)?.files ?? []) {
    if (!isUnsent(draftId, name)) continue;
    const job = running.get(name) ?? upload(draftId, name).finally(() => running.delete(name));
    running.set(name, job);
    await job.catch((error: unknown) => failures.push(error));
  }
  if (failures.length) throw failures[0];
}

/** Starts a draft's uploads while it is still being written. A failure shows at its file. */
export const uploadAhead = (draftId: string) => void uploadFilesOf(draftId).catch(() => undefined);
