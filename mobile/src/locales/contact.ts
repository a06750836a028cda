import { localized } from '@dental/domain/text/language';
import { inDeviceLanguage } from './language';

export const CONTACT_WORDS = inDeviceLanguage(
  localized(
    {
      eyebrow: 'Atendimento',
      title: 'Contato',
      hint: 'Fale com a gente por chat ou telefone.',
      chat: 'Chat',
      chatHint: 'Escreva quando quiser. A resposta aparece na conversa e nas suas notificações.',
      startChat: 'Iniciar chat',
      phone: 'Telefone',
      phoneHint: 'Tenha à mão o CPF ou o número da carteirinha.',
      call: (phone: string) => `Ligar para ${phone}`,
      noDialler: 'Este aparelho não faz ligações. Ligue de outro telefone.',
    },
    {
      eyebrow: 'Support',
      title: 'Contact',
      hint: 'Talk to us by chat or by phone.',
      chat: 'Chat',
      chatHint: 'Write at any time. The reply appears in the chat and in your notifications.',
      startChat: 'Start chat',
      phone: 'Phone',
      phoneHint: 'Have your CPF or card number at hand.',
      call: (phone) => `Call ${phone}`,
      noDialler: 'This device cannot make calls. Call from another phone.',
    },
  ),
);
