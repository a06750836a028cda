import { localized } from '@dental/domain/text/language';
import { inBrowserLanguage } from './language';

// Wording that an agent adds with one click: a short name for the button, and the text that the member reads.

export const COMMON_DOCUMENTS = inBrowserLanguage(
  localized(
    [
      { name: 'Recibo', text: 'Recibo ou nota fiscal legível, com CPF ou CNPJ, CRO, data e valores' },
      { name: 'Comprovante', text: 'Comprovante de pagamento' },
      { name: 'Laudo', text: 'Laudo do dentista' },
      { name: 'Radiografias', text: 'Radiografias de antes e depois' },
      { name: 'Orçamento', text: 'Orçamento com os procedimentos e os dentes' },
    ],
    [
      { name: 'Receipt', text: 'A legible receipt or nota fiscal, with CPF or CNPJ, CRO, date and values' },
      { name: 'Proof of payment', text: 'Proof of payment' },
      { name: 'Report', text: "The dentist's report" },
      { name: 'X-rays', text: 'X-rays from before and after' },
      { name: 'Quote', text: 'A quote with the procedures and teeth' },
    ],
  ),
);

export const BANK_REASONS = inBrowserLanguage(
  localized(
    ['Chave Pix não encontrada', 'Conta encerrada', 'Agência ou conta inválida', 'Conta de outra pessoa'],
    ['Pix key not found', 'Account closed', 'Invalid branch or account', "Someone else's account"],
  ),
);
