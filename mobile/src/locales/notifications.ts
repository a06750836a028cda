import { localized } from '@dental/domain/text/language';
import { inDeviceLanguage } from './language';

export const NOTIFICATION_WORDS = inDeviceLanguage(
  localized(
    {
      eyebrow: 'Novidades',
      title: 'Notificações',
      hint: 'O que mudou nos seus pedidos, tratamentos e conversas.',
      emptyTitle: 'Nenhuma notificação',
      emptyHint: 'Quando um pedido ou tratamento mudar de situação, avisamos aqui.',
      unread: 'Não lida',
      needsYou: 'Precisa de você',
      markAllRead: 'Marcar todas como lidas',
      dismiss: 'Dispensar aviso',
      channel: 'Pedidos, tratamentos e conversas',
    },
    {
      eyebrow: 'Updates',
      title: 'Notifications',
      hint: 'What changed in your requests, treatments and chats.',
      emptyTitle: 'No notifications',
      emptyHint: 'When a request or a treatment changes status, you will see it here.',
      unread: 'Unread',
      needsYou: 'Needs you',
      markAllRead: 'Mark all read',
      dismiss: 'Dismiss notification',
      channel: 'Requests, treatments and chats',
    },
  ),
);
