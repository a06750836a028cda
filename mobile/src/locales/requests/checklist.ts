import { localized } from '@dental/domain/text/language';
import { inDeviceLanguage } from '../language';

export const CHECKLIST_WORDS = inDeviceLanguage(
  localized(
    {
      title: 'Tenha em mãos',
      refund: [
        'Recibo, recibo Receita Saúde ou nota fiscal, com CPF ou CNPJ e CRO do dentista, data e valores',
        'Comprovante de pagamento, se tiver',
        'Laudo ou radiografias, para canal, cirurgia ou prótese',
      ],
      prior: [
        'Orçamento com o CRO do dentista, os procedimentos e os valores',
        'Laudo ou radiografias, para canal, cirurgia ou prótese',
      ],
    },
    {
      title: 'Have these at hand',
      refund: [
        "A receipt, Receita Saúde receipt or nota fiscal, with the dentist's CPF or CNPJ and CRO, the date and the amounts",
        'Proof of payment, if you have it',
        'A report or X-rays, for a root canal, surgery or a prosthesis',
      ],
      prior: [
        "A quote with the dentist's CRO, the procedures and the amounts",
        'A report or X-rays, for a root canal, surgery or a prosthesis',
      ],
    },
  ),
);
