import { SENDING_WORDS } from '@/locales/requests/sending';
import { useTrouble } from '@/stores/connectivity';
import type { Draft } from '@/stores/drafts/format';

/** Why a queued item has not gone yet, and that it will. */
export function useWaitingHint({ kind }: Pick<Draft, 'kind'>) {
  const { cause, until } = SENDING_WORDS.trouble[useTrouble()];
  return `${cause} ${SENDING_WORDS.waitingHint[kind === 'documents' ? kind : 'request'](until)}`.trim();
}
