import { DURATIONS_MS } from '@dental/domain/look/scales';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { useEntrance } from './useEntrance';

const RADIUS_PT = 360;

export type RippleProps = { x: number; y: number; color: string };

/** A disc that spreads from the finger, and fades as it goes. */
export function Ripple({ x, y, color }: RippleProps) {
  const progress = useEntrance(DURATIONS_MS.sheet);
  const spreading = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.8, 1], [0.24, 0.16, 0]),
    transform: [{ scale: progress.get() }],
  }));
  return (
    <Animated.View
      style={[
        {
          pointerEvents: 'none',
          position: 'absolute',
          left: x - RADIUS_PT,
          top: y - RADIUS_PT,
          width: 2 * RADIUS_PT,
          height: 2 * RADIUS_PT,
          borderRadius: RADIUS_PT,
          backgroundColor: color,
        },
        spreading,
      ]}
    />
  );
}
