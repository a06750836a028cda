import { formatDate } from '../input/dates';
import { formatMoney } from '../input/money';
import type { PixKeyType } from '../input/payout';
import type { Tone } from '../look/palette';
import type { EstimateLimit, EstimateWarning } from '../rules/estimate';
import type { RequestStatus, RequestType } from '../rules/requestStatus';
import { localized } from './language';

// The words about requests that the app, the console and the PDF share.

export const REQUEST_STATUS_NAMES = localized<Record<RequestStatus, string>>(
  {
    draft: 'Rascunho',
    submitted: 'Enviado',
    in_review: 'Em análise',
    pending_docs: 'Faltam documentos',
    approved: 'Aprovado',
    denied: 'Negado',
    paid: 'Pago',
    cancelled: 'Cancelado',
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
  },
);

export const REQUEST_STATUS_TONES: Record<RequestStatus, Tone | 'neutral'> = {
  draft: 'neutral',
  submitted: 'accent',
  in_review: 'accent',
  pending_docs: 'warning',
  approved: 'brand',
  denied: 'alert',
  paid: 'success',
  cancelled: 'neutral',
};

export const REQUEST_TYPE_NAMES = localized<Record<RequestType, string>>(
  { prior: 'Prévia', refund: 'Reembolso' },
  { prior: 'Prior request', refund: 'Refund' },
);

export const PIX_KEY_TYPE_NAMES = localized<Record<PixKeyType, string>>(
  { cpf: 'CPF', cnpj: 'CNPJ', phone: 'Celular', email: 'E-mail', random: 'Aleatória' },
  { cpf: 'CPF', cnpj: 'CNPJ', phone: 'Phone', email: 'E-mail', random: 'Random' },
);

type EstimateWords = {
  toBeAssessed: string;
  limitedBy: Record<EstimateLimit, string>;
  capLeft: (centavos: number) => string;
  warning: (warning: EstimateWarning) => string;
};

export const ESTIMATE_WORDS = localized<EstimateWords>(
  {
    toBeAssessed: 'A ser avaliado',
    limitedBy: {
      amount: 'Limitado ao valor pago ou orçado.',
      reference: 'Limitado ao valor de referência do plano para estes procedimentos.',
      cap: 'Limitado ao que resta do teto anual do plano.',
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
      reference: "Limited by the plan's reference value for these procedures.",
      cap: "Limited by what is left of the plan's yearly cap.",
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
