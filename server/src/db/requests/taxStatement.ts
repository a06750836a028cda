import { and, eq, sql } from 'drizzle-orm';
import { only, type Db } from '../database';
import { members } from '../schema/members';
import { payments } from '../schema/payments';
import { requests } from '../schema/requests';
import { requestInScope, type Scope } from '../visibility';

/** A request that lacks it takes the one on this person's other requests with that name and CRO, if they agree. */
const providerTaxId = sql`coalesce(requests.provider_tax_id, (
  select max(known.provider_tax_id) from requests known
  where (known.member_id, known.provider_cro, known.provider_name)
    = (requests.member_id, requests.provider_cro, requests.provider_name)
  having count(distinct known.provider_tax_id) = 1
))`;

/** The state and number alone, as `isSameCro` compares them. */
const registration = sql`regexp_replace(requests.provider_cro, ' [A-Z]*0*([0-9]+).*', '\\1')`;

/**
 * For each person and dentist, in centavos: what was paid for the year's refunded care, and what was refunded in the
 * year, for that care and for earlier care. A reanalysis adds to the refund of the request that it contests.
 * It gives the `YearTotal`s as text, as decoding everyone's here would hold up every other call.
 */
export async function yearTotalsAsJson(db: Db, scope: Scope, year: number) {
  const paidIn = sql`extract(year from ${payments.settledAt} at time zone interval '-03:00')`;
  const refundId = sql`coalesce(${requests.reanalysisOf}, ${requests.id})`;
  const refunds = db
    .select({
      id: refundId.as('refund_id'),
      firstYear: sql`min(${paidIn})`.as('first_year'),
      inYear: sql`sum(${payments.centavos}) filter (where ${paidIn} = ${year})`.as('in_year'),
    })
    .from(payments)
    .innerJoin(requests, eq(requests.id, payments.requestId))
    .where(and(eq(payments.state, 'paid'), ofFamily(scope), requestInScope(scope)))
    .groupBy(refundId)
    .as('refunds');
  // A prior request that was paid has no service date.
  const isOfYear = sql`coalesce(extract(year from ${requests.serviceDate}), ${refunds.firstYear}) = ${year}`;
  const total = (centavos: unknown, which: unknown) =>
    sql`coalesce(sum(${centavos}) filter (where ${which}), 0)`;
  const providerName = sql`max(${requests.providerName})`;
  const totals = db
    .select({
      name: members.name,
      cpf: members.cpf,
      providerName: providerName.as('providerName'),
      providerCro: sql`string_agg(distinct ${requests.providerCro}, ', ')`.as('providerCro'),
      providerTaxId: sql`max(${providerTaxId})`.as('providerTaxId'),
      paid: total(requests.amountCentavos, isOfYear).as('paid'),
      refunded: total(refunds.inYear, isOfYear).as('refunded'),
      refundedForEarlier: total(refunds.inYear, sql`not ${isOfYear}`).as('refundedForEarlier'),
    })
    .from(refunds)
    .innerJoin(requests, sql`${requests.id} = ${refunds.id}`)
    .innerJoin(members, eq(members.id, requests.memberId))
    .where(sql`${isOfYear} or ${refunds.inYear} > 0`)
    .groupBy(members.id, sql`coalesce(${providerTaxId}, ${registration})`)
    .orderBy(members.searchName, members.id, providerName)
    .as('totals');
  return only(await db.select({ json: sql<string>`coalesce(json_agg(totals), '[]')::text` }).from(totals))
    .json;
}

/** Narrows a member's search by indexes, which the rule of who sees what cannot use. */
const ofFamily = (scope: Scope) =>
  typeof scope === 'string'
    ? sql`${requests.memberId} = any(array(
        select id from members where id = ${scope} or holder_id = ${scope}
        union select member_id from requests where filed_by = ${scope} and filed_by <> member_id))`
    : undefined;

export type YearTotal = Record<'name' | 'cpf' | 'providerName' | 'providerCro', string> &
  Record<'paid' | 'refunded' | 'refundedForEarlier', number> & { providerTaxId: string | null };
