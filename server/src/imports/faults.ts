import { problemWords, type ImportProblem } from '@dental/domain/imports/problems';
import { localized, type Language, type Localized } from '@dental/domain/text/language';
import {
  MAX_FAULTS_NAMED,
  MAX_IMPORT_MB,
  MAX_IMPORT_ROWS,
  type ImportRefusal,
} from '@dental/domain/wire/imports';
import { refusal, Refusal } from '../refusal';

const MAX_QUOTED_LENGTH = 40;

type Fault = { row: number; column: string; words: Localized<string>; value?: string | null };

function quoted(value: string) {
  const shown = value.replace(/\p{Cc}/gu, '\ufffd');
  return `“${shown.length > MAX_QUOTED_LENGTH ? `${shown.slice(0, MAX_QUOTED_LENGTH)}…` : shown}”: `;
}

export class FaultyRows extends Refusal {
  constructor(private readonly faults: Fault[]) {
    const isCut = faults.length >= MAX_FAULTS_NAMED;
    const words = localized(
      `Nada foi importado. Corrija ${isCut ? `estes ${MAX_FAULTS_NAMED} primeiros problemas` : 'o que segue'} e envie de novo.`,
      `Nothing was imported. Mend ${isCut ? `these first ${MAX_FAULTS_NAMED} problems` : 'what follows'} and send the file again.`,
    );
    super(422, 'faulty_rows', words);
  }

  override body(language: Language): ImportRefusal {
    const rows = this.faults
      .map(({ row, column, words, value }) => ({
        row,
        column,
        message: (value ? quoted(value) : '') + words[language],
      }))
      .sort((one, other) => one.row - other.row);
    return { ...super.body(language), rows };
  }
}

/** Gathers a file's faults, so that one answer names many. With enough of them it stops the import. */
export class Faults {
  /** Each field's header, as the file spells it. */
  readonly headers = new Map<string, string>();
  private readonly faults: Fault[] = [];

  add(row: number, field: string, problem: ImportProblem | Localized<string>, value?: string | null) {
    const words = typeof problem === 'string' ? problemWords(problem) : problem;
    this.faults.push({ row, column: this.headers.get(field) ?? field, words, value });
    if (this.faults.length >= MAX_FAULTS_NAMED) this.refuseIfAny();
  }

  refuseIfAny() {
    if (this.faults.length) throw new FaultyRows(this.faults);
  }
}

export const fileFault = (row: number, words: Localized<string>) =>
  new FaultyRows([{ row, column: '', words }]);

export const noRows = (row: number) =>
  fileFault(row, localized('O arquivo não tem linhas de dados.', 'The file has no rows of data.'));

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
export const notATable = refusal(
  415,
  'not_a_table',
  'Envie um CSV ou um xlsx íntegro e sem senha. Salve arquivos xls e ods como xlsx.',
  'Send a CSV, or an undamaged xlsx with no password. Save xls and ods files as xlsx.',
);
export const importRunning = refusal(
  409,
  'import_running',
  'Outra importação está em andamento. Espere que termine.',
  'Another import is running. Wait for it to end.',
);
