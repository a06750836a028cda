import { localized } from '@dental/domain/text/language';

export const TAX_STATEMENT_WORDS = localized(
  {
    title: (year: number) => `Informe de reembolsos de ${year}`,
    subtitle: 'Para a declaração do imposto de renda',
    beneficiary: 'Beneficiário',
    dentist: 'Dentista ou clínica',
    taxId: 'CPF ou CNPJ',
    noTaxId: 'Não informado: veja no recibo',
    paid: 'Valor pago',
    refunded: 'Reembolsado',
    refundedForEarlier: 'Reembolso de ano anterior',
    notes: 'Observações',
    none: 'Nenhum reembolso pago neste ano.',
    scope:
      'Constam só os pedidos que tiveram reembolso pago. O valor pago é o informado no pedido, no ano do atendimento. O reembolso conta no ano em que foi pago.',
  },
  {
    title: (year) => `Statement of refunds for ${year}`,
    subtitle: 'For the income tax return',
    beneficiary: 'Beneficiary',
    dentist: 'Dentist or clinic',
    taxId: 'CPF or CNPJ',
    noTaxId: 'Not given: see the receipt',
    paid: 'Amount paid',
    refunded: 'Refunded',
    refundedForEarlier: 'Refund for an earlier year',
    notes: 'Notes',
    none: 'No refund was paid in this year.',
    scope:
      'Only requests whose refund was paid are listed. The amount paid is the one in the request, in the year of the care. A refund counts in the year that it was paid.',
  },
);
