import { problemWords, type ImportProblem } from '@dental/domain/imports/problems';
import { localized, type Language, type Localized } from '@dental/domain/text/language';
import { MAX_FAULTS_NAMED, type ImportRefusal } from '@dental/domain/wire/imports';
import { Refusal } from '../platform/refusal';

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
