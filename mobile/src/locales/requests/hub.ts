import { localized } from '@dental/domain/text/language';
import { inDeviceLanguage } from '../language';

export const HUB_WORDS = inDeviceLanguage(
  localized(
    {
      eyebrow: 'Fora da rede',
      title: 'Reembolso',
      hint: 'Faça o pedido e acompanhe cada passo.',
      create: 'Novo',
      kinds: 'Tipo de pedido',
      tabs: { refund: 'Reembolsos', prior: 'Prévias' },
      empty: {
        refund: {
          title: 'Nenhum reembolso ainda',
          hint: 'Pagou um dentista de fora da rede? Toque em Novo, com o recibo em mãos.',
        },
        prior: {
          title: 'Nenhuma prévia ainda',
          hint: 'Quer saber quanto volta antes de se tratar? Toque em Novo, com o orçamento em mãos.',
        },
      },
      barred: {
        not_covered: {
          title: 'Seu plano não inclui reembolso',
          hint: 'Teve uma urgência, ou não achou dentista na rede? Fale com o atendimento: você pode ter direito mesmo assim.',
        },
        contract_inactive: {
          title: 'Novos pedidos estão bloqueados',
          hint: 'Seu contrato não está ativo. Você ainda pode acompanhar e responder aos pedidos já feitos.',
        },
      },
      outOf: (asked: string) => `de ${asked}`,
      inReanalysis: 'Em reanálise',
      support: 'Falar com o atendimento',
      needsYou: 'Precisa de você',
      missingDocuments: (count: number) => (count === 1 ? 'Falta 1 documento' : `Faltam ${count} documentos`),
      couldNotSend: 'Não foi possível enviar',
    },
    {
      eyebrow: 'Outside the network',
      title: 'Reimbursement',
      hint: 'File a request and follow every step.',
      create: 'New',
      kinds: 'Type of request',
      tabs: { refund: 'Refunds', prior: 'Prior requests' },
      empty: {
        refund: {
          title: 'No refunds yet',
          hint: 'Paid a dentist outside the network? Tap New, with the receipt at hand.',
        },
        prior: {
          title: 'No prior requests yet',
          hint: 'Want to know what comes back before the treatment? Tap New, with the quote at hand.',
        },
      },
      barred: {
        not_covered: {
          title: 'Your plan does not include reimbursement',
          hint: 'Had urgent care, or found no dentist in the network? Contact support: you may be owed a refund all the same.',
        },
        contract_inactive: {
          title: 'New requests are blocked',
          hint: 'Your contract is not active. You can still follow and answer the requests that you have made.',
        },
      },
      outOf: (asked) => `of ${asked}`,
      inReanalysis: 'Under reanalysis',
      support: 'Contact support',
      needsYou: 'Needs you',
      missingDocuments: (count) => (count === 1 ? '1 document is missing' : `${count} documents are missing`),
      couldNotSend: 'Could not be sent',
    },
  ),
);
