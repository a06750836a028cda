import { create } from 'zustand';

/** A message that has left the box and that the server has not confirmed. With a `problem`, it waits for the agent. */
export type Outgoing = { id: string; text: string; file?: File; problem?: string };

type Reply = { text: string; file?: File; fileProblem?: string; outgoing: Outgoing[] };

const NO_REPLY: Reply = { text: '', outgoing: [] };

/** What the agent is writing and sending to each member. It outlives the open chat. */
const useReplies = create<Record<string, Reply>>(() => ({}));

export const replyTo = (memberId: string) => useReplies.getState()[memberId] ?? NO_REPLY;

export const useReplyTo = (memberId: string) => useReplies((replies) => replies[memberId] ?? NO_REPLY);

export const useOutgoing = (memberId: string) =>
  useReplies((replies) => (replies[memberId] ?? NO_REPLY).outgoing);

export const changeReply = (memberId: string, changes: Partial<Reply>) =>
  useReplies.setState({ [memberId]: { ...replyTo(memberId), ...changes } });

export const forgetReplies = () => useReplies.setState({}, true);
