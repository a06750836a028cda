import { localized } from '@dental/domain/text/language';
import { inBrowserLanguage } from './language';

export const CONTACT_WORDS = inBrowserLanguage(
  localized(
    {
      fields: {
        cep: 'CEP',
        street: 'Rua ou avenida',
        number: 'Número',
        complement: 'Complemento',
        district: 'Bairro',
        city: 'Cidade',
        uf: 'Estado (UF)',
        email: 'E-mail',
        mobile: 'Celular',
        codeEmail: 'E-mail dos códigos',
      },
      correct: 'Corrigir contato',
      emailHint: 'Trocá-lo suspende os códigos por e-mail, até haver um e-mail dos códigos de novo.',
      changeCodeEmail: 'Mudar e-mail dos códigos',
      codeEmailWarning:
        'Quem lê este e-mail pode trocar a senha da conta. Confirme a identidade de quem pediu.',
      codeEmailHint: 'Deixe em branco para não enviar códigos por e-mail.',
      none: 'Nenhum',
      save: 'Salvar',
    },
    {
      fields: {
        cep: 'CEP',
        street: 'Street',
        number: 'Number',
        complement: 'Complement',
        district: 'District',
        city: 'City',
        uf: 'State',
        email: 'E-mail',
        mobile: 'Mobile',
        codeEmail: 'E-mail for codes',
      },
      correct: 'Correct contact data',
      emailHint: 'Changing it stops mailed codes, until there is an e-mail for codes again.',
      changeCodeEmail: 'Change e-mail for codes',
      codeEmailWarning:
        "Whoever reads this mailbox can change the account's password. Confirm who is asking.",
      codeEmailHint: 'Leave it blank to mail no codes.',
      none: 'None',
      save: 'Save',
    },
  ),
);
