import { localized } from '@dental/domain/text/language';
import { inBrowserLanguage } from './language';

export const ACCOUNT_WORDS = inBrowserLanguage(
  localized(
    {
      subtitle: 'Quem pode entrar neste console.',
      add: 'Adicionar pessoa',
      create: 'Criar conta',
      role: 'Função',
      active: 'Ativa',
      disabled: 'Desativada',
      you: 'você',
      enable: 'Reativar',
      disable: 'Desativar',
      disableQuestion: (name: string) => `Desativar a conta de ${name}?`,
      disableConsequence: 'As sessões abertas terminam na hora. O que a pessoa fez continua no histórico.',
      created: (name: string) => `Conta de ${name} criada`,
      shownOnce: 'Estes dados aparecem só agora. Entregue-os à pessoa antes de fechar.',
      scan: 'Leia com um aplicativo autenticador',
      secret: 'Chave do autenticador',
      handedOver: 'Já entreguei os dados',
    },
    {
      subtitle: 'Who can sign in to this console.',
      add: 'Add a person',
      create: 'Create account',
      role: 'Role',
      active: 'Active',
      disabled: 'Disabled',
      you: 'you',
      enable: 'Enable',
      disable: 'Disable',
      disableQuestion: (name) => `Disable the account of ${name}?`,
      disableConsequence: 'Open sessions end at once. What this person did stays in the history.',
      created: (name) => `Account created for ${name}`,
      shownOnce: 'These are shown only now. Hand them over before you close this.',
      scan: 'Scan with an authenticator app',
      secret: 'Authenticator key',
      handedOver: 'I have handed them over',
    },
  ),
);
