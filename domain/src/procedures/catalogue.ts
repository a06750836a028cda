import type { RequestType } from '../rules/requestStatus';
import type { Language, Localized } from '../text/language';
import type { DocumentKind } from './documents';
import type { Family } from './vocabulary/family';
import { ORTHODONTICS } from './vocabulary/orthodontics';
import { PROSTHETICS } from './vocabulary/prosthetics';
import { ROUTINE_CARE } from './vocabulary/routine';
import { SURGERY } from './vocabulary/surgery';

export type Procedure = { code: string; names: Localized<string>; called: string; family: Family };

/** The dental TUSS table in members' words, roughly from the most used to the least. */
export const PROCEDURES = [...ROUTINE_CARE, ...PROSTHETICS, ...ORTHODONTICS, ...SURGERY].flatMap((family) =>
  family.variants.flatMap(([codes, pt, en, called = '']) =>
    codes.split(' ').map((code): Procedure => ({ code, names: { pt, en }, called, family })),
  ),
);

const BY_CODE = new Map(PROCEDURES.map((procedure) => [procedure.code, procedure]));

export const procedureOf = (code: string) => BY_CODE.get(code);

/** Null for a code outside the table, and where the plan's own name says the same. */
export function everydayName(item: { procedureCode: string; name: string }, language: Language) {
  const name = procedureOf(item.procedureCode)?.names[language];
  return name && name.toLowerCase() !== item.name.toLowerCase() ? name : null;
}

const PERIAPICAL_X_RAY = '81000421';

/** Whether the procedure is done, and billed, tooth by tooth. Among X-rays, only one is. */
export const takesTooth = (code: string) => procedureOf(code)?.family.takesTooth ?? code === PERIAPICAL_X_RAY;

// prettier-ignore
const COMMON_CODES = ['81000030', '84000198', '85100196', '81000421', '81000405', '85300047', '82000875', '86000357'];

/** Those of a plan's procedures that most requests are for, the most frequent first. */
export const commonProcedures = <Item extends { procedureCode: string }>(items: Item[]) =>
  COMMON_CODES.flatMap((code) => items.filter((item) => item.procedureCode === code));

/** What to attach, each thing once. Before the treatment there is a quote, and no X-ray from after it. */
export function documentsFor(type: RequestType, codes: string[]): DocumentKind[] {
  const kinds = new Set(codes.flatMap((code) => procedureOf(code)?.family.documents ?? []));
  if (type === 'prior') {
    kinds.delete('xray');
    if (kinds.delete('xraysBeforeAndAfter')) kinds.add('xrayBefore');
    return ['quote', ...kinds];
  }
  if (kinds.has('xraysBeforeAndAfter')) kinds.delete('xrayBefore');
  return ['receipt', ...kinds];
}
