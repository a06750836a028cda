import { formatAmount } from '@dental/domain/input/money';
import { decisionProblems } from '@dental/domain/rules/decision';
import { MAX_PENDING_DOCUMENTS } from '@dental/domain/rules/limits';
import { ESTIMATE_WORDS } from '@dental/domain/text/requests';
import { typedAmountBRL } from '@dental/domain/wire/fields';
import { decision, type Review } from '@dental/domain/wire/staffRequests';
import type { Resolver } from 'react-hook-form';
import { DECISION_WORDS } from '@/locales/decision';
import { LANGUAGE } from '@/locales/language';
import type { DecisionDraft } from '@/stores/work';
import type { Move } from './review';

// From what the decision's form holds to what is sent.

export const STOCK_REASONS = ESTIMATE_WORDS[LANGUAGE].limitedBy;

export const linesOf = (text: string) =>
  [...new Set(text.split('\n').map((line) => line.trim()))].filter(Boolean);

/** An approval of the estimate, explained by what limited it. */
export function prefilled({ estimate: { figure } }: Review): DecisionDraft {
  const isShort = figure && figure.limitedBy !== 'amount';
  return {
    status: 'approved',
    amount: figure ? formatAmount(figure.centavos) : '',
    shortfall: isShort ? STOCK_REASONS[figure.limitedBy] : '',
    denial: '',
    documents: '',
    note: '',
  };
}

/** The form's field that holds a decision's field. */
export function fieldFor(name: PropertyKey | undefined, { status }: DecisionDraft) {
  if (name === 'approvedBRL') return 'amount';
  if (name === 'pendingDocuments') return 'documents';
  if (name === 'reason') return status === 'denied' ? 'denial' : 'shortfall';
  return 'note';
}

/** Only the fields of the chosen decision are sent. */
function moveOf(draft: DecisionDraft, approvedBRL: number | undefined, askedBRL: number) {
  const { status, note } = draft;
  if (status === 'denied') return { status, note, reason: draft.denial };
  if (status === 'pending_docs') return { status, note, pendingDocuments: linesOf(draft.documents) };
  return { status, note, approvedBRL, reason: approvedBRL === askedBRL ? undefined : draft.shortfall };
}

const moveSchema = decision.omit({ version: true });

export const resolverFor =
  (askedBRL: number): Resolver<DecisionDraft, unknown, Move> =>
  (draft) => {
    const refuse = (name: PropertyKey | undefined, message?: string) => ({
      values: {},
      errors: { [fieldFor(name, draft)]: { type: 'value', message } },
    });
    const amount = typedAmountBRL.safeParse(draft.amount);
    if (draft.status === 'approved' && amount.error)
      return refuse('approvedBRL', amount.error.issues[0]?.message);

    const move = moveSchema.safeParse(moveOf(draft, amount.data, askedBRL));
    if (move.error) {
      const [issue] = move.error.issues;
      const isLongList = issue?.path.join() === 'pendingDocuments';
      return refuse(
        issue?.path[0],
        isLongList ? DECISION_WORDS.tooManyDocuments(MAX_PENDING_DOCUMENTS) : issue?.message,
      );
    }
    const [problem] = Object.entries(decisionProblems(move.data, askedBRL));
    return problem ? refuse(...problem) : { values: move.data, errors: {} };
  };
