import { cellBelow, plainOf, type Sheet } from './layout';
import { CPF_LENGTH, NEAR_ROWS, type PrintedId, type RoleWord } from './parties';

export type Relative = { id: string; name: string; cpf: string };

const namesIn = (text: string): string[] =>
  plainOf(text)
    .replace(/(?<!\S)\S+@/g, '')
    .match(/\b(?!d[aeo]s?\b|e\b)[a-z]+/g) ?? [];

/** Those whose whole name a text holds. */
export function relativesNamedIn(text: string, family: Relative[]) {
  const names = ` ${namesIn(text).join(' ')} `;
  return family.filter(({ name }) => names.includes(` ${namesIn(name).join(' ')} `));
}

/** Those whose CPF or whole name is printed. */
export const relativesOn = (sheet: Sheet, ids: PrintedId[], family: Relative[]) => [
  ...family.filter(({ cpf }) => ids.some(({ taxId }) => taxId === cpf)),
  ...relativesNamedIn(sheet.plain, family),
];

/** The capitalised words that a text starts with, after any punctuation, label or form of address. */
const LEADING_NAME = /^(?:[\s.:,(-]|\d{1,8} |\(a\)|d[oa] (?:servi[çc]o|atendimento)|nome|sra?\b\.?)*/i;
const CAPITALISED = /^(?:(?!CPF|RG|CNPJ)\p{Lu}[\p{L}']*(?:(?<=\b\p{Lu})\.)?(?: d[aeo]s?)? ?)+/u;
const LONGEST_NAME = 150;

/** Whom a printed name fits: it may be a first name alone, or have initials, but holds no other surname. */
function relativesNamedAt({ printed }: Sheet, start: number, family: Relative[]) {
  const text = printed.slice(start, start + LONGEST_NAME).replace(LEADING_NAME, '');
  const [first, ...surnames] = namesIn(CAPITALISED.exec(text)?.[0] ?? '');
  const fitting = family.filter((relative) => {
    const own = namesIn(relative.name);
    return (
      own[0] === first && surnames.every((name) => own.some((each) => each === name || each[0] === name))
    );
  });
  return fitting.length > 1
    ? fitting.filter(({ name }) => namesIn(name).length === surnames.length + 1)
    : fitting;
}

/**
 * Who was treated. `patientIds` are those of the family named as patients, and `strangerCpf` is a patient's from
 * outside it. Where no patient is named, the one relative besides the payer was treated, or else the payer.
 */
export function patientOf(sheet: Sheet, roleWords: RoleWord[], ids: PrintedId[], family: Relative[]) {
  const cpfUnder = (word: RoleWord) =>
    ids.find(({ under, cell }) => under === word && cell.row - word.cell.row <= NEAR_ROWS)?.taxId;
  const relativesUnder = (word: RoleWord) => {
    const below = cellBelow(sheet, word.cell)?.start ?? word.end;
    const headsColumn = sheet.plain[word.end] === '\n' && sheet.plain[word.cell.start - 1] === '\t';
    const starts = headsColumn ? [below] : [word.end, below];
    const named = starts.map((start) => relativesNamedAt(sheet, start, family)).find((found) => found.length);
    const numbered = family.filter(({ cpf }) => cpf === cpfUnder(word));
    // A child's name may come with a parent's CPF, but a namesake's CPF is nobody's in the family.
    return named && (numbered.length || cpfUnder(word)?.length !== CPF_LENGTH) ? named : numbered;
  };
  const idsOf = (relatives: Relative[]) => [...new Set(relatives.map(({ id }) => id))];
  const wordsFor = (wanted: RoleWord['role']) => roleWords.filter(({ role }) => role === wanted);

  const patientWords = wordsFor('patient');
  const patientIds = idsOf(patientWords.flatMap(relativesUnder));
  const strangerCpf = patientIds.length
    ? null
    : (patientWords.map(cpfUnder).find((id) => id?.length === CPF_LENGTH) ?? null);

  const mentioned = idsOf(relativesOn(sheet, ids, family));
  const payers = idsOf(wordsFor('payer').flatMap(relativesUnder));
  const besidesPayer = mentioned.filter((id) => !payers.includes(id));
  const words = new Set(namesIn(sheet.plain));
  const hinted = family.filter(({ id, name }) => mentioned.includes(id) || words.has(namesIn(name)[0] ?? ''));
  const isPayersOwn = hinted.length === 1 && !patientWords.length;
  const presumed = mentioned.length > 1 && !strangerCpf ? besidesPayer : isPayersOwn ? mentioned : [];
  const [memberId = null, another] = patientIds.length ? patientIds : presumed;
  return { memberId: another ? null : memberId, patientIds, strangerCpf };
}
