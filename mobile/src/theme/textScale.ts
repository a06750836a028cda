import { TYPE_SCALE } from '@dental/domain/look/scales';
import { Dimensions, useWindowDimensions } from 'react-native';

export const LARGEST_SCALE = 2;

const LARGE_SCALE = 1.15;

/** How much the phone enlarges running text. */
export const useTextScale = () => Math.min(useWindowDimensions().fontScale, LARGEST_SCALE);

/** Whether what stands side by side should give way. */
export const useIsTextLarge = () => useTextScale() > LARGE_SCALE;

/** As in the system's own apps, the largest type grows the least. */
const GROWTH = { body: LARGEST_SCALE, heading: 1.7, headline: 1.5, title: 1.5 };

/** A bold letter's average width, as a share of the type's size. */
const LETTER_WIDTH = 0.57;

/**
 * How far a heading may follow the phone's text size before its longest word would break in two.
 * `marginsPt` is the part of the screen's width that the text cannot use.
 */
export function scaleThatFits(text: string, type: keyof typeof GROWTH, marginsPt: number) {
  const letters = Math.max(...text.split(/[ \n-]/).map((word) => word.length));
  const fitting =
    (Dimensions.get('window').width - marginsPt) / (letters * LETTER_WIDTH * TYPE_SCALE[type].size);
  return Math.max(1, Math.min(GROWTH[type], fitting));
}
