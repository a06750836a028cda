import { formatMoney, formatReais } from '@dental/domain/input/money';
import type { FilingBar } from '@dental/domain/rules/filing';
import type { RequestStatus } from '@dental/domain/rules/requestStatus';
import { localized } from '@dental/domain/text/language';
import { REQUEST_STATUS_NAMES } from '@dental/domain/text/requests';
import { invalid, refusal, type Refusal } from '../../platform/refusal';

export const FILING_BARS: Record<FilingBar, () => Refusal> = {
  not_covered: refusal(
    403,
    'not_covered',
    'Seu plano não inclui reembolso',
    'Your plan does not include reimbursement',
  ),
  contract_inactive: refusal(
    403,
    'contract_inactive',
    'Seu contrato está suspenso ou cancelado e não aceita novos pedidos. Fale com o atendimento.',
    'Your contract is suspended or cancelled, and takes no new requests. Contact support.',
  ),
};

export const idReused = refusal(
  409,
  'id_reused',
  'Este id já foi usado para outro conteúdo.',
  'This id was already used for other content.',
);

export const priorAlreadyLinked = refusal(
  409,
  'prior_linked',
  'Já existe um pedido de reembolso ligado a esta prévia.',
  'A refund is already linked to this prior request.',
);

export const staleVersion = refusal(
  409,
  'stale_version',
  'O pedido mudou desde que você o abriu. Confira-o de novo.',
  'The request has changed since you opened it. Check it again.',
);

export function illegalMove(from: RequestStatus, to: RequestStatus) {
  const { pt, en } = REQUEST_STATUS_NAMES;
  return refusal(
    409,
    'illegal_move',
    `O pedido está como "${pt[from]}", e você não pode passá-lo para "${pt[to]}".`,
    `The request is "${en[from]}", and you cannot move it to "${en[to]}".`,
  )();
}

const LIMIT_WORDS = {
  cap: localized('do teto anual do beneficiário', "the beneficiary's yearly cap"),
  receipt: localized(
    'do recibo, usado também para outra pessoa',
    'the receipt, also used for another person',
  ),
  difference: localized('do que foi pedido, somadas as reanálises', 'what was asked, with its reanalyses'),
};

export function overLimit(limit: keyof typeof LIMIT_WORDS, leftCentavos: number) {
  const [{ pt, en }, left] = [LIMIT_WORDS[limit], formatMoney(leftCentavos)];
  const words = localized(
    `O valor passa ${pt}: restam ${left}.`,
    `The amount is over ${en}: ${left} is left.`,
  );
  return invalid({ approvedBRL: words }, `over_${limit}`);
}

export function forAdministrators(matter: 'reanalysis' | 'over_limit', limitBRL: number) {
  const limit = formatReais(limitBRL);
  const { pt, en } =
    matter === 'reanalysis'
      ? localized('Só um administrador decide uma reanálise.', 'Only an administrator decides a reanalysis.')
      : localized(
          `Acima de ${limit}, só um administrador aprova.`,
          `Above ${limit}, only an administrator approves.`,
        );
  return refusal(403, 'for_administrators', pt, en)();
}

export const filerOnly = refusal(
  403,
  'filer_only',
  'Só quem fez o pedido pode fazer isto.',
  'Only the person who filed the request can do this.',
);

export const alreadyDecided = refusal(
  409,
  'already_decided',
  'Este pedido não aguarda mais uma decisão.',
  'This request no longer waits for a decision.',
);

export const payoutClosed = refusal(
  409,
  'payout_closed',
  'Os dados não podem mais mudar: o pagamento já foi para o banco, ou o pedido está encerrado. Se estiverem errados, fale com o atendimento.',
  'The details can no longer change: the payment has gone to the bank, or the request is closed. If they are wrong, contact support.',
);

export const payoutNeeded = refusal(
  409,
  'payout_needed',
  'O banco devolveu este pagamento. Ele aguarda novos dados de quem fez o pedido. Se o dinheiro chegou, um administrador o marca como pago, com justificativa.',
  'The bank returned this payment. It waits for new details from its filer. If the money did arrive, an administrator marks it paid, with a justification.',
);

export const nothingToPay = refusal(
  409,
  'nothing_to_pay',
  'O valor deste pedido foi corrigido para zero.',
  'The amount of this request was corrected to nothing.',
);

export const noPaymentToReturn = refusal(
  409,
  'no_payment',
  'Este pedido não está em um lote nem foi pago.',
  'This request is neither in a batch nor paid.',
);

export const paymentSettled = refusal(
  409,
  'payment_settled',
  'Este pagamento já foi marcado como pago ou devolvido.',
  'This payment is already marked as paid or returned.',
);

export const notCorrectable = refusal(
  409,
  'not_correctable',
  'Só se corrige um pedido aprovado que não está em um lote nem foi pago.',
  'Only an approved request that is neither in a batch nor paid can be corrected.',
);

export const reanalysisUnderWay = refusal(
  409,
  'reanalysis_live',
  'Já há uma reanálise deste pedido em andamento. Aguarde a resposta.',
  'A reanalysis of this request is already under way. Wait for its answer.',
);

export const nothingToContest = refusal(
  409,
  'nothing_to_contest',
  'Só cabe reanálise de um pedido negado ou aprovado em parte.',
  'Only a request that was denied or partly approved can be reanalysed.',
);

export const paidWithBatch = (number: number) =>
  refusal(
    409,
    'in_batch',
    `Este reembolso está no lote ${number} e é pago com ele.`,
    `This refund is in batch ${number}, and is paid with it.`,
  )();

export const nothingToBatch = refusal(
  409,
  'nothing_to_batch',
  'Nenhum reembolso aprovado aguarda um lote.',
  'No approved refund is waiting for a batch.',
);
