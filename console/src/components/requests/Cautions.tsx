import { formatDate } from '@dental/domain/input/dates';
import { formatTaxId } from '@dental/domain/input/display';
import { formatReais } from '@dental/domain/input/money';
import { cardFault, displayName } from '@dental/domain/rules/card';
import { ESTIMATE_WORDS } from '@dental/domain/text/requests';
import type { Review } from '@dental/domain/wire/staffRequests';
import { fileName } from '@/components/files/FileViewer';
import { Banner } from '@/components/ui/Banner';
import { useToday } from '@/hooks/useToday';
import { LANGUAGE } from '@/locales/language';
import { REVIEW_WORDS as WORDS } from '@/locales/review';
import { OtherRequest } from './OtherRequest';

function shown(field: string, value: string | number) {
  if (typeof value === 'number') return formatReais(value);
  if (field === 'serviceDate') return formatDate(value);
  return field === 'providerTaxId' ? formatTaxId(value) : value;
}

/** Where the files, as the server read them, do not bear the request out. */
function receiptWarnings({ request, member, receipt }: Review) {
  const declared = { ...request, memberId: displayName(member) };
  const named = (url: string) => fileName(url, request.attachmentUrls.indexOf(url));
  return [
    ...receipt.faults.map(({ kind, url }) => `${named(url)} ${WORDS.fileFaults[kind]}`),
    ...receipt.disagreements.map(
      ({ field, url, read }) =>
        `${named(url)} ${WORDS.disagrees[field]} ${shown(field, read)}; ${WORDS.declared(shown(field, declared[field] ?? ''))}`,
    ),
  ];
}

/** Everything that should make an agent look twice: the receipt, flags, the estimate's warnings, and a card that is not valid. */
export function Cautions({ review }: { review: Review }) {
  const { flags, estimate, member, contract } = review;
  const fault = cardFault(member, contract, useToday());
  const warnings = [...receiptWarnings(review), ...estimate.warnings.map(ESTIMATE_WORDS[LANGUAGE].warning)];
  if (fault) warnings.push(WORDS.cardFault[fault]);
  if (!flags.length && !warnings.length) return null;
  return (
    <Banner tone="warning" title={WORDS.check}>
      <ul className="flex flex-col divide-y divide-[--tint] *:py-4 last:*:pb-0">
        {warnings.map((warning) => (
          <li key={warning}>{warning}</li>
        ))}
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
      </ul>
    </Banner>
  );
}
