import { formatMoney } from '@dental/domain/input/money';
import type { Estimate } from '@dental/domain/rules/estimate';
import { ESTIMATE_WORDS } from '@dental/domain/text/requests';
import { LANGUAGE } from '@/locales/language';
import { REVIEW_WORDS } from '@/locales/review';

const WORDS = ESTIMATE_WORDS[LANGUAGE];

export const Figure = ({ label, value }: { label: string; value: string }) => (
  <p className="flex flex-wrap items-baseline justify-between gap-x-8">
    <span className="font-medium">{label}</span>
    <span className="text-heading font-semibold tabular-nums">{value}</span>
  </p>
);

export const EstimateSummary = ({ estimate: { figure, capLeftCentavos } }: { estimate: Estimate }) => (
  <div className="rounded-card bg-brand-tint px-12 py-8">
    <Figure
      label={REVIEW_WORDS.estimate}
      value={figure ? formatMoney(figure.centavos) : WORDS.toBeAssessed}
    />
    <p className="text-caption">
      {figure && WORDS.limitedBy[figure.limitedBy]}{' '}
      {capLeftCentavos !== null && WORDS.capLeft(capLeftCentavos)}
    </p>
  </div>
);
