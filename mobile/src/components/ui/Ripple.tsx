import { DURATIONS_MS } from '@dental/domain/look/scales';
import { Animated } from 'react-native';
import { useEntrance } from '@/hooks/useEntrance';

const RADIUS_PT = 360;

/** A disc that spreads from the finger, and fades as it goes. */
export function Ripple({ x, y, color }: { x: number; y: number; color: string }) {
  const progress = useEntrance(DURATIONS_MS.sheet);
  return (
    <Animated.View
      style={{
        pointerEvents: 'none',
        position: 'absolute',
        left: x - RADIUS_PT,
        top: y - RADIUS_PT,
        width: 2 * RADIUS_PT,
        height: 2 * RADIUS_PT,
        borderRadius: RADIUS_PT,
        backgroundColor: color,
        opacity: progress.interpolate({ inputRange: [0, 0.8, 1], outputRange: [0.24, 0.16, 0] }),
        transform: [{ scale: progress }],
      }}
    />
  );
}
