import { channelOf, TYPING_LASTS_MS } from '@dental/domain/rules/chat';
import type { ChatSignal } from '@dental/domain/wire/socket';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { readInbox, readMessages } from '@/api/chat';
import { KEYS } from '@/api/keys';
import { socket, useConnection } from '@/services/socket';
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

/** A member's messages, newest first. They count as read only while this tab is in view. */
export function useThread(memberId: string) {
  const channelId = channelOf(memberId);
  const pages = usePages(KEYS.thread(channelId), (cursor) => readMessages(memberId, cursor), { gcTime: 0 });
  const isConnected = useConnection() === 'open';
  const isInView = useSyncExternalStore(onVisibilityChange, () => !document.hidden);
  const unreadId = pages.items.find(({ sender, read }) => sender === 'member' && !read)?.id;

  useEffect(() => {
    if (unreadId && isConnected && isInView) socket.emit('read', { memberId });
  }, [unreadId, isConnected, isInView, memberId]);

  return { pages, isTyping: useIsTyping(channelId) };
}
