import { PROCEDURES, procedureOf, type Procedure } from './catalogue';
import { isOneSlipApart, phrasesOf, stemOf, termsOf, wordsOf } from './terms';

type Listed = { procedureCode: string; name: string; category?: string };

/** How much a word of the query counts, by where it is found. */
const WEIGHTS = { called: 4, name: 3, soughtAs: 2, category: 1 };
/** Added when the whole query is one of the procedure's names, or a complaint that leads to it. */
const WHOLE_PHRASE_BONUS = { called: 8, soughtAs: 2 };
const UNFINISHED_WORD_SHARE = 0.7;
const SHORTEST_WORD_WITH_SLIP = 4;
const MAX_QUERY_WORDS = 12;

type Term = { word: string; stem: string; weight: number };

const weighted = (weight: number, ...texts: (string | undefined)[]) =>
  wordsOf(texts.join(', ')).map((word): Term => ({ word, stem: stemOf(word), weight }));

/** An insurer's own code borrows the words of the first family that its name mentions. */
function nearestKnown(name: string) {
  const terms = termsOf(name);
  const isMentioned = (phrase: string[]) => phrase.every((term) => terms.includes(term));
  return PROCEDURES.find((procedure) => vocabularyOf(procedure).called.some(isMentioned));
}

function remembered<Key extends object, Value>(make: (key: Key) => Value) {
  const made = new WeakMap<Key, Value>();
  return (key: Key) => {
    const value = made.get(key) ?? make(key);
    made.set(key, value);
    return value;
  };
}

const familyVocabularyOf = remembered(({ called, soughtAs }: Procedure['family']) => ({
  called: phrasesOf(called),
  soughtAs: phrasesOf(soughtAs),
  terms: [...weighted(WEIGHTS.called, called), ...weighted(WEIGHTS.soughtAs, soughtAs)],
}));

const vocabularyOf = remembered((procedure: Procedure) => {
  const { pt, en } = procedure.names;
  const family = familyVocabularyOf(procedure.family);
  return {
    rank: PROCEDURES.indexOf(procedure),
    called: [...family.called, ...phrasesOf(procedure.called), termsOf(pt), termsOf(en)],
    soughtAs: family.soughtAs,
    terms: [...family.terms, ...weighted(WEIGHTS.name, pt, en, procedure.called)],
  };
});

const NO_VOCABULARY = { rank: PROCEDURES.length, called: [], soughtAs: [], terms: [] };

const entryOf = remembered(({ procedureCode, name, category }: Listed) => {
  const procedure = procedureOf(procedureCode) ?? nearestKnown(name);
  const known = procedure ? vocabularyOf(procedure) : NO_VOCABULARY;
  return {
    ...known,
    called: [...known.called, termsOf(name)],
    terms: [
      ...known.terms,
      ...weighted(WEIGHTS.name, name, procedureCode),
      ...weighted(WEIGHTS.category, category),
    ],
  };
});

type Entry = ReturnType<typeof entryOf>;

/** How well a term answers a word of the query, from 0 to 1. */
type Matcher = (term: Term) => number;

/** A slip is forgiven only in a word that means nothing as typed, so "ponte" never finds "ponta". */
function matcherOf(word: string, entries: Entry[]): Matcher {
  const stem = stemOf(word);
  const asTyped: Matcher = (term) =>
    term.stem === stem ? 1 : Number(term.word.startsWith(word)) * UNFINISHED_WORD_SHARE;
  const withSlip: Matcher = (term) =>
    Number(isOneSlipApart(term.word, word) || isOneSlipApart(term.stem, stem));
  const isMeant =
    word.length < SHORTEST_WORD_WITH_SLIP ||
    /\d/.test(word) ||
    entries.some(({ terms }) => terms.some(asTyped));
  return isMeant ? asTyped : withSlip;
}

/**
 * A word is passed over when it narrows the query to nothing in all of dentistry, as "filho" does in "limpeza
 * do meu filho". So an empty answer means that the plan lacks the procedure, and not that the member was wordy.
 */
function matchersOf(words: string[], items: Listed[]) {
  const entries = [...items.map(entryOf), ...PROCEDURES.map(vocabularyOf)];
  let answers = entries;
  return words.flatMap((word) => {
    const matcher = matcherOf(word, entries);
    const narrowed = answers.filter(({ terms }) => terms.some(matcher));
    if (!narrowed.length) return [];
    answers = narrowed;
    return matcher;
  });
}

function scoreOf({ terms, called, soughtAs }: Entry, matchers: Matcher[]) {
  const scores = matchers.map((match) => Math.max(0, ...terms.map((term) => match(term) * term.weight)));
  if (scores.includes(0)) return 0;
  const found = matchers.map((match) => terms.filter(match).map(({ stem }) => stem));
  const isQuery = (phrase: string[]) =>
    phrase.length === found.length && phrase.every((stem, at) => found[at]?.includes(stem));
  const bonus = called.some(isQuery)
    ? WHOLE_PHRASE_BONUS.called
    : Number(soughtAs.some(isQuery)) * WHOLE_PHRASE_BONUS.soughtAs;
  return scores.reduce((sum, score) => sum + score, bonus);
}

/**
 * The procedures that answer the query, the likeliest first: by everyday or official name, abbreviation,
 * complaint, category or code. A blank query gives them all, as they came.
 */
export function searchProcedures<Item extends Listed>(items: Item[], query: string): Item[] {
  const words = wordsOf(query).slice(0, MAX_QUERY_WORDS);
  if (!words.length) return items;
  const matchers = matchersOf(words, items);
  if (!matchers.length) return [];
  return items
    .map((item) => ({ item, score: scoreOf(entryOf(item), matchers), rank: entryOf(item).rank }))
    .filter(({ score }) => score > 0)
    .sort((one, other) => other.score - one.score || one.rank - other.rank)
    .map(({ item }) => item);
}
