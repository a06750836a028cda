import { localized } from '@dental/domain/text/language';

export const SPREADSHEET_WORDS = localized(
  {
    batch: 'Lote',
    protocol: 'Protocolo',
    beneficiary: 'Beneficiário',
    payee: 'Favorecido',
    pixKeyType: 'Tipo de chave Pix',
    pixKey: 'Chave Pix',
    bank: 'Banco',
    branch: 'Agência',
    account: 'Conta',
    amount: 'Valor (R$)',
  },
  {
    batch: 'Batch',
    protocol: 'Protocol',
    beneficiary: 'Beneficiary',
    payee: 'Payee',
    pixKeyType: 'Pix key type',
    pixKey: 'Pix key',
    bank: 'Bank',
    branch: 'Branch',
    account: 'Account',
    amount: 'Amount (R$)',
  },
);
