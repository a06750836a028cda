import { toReais } from '@dental/domain/input/money';
import { displayName } from '@dental/domain/rules/card';
import { needsMember } from '@dental/domain/rules/requestActions';
import { localized, type Language } from '@dental/domain/text/language';
import { eventName } from '@dental/domain/text/requests';
import { TREATMENT_STATUS_NAMES } from '@dental/domain/text/treatments';
import type {
  LatestNotification,
  LatestNotificationPage,
  Notification,
  NotificationPage,
} from '@dental/domain/wire/notifications';
import { reaisOrNull } from '../db/members';
import type { Context } from './context';
import {
  countUnread,
  findNotification,
  listLatestNotifications,
  listNotifications,
  markRead,
  type LatestRow,
  type NotificationRow,
} from '../db/notifications';
import { readCursor, serialKey, toPage } from '../db/paging';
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

function toLatest(row: LatestRow, viewer: string, language: Language): LatestNotification {
  const { request, treatmentStatus, person, providerName, ...notification } = row;
  return {
    ...toNotification(notification, language),
    needsYou: request !== null && needsMember(request, viewer),
    person: person ? displayName(person) : undefined,
    providerName: providerName ?? undefined,
    treatmentStatus: treatmentStatus ?? undefined,
    request: request
      ? {
          ...request,
          amountBRL: toReais(request.amountCentavos),
          approvedBRL: reaisOrNull(request.approvedCentavos),
        }
      : undefined,
  };
}

/** Higher stands first. No id comes near the bonus. */
const rankOf = ({ id, needsYou }: LatestNotification) => Number(id) + (needsYou ? 2 ** 50 : 0);

export async function latestNotificationPage(
  { db }: Context,
  viewer: string,
  cursor: string | undefined,
  language: Language,
): Promise<LatestNotificationPage> {
  const below = readCursor(cursor, serialKey) ?? Infinity;
  const all = (await listLatestNotifications(db, viewer)).map((row) => toLatest(row, viewer, language));
  const rest = all.filter((item) => rankOf(item) < below).sort((a, b) => rankOf(b) - rankOf(a));
  return { ...toPage(rest, rankOf, (item) => item), unreadCount: all.filter(({ read }) => !read).length };
}

export async function readNotification({ db }: Context, viewer: string, id: number, language: Language) {
  const row = found(await findNotification(db, viewer, id));
  await markRead(db, viewer, { refId: row.refId, upTo: id });
  return toNotification({ ...row, read: true }, language);
}

export async function readAllNotifications({ db }: Context, viewer: string, upTo: number) {
  await markRead(db, viewer, { upTo });
}
