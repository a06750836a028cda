import { formatReais } from '@dental/domain/input/money';
import { OPEN_STATUSES } from '@dental/domain/rules/requestStatus';
import { ESTIMATE_WORDS } from '@dental/domain/text/requests';
import type { Review } from '@dental/domain/wire/staffRequests';
import { LANGUAGE } from '@/locales/language';
import { REVIEW_WORDS as WORDS } from '@/locales/review';
import { estimatedAmount } from './EstimateSummary';

export const lineName = ({ name, tooth }: { name: string; tooth: number | null }) =>
  tooth ? `${WORDS.tooth(tooth)} · ${name}` : name;

/** Each line with today's estimate or, once decided, with what it was given. */
export function Lines({ review: { request, estimate } }: { review: Review }) {
  const isOpen = OPEN_STATUSES.includes(request.status);
  const lines = isOpen
    ? estimate.lines.map((line) => ({ ...line, amount: estimatedAmount(line.centavos), reason: undefined }))
    : request.lines.map((line) => ({
        ...line,
        amount: line.approvedBRL !== null && formatReais(line.approvedBRL),
      }));
  return (
    <>
      <h3 className="flex flex-wrap justify-between gap-x-8 border-t pt-12 text-caption text-muted">
        {WORDS.procedures}{' '}
        <span>{isOpen ? WORDS.estimate : request.approvedBRL !== null && WORDS.approved}</span>
      </h3>
      <ul className="-mt-4 flex flex-col gap-8 tabular-nums">
        {lines.map(({ procedureCode, amount, cause, reason, ...line }, at) => (
          <li key={at}>
            <p className="font-medium">{lineName(line)}</p>
            <p className="flex flex-wrap justify-between gap-x-8">
              <span className="text-muted">{procedureCode}</span>
              {amount}
            </p>
            {amount && cause && cause !== 'amount' && (
              <p className="text-caption text-muted">{reason ?? ESTIMATE_WORDS[LANGUAGE].limitedBy[cause]}</p>
            )}
          </li>
        ))}
      </ul>
    </>
  );
}
