import { headerOf } from '@dental/domain/imports/columns';
import { problemWords, repeatsRow, type ImportProblem } from '@dental/domain/imports/problems';
import { rowText } from '@dental/domain/text/imports';
import { localized, type Language, type Localized } from '@dental/domain/text/language';
import {
  MAX_ROWS_NAMED,
  type ImportKind,
  type ImportRefusal,
  type RowFault,
} from '@dental/domain/wire/imports';
import { Refusal } from '../platform/refusal';

const MAX_QUOTED_LENGTH = 40;
const PLACES_IN_SHEET = 100_000_000;

/** A sheet and a row in one number, since several are remembered for each row of a file. */
export type Place = number;

type Fault = { place: Place; field: string; words: Localized<string>; value?: string | null };

/** `headers` holds each field's header, as that sheet spells it. */
type SheetHeaders = { name: string; headers: Record<string, string | undefined> };

function quoted(value: string) {
  const shown = value.replace(/\p{Cc}|\p{Cs}/gu, '\ufffd');
  const start = [...shown].slice(0, MAX_QUOTED_LENGTH).join('');
  return `“${start}${start === shown ? '' : '…'}”: `;
}

class FaultyRows extends Refusal {
  constructor(private readonly faults: Faults) {
    const words = localized(
      `Nada foi importado. Corrija ${faults.isFull ? `estes ${MAX_ROWS_NAMED} primeiros problemas` : 'o que segue'} e envie de novo.`,
      `Nothing was imported. Mend ${faults.isFull ? `these first ${MAX_ROWS_NAMED} problems` : 'what follows'} and send the file again.`,
    );
    super(422, 'faulty_rows', words);
  }

  override body(language: Language): ImportRefusal {
    return { ...super.body(language), rows: this.faults.inLanguage(language) };
  }
}

/** Gathers a file's faults, so that one answer names many. Of a cell's faults it keeps the first. */
export class Faults {
  constructor(
    private readonly kind: ImportKind,
    readonly sheets: SheetHeaders[] = [],
    readonly found: Fault[] = [],
  ) {}

  get isFull() {
    return this.found.length >= MAX_ROWS_NAMED;
  }

  /** Gives the place of the sheet's row 0. */
  addSheet(sheet: SheetHeaders): Place {
    return (this.sheets.push(sheet) - 1) * PLACES_IN_SHEET;
  }

  add(place: Place, field: string, problem: ImportProblem | Localized<string>, value?: string | null) {
    if (this.isFull || this.found.some((fault) => fault.place === place && fault.field === field)) return;
    this.found.push({
      place,
      field,
      words: typeof problem === 'string' ? problemWords(problem) : problem,
      value,
    });
  }

  addRepeat(place: Place, field: string, earlier: Place, value: string) {
    this.add(place, field, repeatsRow(rowText(this.locate(earlier))), value);
  }

  refuseIfAny() {
    if (this.found.length) throw new FaultyRows(this);
  }

  inLanguage(language: Language): RowFault[] {
    return this.found
      .toSorted((one, other) => one.place - other.place)
      .map(({ place, field, words, value }) => {
        const { headers, ...where } = this.locate(place);
        return {
          ...where,
          column: headers?.[field] ?? headerOf(this.kind, field, language),
          field: field || undefined,
          message: (value ? quoted(value) : '') + words[language],
        };
      });
  }

  private locate(place: Place) {
    const { name, headers } = this.sheets[Math.floor(place / PLACES_IN_SHEET)] ?? {};
    return { sheet: this.sheets.length > 1 ? name : undefined, row: place % PLACES_IN_SHEET, headers };
  }
}
