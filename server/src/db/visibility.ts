import { sql, type SQLWrapper } from 'drizzle-orm';

/**
 * Who sees what: a holder sees themselves and their dependents, and a dependent only themselves.
 * Every member-side statement filters by this, or by the viewer's own id for what is theirs alone.
 */
export const seenBy = (viewer: string | SQLWrapper, memberId: string | SQLWrapper) =>
  sql<boolean>`exists (
    select from members seen where seen.id = ${memberId} and (seen.id = ${viewer} or seen.holder_id = ${viewer})
  )`;

/** In place of a viewer, for staff. */
export const EVERYONE = Symbol('everyone');
export type Scope = string | typeof EVERYONE;

export const inScope = (scope: Scope, memberId: string | SQLWrapper) =>
  scope === EVERYONE ? undefined : seenBy(scope, memberId);
