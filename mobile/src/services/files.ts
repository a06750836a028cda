import { isPdf, MEDIA_TYPES, UPLOADS_PATH, type FileExtension } from '@dental/domain/rules/attachments';
import { requestPath } from '@/api/requests';
import { downloadFile } from '@/api/uploads';
import { sharePdf, showPdf } from '@/device/files/pdf';
import { fileStoreOf } from '@/device/files/fileStore';
import type { FileStoreName } from '@/device/files/types';
import { currentAccountId } from '@/stores/session';

/** A file on the server, or one that a draft holds. */
export type StoredFile = { url: string } | { draftFile: string };

export const nameOf = (file: StoredFile) =>
  'url' in file ? file.url.slice(UPLOADS_PATH.length) : file.draftFile;

export const extensionOf = (name: string): FileExtension =>
  isPdf(name) ? 'pdf' : name.endsWith('.png') ? 'png' : 'jpg';

export function ownFileStore(name: FileStoreName) {
  const account = currentAccountId();
  if (!account) throw new Error('Nobody is signed in');
  return fileStoreOf(account, name);
}

async function fetchOnto(path: string, name: string) {
  const account = currentAccountId();
  const bytes = await downloadFile(path);
  if (account !== currentAccountId()) throw new Error('The sign-in has ended');
  await ownFileStore('viewed').write(name, bytes, MEDIA_TYPES[extensionOf(name)]);
}

export async function uriOn(storeName: FileStoreName, name: string) {
  const uri = await ownFileStore(storeName).uriOf(name);
  if (!uri) throw new Error('The file is not on this device');
  return uri;
}

/** Where a file can be read on this device. The server's need the token, so they are fetched once and kept. */
export async function localUriOf(file: StoredFile) {
  const name = nameOf(file);
  if ('draftFile' in file) return uriOn('drafts', name);
  if (!(await ownFileStore('viewed').uriOf(name))) await fetchOnto(file.url, name);
  return uriOn('viewed', name);
}

/** Spares the download of a file that this device has just uploaded. */
export const keepUploaded = async (url: string, uri: string) =>
  ownFileStore('viewed').copyIn(nameOf({ url }), uri);

export const openPdf = async (file: StoredFile) => showPdf(await localUriOf(file), nameOf(file));

async function savePdf(path: string, name: string) {
  await fetchOnto(path, name);
  await sharePdf(await uriOn('viewed', name), name);
}

export const saveRequestPdf = ({ id, protocol }: { id: string; protocol: string }) =>
  savePdf(`${requestPath(id)}/pdf`, `${protocol}.pdf`);

export const saveTaxStatement = (year: number) => savePdf(`/tax-statements/${year}`, `informe-${year}.pdf`);
