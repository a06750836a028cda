import type { Context } from '../context';
import { fillEmptyGlossary } from '../../db/glossary';
import { STARTER_GLOSSARY } from './starter';

/** A new database starts with our terms, which an import may then change by id. */
export const loadStarterGlossary = ({ db }: Context) => fillEmptyGlossary(db, STARTER_GLOSSARY);
