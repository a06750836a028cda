import Star from 'lucide-react-native/icons/star';
import { View } from 'react-native';
import { FieldNote } from '@/components/ui/FieldNote';
import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { RATING_WORDS as WORDS } from '@/locales/network';
import { choiceProps } from '@/utils/choiceProps';

const STARS = [1, 2, 3, 4, 5];

type StarsInputProps = { value: number; onChange: (stars: number) => void; error?: string };

export function StarsInput({ value, onChange, error }: StarsInputProps) {
  return (
    <View className="gap-4">
      <View role="radiogroup" aria-label={WORDS.yours} className="-ml-4 flex-row gap-8">
        {STARS.map((stars) => (
          <Pressable
            key={stars}
            role="radio"
            aria-label={WORDS.stars(stars)}
            aria-checked={stars === value}
            {...choiceProps(() => onChange(stars))}
            className="size-48 items-center justify-center active:opacity-60"
          >
            <Icon
              icon={Star}
              size={40}
              tone={stars <= value ? 'warning' : 'muted'}
              isFilled={stars <= value}
            />
          </Pressable>
        ))}
      </View>
      <FieldNote hint={value ? WORDS.stars(value) : WORDS.pickStars} error={error} />
    </View>
  );
}
