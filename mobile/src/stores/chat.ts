import { create } from 'zustand';
import type { ReadyFile } from '@/device/pickers/prepare';
import { useSession } from './session';

/** A message that has left the box and that the server has not confirmed. With a `problem`, it waits for the member. */
export type Outgoing = {
  id: string;
  text: string;
  file: ReadyFile | null;
  attachmentUrl?: string;
  problem?: string;
};

/** The file for the next message, and the messages on their way. Like unsent text, they outlive the screen. */
export const useUnsentChat = create<{ file: ReadyFile | null; outgoing: Outgoing[] }>(() => ({
  file: null,
  outgoing: [],
}));

export const keepChatFile = (file: ReadyFile | null) => useUnsentChat.setState({ file });

export const changeOutgoing = (id: string, changes: Partial<Outgoing>) =>
  useUnsentChat.setState(({ outgoing }) => ({
    outgoing: outgoing.map((message) => (message.id === id ? { ...message, ...changes } : message)),
  }));

export const dropOutgoing = (id: string) =>
  useUnsentChat.setState(({ outgoing }) => ({ outgoing: outgoing.filter((message) => message.id !== id) }));

useSession.subscribe(() => useUnsentChat.setState(useUnsentChat.getInitialState()));
