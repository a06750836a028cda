import { localized } from '@dental/domain/text/language';
import { inDeviceLanguage } from './language';

export const CHAT_WORDS = inDeviceLanguage(
  localized(
    {
      title: 'Chat',
      empty: 'Como podemos ajudar?',
      emptyHint: 'Escreva sua dúvida abaixo. Só você e o atendimento veem esta conversa.',
      agent: 'Atendimento',
      today: 'Hoje',
      sent: 'Enviada',
      read: 'Lida',
      typing: 'O atendimento está digitando…',
      message: 'Mensagem',
      send: 'Enviar',
      sending: 'Enviando…',
      attach: 'Anexar arquivo',
      attachment: 'Anexo',
      disconnected: 'Sem conexão',
      unconfirmed: 'O envio não foi confirmado. Envie de novo: a mensagem não sai em dobro.',
    },
    {
      title: 'Chat',
      empty: 'How can we help?',
      emptyHint: 'Write your question below. Only you and support see this chat.',
      agent: 'Support',
      today: 'Today',
      sent: 'Sent',
      read: 'Read',
      typing: 'Support is typing…',
      message: 'Message',
      send: 'Send',
      sending: 'Sending…',
      attach: 'Attach a file',
      attachment: 'Attachment',
      disconnected: 'No connection',
      unconfirmed: 'Sending was not confirmed. Send it again: it will not arrive twice.',
    },
  ),
);
