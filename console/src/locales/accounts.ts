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
      renew: 'Renovar acesso',
      renewQuestion: (name: string) => `Renovar o acesso de ${name}?`,
      renewConsequence:
        'A senha e o autenticador atuais param de valer, e as sessões abertas terminam. Você verá os novos dados uma única vez.',
      renewed: (name: string) => `Novo acesso de ${name}`,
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
      renew: 'Renew access',
      renewQuestion: (name) => `Renew the access of ${name}?`,
      renewConsequence:
        'The present password and authenticator stop working, and open sessions end. You will see the new ones once.',
      renewed: (name) => `New access for ${name}`,
      created: (name) => `Account created for ${name}`,
      shownOnce: 'These are shown only now. Hand them over before you close this.',
      scan: 'Scan with an authenticator app',
      secret: 'Authenticator key',
      handedOver: 'I have handed them over',
    },
  ),
);
