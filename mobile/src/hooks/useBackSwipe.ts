import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { Platform } from 'react-native';

/** While there is an `onBack`, iOS's back swipe calls it and the screen stays. Every other way out is let through. */
export function useBackSwipe(onBack: (() => void) | undefined) {
  const navigation = useNavigation();
  usePreventRemove(Platform.OS === 'ios' && Boolean(onBack), ({ data: { action } }) =>
    action.type === 'POP' ? onBack?.() : navigation.dispatch(action),
  );
}
