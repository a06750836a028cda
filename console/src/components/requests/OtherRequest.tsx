import { dayOf, formatDate } from '@dental/domain/input/dates';
import { formatReais } from '@dental/domain/input/money';
import type { RequestBrief } from '@dental/domain/wire/staffRequests';
import { Link } from 'react-router';
import { REVIEW_WORDS } from '@/locales/review';
import { requestPath } from '@/utils/paths';
import { RequestStatusChip } from './RequestStatusChip';

/** Each procedure once, with its teeth. */
const careOf = ({ lines }: RequestBrief) =>
  [...new Set(lines.map(({ name }) => name))]
    .map((name) => {
      const teeth = lines.flatMap((line) => (line.name === name && line.tooth) || []);
      return teeth.length ? `${name} (${teeth.join(', ')})` : name;
    })
    .join('; ');

/** A link that names a request by its date, procedures and amount. */
export function OtherRequest({ request, isNamed }: { request: RequestBrief; isNamed?: boolean }) {
  const { id, protocol, memberName, serviceDate, createdAt, amountBRL, approvedBRL } = request;
  const asked = formatReais(amountBRL);
  const isCut = approvedBRL !== null && approvedBRL < amountBRL;
  return (
    <p>
      <Link to={requestPath(id)} title={protocol} className="tabular-nums underline-offset-2 hover:underline">
        {isNamed && `${memberName} · `}
        <span className="font-medium underline">{formatDate(serviceDate ?? dayOf(createdAt))}</span> ·{' '}
        {careOf(request)} ·{' '}
        <b className="font-semibold">{isCut ? REVIEW_WORDS.outOf(formatReais(approvedBRL), asked) : asked}</b>
      </Link>{' '}
      {/* A tint over a banner's tint would be too dark for its text. */}
      <span className="inline-flex rounded-sheet bg-card align-middle">
        <RequestStatusChip request={request} />
      </span>
    </p>
  );
}
