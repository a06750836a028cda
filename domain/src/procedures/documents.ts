import { localized } from '../text/language';

export const DOCUMENT_NAMES = localized(
  {
    receipt: 'Recibo ou nota fiscal, com CPF ou CNPJ e CRO do dentista, data e valor',
    quote: 'Orçamento com o CRO do dentista, os procedimentos e os valores',
    xray: 'A radiografia ou o laudo dela',
    xrayBefore: 'Radiografia de antes do tratamento',
    xraysBeforeAndAfter: 'Radiografias de antes e de depois do tratamento',
    report: 'Laudo do dentista',
    orthodonticPlan: 'Plano do tratamento ortodôntico, no primeiro pedido',
  },
  {
    receipt: "A receipt or nota fiscal, with the dentist's CPF or CNPJ and CRO, the date and the amount",
    quote: "A quote with the dentist's CRO, the procedures and the amounts",
    xray: 'The X-ray or its report',
    xrayBefore: 'An X-ray from before the treatment',
    xraysBeforeAndAfter: 'X-rays from before and after the treatment',
    report: "The dentist's report",
    orthodonticPlan: 'The orthodontic treatment plan, with the first request',
  },
);

export type DocumentKind = keyof typeof DOCUMENT_NAMES.pt;
export type ClinicalDocument = Exclude<DocumentKind, 'receipt' | 'quote'>;
