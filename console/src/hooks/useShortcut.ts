import { useEffectEvent, useLayoutEffect } from 'react';
import { useShortcutChoice } from '@/stores/shortcuts';

/** Runs `act` on a key pressed alone, outside fields and dialogs. */
export function useShortcut(key: string, act: () => void) {
  const onKeyDown = useEffectEvent((event: KeyboardEvent) => {
    const isTyping =
      event.target instanceof Element &&
      event.target.closest('input:not([type=radio]), textarea, select, dialog');
    if (event.key?.toLowerCase() !== key || event.ctrlKey || event.metaKey || event.repeat || isTyping)
      return;
    if (!useShortcutChoice.getState().isEnabled) return;
    event.preventDefault();
    act();
  });
  // Before paint, so that a key works as soon as its page shows.
  useLayoutEffect(() => {
    window.addEventListener('keydown', onKeyDown);
    return () => window.removeEventListener('keydown', onKeyDown);
  }, []);
}
