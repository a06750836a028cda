import { ServerFailure } from '@/api/failure';
import { uploadFile } from '@/api/uploads';
import { ATTACHMENT_WORDS } from '@/locales/attachments';
import { changeFile } from '@/stores/drafts/actions';
import { getDraft } from '@/stores/drafts/store';
import { setUploadState } from '@/stores/transfers';
import { extensionOf, keepUploaded, ownShelf } from '../files';

/** Whether the server has said no, in a way that trying again will not change. A 401 only pauses. */
export const isRefusal = (error: unknown): error is ServerFailure =>
  error instanceof ServerFailure && !error.isTemporary && error.status !== 401;

// The form uploads a file as it is attached, and the queue may ask for the same one meanwhile.
const running = new Map<string, Promise<void>>();

async function upload(draftId: string, name: string, signal: AbortSignal) {
  const uri = await ownShelf('drafts').uriOf(name);
  if (!uri) return changeFile(draftId, name, { refusal: ATTACHMENT_WORDS.gone });
  try {
    setUploadState(name, 0);
    const onProgress = (share: number) => setUploadState(name, share);
    const url = await uploadFile({ uri, extension: extensionOf(name) }, { signal, onProgress });
    await changeFile(draftId, name, { url });
    if (!signal.aborted) await keepUploaded(url, uri).catch(() => undefined);
  } catch (error) {
    if (!isRefusal(error)) {
      setUploadState(name, 'failed');
      throw error;
    }
    await changeFile(draftId, name, { refusal: error.message });
  }
  setUploadState(name, undefined);
}

const unsentFilesOf = (draftId: string) =>
  getDraft(draftId)?.files.filter((file) => !file.url && !file.refusal) ?? [];

/** Uploads what a draft still lacks, file by file. One that breaks off holds no other back, and then rejects the whole. */
export async function uploadFilesOf(draftId: string, signal: AbortSignal) {
  const failures: unknown[] = [];
  for (const { name } of unsentFilesOf(draftId)) {
    if (!unsentFilesOf(draftId).some((file) => file.name === name)) continue;
    const job = running.get(name) ?? upload(draftId, name, signal).finally(() => running.delete(name));
    running.set(name, job);
    await job.catch((error: unknown) => failures.push(error));
  }
  if (failures.length) throw failures[0];
}
