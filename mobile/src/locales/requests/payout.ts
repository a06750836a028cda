import { localized } from '@dental/domain/text/language';
import { inDeviceLanguage } from '../language';

export const PAYOUT_WORDS = inDeviceLanguage(
  localized(
    {
      last: 'Usar os dados do último pedido',
      method: 'Forma de recebimento',
      methods: { pix: 'Pix', bank: 'Conta bancária' },
      pixKeyType: 'Tipo de chave',
      pixKey: 'Chave Pix',
      bank: 'Banco',
      bankHint: 'Digite o nome ou o código.',
      unlistedBank: 'Banco fora da nossa lista. Confira o código.',
      noBank: 'Não achou? Digite o código de 3 dígitos.',
      branch: 'Agência',
      account: 'Conta com dígito',
      accountHint: 'Como 012345-6. O dígito pode ser X.',
      chooseKeyType: 'Escolha o tipo da chave.',
      describeAccount: (branch: string, account: string) => `Agência ${branch}\nConta ${account}`,
    },
    {
      last: 'Use the details of the last request',
      method: 'Payout method',
      methods: { pix: 'Pix', bank: 'Bank account' },
      pixKeyType: 'Type of key',
      pixKey: 'Pix key',
      bank: 'Bank',
      bankHint: 'Type its name or code.',
      unlistedBank: 'This bank is not on our list. Check the code.',
      noBank: 'Not found? Type its 3-digit code.',
      branch: 'Branch',
      account: 'Account with check digit',
      accountHint: 'Like 012345-6. The check digit may be X.',
      chooseKeyType: 'Choose the type of key.',
      describeAccount: (branch, account) => `Branch ${branch}\nAccount ${account}`,
    },
  ),
);
