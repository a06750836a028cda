import type { GlossaryTerm } from '@dental/domain/wire/glossary';
import terms from './starter.json' with { type: 'json' };

/** The dictionary that every new database starts with. An import adds to it or rewords it. */
export const STARTER_GLOSSARY: GlossaryTerm[] = terms;
