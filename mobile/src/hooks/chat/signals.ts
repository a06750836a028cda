import { TYPING_LASTS_MS } from '@dental/domain/rules/chat';
import type { ChatMessage } from '@dental/domain/wire/chat';
import type { ChatSignal } from '@dental/domain/wire/socket';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { socket } from '@/services/socket';
import { useIsOffline } from '@/stores/connectivity';

function onSocketChange(listener: () => void) {
  socket.on('connect', listener).on('disconnect', listener);
  return () => socket.off('connect', listener).off('disconnect', listener);
}

/** A socket notices a dead network only at its next ping, so the app's own verdict counts too. */
export function useIsChatConnected() {
  const isOffline = useIsOffline();
  return useSyncExternalStore(onSocketChange, () => socket.connected) && !isOffline;
}

export function useIsAgentTyping() {
  const [isTyping, setIsTyping] = useState(false);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function onTyping({ by }: ChatSignal) {
      if (by !== 'agent') return;
      setIsTyping(true);
      clearTimeout(timer);
      timer = setTimeout(setIsTyping, TYPING_LASTS_MS, false);
    }
    const onMessage = ({ sender }: ChatMessage) => sender === 'agent' && setIsTyping(false);
    socket.on('typing', onTyping).on('message:new', onMessage);
    return () => {
      clearTimeout(timer);
      socket.off('typing', onTyping).off('message:new', onMessage);
    };
  }, []);
  return isTyping;
}
