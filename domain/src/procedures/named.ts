import { PROCEDURES } from './catalogue';
import { phrasesOf, termsOf } from './terms';

type Listed = { procedureCode: string; name: string };

type Entry = { code: string; own: string[][]; shared: string[][] };

const ENTRIES = PROCEDURES.map(({ code, called, names, family }): Entry => ({
  code,
  own: [...phrasesOf(called), termsOf(names.pt)],
  shared: phrasesOf(family.called),
}));

/** A number tells procedures apart only as a count of faces or roots: "2 restaurações" says nothing of which. */
const tellingTermsOf = (text: string) =>
  termsOf(text.replace(/\d+(?!\d|\s*(?:faces?|ra[ií]z|condutos?))/gi, ' '));

/** How many of the terms the entry's names account for, and whether a name of its very own is among them. */
function matchOf({ code, own, shared }: Entry, terms: Set<string>) {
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
  const planCodes = new Set(plan.map((item) => item.procedureCode));
  const entries = new Map(ENTRIES.map((entry) => [entry.code, entry]));
  for (const { procedureCode: code, name } of plan) {
    const { own = [], shared = [] } = entries.get(code) ?? {};
    entries.set(code, { code, own: [...own, termsOf(name)], shared });
  }

  function namingsOf(terms: Set<string>): Naming[] {
    const matches = [...entries.values()].map((entry) => matchOf(entry, terms));
    const topScore = Math.max(1, ...matches.map(({ score }) => score));
    const [usual, ...tied] = matches.filter(({ score }) => score === topScore);
    if (!usual) return [];
    const rivals = tied.filter(({ covered }) => [...covered].some((term) => usual.covered.has(term)));
    const isPlansOnlyKind = planCodes.has(usual.code) && !rivals.some(({ code }) => planCodes.has(code));
    const isSure = (usual.isOwn && !rivals.length) || isPlansOnlyKind;
    const naming = { isSure, codes: [usual, ...(isSure ? [] : rivals)].map(({ code }) => code) };
    const rest = [...terms].filter((term) => !usual.covered.has(term));
    return [naming, ...namingsOf(new Set(rest))];
  }

  return (text: string): Naming[] => {
    const printedCodes = termsOf(text).filter((term) => term.length >= 6 && entries.has(term));
    if (printedCodes.length) return printedCodes.map((code) => ({ codes: [code], isSure: true }));
    return namingsOf(new Set(tellingTermsOf(text)));
  };
}
