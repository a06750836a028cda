import { create } from 'zustand';
import { useSession } from './session';

/** Text typed and not yet sent, by field. It outlives its screen, so going back loses nothing, and ends with the sign-in. */
export const useUnsentTexts = create<Record<string, string | undefined>>(() => ({}));

export const keepUnsentText = (field: string, text: string | undefined) =>
  useUnsentTexts.setState({ [field]: text });

useSession.subscribe(() => useUnsentTexts.setState({}, true));
