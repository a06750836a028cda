import { formatMoney, formatReais, toCentavos } from '@dental/domain/input/money';
import { ESTIMATE_WORDS } from '@dental/domain/text/requests';
import type { Review } from '@dental/domain/wire/staffRequests';
import { LANGUAGE } from '@/locales/language';
import { REVIEW_WORDS } from '@/locales/review';

const WORDS = ESTIMATE_WORDS[LANGUAGE];

export const estimatedAmount = (centavos: number | null) =>
  centavos === null ? WORDS.toBeAssessed : formatMoney(centavos);

export const Figure = ({ label, value }: { label: string; value: string }) => (
  <p className="flex flex-wrap items-baseline justify-between gap-x-8">
    <span className="font-medium">{label}</span>
    <span className="text-heading font-semibold tabular-nums">{value}</span>
  </p>
);

export function EstimateSummary({ review }: { review: Review }) {
  const { figure, capLeftCentavos } = review.estimate;
  const shown = review.request.estimatedBRL;
  return (
    <div className="rounded-card bg-brand-tint px-12 py-8">
      <Figure label={REVIEW_WORDS.estimate} value={estimatedAmount(figure?.centavos ?? null)} />
      <p className="text-caption">
        {figure && WORDS.limitedBy[figure.limitedBy]}{' '}
        {capLeftCentavos !== null && WORDS.capLeft(capLeftCentavos)}{' '}
        {shown !== null && toCentavos(shown) !== figure?.centavos && (
          <b>{REVIEW_WORDS.shownEstimate(formatReais(shown))}</b>
        )}
      </p>
    </div>
  );
}
