import { formatDate } from '../input/dates';
import { formatMoney } from '../input/money';
import type { AccountType, PixKeyType } from '../input/payout';
import type { Tone } from '../look/palette';
import type { Cause } from '../rules/causes';
import type { EstimateWarning } from '../rules/estimate';
import type { EventKind, RequestType, Standing } from '../rules/requestStatus';
import { localized, type Language } from './language';

// The words about requests that the app, the console and the PDF share.

export const REQUEST_STATUS_NAMES = localized<Record<Standing, string>>(
  {
    draft: 'Rascunho',
    submitted: 'Enviado',
    in_review: 'Em análise',
    pending_docs: 'Faltam documentos',
    approved: 'Aprovado',
    denied: 'Negado',
    paid: 'Pago',
    cancelled: 'Cancelado',
    partly_approved: 'Aprovado em parte',
    nothing_due: 'Sem valor a pagar',
    payment_returned: 'Pagamento devolvido',
  },
  {
    draft: 'Draft',
    submitted: 'Submitted',
    in_review: 'In review',
    pending_docs: 'Documents needed',
    approved: 'Approved',
    denied: 'Denied',
    paid: 'Paid',
    cancelled: 'Cancelled',
    partly_approved: 'Partly approved',
    nothing_due: 'Nothing to pay',
    payment_returned: 'Payment returned',
  },
);

export const REQUEST_STATUS_TONES: Record<Standing, Tone | 'neutral'> = {
  draft: 'neutral',
  submitted: 'accent',
  in_review: 'accent',
  pending_docs: 'warning',
  approved: 'brand',
  denied: 'alert',
  paid: 'success',
  cancelled: 'neutral',
  partly_approved: 'brand',
  nothing_due: 'neutral',
  payment_returned: 'warning',
};

const EVENT_KIND_NAMES = localized<Record<EventKind, string>>(
  {
    payout_changed: 'Dados de pagamento alterados',
    corrected: 'Valor corrigido',
    payment_returned: 'Pagamento devolvido pelo banco',
  },
  {
    payout_changed: 'Payout details changed',
    corrected: 'Amount corrected',
    payment_returned: 'Payment returned by the bank',
  },
);

/** The title of an event in a history or a notification. */
export const eventName = ({ kind, status }: { kind?: EventKind; status: Standing }, language: Language) =>
  kind ? EVENT_KIND_NAMES[language][kind] : REQUEST_STATUS_NAMES[language][status];

export const REQUEST_TYPE_NAMES = localized<Record<RequestType, string>>(
  { prior: 'Prévia', refund: 'Reembolso' },
  { prior: 'Prior request', refund: 'Refund' },
);

const REANALYSIS_NAME = localized('Reanálise', 'Reanalysis');

export const requestKindName = (
  request: { type: RequestType; reanalysisOf: string | null },
  language: Language,
) => (request.reanalysisOf ? REANALYSIS_NAME[language] : REQUEST_TYPE_NAMES[language][request.type]);

export const PIX_KEY_TYPE_NAMES = localized<Record<PixKeyType, string>>(
  { cpf: 'CPF', cnpj: 'CNPJ', phone: 'Celular', email: 'E-mail', random: 'Aleatória' },
  { cpf: 'CPF', cnpj: 'CNPJ', phone: 'Phone', email: 'E-mail', random: 'Random' },
);

export const ACCOUNT_TYPE_NAMES = localized<Record<AccountType, string>>(
  { checking: 'Conta corrente', savings: 'Poupança' },
  { checking: 'Current account', savings: 'Savings account' },
);

type EstimateWords = {
  toBeAssessed: string;
  limitedBy: Record<Cause, string>;
  capLeft: (centavos: number) => string;
  warning: (warning: EstimateWarning) => string;
};

export const ESTIMATE_WORDS = localized<EstimateWords>(
  {
    toBeAssessed: 'A ser avaliado',
    limitedBy: {
      amount: 'Limitado ao valor pago ou orçado.',
      reference: 'Limitado ao valor de referência do plano.',
      cap: 'Limitado ao que resta do teto anual do plano.',
      prior: 'Limitado ao valor aprovado na prévia.',
      same_care: 'O mesmo tratamento conta uma só vez, e o que já foi concedido a ele é descontado.',
      receipt: 'Limitado ao que resta do recibo, usado também para outra pessoa.',
      unassessed: 'Sem valor de referência: o valor é definido na análise.',
      decision: 'Valor definido na análise.',
      waiting: 'Procedimento em carência nessa data.',
      yearly_limit: 'Passa do limite anual deste procedimento.',
      before_cover: 'Atendimento anterior ao início da cobertura.',
      after_cover: 'Atendimento posterior ao fim da cobertura.',
      prior_paid: 'Já pago pela prévia.',
    },
    capLeft: (centavos) => `Restam ${formatMoney(centavos)} do teto anual.`,
    warning: (warning) =>
      warning.kind === 'waiting'
        ? `${warning.procedure}: em carência, disponível a partir de ${formatDate(warning.availableFrom)}.`
        : `${warning.procedure}: passa do limite anual (${warning.timesUsed} de ${warning.yearlyLimit} já usados).`,
  },
  {
    toBeAssessed: 'To be assessed',
    limitedBy: {
      amount: 'Limited by the amount paid or quoted.',
      reference: "Limited by the plan's reference value.",
      cap: "Limited by what is left of the plan's yearly cap.",
      prior: 'Limited by the amount approved in the prior request.',
      same_care: 'The same care counts once, and what it was already given is taken off.',
      receipt: 'Limited by what is left of the receipt, which is also used for another person.',
      unassessed: 'No reference value: the amount is set in the review.',
      decision: 'Amount set in the review.',
      waiting: 'The procedure is in its waiting period on that date.',
      yearly_limit: "Over this procedure's yearly limit.",
      before_cover: 'The care was before the cover started.',
      after_cover: 'The care was after the cover ended.',
      prior_paid: 'Already paid through the prior request.',
    },
    capLeft: (centavos) => `${formatMoney(centavos)} of the yearly cap is left.`,
    warning: (warning) =>
      warning.kind === 'waiting'
        ? `${warning.procedure}: in its waiting period, available from ${formatDate(warning.availableFrom)}.`
        : `${warning.procedure}: over the yearly limit (${warning.timesUsed} of ${warning.yearlyLimit} used).`,
  },
);

/** What every denial must state, beside the ouvidoria's contact. */
export const REANALYSIS_NOTICE = localized(
  'Você tem direito a pedir a reanálise desta decisão à Ouvidoria, que responde em até 7 dias úteis. Informe o número do protocolo.',
  'You have the right to ask the ouvidoria (ombudsman) to re-analyse this decision. It answers within 7 business days. Quote the protocol number.',
);
