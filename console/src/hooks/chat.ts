import { channelOf, showsNewest, TYPING_LASTS_MS } from '@dental/domain/rules/chat';
import type { ChatMessage } from '@dental/domain/wire/chat';
import type { ChatSignal } from '@dental/domain/wire/socket';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { readInbox, readMessages } from '@/api/chat';
import { KEYS } from '@/api/keys';
import { dropOutgoing } from '@/services/replies';
import { socket, useConnection } from '@/services/socket';
import { useOutgoing } from '@/stores/replies';
import { usePages } from './usePages';

export const useInbox = () => usePages(KEYS.inbox, readInbox);

function onVisibilityChange(notify: () => void) {
  document.addEventListener('visibilitychange', notify);
  return () => document.removeEventListener('visibilitychange', notify);
}

/** Whether the member is typing. Their next message ends it. */
function useIsTyping(channelId: string) {
  const [isTyping, setIsTyping] = useState(false);
  useEffect(() => {
    let timer: number | undefined;
    const onTyping = (signal: ChatSignal) => {
      if (signal.channelId !== channelId || signal.by !== 'member') return;
      setIsTyping(true);
      clearTimeout(timer);
      timer = window.setTimeout(() => setIsTyping(false), TYPING_LASTS_MS);
    };
    const onMessage = (message: { channelId: string }) =>
      message.channelId === channelId && setIsTyping(false);
    socket.on('typing', onTyping).on('message:new', onMessage);
    return () => {
      clearTimeout(timer);
      socket.off('typing', onTyping).off('message:new', onMessage);
    };
  }, [channelId]);
  return isTyping;
}

/** A member's messages count as read only while the newest is in sight, in a tab that is in view. */
function useReading(memberId: string, messages: ChatMessage[]) {
  const isConnected = useConnection() === 'open';
  const isInView = useSyncExternalStore(onVisibilityChange, () => !document.hidden);
  const [isAtNewest, setIsAtNewest] = useState(true);
  const unreadId = messages.find(({ sender, read }) => sender === 'member' && !read)?.id;
  const [seenId, setSeenId] = useState(unreadId);
  if (isAtNewest && seenId !== unreadId) setSeenId(unreadId);

  useEffect(() => {
    if (unreadId && isConnected && isInView && isAtNewest) socket.emit('read', { memberId });
  }, [unreadId, isConnected, isInView, isAtNewest, memberId]);

  return {
    hasUnseen: unreadId !== undefined && unreadId !== seenId,
    noteScroll: (scrolledBack: number) => setIsAtNewest(showsNewest(scrolledBack)),
  };
}

/** A member's messages, newest first, and the agent's that are not among them yet. */
export function useThread(memberId: string) {
  const channelId = channelOf(memberId);
  const pages = usePages(KEYS.thread(channelId), (cursor) => readMessages(memberId, cursor), { gcTime: 0 });

  // The thread also confirms a message whose answer was lost.
  const outgoing = useOutgoing(memberId);
  const isStored = ({ id }: { id: string }) => pages.items.some((message) => message.id === id);
  const confirmed = outgoing.find(isStored);
  useEffect(() => {
    if (confirmed) dropOutgoing(memberId, confirmed);
  }, [confirmed, memberId]);

  return {
    pages,
    addressee: pages.query.data?.pages[0],
    outgoing: outgoing.filter((message) => !isStored(message)),
    isTyping: useIsTyping(channelId),
    ...useReading(memberId, pages.items),
  };
}
