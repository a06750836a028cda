import type { GlossaryTerm } from '@dental/domain/wire/glossary';
import { readItems } from './client';

export const getGlossary = () => readItems<GlossaryTerm>('/glossary');
