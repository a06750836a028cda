import { EMPHASIZED_CURVE } from '@dental/domain/look/scales';
import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform } from 'react-native';

/** Runs from 0 to 1 when a component appears, or jumps there under "reduce motion". */
export function useEntrance(durationMs: number) {
  const [progress] = useState(() => new Animated.Value(0));
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((isReduced) =>
      Animated.timing(progress, {
        toValue: 1,
        duration: isReduced ? 0 : durationMs,
        easing: Easing.bezier(...EMPHASIZED_CURVE),
        useNativeDriver: Platform.OS !== 'web',
      }).start(),
    );
  }, [progress, durationMs]);
  return progress;
}
