import { MARK } from '@dental/domain/look/mark';
import Svg, { Path } from 'react-native-svg';

/** The product's mark. `ground` is the colour behind it, which shows through the smile. */
export function Mark({ size, color, ground }: { size: number; color: string; ground: string }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox={MARK.viewBox} style={{ flexShrink: 0 }}>
      <Path d={MARK.tooth} fill={color} />
      <Path d={MARK.smile} fill="none" stroke={ground} strokeWidth={MARK.smileWidth} strokeLinecap="round" />
    </Svg>
  );
}
