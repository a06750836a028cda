import { create } from 'zustand';
import { useSession } from './session';

/** Text typed and not yet sent, by field. It outlives its screen, so going back loses nothing, and ends with the sign-in. */
export const useUnsentTexts = create<Record<string, string | undefined>>(() => ({}));

export const keepUnsentText = (field: string, text: string | undefined) =>
  useUnsentTexts.setState({ [field]: text });

export const CHAT_FIELD = 'chat';

/** Puts a subject before the unsent chat message, in place of an earlier one. */
export const openMessageWith = (opening: string) =>
  useUnsentTexts.setState(({ [CHAT_FIELD]: typed = '', chatOpening = '' }) => ({
    [CHAT_FIELD]: opening + typed.replace(chatOpening, ''),
    chatOpening: opening,
  }));

useSession.subscribe(() => useUnsentTexts.setState({}, true));
