import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { prepared, type Db } from './database';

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

type Preparable<Rows> = {
  prepare: (name: string) => { execute: (values: Record<string, unknown>) => Promise<Rows> };
};

/** A hot read, prepared once for members and once for staff. `visible` is its `inScope`. */
export function preparedInScope<Rows>(
  name: string,
  build: (db: Db, visible: (memberId: SQLWrapper) => SQL | undefined) => Preparable<Rows>,
) {
  const forViewer = prepared((db) => build(db, (id) => seenBy(sql.placeholder('viewer'), id)).prepare(name));
  const forStaff = prepared((db) => build(db, () => undefined).prepare(`${name}_for_staff`));
  return (db: Db, scope: Scope, values: Record<string, unknown>) =>
    scope === EVERYONE ? forStaff(db).execute(values) : forViewer(db).execute({ ...values, viewer: scope });
}
