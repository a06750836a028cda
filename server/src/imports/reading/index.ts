import type { ImportKind } from '@dental/domain/wire/imports';
import { defineWorker, OverLimit } from '../../platform/worker';
import { Batches } from '../batches';
import { Faults } from '../faults';
import { tooHeavy } from '../refusals';
import type { Row } from './rows.worker';

const LARGE_FILE_ROWS = 10_000;

const inReader = defineWorker<typeof import('./rows.worker')>('imports/reading/rows.worker', {
  seconds: 300,
  megabytes: 600,
  idleSeconds: 2,
});

export async function readFile(kind: ImportKind, file: string, onCount: (rowsRead: number) => void) {
  const rows = new Batches<Row>();
  const { sheets, found, ...ignored } = await inReader(
    'import',
    'readRows',
    { kind, file },
    ({ packed, size }) => {
      rows.addPacked(packed, size);
      onCount(rows.size);
    },
  ).catch((error) => Promise.reject(error instanceof OverLimit ? tooHeavy() : error));
  // Its memory must be free again before the server's grows with the rows.
  if (rows.size > LARGE_FILE_ROWS) await inReader.endProcesses();
  return { rows, faults: new Faults(kind, sheets, found), ignored };
}
