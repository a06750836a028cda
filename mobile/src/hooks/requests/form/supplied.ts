import { splitTeeth } from '@dental/domain/input/identifiers';
import { procedureOf } from '@dental/domain/procedures/catalogue';
import type { Line } from '@dental/domain/rules/lines';
import type { Answers, DraftFile } from '@/stores/drafts/format';
import { isSame } from '@/utils/isSame';
import { answersOf, DENTIST_FIELDS } from './values';

// What the form is given: read from its receipt, or copied from an earlier request.

type Supplied = Partial<Answers>;

const omit = (answers: Supplied, fields: readonly string[]): Supplied =>
  Object.fromEntries(Object.entries(answers).filter(([field]) => !fields.includes(field)));

/** A cancelled invoice says nothing that holds, and a shared receipt was read for someone else. */
const readingsOf = (files: DraftFile[]) =>
  files.flatMap(({ isReceipt, isShared, reading }) =>
    isReceipt && !isShared && reading?.warnings.every(({ kind }) => kind !== 'cancelled') ? reading : [],
  );

export const sharedReceiptIn = (files: DraftFile[]) =>
  files.find((file) => file.isShared && file.reading?.amountBRL);

/** What the receipt's pages say, less what they disagree on. */
function readAnswers(files: DraftFile[]): Supplied {
  const said = readingsOf(files).flatMap((reading) => Object.entries(answersOf(reading)));
  return Object.fromEntries(
    said.filter(([field, value]) => said.every(([other, its]) => other !== field || isSame(value, its))),
  );
}

/**
 * The receipt is about this request, so it wins over an earlier one. But where both name the same dentist or
 * procedures, the earlier request's are fuller and were checked by the member. Two dentists are never mixed.
 */
export function suppliedAnswers(files: DraftFile[], copied: Supplied) {
  const all = readAnswers(files);
  const isOtherDentist = (['providerCro', 'providerTaxId'] as const).some(
    (id) => all[id] && copied[id] && all[id] !== copied[id],
  );
  const isSameCare = all.lines?.every(({ procedureCode, tooth }) =>
    copied.lines?.some((line) => line.procedureCode === procedureCode && (!tooth || line.tooth === tooth)),
  );
  const confirmed = [
    ...DENTIST_FIELDS.filter((field) => !isOtherDentist && copied[field]),
    ...(isSameCare ? ['lines'] : []),
    // A prior request binds its refund to one person.
    ...(copied.priorRequestId ? ['memberId'] : []),
  ];
  const read = omit(all, confirmed);
  return {
    answers: { ...omit(copied, isOtherDentist ? DENTIST_FIELDS : []), ...read },
    readFields: Object.keys(read),
    hasRead: Object.keys(all).length > 0,
  };
}

const familyOf = (code: string) => procedureOf(code)?.family ?? code;

/** What the receipt names and no line holds yet: teeth, and procedures among which its words do not decide. */
export function unplacedCare(files: DraftFile[], lines: Line[], typedTeeth = '') {
  const readings = readingsOf(files);
  const codes = new Set(readings.flatMap((reading) => reading.suggestedCodes));
  const teeth = new Set([
    ...readings.flatMap((reading) => reading.teeth.map(String)),
    ...splitTeeth(typedTeeth),
  ]);
  return {
    codes: [...codes].filter((code) =>
      lines.every((line) => familyOf(line.procedureCode) !== familyOf(code)),
    ),
    teeth: [...teeth].filter((named) => lines.every(({ tooth }) => String(tooth) !== named)),
  };
}
