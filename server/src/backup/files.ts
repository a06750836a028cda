import { createHash } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import { hasCode } from '../platform/errorCodes';
import { pathOf } from '../platform/files/store';
import { FILES_FOLDER, linesOf } from './manifest';

/** A row of `uploads`, as any release has written it. */
type FileRecord = { url: string; size: number; sha256: string; stored_sha256?: string | null };

export type FileOptions = { skipDamagedFiles: boolean };

const MOST_NAMED = 20;

async function faultOf(file: string, record: FileRecord) {
  // Version 0.1 kept only the digest of what arrived, which for a PDF is what is stored.
  const digest = record.stored_sha256 ?? (record.url.endsWith('.pdf') && record.sha256);
  try {
    const bytes = await fs.readFile(file);
    if (bytes.length !== record.size) return `has ${bytes.length} of ${record.size} bytes`;
    if (digest && createHash('sha256').update(bytes).digest('hex') !== digest) return 'has changed';
  } catch (error) {
    if (!hasCode(error, 'ENOENT')) throw error;
    return 'is missing';
  }
}

/** Holds each file of an unpacked backup against its record. Gives the sound ones' names, and the others' faults. */
export async function checkFiles(folder: string, { skipDamagedFiles }: FileOptions) {
  const sound: string[] = [];
  const faults: string[] = [];
  for await (const line of linesOf(folder, 'uploads')) {
    const record: FileRecord = JSON.parse(line);
    const name = pathOf(FILES_FOLDER, record.url);
    const fault = await faultOf(path.join(folder, name), record);
    if (fault) faults.push(`${name} ${fault}`);
    else sound.push(name);
  }
  if (!faults.length || skipDamagedFiles) return { sound, faults };
  throw new Error(
    [
      `${faults.length} of ${faults.length + sound.length} files are missing or damaged, so nothing was saved:`,
      ...faults.slice(0, MOST_NAMED).map((fault) => `  - ${fault}`),
      'To go on without them, and list them all, add --skip-damaged-files.',
    ].join('\n'),
  );
}

export type CheckedFiles = Awaited<ReturnType<typeof checkFiles>>;
