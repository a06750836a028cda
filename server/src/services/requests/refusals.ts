import { formatMoney } from '@dental/domain/input/money';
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
  'A solicitação mudou desde que você a abriu. Confira-a de novo.',
  'The request has changed since you opened it. Check it again.',
);

export function illegalMove(from: RequestStatus, to: RequestStatus) {
  const { pt, en } = REQUEST_STATUS_NAMES;
  return refusal(
    409,
    'illegal_move',
    `A solicitação está como "${pt[from]}", e você não pode passá-la para "${pt[to]}".`,
    `The request is "${en[from]}", and you cannot move it to "${en[to]}".`,
  )();
}

export const overCap = (leftCentavos: number) =>
  invalid(
    {
      approvedBRL: localized(
        `O valor passa do teto anual do beneficiário: restam ${formatMoney(leftCentavos)}.`,
        `The amount is over the beneficiary's yearly cap: ${formatMoney(leftCentavos)} is left.`,
      ),
    },
    'over_cap',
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
