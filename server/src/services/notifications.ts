import { localized, type Language } from '@dental/domain/text/language';
import { eventName } from '@dental/domain/text/requests';
import { TREATMENT_STATUS_NAMES } from '@dental/domain/text/treatments';
import type { Notification, NotificationPage } from '@dental/domain/wire/notifications';
import type { Context } from './context';
import { countUnread, listNotifications, markRead, type NotificationRow } from '../db/notifications';
import { toPage } from '../db/paging';
import type { Happening } from '../db/schema/notifications';
import { found } from '../platform/refusal';

// These reach a lock screen, so they name no person, procedure, dentist or amount.
const WORDS = localized(
  {
    request: 'Seu pedido',
    protocol: 'Protocolo',
    treatment: 'Atualização no seu histórico',
    newStatus: 'Novo status',
    chat: 'Nova mensagem',
    reply: 'O atendimento respondeu no chat.',
  },
  {
    request: 'Your request',
    protocol: 'Protocol',
    treatment: 'An update to your history',
    newStatus: 'New status',
    chat: 'New message',
    reply: 'Support has replied in the chat.',
  },
);

function wordsFor(happening: Happening, language: Language) {
  const words = WORDS[language];
  switch (happening.kind) {
    case 'request':
      return {
        title: `${words.request}: ${eventName({ ...happening, kind: happening.event }, language).toLowerCase()}`,
        body: `${words.protocol} ${happening.protocol}`,
      };
    case 'treatment':
      return {
        title: words.treatment,
        body: `${words.newStatus}: ${TREATMENT_STATUS_NAMES[language][happening.status]}`,
      };
    case 'chat':
      return { title: words.chat, body: words.reply };
  }
}

const toNotification = ({ happening, ...row }: NotificationRow, language: Language): Notification => ({
  ...row,
  id: String(row.id),
  kind: happening.kind,
  ...wordsFor(happening, language),
});

export async function notificationPage(
  { db }: Context,
  viewer: string,
  cursor: string | undefined,
  language: Language,
): Promise<NotificationPage> {
  const [rows, unreadCount] = await Promise.all([
    listNotifications(db, viewer, cursor),
    countUnread(db, viewer),
  ]);
  return {
    ...toPage(
      rows,
      (row) => row.id,
      (row) => toNotification(row, language),
    ),
    unreadCount,
  };
}

export const readNotification = async ({ db }: Context, viewer: string, id: number, language: Language) =>
  toNotification(found(await markRead(db, viewer, id)), language);
