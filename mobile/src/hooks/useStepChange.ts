import { useEffect, useRef } from 'react';
import { AccessibilityInfo, Keyboard, Platform, type ScrollView, type View } from 'react-native';

/** Makes a new step feel like a new screen: it starts at its top, and the keyboard's focus and the screen reader go with it. */
export function useStepChange(stepName: string) {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  useEffect(() => {
    Keyboard.dismiss();
    if (Platform.OS === 'web') contentRef.current?.focus();
    else AccessibilityInfo.announceForAccessibility(stepName);
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [stepName]);
  return { scrollRef, contentRef };
}
