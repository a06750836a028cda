import { columnsWith } from '@dental/domain/text/imports';
import { localized } from '@dental/domain/text/language';
import {
  MAX_IMPORT_MB,
  MAX_IMPORT_ROWS,
  WOULD_CLEAR,
  type ImportKind,
  type ImportReport,
} from '@dental/domain/wire/imports';
import { refusal, Refusal } from '../platform/refusal';

// What is wrong with a file as a whole. Its rows' problems are faults.

export const tooBig = refusal(
  413,
  'import_too_large',
  `Um arquivo pode ter até ${MAX_IMPORT_MB} MB e ${MAX_IMPORT_ROWS.toLocaleString('pt-BR')} linhas. Divida-o.`,
  `A file may hold up to ${MAX_IMPORT_MB} MB and ${MAX_IMPORT_ROWS.toLocaleString('en')} rows. Split it.`,
);
export const workbookTooBig = refusal(
  413,
  'import_too_large',
  'Descompactada, esta planilha é grande demais. Divida-a ou salve-a como CSV.',
  'Unpacked, this workbook is too large. Split it, or save it as CSV.',
);
export const tooHeavy = refusal(
  413,
  'import_too_large',
  'Ler este arquivo exige tempo ou memória demais. Divida-o.',
  'Reading this file takes too much time or memory. Split it.',
);
export const notATable = refusal(
  415,
  'not_a_table',
  'Envie um CSV ou um xlsx íntegro e sem senha. Salve arquivos xls e ods como xlsx.',
  'Send a CSV, or an undamaged xlsx with no password. Save xls and ods files as xlsx.',
);
export const webPage = refusal(
  415,
  'not_a_table',
  'Este arquivo é uma página HTML ou XML, mesmo que se chame xls. Abra-o no Excel e salve-o como xlsx.',
  'This file is an HTML or XML page, even if it is named xls. Open it in Excel and save it as xlsx.',
);
export const importRunning = refusal(
  409,
  'import_running',
  'Outra importação está em andamento. Espere que termine.',
  'Another import is running. Wait for it to end.',
);

export const wouldClear = (kind: ImportKind, report: ImportReport) =>
  new Refusal(
    409,
    WOULD_CLEAR,
    localized(
      `Nada foi importado, pois o arquivo apagaria estes valores: ${columnsWith('cleared', kind, report, 'pt')}.`,
      `Nothing was imported, since the file would clear these values: ${columnsWith('cleared', kind, report, 'en')}.`,
    ),
  );
