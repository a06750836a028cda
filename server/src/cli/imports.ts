import fs from 'node:fs/promises';
import path from 'node:path';
import { formatDate } from '@dental/domain/input/dates';
import {
  columnsWith,
  countsIn,
  FIELD_FATES,
  IMPORT_WORDS,
  ignoredIn,
  rowText,
} from '@dental/domain/text/imports';
import { localized, type Language } from '@dental/domain/text/language';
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

type Options = { dryRun: boolean; clearBlanks: boolean; language: Language };

const HOW_TO_CLEAR = localized(
  'Células em branco só apagam valores com --clear-blanks.',
  'Blank cells clear values only with --clear-blanks.',
);

/** Rewrites one line of a terminal, and adds nothing to a log. */
const showStatus = (status: string) => process.stderr.isTTY && process.stderr.write(`\r\x1b[K${status}`);

function reportLines(kind: ImportKind, report: ImportReport, { dryRun, language }: Options) {
  const words = IMPORT_WORDS[language];
  return [
    ...countsIn(report).map(({ name, count }) => `${words.count[name]}: ${count}`),
    ...report.ending.map(
      ({ id, name, endedOn }) => `${words.lastDay} ${formatDate(endedOn)}: ${name} (${id})`,
    ),
    ...FIELD_FATES.flatMap((fate) => {
      const columns = columnsWith(fate, kind, report, language);
      return columns ? `${words.fate[fate]}: ${columns}` : [];
    }),
    ...(report.fields.some(({ blank }) => blank) ? [HOW_TO_CLEAR[language]] : []),
    ...ignoredIn(report).map(({ name, list }) => `${words[name]}: ${list}`),
    ...(dryRun ? [words.dryRunPassed] : []),
  ];
}

const refusalLines = ({ message, rows = [] }: ImportRefusal, language: Language) => [
  message,
  ...rows.map(
    ({ column, message, ...where }) =>
      `${IMPORT_WORDS[language].row} ${rowText(where)}${column && `, ${column}`}: ${message}`,
  ),
];

export async function importFrom(kind: ImportKind, file: string, options: Options) {
  const { language, ...choices } = options;
  const onProgress = ({ stage, done, total }: ImportProgress) =>
    showStatus(`${IMPORT_WORDS[language].stage[stage]}: ${done}${total ? `/${total}` : ''}`);
  try {
    if ((await fs.stat(file)).size > MAX_IMPORT_BYTES) throw tooBig();
    const order = { ...choices, kind, file, fileName: path.basename(file), by: COMMAND_LINE, onProgress };
    await runTask(async (context) => {
      const report = await importFile(context, order).finally(() => showStatus(''));
      console.log(reportLines(kind, report, options).join('\n'));
    });
  } catch (error) {
    throw error instanceof Refusal
      ? new Error(refusalLines(error.body(language), language).join('\n'))
      : error;
  }
}
