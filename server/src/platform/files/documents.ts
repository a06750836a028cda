import { defineWorker } from '../worker';
import type { Sheet } from './pdf.worker';
import type { Table } from './workbook.worker';

export type { Section } from './pdf.worker';
export type { Sheet, Table };

const inPdfWorker = defineWorker<typeof import('./pdf.worker')>('platform/files/pdf.worker', {
  seconds: 30,
  megabytes: 600,
});

export const WORKBOOK_LIMITS = { seconds: 120, megabytes: 1000 };

const inWorkbookWorker = defineWorker<typeof import('./workbook.worker')>(
  'platform/files/workbook.worker',
  WORKBOOK_LIMITS,
);

export const renderPdf = (caller: string, sheet: Sheet) => inPdfWorker(caller, 'drawPdf', sheet);

export const renderWorkbook = (caller: string, table: Table) =>
  inWorkbookWorker(caller, 'writeWorkbook', table);
