import { Platform } from 'react-native';

/** Props that make Space press a radio or a tab in a browser, where only a button answers to it. */
export const pressedBySpace = (press: () => void) =>
  Platform.OS === 'web' && {
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== ' ') return;
      event.preventDefault();
      press();
    },
  };
