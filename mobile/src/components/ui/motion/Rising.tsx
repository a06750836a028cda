import { DURATIONS_MS } from '@dental/domain/look/scales';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useEntrance } from './useEntrance';

export type RisingProps = Pick<ViewProps, 'style' | 'children'> & { fromPt: number };

/** Slides up into its place as it appears. */
export function Rising({ fromPt, style, children }: RisingProps) {
  const progress = useEntrance(DURATIONS_MS.sheet);
  const rising = useAnimatedStyle(() => ({ transform: [{ translateY: fromPt * (1 - progress.get()) }] }));
  return <Animated.View style={[style, rising]}>{children}</Animated.View>;
}
