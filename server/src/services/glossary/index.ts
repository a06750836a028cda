import type { Context } from '../context';
import { fillEmptyGlossary, listGlossary } from '../../db/glossary';
import { wholePage } from '../../db/paging';
import { STARTER_GLOSSARY } from './starter';

/** A new database starts with our terms, which an import may then change by id. */
export const loadStarterGlossary = ({ db }: Context) => fillEmptyGlossary(db, STARTER_GLOSSARY);

export const readGlossary = async ({ db }: Context) => wholePage(await listGlossary(db));
