import { Platform } from 'react-native';

/** What presses a radio or a tab. In a browser Space must too, and only a button answers to it unaided. */
export const choiceProps = (onPress: () => void) => ({
  onPress,
  ...(Platform.OS === 'web' && {
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== ' ') return;
      event.preventDefault();
      onPress();
    },
  }),
});
