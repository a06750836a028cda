import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { PROCEDURE_WORDS as words } from '@/locales/requests/procedures';
import { usePalette } from '@/theme/palette';
import { choiceProps } from '@/utils/choiceProps';
import { classes } from '@/utils/classes';
import { dentitionOf, drawMouth, GUM_WIDTH, placeOf, type Dentition } from '@/utils/mouth';

function toothName(tooth: number) {
  const { jaw, side, fromFront } = placeOf(tooth);
  const place = `${words.sides[jaw]}, ${words.sides[side]}`.toLowerCase();
  return `${words.toothKinds[dentitionOf(tooth)][fromFront]}, ${place}`;
}

const Legend = ({ text }: { text: string }) => (
  <Text variant="caption" tone="muted" maxFontSizeMultiplier={1.2} className="text-center">
    {text}
  </Text>
);

type MouthPictureProps = { dentition: Dentition; chosen: number[]; onToggle: (tooth: number) => void };

export function MouthPicture({ dentition, chosen, onToggle }: MouthPictureProps) {
  const palette = usePalette();
  const { teeth, gums, frame } = drawMouth(dentition);
  const latest = chosen.findLast((tooth) => dentitionOf(tooth) === dentition);
  return (
    <View role="group" aria-label={words.mouth} className="self-center" style={frame}>
      <Svg aria-hidden {...frame}>
        <Path d={gums} fill="none" stroke={palette['alert-tint']} strokeWidth={GUM_WIDTH} />
      </Svg>
      <View aria-hidden className="absolute inset-[56px]">
        <View className="flex-1">
          <Legend text={words.sides.upper} />
          <Text
            variant="label"
            tone="brand"
            maxFontSizeMultiplier={1.2}
            className="my-auto px-16 text-center"
          >
            {latest ? toothName(latest) : words.mouth}
          </Text>
        </View>
        <View className="flex-row justify-between">
          <Legend text={words.sides.left} />
          <Legend text={words.sides.right} />
        </View>
        <View className="flex-1 justify-end">
          <Legend text={words.sides.lower} />
        </View>
      </View>
      {teeth.map(({ tooth, x, y, size, turn }) => {
        const isChosen = chosen.includes(tooth);
        return (
          <Pressable
            key={tooth}
            role="checkbox"
            aria-checked={isChosen}
            aria-label={`${tooth}: ${toothName(tooth)}`}
            {...choiceProps(() => onToggle(tooth))}
            className="absolute items-center justify-center active:opacity-60"
            style={{ left: x - size / 2, top: y - size / 2, width: size, height: size }}
          >
            <View
              className={classes(
                'absolute rounded-overlay border',
                isChosen ? 'border-brand bg-brand' : 'border-field-line bg-card',
              )}
              style={{ width: size - 2, height: 32, transform: [{ rotate: `${turn}rad` }] }}
            />
            <Text variant="caption" tone={isChosen ? 'on-fill' : 'muted'} maxFontSizeMultiplier={1.2}>
              {tooth}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
