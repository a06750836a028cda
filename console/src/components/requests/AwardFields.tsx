import { formatMoney, toCentavos } from '@dental/domain/input/money';
import type { Review } from '@dental/domain/wire/staffRequests';
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { Field, TextArea } from '@/components/ui/Field';
import { readAward } from '@/hooks/awardDraft';
import { fieldOf } from '@/hooks/forms';
import { DECISION_WORDS as WORDS } from '@/locales/decision';
import { REVIEW_WORDS } from '@/locales/review';
import type { AwardDraft } from '@/stores/work';
import { estimatedAmount } from './EstimateSummary';
import { lineName } from './Lines';

type AwardFieldsProps = { review: Review; draft: AwardDraft; /** The reason's field. */ children: ReactNode };

/** The amount of an approval or a correction, whole or line by line, and the words that it calls for. */
export function AwardFields({ review, draft, children }: AwardFieldsProps) {
  const form = useFormContext<AwardDraft>();
  const { lines, capLeftCentavos } = review.estimate;
  const { isCut, isAbove } = readAward(draft, review);
  const most = Math.min(toCentavos(review.request.amountBRL), capLeftCentavos ?? Infinity);
  const money = { inputMode: 'decimal', autoComplete: 'off' } as const;
  return (
    <>
      {lines.length > 1 && (
        <label className="flex items-center gap-8 font-medium max-md:min-h-48">
          <input type="checkbox" className="size-16 accent-brand" {...form.register('isByLine')} />
          {WORDS.byLine}
        </label>
      )}
      {draft.isByLine ? (
        lines.map((line, at) => (
          <div
            key={at}
            role="group"
            aria-label={lineName(line)}
            className="flex flex-col gap-8 border-l-2 pl-8"
          >
            <Field
              label={`${lineName(line)} (R$)`}
              hint={`${REVIEW_WORDS.estimate}: ${estimatedAmount(line.centavos)}`}
              {...money}
              {...fieldOf(form, `lines.${at}.amount`)}
            />
            {isCut[at] && (
              <TextArea label={WORDS.lineReason} rows={1} {...fieldOf(form, `lines.${at}.reason`)} />
            )}
          </div>
        ))
      ) : (
        <Field
          label={WORDS.amount}
          hint={WORDS.upTo(formatMoney(most))}
          {...money}
          {...fieldOf(form, 'amount')}
        />
      )}
      {children}
      {isAbove && (
        <TextArea
          label={WORDS.justification}
          hint={WORDS.justificationHint}
          {...fieldOf(form, 'justification')}
        />
      )}
    </>
  );
}
