import fs from 'node:fs/promises';
import { countsIn, IMPORT_WORDS } from '@dental/domain/text/imports';
import type { Language } from '@dental/domain/text/language';
import {
  MAX_IMPORT_BYTES,
  type ImportKind,
  type ImportProgress,
  type ImportRefusal,
  type ImportReport,
} from '@dental/domain/wire/imports';
import { COMMAND_LINE } from '../platform/callers';
import { tooBig } from '../imports/refusals';
import { Refusal } from '../platform/refusal';
import { importFile } from '../services/imports';
import { runTask } from './task';

type Options = { dryRun: boolean; language: Language };

/** Rewrites one line of a terminal, and adds nothing to a log. */
const showStatus = (status: string) => process.stderr.isTTY && process.stderr.write(`\r\x1b[K${status}`);

function reportLines(report: ImportReport, { dryRun, language }: Options) {
  const words = IMPORT_WORDS[language];
  return [
    ...countsIn(report).map(({ name, count }) => `${words.count[name]}: ${count}`),
    ...(report.ignoredColumns.length ? [`${words.ignoredColumns}: ${report.ignoredColumns.join(', ')}`] : []),
    ...(dryRun ? [words.dryRunPassed] : []),
  ];
}

const refusalLines = ({ message, rows = [] }: ImportRefusal, language: Language) => [
  message,
  ...rows.map(
    ({ row, column, message }) =>
      `${IMPORT_WORDS[language].row} ${row}${column && `, ${column}`}: ${message}`,
  ),
];

export async function importFrom(kind: ImportKind, file: string, options: Options) {
  const { dryRun, language } = options;
  const onProgress = ({ stage, done, total }: ImportProgress) =>
    showStatus(`${IMPORT_WORDS[language].stage[stage]}: ${done}${total ? `/${total}` : ''}`);
  try {
    if ((await fs.stat(file)).size > MAX_IMPORT_BYTES) throw tooBig();
    await runTask(async (context) => {
      const report = await importFile(context, { kind, file, dryRun, by: COMMAND_LINE, onProgress }).finally(
        () => showStatus(''),
      );
      console.log(reportLines(report, options).join('\n'));
    });
  } catch (error) {
    throw error instanceof Refusal
      ? new Error(refusalLines(error.body(language), language).join('\n'))
      : error;
  }
}
