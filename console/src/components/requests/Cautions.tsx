import { cardFault, displayName } from '@dental/domain/rules/card';
import { ESTIMATE_WORDS } from '@dental/domain/text/requests';
import type { Review } from '@dental/domain/wire/staffRequests';
import { Banner } from '@/components/ui/Banner';
import { useToday } from '@/hooks/useToday';
import { LANGUAGE } from '@/locales/language';
import { REVIEW_WORDS as WORDS } from '@/locales/review';
import { OtherRequest } from './OtherRequest';

/** Everything that should make an agent look twice: flags, the estimate's warnings, and a card that is not valid. */
export function Cautions({ review }: { review: Review }) {
  const { flags, estimate, member, contract } = review;
  const fault = cardFault(member, contract, useToday());
  const warnings = estimate.warnings.map(ESTIMATE_WORDS[LANGUAGE].warning);
  if (fault) warnings.push(WORDS.cardFault[fault]);
  if (!flags.length && !warnings.length) return null;
  return (
    <Banner tone="warning" title={WORDS.check}>
      <ul className="flex flex-col divide-y divide-[--tint] *:py-4 last:*:pb-0">
        {[...new Set(flags.map(({ kind }) => kind))].map((kind) => (
          <li key={kind}>
            {WORDS.flags[kind]}
            {flags
              .flatMap((flag) => (flag.kind === kind && flag.other) || [])
              .map((other) => (
                <OtherRequest
                  key={other.id}
                  request={other}
                  isNamed={other.memberName !== displayName(member)}
                />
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
