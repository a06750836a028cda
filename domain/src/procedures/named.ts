import { PROCEDURES, procedureOf } from './catalogue';
import { phrasesOf, termsOf } from './terms';

type Listed = { procedureCode: string; name: string };

function entryOf(code: string, officialName = '') {
  const procedure = procedureOf(code);
  const names = [officialName, procedure?.names.pt ?? ''].map(termsOf).filter((terms) => terms.length);
  return {
    code,
    own: [...phrasesOf(procedure?.called), ...names],
    shared: phrasesOf(procedure?.family.called),
  };
}

/** A number tells procedures apart only as a count of faces or roots: "2 restaurações" says nothing of which. */
const tellingTermsOf = (text: string) =>
  termsOf(text.replace(/\d+(?!\d|\s*(?:faces?|ra[ií]z|condutos?))/gi, ' '));

/** How many of the terms the entry's names account for, and whether a name of its very own is among them. */
function matchOf({ code, own, shared }: ReturnType<typeof entryOf>, terms: Set<string>) {
  const isSaid = (phrase: string[]) => phrase.length > 0 && phrase.every((term) => terms.has(term));
  const saidShared = shared.filter(isSaid);
  // Any of the family's names stands for any other: "exodontia de dente de leite".
  const sharedTerms = saidShared.length ? shared.flat() : [];
  const saidOwn = own.filter(
    (phrase) => isSaid(phrase) || isSaid(phrase.filter((term) => !sharedTerms.includes(term))),
  );
  const covered = new Set([...saidOwn, ...saidShared].flat().filter((term) => terms.has(term)));
  return { code, covered, isOwn: saidOwn.length > 0, score: 2 * covered.size + Number(saidOwn.length > 0) };
}

/** `isSure` with one code, or the codes among which the words do not decide, the usual one first. */
export type Naming = { codes: string[]; isSure: boolean };

/** Makes a reader of the procedures that a phrase names, in the search's vocabulary and the plan's own names. */
export function procedureNamer(plan: Listed[]) {
  const officialNames = new Map(plan.map((item) => [item.procedureCode, item.name]));
  const codes = new Set([...PROCEDURES.map(({ code }) => code), ...officialNames.keys()]);
  const entries = [...codes].map((code) => entryOf(code, officialNames.get(code)));

  function namingsOf(terms: Set<string>): Naming[] {
    const matches = entries.map((entry) => matchOf(entry, terms));
    const topScore = Math.max(1, ...matches.map(({ score }) => score));
    const [usual, ...tied] = matches.filter(({ score }) => score === topScore);
    if (!usual) return [];
    const rivals = tied.filter(({ covered }) => [...covered].some((term) => usual.covered.has(term)));
    const isPlansOnlyKind =
      officialNames.has(usual.code) && !rivals.some(({ code }) => officialNames.has(code));
    const isSure = (usual.isOwn && !rivals.length) || isPlansOnlyKind;
    const naming = { isSure, codes: [usual, ...(isSure ? [] : rivals)].map(({ code }) => code) };
    const rest = [...terms].filter((term) => !usual.covered.has(term));
    return [naming, ...namingsOf(new Set(rest))];
  }

  return (text: string): Naming[] => {
    const printedCodes = termsOf(text).filter((term) => term.length >= 6 && codes.has(term));
    if (printedCodes.length) return printedCodes.map((code) => ({ codes: [code], isSure: true }));
    return namingsOf(new Set(tellingTermsOf(text)));
  };
}
