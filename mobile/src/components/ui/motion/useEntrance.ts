import { EMPHASIZED_CURVE } from '@dental/domain/look/scales';
import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';

export const timingOf = (duration: number) => ({ duration, easing: Easing.bezier(...EMPHASIZED_CURVE) });

/** Runs from 0 to 1 when a component appears. Reanimated jumps there under "reduce motion". */
export function useEntrance(durationMs: number) {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, timingOf(durationMs))), [progress, durationMs]);
  return progress;
}
