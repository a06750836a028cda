import type { Sheet, Span } from './layout';
import {
  isCompanys,
  isCustomer,
  LEGAL_FORM,
  NEAR_ROWS,
  PRACTITIONER,
  rowsApart,
  type PrintedId,
  type RoleWord,
} from './parties';

export const isTownHalls = (sheet: Sheet, id: PrintedId) =>
  id.under?.role === 'authority' &&
  rowsApart(id, id.under) <= NEAR_ROWS &&
  !LEGAL_FORM.test(sheet.plain.slice(id.under.end, id.start));

/** The two words by which invoices themselves call their issuer. */
export const hasHeading = ({ plain }: Sheet, { start }: Span) =>
  /^(?:prestador|emitente)/.test(plain.slice(start));

function surestOf(words: RoleWord[]) {
  const headings = words.filter(({ role }) => role === 'issuer');
  return headings.find(({ text }) => !PRACTITIONER.test(text)) ?? headings[0];
}

/** Where an invoice gives its issuer: from that heading, or from the top where it has none, to the customer's. */
export function issuerSection(sheet: Sheet, roleWords: RoleWord[], ids: PrintedId[]): Span {
  const hasPartyBefore = (place: number) => ids.some((id) => id.start < place && !isTownHalls(sheet, id));
  const customer = ids.find(({ under }) => isCustomer(under))?.under ?? roleWords.find(isCustomer);
  const end = customer?.start ?? sheet.plain.length;
  // A street may be named after a doctor.
  const headingAbove = surestOf(
    roleWords.filter(({ text, start }) => start < end && !(PRACTITIONER.test(text) && hasPartyBefore(start))),
  );
  const heading = surestOf(ids.flatMap(({ under }) => under ?? []));
  const followsCustomer =
    heading && heading.start > end && !hasPartyBefore(end) && (!headingAbove || hasHeading(sheet, heading));
  if (!followsCustomer) return { start: headingAbove?.start ?? 0, end };
  const next = roleWords.find((word) => isCustomer(word) && word.start > heading.start);
  return { start: heading.start, end: next?.start ?? sheet.plain.length };
}

/** Two companies stand above the customer, and no heading says which is the issuer. */
export const isContested = (sheet: Sheet, { start, end }: Span, ids: PrintedId[]) =>
  start === 0 &&
  end < sheet.plain.length &&
  new Set(ids.filter((id) => id.start < end && isCompanys(id)).map(({ taxId }) => taxId)).size > 1;

export function firstInSection(sheet: Sheet, section: Span, ids: PrintedId[]) {
  const id = ids.find((each) => each.start >= section.start && !isCustomer(each.under));
  if (!id || (id.under?.start ?? id.start) >= section.end) return undefined;
  // A second label means that the issuer's own number was illegible, and that this is the next party's.
  const labelledRows = sheet.plain.slice(id.under?.start ?? section.start, id.start).match(/(?:cpf|cnpj).*/g);
  return (labelledRows?.length ?? 0) > 1 ? undefined : id;
}
