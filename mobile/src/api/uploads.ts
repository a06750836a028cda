import { MEDIA_TYPES, type FileExtension } from '@dental/domain/rules/attachments';
import type { AxiosProgressEvent, AxiosRequestConfig } from 'axios';
import { appendFile } from '@/device/files/formPart';
import { server } from './client';

// Long enough for a weak link to drain what the system has buffered after the last byte was handed over.
export const STALL_MS = 45_000;

type TransferOptions = { signal?: AbortSignal; onProgress?: (share: number) => void };

/** A file may take minutes on a weak signal, so a transfer times out only when it stops moving. */
async function transfer<Result>(request: AxiosRequestConfig, { signal, onProgress }: TransferOptions = {}) {
  const controller = new AbortController();
  const abort = () => controller.abort();
  let timer = setTimeout(abort, STALL_MS);
  let isOver = false;
  const moved = ({ progress = 0 }: AxiosProgressEvent) => {
    // axios throttles progress, and may report it after the end.
    if (isOver) return;
    clearTimeout(timer);
    timer = setTimeout(abort, STALL_MS);
    onProgress?.(progress);
  };
  if (signal?.aborted) abort();
  signal?.addEventListener('abort', abort);
  try {
    const progress = request.data ? { onUploadProgress: moved } : { onDownloadProgress: moved };
    return (await server.request<Result>({ ...request, ...progress, timeout: 0, signal: controller.signal }))
      .data;
  } finally {
    isOver = true;
    clearTimeout(timer);
    signal?.removeEventListener('abort', abort);
  }
}

/** Gives the file's URL on the server. */
export async function uploadFile(file: { uri: string; extension: FileExtension }, options?: TransferOptions) {
  const data = new FormData();
  await appendFile(data, 'file', file.uri, `document.${file.extension}`, MEDIA_TYPES[file.extension]);
  const headers = { 'Content-Type': 'multipart/form-data' };
  return (await transfer<{ url: string }>({ method: 'post', url: '/uploads', data, headers }, options)).url;
}

export const downloadFile = (url: string) => transfer<ArrayBuffer>({ url, responseType: 'arraybuffer' });
