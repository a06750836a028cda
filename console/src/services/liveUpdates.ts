import type { ChatMessage } from '@dental/domain/wire/chat';
import type { Page } from '@dental/domain/wire/common';
import type { InfiniteData, QueryKey } from '@tanstack/react-query';
import { KEYS } from '@/api/keys';
import { serverData } from './serverData';
import { connect, socket } from './socket';

const BURST_MS = 200;

/** Reads lists again once for a whole burst of changes, such as a paid batch. */
function refresher(...keys: QueryKey[]) {
  let timer: number | undefined;
  return () => {
    timer ??= window.setTimeout(() => {
      timer = undefined;
      keys.forEach((queryKey) => serverData.invalidateQueries({ queryKey }));
    }, BURST_MS);
  };
}

export const refreshRequests = refresher(KEYS.queues, KEYS.batches);
const refreshInbox = refresher(KEYS.inbox);

function changeThread(channelId: string, change: (items: ChatMessage[], isNewest: boolean) => ChatMessage[]) {
  const queryKey = KEYS.thread(channelId);
  // An answer already on its way may be older than this event.
  if (serverData.isFetching({ queryKey })) {
    void serverData.cancelQueries({ queryKey }).then(() => serverData.invalidateQueries({ queryKey }));
    return;
  }
  serverData.setQueryData<InfiniteData<Page<ChatMessage>>>(
    queryKey,
    (thread) =>
      thread && {
        ...thread,
        pages: thread.pages.map((page, index) => ({ ...page, items: change(page.items, index === 0) })),
      },
  );
}

export function addMessage(message: ChatMessage) {
  changeThread(message.channelId, (items, isNewest) =>
    isNewest && !items.some(({ id }) => id === message.id) ? [message, ...items] : items,
  );
  refreshInbox();
}

/** Keeps the lists and the open chat current, until the returned function is called. */
export function startLiveUpdates(token: string) {
  const disconnect = connect(token);
  socket.on('connect', () => {
    refreshRequests();
    refreshInbox();
    void serverData.invalidateQueries({ queryKey: KEYS.threads });
  });
  socket.on('changed', (subjects) => subjects.includes('requests') && refreshRequests());
  socket.on('message:new', addMessage);
  socket.on('read', ({ channelId, by }) => {
    if (by !== 'member') return;
    changeThread(channelId, (items) =>
      items.map((item) => (item.sender === 'agent' ? { ...item, read: true } : item)),
    );
  });
  return disconnect;
}
