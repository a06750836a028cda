import { cva } from 'class-variance-authority';
import { clsx } from 'clsx';
import Check from 'lucide-react-native/icons/check';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, View, type ViewProps } from 'react-native';
import { useIsTextLarge } from '@/theme/textScale';
import { choiceProps } from '@/utils/choiceProps';
import { FieldNote } from './FieldNote';
import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

const choiceLook = cva('border py-4', {
  variants: {
    shape: {
      chip: 'min-h-40 flex-row items-center gap-4 rounded-pill px-16',
      segment: 'min-h-[44px] min-w-[30%] max-w-full grow justify-center rounded-[6px] px-8 active:opacity-70',
    },
    isChosen: { true: 'border-brand bg-brand-tint' },
  },
  compoundVariants: [
    { shape: 'chip', isChosen: false, className: 'border-line bg-card' },
    { shape: 'segment', isChosen: false, className: 'border-transparent' },
  ],
});

type GroupProps = {
  /** The group's name. It is drawn only with `isLabelShown`. */
  label: string;
  isLabelShown?: boolean;
  hint?: string;
  error?: string;
};

type ChoicesProps<Value> = GroupProps & {
  options: readonly { value: Value; label: string }[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
};

function Labelled({ label, isLabelShown, hint, error, children }: GroupProps & { children: ReactNode }) {
  return (
    <View className="gap-4">
      {isLabelShown && <Text variant="label">{label}</Text>}
      {children}
      <FieldNote hint={hint} error={error} />
    </View>
  );
}

type ChipProps = Pick<ViewProps, 'onLayout'> & { label: string; isChosen: boolean; onPress: () => void };

function Chip({ label, isChosen, onPress, onLayout }: ChipProps) {
  return (
    <Pressable
      role="radio"
      aria-checked={isChosen}
      {...choiceProps(onPress)}
      onLayout={onLayout}
      className="max-w-full py-4 active:opacity-70"
    >
      <View className={choiceLook({ shape: 'chip', isChosen })}>
        {isChosen && <Icon icon={Check} size={16} tone="brand" />}
        <Text variant="label" tone={isChosen ? 'brand' : 'ink'} className="shrink">
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

/** How much of the chip before the chosen one stays in view. */
const PEEK_PT = 56;

function SlidingRow({ chosenLeft, children }: { chosenLeft: number; children: ReactNode }) {
  const row = useRef<ScrollView>(null);
  useEffect(() => row.current?.scrollTo({ x: Math.max(0, chosenLeft - PEEK_PT) }), [chosenLeft]);
  return (
    <ScrollView ref={row} horizontal showsHorizontalScrollIndicator={false} className="-mx-16">
      {children}
    </ScrollView>
  );
}

/** One choice among several, as pills that wrap. `isOneRow` slides them sideways instead, for a list's filters. */
export function ChoiceChips<Value>({
  options,
  value,
  onChange,
  isOneRow,
  ...group
}: ChoicesProps<Value> & { isOneRow?: boolean }) {
  const [lefts, setLefts] = useState<Record<string, number>>({});
  const noteLeft = (chip: Value, left: number) => setLefts((known) => ({ ...known, [String(chip)]: left }));
  const chips = (
    <View
      role="radiogroup"
      aria-label={group.label}
      className={clsx('flex-row gap-x-8', isOneRow ? 'px-16' : 'flex-wrap')}
    >
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          isChosen={option.value === value}
          onPress={() => onChange(option.value)}
          onLayout={isOneRow ? ({ nativeEvent }) => noteLeft(option.value, nativeEvent.layout.x) : undefined}
        />
      ))}
    </View>
  );
  return (
    <Labelled {...group}>
      {isOneRow ? <SlidingRow chosenLeft={lefts[String(value)] ?? 0}>{chips}</SlidingRow> : chips}
    </Labelled>
  );
}

/** Two or three choices that share the page's width. `isTabs` is for those that switch the view below. */
export function Segments<Value>({
  options,
  value,
  onChange,
  isTabs,
  ...group
}: ChoicesProps<Value> & { isTabs?: boolean }) {
  const flexBasis = useIsTextLarge() ? 'auto' : 0;
  return (
    <Labelled {...group}>
      <View
        role={isTabs ? 'tablist' : 'radiogroup'}
        aria-label={group.label}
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
              {...choiceProps(() => onChange(option.value))}
              style={{ flexBasis }}
              className={choiceLook({ shape: 'segment', isChosen })}
            >
              <Text variant="label" tone={isChosen ? 'brand' : 'muted'} className="text-center">
                {option.label}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </Labelled>
  );
}
