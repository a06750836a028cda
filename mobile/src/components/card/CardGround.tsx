import { MARK } from '@dental/domain/look/mark';
import { useId, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { CARD_GROUNDS } from '@/theme/card';

type CardGroundProps = { isValid: boolean; watermarkSize: number; children: ReactNode };

/** The card's body: deep teal in both themes, or slate when it is not valid, under the mark. */
export function CardGround({ isValid, watermarkSize, children }: CardGroundProps) {
  const gradientId = useId();
  const { from, to } = CARD_GROUNDS[isValid ? 'valid' : 'invalid'];
  return (
    <View className="grow" style={{ backgroundColor: from }}>
      <View aria-hidden className="pointer-events-none absolute inset-0 overflow-hidden">
        <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
              <Stop offset="0" stopColor={from} />
              <Stop offset="1" stopColor={to} />
            </LinearGradient>
          </Defs>
          <Rect width="1" height="1" fill={`url(#${gradientId})`} />
        </Svg>
        <View
          style={{
            position: 'absolute',
            top: -watermarkSize / 8,
            right: -watermarkSize / 4,
            transform: [{ rotate: '14deg' }],
          }}
        >
          <Svg width={watermarkSize} height={watermarkSize} viewBox={MARK.viewBox}>
            <Path d={MARK.tooth} fill="white" fillOpacity={0.07} />
            <Path
              d={MARK.smile}
              fill="none"
              stroke="white"
              strokeOpacity={0.07}
              strokeWidth={MARK.smileWidth}
              strokeLinecap="round"
            />
          </Svg>
        </View>
      </View>
      {children}
    </View>
  );
}
