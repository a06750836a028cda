import { z } from 'zod';
import { parsePhone, parseTooth } from '../input/identifiers';
import { MAX_PROCEDURES } from '../rules/limits';
import type { ProblemKey } from '../text/problems';
import { parsed, problem, text } from '../wire/fields';
import { importProblem, type ImportProblem } from './problems';
import * as spelling from './spellings';

// The schemas of cells. Each takes a cell's tidy text; a blank cell arrives as null.

const readBy = <Value>(parse: (typed: string) => Value | null, key: ImportProblem | ProblemKey) =>
  parsed(parse, key as ProblemKey);

export const oneOf = <Value extends string>(table: Record<Value, string[]>, key: ImportProblem) =>
  readBy(spelling.synonyms(table), key);

export const yesNo = readBy(spelling.parseYesNo, 'yesNo.invalid');
export const isActive = readBy(spelling.parseIsActive, 'active.invalid');
export const count = readBy(spelling.parseCount, 'count.invalid');
export const centavos = readBy(spelling.parseCentavos, 'amount.invalid');
export const cpf = readBy(spelling.parseSheetCpf, 'cpf.invalid');
export const cep = readBy(spelling.parseSheetCep, 'cep.invalid');
export const cns = readBy(spelling.parseCns, 'cns.invalid');
export const cardNumber = readBy(spelling.parseCardNumber, 'card.invalid');
export const procedureCode = readBy(spelling.parseProcedureCode, 'code.invalid');
export const businessPhone = readBy(spelling.parseBusinessPhone, 'phone.invalid');
export const mobile = readBy((typed) => parsePhone(spelling.withoutZeroFraction(typed)), 'phone.invalid');

/** Text that is most often digits, such as a street number. */
export const numbering = (max: number) => z.string().transform(spelling.withoutNumberFormat).pipe(text(max));

const notSerial = z
  .string()
  .refine((typed) => !/^\d{4,5}(?:[.,]\d+)?$/.test(typed), importProblem('date.serial'));
const withoutYear = (unclear: RegExp) =>
  notSerial.refine(
    (typed) => !unclear.test(/^\d\d?[-/. ]\w+[-/. ](\d\d)\b/.exec(typed)?.[1] ?? ''),
    importProblem('date.shortYear'),
  );
const inThisCentury = withoutYear(/^[5-9]/);

export const day = inThisCentury.pipe(readBy(spelling.parseDay, 'date.invalid'));
export const moment = inThisCentury.pipe(readBy(spelling.parseMoment, 'moment.invalid'));
/** Someone born in `25` may be a baby or a hundred years old. */
export const birthDay = withoutYear(/\d/).pipe(day);
/** Many systems write "never" as 31/12/9999. */
export const lastDay = day.transform((date) => (date < '2900' ? date : null));

/** A lookup formula gives 0 for a blank. */
export const personName = text(200).regex(/[^\d .,]/, importProblem('name.invalid'));

/** Some systems' column of this name only says whether there is one. */
export const socialName = personName.refine(
  (name) => name.length > 1 && spelling.parseYesNo(name) === null,
  importProblem('name.invalid'),
);

const degreesWithin = (min: number, max: number) =>
  readBy(spelling.parseDegrees, 'degrees.invalid').refine(
    (degrees) => degrees >= min && degrees <= max,
    importProblem('position.abroad'),
  );

// The box around Brazil, with its Atlantic islands.
export const latitude = degreesWithin(-33.8, 5.3);
export const longitude = degreesWithin(-74, -28.8);

const partsOf = (cell: string) => cell.split('|').flatMap((part) => part.trim() || []);

/** Several names in one cell. */
export const names = z
  .string()
  .transform((cell) => [...new Set(partsOf(cell))])
  .pipe(z.array(text(200)).max(50, problem('tooLong')));

const readStatus = spelling.synonyms({
  authorized: ['authorised', 'autorizado', 'autorizada'],
  in_progress: ['em andamento', 'andamento'],
  completed: ['concluído', 'concluída', 'realizado', 'finalizado'],
  cancelled: ['canceled', 'cancelado', 'cancelada'],
});

export const treatmentStatus = readBy(readStatus, 'treatmentStatus.invalid');

const procedure = z
  .tuple(
    [
      readBy(spelling.parseProcedureCode, 'procedure.invalid'),
      parsed(parseTooth, 'tooth.invalid').nullable(),
      treatmentStatus.nullable(),
    ],
    importProblem('procedure.invalid'),
  )
  .transform(([code, tooth, status]) => ({ code, tooth, status }));

function splitProcedure(typed: string) {
  const [code, tooth, status, ...rest] = typed.split(':').map((part) => part.trim());
  return [code, tooth || null, status || null, ...rest];
}

export const procedures = z
  .string()
  .transform((cell): unknown[] => partsOf(cell).map(splitProcedure))
  .pipe(z.array(procedure).min(1, problem('required')).max(MAX_PROCEDURES, problem('procedures.tooMany')));
