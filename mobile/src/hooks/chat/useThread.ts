import type { ChatMessage } from '@dental/domain/wire/chat';
import type { ChatSignal } from '@dental/domain/wire/socket';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';
import { getMessages } from '@/api/chat';
import { KEYS } from '@/api/keys';
import { deliver, sendTyped } from '@/services/chat';
import { socket } from '@/services/socket';
import { dropOutgoing, useUnsentChat, type Outgoing } from '@/stores/chat';
import { mergeThread } from '@/utils/thread';

/** The open chat, newest first. Like every query, its history is read again whenever the socket connects. */
export function useThread() {
  const history = useInfiniteQuery({
    queryKey: KEYS.chat,
    queryFn: ({ pageParam }) => getMessages(pageParam || undefined),
    initialPageParam: '',
    getNextPageParam: ({ nextCursor }) => nextCursor,
    // Nothing follows the chat once its screen closes, so a kept copy would miss messages.
    gcTime: 0,
  });
  const { refetch } = history;

  // Apart from the query, where a reload already under way would overwrite them.
  const [arrivals, setArrivals] = useState<ChatMessage[]>([]);
  const add = useCallback(
    (message: ChatMessage) =>
      setArrivals((known) => (known.some(({ id }) => id === message.id) ? known : [message, ...known])),
    [],
  );

  useEffect(() => {
    const onRead = ({ by }: ChatSignal) => by === 'agent' && refetch();
    socket.on('message:new', add).on('read', onRead);
    return () => void socket.off('message:new', add).off('read', onRead);
  }, [add, refetch]);

  const loaded = history.data?.pages.flatMap(({ items }) => items) ?? [];
  const messages = mergeThread(loaded, arrivals, history.hasNextPage);

  // The thread also confirms a message whose answer was lost.
  const outgoing = useUnsentChat((unsent) => unsent.outgoing);
  const isStored = ({ id }: Outgoing) => messages.some((message) => message.id === id);
  const confirmedId = outgoing.find(isStored)?.id;
  useEffect(() => {
    if (confirmedId) dropOutgoing(confirmedId);
  }, [confirmedId]);

  const show = (stored?: ChatMessage) => stored && add(stored);
  return {
    history,
    messages,
    outgoing: outgoing.filter((message) => !isStored(message)),
    send: () => void sendTyped().then(show),
    resend: (message: Outgoing) => void deliver(message).then(show),
  };
}
