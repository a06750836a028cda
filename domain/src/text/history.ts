import { formatReais } from '../input/money';
import type { ReimbursementRequest } from '../wire/requests';
import { localized, type Language } from './language';
import { eventName } from './requests';

const WORDS = localized(
  { sentToBank: 'Enviado ao banco', change: (from: string, to: string) => `De ${from} para ${to}.` },
  { sentToBank: 'Sent to the bank', change: (from, to) => `From ${from} to ${to}.` },
);

type Past = Pick<ReimbursementRequest, 'history' | 'amountBRL' | 'approvedBRL'>;

/** A history as it is told afterwards: an approval of less was partial, and a payment that came back was never "paid". */
export const toldHistory = ({ history, amountBRL, approvedBRL }: Past, language: Language) =>
  history.map((event, at) => {
    const { kind, status, fromBRL = 0, toBRL = 0 } = event;
    const later = history.slice(at + 1);
    const firstBRL = later.find((each) => each.kind === 'corrected')?.fromBRL ?? approvedBRL ?? amountBRL;
    const standing = status === 'approved' && firstBRL < amountBRL ? 'partly_approved' : status;
    const cameBack = status === 'paid' && later.some((each) => each.kind === 'payment_returned');
    return {
      ...event,
      cameBack,
      title: cameBack ? WORDS[language].sentToBank : eventName({ kind, status: standing }, language),
      change: kind === 'corrected' ? WORDS[language].change(formatReais(fromBRL), formatReais(toBRL)) : null,
    };
  });

export type ToldEvent = ReturnType<typeof toldHistory>[number];
