import { formatReais } from '@dental/domain/input/money';
import { paymentReturn } from '@dental/domain/wire/staffRequests';
import type { ButtonProps } from '@/components/ui/Button';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { DECISION_WORDS as WORDS } from '@/locales/decision';
import { BANK_REASONS } from '@/locales/stockPhrases';

type ReturnButtonProps = Pick<ButtonProps, 'variant'> & {
  amountBRL: number;
  payee: string;
  onConfirm: (reason: string) => Promise<unknown>;
};

/** Records that the bank did not pay. */
export const ReturnButton = ({ amountBRL, payee, ...button }: ReturnButtonProps) => (
  <ConfirmButton
    label={WORDS.markReturned}
    tone="warning"
    question={WORDS.returnQuestion(formatReais(amountBRL), payee)}
    consequence={WORDS.returnConsequence}
    prompt={{
      label: WORDS.returnReason,
      hint: WORDS.returnReasonHint,
      schema: paymentReturn.shape.reason,
      suggestions: BANK_REASONS,
    }}
    {...button}
  />
);
