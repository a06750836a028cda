import Check from 'lucide-react-native/icons/check';
import { Pressable, View } from 'react-native';
import { classes } from '@/utils/classes';
import { pressedBySpace } from '@/utils/keys';
import { FieldNote } from './FieldNote';
import { Icon } from './Icon';
import { Text } from './Text';

type ChoicesProps<Value> = {
  /** The group's name. It is drawn only with `isLabelShown`. */
  label: string;
  isLabelShown?: boolean;
  options: readonly { value: Value; label: string }[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  hint?: string;
  error?: string;
};

/** One choice among several, as pills that wrap. */
export function ChoiceChips<Value>({
  label,
  isLabelShown,
  options,
  value,
  onChange,
  hint,
  error,
}: ChoicesProps<Value>) {
  return (
    <View className="gap-4">
      {isLabelShown && <Text variant="label">{label}</Text>}
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-x-8">
        {options.map((option) => {
          const isChosen = option.value === value;
          return (
            <Pressable
              key={String(option.value)}
              role="radio"
              aria-checked={isChosen}
              onPress={() => onChange(option.value)}
              {...pressedBySpace(() => onChange(option.value))}
              className="max-w-full py-4 active:opacity-70"
            >
              <View
                className={classes(
                  'min-h-40 flex-row items-center gap-4 rounded-pill border px-16 py-4',
                  isChosen ? 'border-brand bg-brand-tint' : 'border-line bg-card',
                )}
              >
                {isChosen && <Icon icon={Check} size={16} tone="brand" />}
                <Text variant="label" tone={isChosen ? 'brand' : 'ink'} className="shrink">
                  {option.label}
                </Text>
              </View>
            </Pressable>
          );
        })}
      </View>
      <FieldNote hint={hint} error={error} />
    </View>
  );
}

/** Two or three choices that share the page's width. `isTabs` is for those that switch the view below. */
export function Segments<Value>({
  label,
  isLabelShown,
  options,
  value,
  onChange,
  hint,
  error,
  isTabs,
}: ChoicesProps<Value> & { isTabs?: boolean }) {
  return (
    <View className="gap-4">
      {isLabelShown && <Text variant="label">{label}</Text>}
      <View
        role={isTabs ? 'tablist' : 'radiogroup'}
        aria-label={label}
        className="flex-row flex-wrap rounded-card border border-line bg-recessed p-2"
      >
        {options.map((option) => {
          const isChosen = option.value === value;
          return (
            <Pressable
              key={String(option.value)}
              {...(isTabs
                ? { role: 'tab', 'aria-selected': isChosen }
                : { role: 'radio', 'aria-checked': isChosen })}
              onPress={() => onChange(option.value)}
              {...pressedBySpace(() => onChange(option.value))}
              className={classes(
                'min-h-[44px] min-w-[30%] max-w-full grow justify-center rounded-[6px] border px-8 py-4 active:opacity-70',
                isChosen ? 'border-brand bg-brand-tint' : 'border-transparent',
              )}
            >
              <Text variant="label" tone={isChosen ? 'brand' : 'muted'} className="text-center">
                {option.label}
              </Text>
            </Pressable>
          );
        })}
      </View>
      <FieldNote hint={hint} error={error} />
    </View>
  );
}
