import { MAX_ATTACHMENTS } from '@dental/domain/rules/limits';
import { checksumOf } from '@/device/files/checksum';
import { newId } from '@/device/ids';
import { discardCopy } from '@/device/pickers/copies';
import { photosPickedWhileDead } from '@/device/pickers/pick';
import { prepareFile } from '@/device/pickers/prepare';
import type { PickedFile } from '@/device/pickers/types';
import { ATTACHMENT_WORDS } from '@/locales/attachments';
import { changeDraft, changeFiles } from '@/stores/drafts/actions';
import type { Draft, DraftFile } from '@/stores/drafts/format';
import { getDraft } from '@/stores/drafts/store';
import { extensionOf, localUriOf, ownFileStore } from '../files';

export const roomLeftIn = (draftId: string) => MAX_ATTACHMENTS - (getDraft(draftId)?.files.length ?? 0);

const receiptsFirst = (files: DraftFile[]) => [
  ...files.filter((file) => file.isReceipt),
  ...files.filter((file) => !file.isReceipt),
];

const awaitsReceipt = (draft: Draft | undefined) =>
  draft?.kind === 'request' && (draft.step === 'receipt' || !draft.files.some((file) => file.isReceipt));

async function attach(draftId: string, picked: PickedFile, isReceipt: boolean) {
  const fileStore = ownFileStore('drafts');
  const ready = await prepareFile(picked);
  if (typeof ready === 'string') return ready;
  try {
    const checksum = await checksumOf(ready.uri);
    if (checksum && getDraft(draftId)?.files.some((file) => file.checksum === checksum)) return 'repeated';
    const name = `${newId()}.${ready.extension}`;
    await fileStore.copyIn(name, ready.uri);
    const file = { name, label: ready.label, url: null, refusal: null, checksum, isReceipt };
    // Shrinking takes a while, in which the draft may have been discarded or sent.
    if (getDraft(draftId)?.stage !== 'editing') await fileStore.remove(name);
    else await changeFiles(draftId, (files) => receiptsFirst([...files, file]));
    return null;
  } finally {
    [picked.uri, ready.uri].forEach(discardCopy);
  }
}

/** Copies picked files to durable storage, one at a time to bound memory. Gives a line for each that was left out. */
export async function attachFiles(draftId: string, picked: PickedFile[]) {
  const problems: string[] = [];
  const isReceipt = awaitsReceipt(getDraft(draftId));
  for (const [index, file] of picked.entries()) {
    if (roomLeftIn(draftId) <= 0) {
      return [...problems, ATTACHMENT_WORDS.leftOut(picked.length - index, MAX_ATTACHMENTS)];
    }
    const fault = await attach(draftId, file, isReceipt).catch(() => 'notKept' as const);
    if (fault) problems.push(`${file.label ?? ATTACHMENT_WORDS.photo}: ${ATTACHMENT_WORDS.fault[fault]}`);
  }
  return problems;
}

/** A sent receipt, for another draft. It keeps its URL, so it is sent even where the copy fails. */
export async function sharedCopyOf(sent: DraftFile): Promise<DraftFile> {
  const name = `${newId()}.${extensionOf(sent.name)}`;
  const keep = (uri: string) => ownFileStore('drafts').copyIn(name, uri);
  if (sent.url)
    await localUriOf({ url: sent.url })
      .then(keep)
      .catch(() => undefined);
  return { ...sent, name, isShared: true };
}

export async function detachFile(draftId: string, name: string) {
  const fileStore = ownFileStore('drafts');
  await changeFiles(draftId, (files) => files.filter((file) => file.name !== name));
  await fileStore.remove(name);
}

/** Gives a draft the photos that were taken while the app was dead. True when there were any. */
export async function recoverPhotos({ id, updatedAt }: Draft) {
  // Cleared first, so that a photo that crashes the app does so only once.
  await changeDraft(id, { isPicking: false });
  const photos = await photosPickedWhileDead(updatedAt);
  await attachFiles(id, photos);
  return photos.length > 0;
}
