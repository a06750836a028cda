import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import { UPLOADS_PATH } from '@dental/domain/rules/attachments';
import type { Caller, Staff } from '../platform/callers';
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
import { hasCode, isDiskFull } from '../platform/errorCodes';
import { invalid, notFound } from '../platform/refusal';
import { inScratchFolder } from '../platform/scratch';
import { createTurns } from '../platform/turns';
import { fileLost, quotaUsedUp } from '../platform/files/refusals';
import { acceptFile } from '../platform/files/intake';
import { pathOf, removeFile, storeFile } from '../platform/files/store';

/** How long an unattached upload is kept, and the span of the quota. */
const UPLOAD_WINDOW_MS = 30 * 86_400_000;

const windowStart = ({ now }: Context) => new Date(now().getTime() - UPLOAD_WINDOW_MS).toISOString();

/** So that one person's uploads cannot pass their quota together. */
const inUploadersTurn = createTurns({ atOnce: 1 });

/** The file is on disk before its row exists, so no row ever names a missing file. */
async function keepUpload(context: Context, uploader: string, received: string) {
  const { db, config, filesDir } = context;
  const used = await bytesUploadedSince(db, uploader, windowStart(context));
  if (used + (await fs.stat(received)).size > config.uploadQuotaBytes) throw quotaUsedUp();

  const { extension, ...content } = await acceptFile(uploader, received);
  const url = `${UPLOADS_PATH}${randomUUID()}.${extension}`;
  try {
    await storeFile(filesDir, url, received);
    await insertUpload(db, { url, uploader, ...content, createdAt: context.now().toISOString() });
  } catch (error) {
    // After other faults, such as a cut connection, the row may exist all the same.
    if (isDiskFull(error)) await removeFile(filesDir, url);
    throw error;
  }
  return { url };
}

/** The file waits on disk, so slow senders and a long line cost no memory. */
export const saveUpload = (context: Context, uploader: string, content: Uint8Array | AsyncIterable<Buffer>) =>
  inScratchFolder(context.config.dataDir, async (folder) => {
    const received = path.join(folder, 'upload');
    await fs.writeFile(received, content);
    return inUploadersTurn(uploader, () => keepUpload(context, uploader, received));
  });

export const receiveUpload = (context: Context, sender: Caller, chunks: AsyncIterable<Buffer>) =>
  saveUpload(context, uploaderOf(sender), chunks);

/** Someone else's upload is refused in the same words as one that was cleared away. */
export function requireOwnUploads(urls: string[], ownUrls: string[]) {
  const missing = urls.flatMap((url, index) => (ownUrls.includes(url) ? [] : [`attachmentUrls.${index}`]));
  if (missing.length)
    throw invalid(Object.fromEntries(missing.map((path) => [path, 'attachment.unknown'])), 'upload_missing');
}

async function storedFile({ filesDir, log }: Context, url: string) {
  const file = pathOf(filesDir, url);
  try {
    return { file, size: (await fs.stat(file)).size };
  } catch (error) {
    if (!hasCode(error, 'ENOENT')) throw error;
    log.error({ file }, 'a stored file is missing');
    throw fileLost();
  }
}

export async function fileForMember(context: Context, viewer: string, url: string) {
  if (!(await memberMayRead(context.db, viewer, url))) throw notFound();
  return storedFile(context, url);
}

/** Staff see what members have sent them, and their own uploads; not what a member has yet to send. */
export async function fileForStaff(context: Context, staff: Staff, url: string) {
  const { db, now } = context;
  const memberId = await holderOfFile(db, url);
  if (memberId) await recordAudit(db, staff, now(), { action: 'file.view', memberId, target: url });
  else if (!(await ownUploads(db, uploaderOf(staff), [url])).length) throw notFound();
  return storedFile(context, url);
}

export async function sweepUploads(context: Context) {
  const urls = await context.database.runLong((db) => deleteUnattached(db, windowStart(context)));
  for (const url of urls) await removeFile(context.filesDir, url);
}
