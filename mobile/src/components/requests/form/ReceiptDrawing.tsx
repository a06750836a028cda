import Svg, { Path } from 'react-native-svg';
import { usePalette } from '@/theme/palette';

/** A receipt between a viewfinder's corners. */
export function ReceiptDrawing() {
  const palette = usePalette();
  const line = {
    fill: 'none',
    stroke: palette.brand,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;
  return (
    <Svg aria-hidden width={56} height={64} viewBox="0 0 56 64">
      <Path
        {...line}
        strokeWidth={2.5}
        d="M2 13V6a4 4 0 0 1 4-4h7M43 2h7a4 4 0 0 1 4 4v7M54 51v7a4 4 0 0 1-4 4h-7M13 62H6a4 4 0 0 1-4-4v-7"
      />
      <Path
        {...line}
        fill={palette['brand-tint']}
        strokeWidth={1.5}
        d="M13 11h30v42l-5-3-5 3-5-3-5 3-5-3-5 3z"
      />
      <Path {...line} strokeWidth={2} d="M19 20h12M19 27h18M19 33h18M30 42h7" />
    </Svg>
  );
}
