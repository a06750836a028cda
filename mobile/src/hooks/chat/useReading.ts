import { showsNewest } from '@dental/domain/rules/chat';
import type { ChatMessage } from '@dental/domain/wire/chat';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { socket } from '@/services/socket';

/** Tells the agent of what the member has read: the thread, while its newest message is in sight. */
export function useReading(messages: ChatMessage[], loadedAt: number) {
  const isFocused = useIsFocused();
  const [isAtNewest, setIsAtNewest] = useState(true);
  const isInSight = isFocused && isAtNewest;

  const unreadId = messages.find(({ sender, read }) => sender === 'agent' && !read)?.id;
  const [seenId, setSeenId] = useState(unreadId);
  if (isInSight && seenId !== unreadId) setSeenId(unreadId);

  // Coming back to the foreground reloads the history, which runs this again.
  useEffect(() => {
    if (unreadId && isInSight && socket.connected && AppState.currentState !== 'background')
      socket.emit('read');
  }, [unreadId, isInSight, loadedAt]);

  return {
    hasUnseen: unreadId !== undefined && unreadId !== seenId,
    noteScroll: (scrolledBack: number) => setIsAtNewest(showsNewest(scrolledBack)),
  };
}
