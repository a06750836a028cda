import { fold, searchBy } from '@dental/domain/text/search';
import type { GlossaryTerm } from '@dental/domain/wire/glossary';
import { useQuery } from '@tanstack/react-query';
import { KEYS } from '@/api/keys';
import { readKept } from '@/services/kept/changes';

export const useGlossary = () => useQuery({ queryKey: KEYS.glossary, queryFn: readKept<GlossaryTerm[]> });

/** Matching names come first, then the terms that only explain the word: "obturação" finds "Restauração". */
export const searchTerms = (terms: GlossaryTerm[], query: string) => [
  ...new Set([
    ...searchBy(terms, query, ({ term }) => term),
    ...searchBy(terms, query, ({ term, definition }) => `${term} ${definition}`),
  ]),
];

export const relatedTerms = ({ related }: GlossaryTerm, terms: GlossaryTerm[]) =>
  related.flatMap((name) => terms.find(({ term }) => fold(term) === fold(name)) ?? []);
