import { cardFault } from '@dental/domain/rules/card';
import { ESTIMATE_WORDS } from '@dental/domain/text/requests';
import type { Review } from '@dental/domain/wire/staffRequests';
import { Link } from 'react-router';
import { Banner } from '@/components/ui/Banner';
import { useToday } from '@/hooks/useToday';
import { LANGUAGE } from '@/locales/language';
import { REVIEW_WORDS as WORDS } from '@/locales/review';
import { requestPath } from '@/utils/paths';

/** Everything that should make an agent look twice: flags, the estimate's warnings, and a card that is not valid. */
export function Cautions({ review: { flags, estimate, member, contract } }: { review: Review }) {
  const fault = cardFault(member, contract, useToday());
  const warnings = estimate.warnings.map(ESTIMATE_WORDS[LANGUAGE].warning);
  if (fault) warnings.push(WORDS.cardFault[fault]);
  if (!flags.length && !warnings.length) return null;
  return (
    <Banner tone="warning" title={WORDS.check}>
      <ul className="flex flex-col divide-y divide-[--tint] *:py-4 last:*:pb-0">
        {[...new Set(flags.map(({ kind }) => kind))].map((kind) => (
          <li key={kind} className="flex flex-wrap gap-x-8 gap-y-4">
            {WORDS.flags[kind]}{' '}
            {flags
              .filter((flag) => flag.kind === kind)
              .map(({ requestId, protocol }) => (
                <Link
                  key={requestId}
                  to={requestPath(requestId)}
                  className="font-medium tabular-nums underline underline-offset-2"
                >
                  {protocol}
                </Link>
              ))}
          </li>
        ))}
        {warnings.map((warning) => (
          <li key={warning}>{warning}</li>
        ))}
      </ul>
    </Banner>
  );
}
