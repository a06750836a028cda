import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { prepared, type Db } from './database';

// Who sees what. Every member-side statement filters by one of these, or by the viewer's own id for what is
// theirs alone. The rules for requests read the statement's own `requests` table.

type Id = string | SQLWrapper;

/** As `dayOf` has it, by the database's clock, so that no statement can forget to pass the day. */
const TODAY = sql`(now() at time zone interval '-03:00')::date`;

/** The holder of the member called `seen`, until `seen` ends. A family that ends together stays together. */
const PRESENT_HOLDER = sql`case
  when seen.ended_on is null then seen.holder_id
  when seen.ended_on >= least(${TODAY}, (select head.ended_on from members head where head.id = seen.holder_id))
    then seen.holder_id
end`;

/** Null for a holder, and for a dependent who has left the family. */
export const holderOf = (memberId: Id) =>
  sql<string | null>`(select ${PRESENT_HOLDER} from members seen where seen.id = ${memberId})`;

/** A holder sees themselves and those who are in their family now, and a dependent only themselves. */
export const seenBy = (viewer: Id, memberId: Id) =>
  sql<boolean>`exists (
    select from members seen where seen.id = ${memberId} and ${viewer} in (seen.id, ${PRESENT_HOLDER})
  )`;

/**
 * A request stays with its filer and its beneficiary. The holder it was filed under sees it while the beneficiary
 * is in their family, and a later holder never does.
 */
export const requestSeenBy = (viewer: Id) =>
  sql<boolean>`(
    ${viewer} in (requests.filed_by, requests.member_id)
    or (requests.holder_id = ${viewer} and ${holderOf(sql`requests.member_id`)} = ${viewer})
  )`;

/** One beneficiary's list. What the viewer filed for someone who has since left is in the viewer's own. */
export const requestListedUnder = (viewer: Id, memberId: Id) =>
  sql<boolean>`(
    (requests.member_id = ${memberId} and ${requestSeenBy(viewer)})
    or (
      requests.filed_by = ${memberId} and requests.filed_by <> requests.member_id and requests.filed_by = ${viewer}
      and ${holderOf(sql`requests.member_id`)} is distinct from ${viewer}
    )
  )`;

/** In place of a viewer, for staff. */
export const EVERYONE = Symbol('everyone');
export type Scope = string | typeof EVERYONE;

export const inScope = (scope: Scope, memberId: Id) =>
  scope === EVERYONE ? undefined : seenBy(scope, memberId);

export const requestInScope = (scope: Scope) => (scope === EVERYONE ? undefined : requestSeenBy(scope));

type Preparable<Rows> = {
  prepare: (name: string) => { execute: (values: Record<string, unknown>) => Promise<Rows> };
};

/** A hot read, prepared once for members and once for staff. It is given their `inScope` and `requestInScope`. */
export function preparedInScope<Rows>(
  name: string,
  build: (
    db: Db,
    visible: (memberId: SQLWrapper) => SQL | undefined,
    visibleRequest?: SQL,
  ) => Preparable<Rows>,
) {
  const viewer = sql.placeholder('viewer');
  const forViewer = prepared((db) =>
    build(db, (id) => seenBy(viewer, id), requestSeenBy(viewer)).prepare(name),
  );
  const forStaff = prepared((db) => build(db, () => undefined).prepare(`${name}_for_staff`));
  return (db: Db, scope: Scope, values: Record<string, unknown>) =>
    scope === EVERYONE ? forStaff(db).execute(values) : forViewer(db).execute({ ...values, viewer: scope });
}
