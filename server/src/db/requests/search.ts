import { digitsOf } from '@dental/domain/input/display';
import { parseCro, parseTaxId } from '@dental/domain/input/identifiers';
import { and, inArray, ne, or, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../database';
import { isOfMembersFound, memberMatches } from '../memberSearch';
import { members } from '../schema/members';
import { DENTIST_WORDS, requests } from '../schema/requests';
import { asNumber, holdsWords } from '../search';

const PROTOCOL_LENGTH = 20;
const FEW_REQUESTS = 200;

/** What is copied along with a number or a name. */
const LABELS = /^(?:(?:protocolo?|pedido|final|cpf|cnpj|dra?)\b|n[º°]|[\s.:#…])+/i;

const endsWith = (digits: string) =>
  sql`reverse(${requests.protocol}) like ${`${[...digits].reverse().join('')}%`}`;

/** A number must be whole: a protocol's last digits are also in the middle of many a CNPJ. */
function namesDentist(query: string) {
  const id = parseTaxId(query) ?? parseCro(query) ?? /^\d+$/.exec(asNumber(query) ?? '')?.[0];
  return id
    ? sql`${DENTIST_WORDS} ~ ('\\m' || public.fold(${id}) || '\\M')`
    : holdsWords(DENTIST_WORDS, query);
}

/** A few requests are found once, here. For a busy dentist it is quicker to walk the queue until a page is full. */
async function foundIfFew(db: Db, filter: SQL | undefined) {
  const found = await db.select({ id: requests.id }).from(requests).where(filter).limit(FEW_REQUESTS);
  const ids = found.map(({ id }) => id);
  return ids.length < FEW_REQUESTS ? inArray(requests.id, ids) : filter;
}

/** Filters requests, joined to their beneficiaries, by what an agent typed or pasted. */
export async function requestMatches(db: Db, typed: string) {
  const query = typed.replace(LABELS, '') || typed;
  const digits = /\d{20}/.exec(query)?.[0] ?? digitsOf(query);
  if (digits.length === PROTOCOL_LENGTH) return endsWith(digits);

  const isBeneficiary = await isOfMembersFound(db, requests.memberId, query);
  // The dentists' index needs three characters in a row.
  if (!/[\p{L}\d]{3}/u.test(query)) return isBeneficiary;

  const isNumber = asNumber(query) === digits;
  const payees = db.select({ id: members.id }).from(members).where(memberMatches(query));
  const isPaidTo = and(
    ne(requests.filedBy, requests.memberId),
    sql`${requests.filedBy} = any(array(${payees}))`,
  );
  return or(
    isBeneficiary,
    await foundIfFew(db, or(namesDentist(query), ...(isNumber ? [endsWith(digits), isPaidTo] : []))),
  );
}
