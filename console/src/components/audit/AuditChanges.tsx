import { formatReais } from '@dental/domain/input/money';
import { IMPORT_WORDS } from '@dental/domain/text/imports';
import { REQUEST_STATUS_NAMES } from '@dental/domain/text/requests';
import { TREATMENT_STATUS_NAMES } from '@dental/domain/text/treatments';
import type { AuditDetails } from '@dental/domain/wire/staff';
import { CONTACT_WORDS } from '@/locales/contact';
import { LANGUAGE } from '@/locales/language';
import { REVIEW_WORDS } from '@/locales/review';
import { SECTION_NAMES } from '@/locales/sections';

const STATUS_NAMES = { ...TREATMENT_STATUS_NAMES[LANGUAGE], ...REQUEST_STATUS_NAMES[LANGUAGE] };
const FIELD_NAMES: Record<string, string> = { ...CONTACT_WORDS.fields, providerTaxId: REVIEW_WORDS.taxId };
const COUNT_NAMES = IMPORT_WORDS[LANGUAGE].count;

const fromTo = <Value,>(values: (Value | undefined)[], show: (value: Value) => string) =>
  values.flatMap((value) => (value === undefined ? [] : show(value))).join(' → ');

const counted = (label: string, count: number | undefined) => count !== undefined && `${label}: ${count}`;

/** What an entry's action changed, a line for each part. */
export function AuditChanges({ details }: { details: AuditDetails }) {
  const { statusBefore, status, amountBeforeBRL, amountBRL, fields = [] } = details;
  const lines = [
    fromTo([statusBefore, status], (name) => STATUS_NAMES[name]),
    fromTo([amountBeforeBRL, amountBRL], formatReais),
    counted(SECTION_NAMES.batches, details.count),
    details.fileName,
    counted(COUNT_NAMES.created, details.created),
    counted(COUNT_NAMES.updated, details.updated),
    ...fields.map(
      ({ name, from, to }) => `${FIELD_NAMES[name] ?? name}: ${fromTo([from, to], (text) => text ?? '—')}`,
    ),
    details.note && `“${details.note}”`,
  ];
  return (
    <ul className="text-muted [overflow-wrap:anywhere]">
      {lines.map((line, index) => line && <li key={index}>{line}</li>)}
    </ul>
  );
}
