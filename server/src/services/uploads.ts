import { createHash, randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import { UPLOADS_PATH } from '@dental/domain/rules/attachments';
import pLimit from 'p-limit';
import type { Staff } from '../platform/callers';
import type { Context } from './context';
import { recordAudit } from '../db/audit';
import {
  bytesUploadedSince,
  deleteUnattached,
  holderOfFile,
  insertUpload,
  memberMayRead,
  ownUploads,
  uploaderOf,
} from '../db/uploads';
import { isDiskFull } from '../platform/errorCodes';
import { invalid, notFound } from '../platform/refusal';
import { inScratchFolder } from '../platform/scratch';
import { quotaUsedUp } from '../platform/files/refusals';
import { acceptFile } from '../platform/files/intake';
import { pathOf, removeFile, storeFile } from '../platform/files/store';

/** How long an unattached upload is kept, and the span of the quota. */
const UPLOAD_WINDOW_MS = 30 * 86_400_000;

const windowStart = ({ now }: Context) => new Date(now().getTime() - UPLOAD_WINDOW_MS).toISOString();

/** The file is on disk before its row exists, so no row ever names a missing file. */
export async function saveUpload(context: Context, uploader: string, received: Uint8Array) {
  const { db, config, filesDir } = context;
  const used = await bytesUploadedSince(db, uploader, windowStart(context));
  if (used + received.length > config.uploadQuotaBytes) throw quotaUsedUp();

  const { extension, bytes } = await acceptFile(Buffer.from(received));
  const url = `${UPLOADS_PATH}${randomUUID()}.${extension}`;
  const sha256 = createHash('sha256').update(received).digest('hex');
  const row = { url, uploader, sha256, size: bytes.length, createdAt: context.now().toISOString() };
  try {
    await storeFile(filesDir, url, bytes);
    await insertUpload(db, row);
  } catch (error) {
    // After other faults, such as a cut connection, the row may exist all the same.
    if (isDiskFull(error)) await removeFile(filesDir, url);
    throw error;
  }
  return { url };
}

/** Judging a file takes many times its size in memory. Taking turns also keeps uploads from passing the quota together. */
const oneAtATime = pLimit(1);

/** The file waits on disk, so slow senders and a long line cost no memory. */
export const receiveUpload = (context: Context, uploader: string, chunks: AsyncIterable<Buffer>) =>
  inScratchFolder(context.config.dataDir, async (folder) => {
    const file = path.join(folder, 'upload');
    await fs.writeFile(file, chunks);
    return oneAtATime(async () => saveUpload(context, uploader, await fs.readFile(file)));
  });

/** Someone else's upload is refused in the same words as one that was cleared away. */
export function requireOwnUploads(urls: string[], ownUrls: string[]) {
  const missing = urls.flatMap((url, index) => (ownUrls.includes(url) ? [] : [`attachmentUrls.${index}`]));
  if (missing.length)
    throw invalid(Object.fromEntries(missing.map((path) => [path, 'attachment.unknown'])), 'upload_missing');
}

export async function fileForMember({ db, filesDir }: Context, viewer: string, url: string) {
  if (!(await memberMayRead(db, viewer, url))) throw notFound();
  return pathOf(filesDir, url);
}

/** Staff see what members have sent them, and their own uploads; not what a member has yet to send. */
export async function fileForStaff({ db, filesDir, now }: Context, staff: Staff, url: string) {
  const memberId = await holderOfFile(db, url);
  if (memberId) await recordAudit(db, staff, now(), { action: 'file.view', memberId, target: url });
  else if (!(await ownUploads(db, uploaderOf(staff), [url])).length) throw notFound();
  return pathOf(filesDir, url);
}

export async function sweepUploads(context: Context) {
  for (const url of await deleteUnattached(context.db, windowStart(context)))
    await removeFile(context.filesDir, url);
}
