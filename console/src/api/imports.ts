import {
  IMPORT_EVENTS_TYPE,
  type ImportChoices,
  type ImportEvent,
  type ImportKind,
  type ImportProgress,
  type ImportRefusal,
  type ImportReport,
  type LastImport,
} from '@dental/domain/wire/imports';
import { COMMON_WORDS } from '@/locales/common';
import { get, staffApi } from './client';

export type ImportOrder = ImportChoices & { kind: ImportKind; file: File };
export type ImportOutcome = { report: ImportReport } | { refusal: ImportRefusal };
export type ImportStep = ImportProgress | { stage: 'sending'; done: number; total?: number };

export const getLastImport = () => get<LastImport>('/imports/last');

/** The last whole line of what has arrived. */
function lastEvent(lines: string): ImportEvent | undefined {
  const line = lines.split('\n').at(-2);
  return line ? JSON.parse(line) : undefined;
}

export async function sendImport(
  { kind, file, ...params }: ImportOrder,
  onStep: (step: ImportStep) => void,
): Promise<ImportOutcome> {
  const { data } = await staffApi.postForm<string>(
    `/imports/${kind}`,
    { file },
    {
      params,
      headers: { Accept: IMPORT_EVENTS_TYPE },
      timeout: 0,
      // Events stay text; a refusal before the first of them is plain JSON.
      transformResponse: (body, headers) =>
        String(headers['content-type']).startsWith('application/json') ? JSON.parse(body) : body,
      onUploadProgress: ({ loaded, total }) => onStep({ stage: 'sending', done: loaded, total }),
      onDownloadProgress: ({ event }) => {
        const latest = lastEvent(event?.target?.responseText ?? '');
        if (latest && 'progress' in latest) onStep(latest.progress);
      },
    },
  );
  const outcome = lastEvent(data);
  if (!outcome || 'progress' in outcome) throw new Error(COMMON_WORDS.unreachable);
  return outcome;
}
