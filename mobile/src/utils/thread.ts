import type { ChatMessage } from '@dental/domain/wire/chat';

/**
 * The loaded history and what the socket has brought since, newest first and once each. A message from
 * before the loaded pages waits for its own page, or the thread would hide a gap.
 */
export function mergeThread(history: ChatMessage[], arrivals: ChatMessage[], hasOlderPages: boolean) {
  const oldest = (hasOlderPages && history.at(-1)?.sentAt) || '';
  const loadedIds = new Set(history.map(({ id }) => id));
  const newer = arrivals.filter(({ id, sentAt }) => !loadedIds.has(id) && sentAt >= oldest);
  return [...newer, ...history].sort((a, b) => Date.parse(b.sentAt) - Date.parse(a.sentAt));
}
