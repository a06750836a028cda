import { useId, useState, type ReactNode, type Ref } from 'react';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';
import { formatWithMask, type Mask } from 'react-native-mask-input';
import { keepCaret } from '@/device/caret';
import { usePalette } from '@/theme/palette';
import { LARGEST_SCALE } from '@/theme/textScale';
import { classes } from '@/utils/classes';
import { FieldNote } from './FieldNote';
import { Text } from './Text';

export type FieldProps = TextInputProps & {
  ref?: Ref<TextInput>;
  label: string;
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  /** `onChangeText` gets the masked text. */
  mask?: Mask;
  /** Tidies what was typed or pasted before the mask sees it. */
  prepare?: (typed: string) => string;
  leading?: ReactNode;
  trailing?: ReactNode;
};

export function Field({
  label,
  isLabelHidden,
  hint,
  error,
  mask,
  prepare,
  leading,
  trailing,
  className,
  value,
  onChangeText,
  onFocus,
  onBlur,
  ...props
}: FieldProps) {
  const palette = usePalette();
  const noteId = useId();
  const [isFocused, setIsFocused] = useState(false);
  const masked = (text: string) => (mask ? formatWithMask({ text, mask }).masked : text);
  const shownAs = (typed: string) => masked(prepare ? prepare(typed) : typed);
  const borderRole = error ? 'alert' : isFocused ? 'brand' : 'field-line';

  return (
    <View className={classes('gap-4', className)}>
      {!isLabelHidden && (
        <Text variant="label" aria-hidden>
          {label}
        </Text>
      )}
      <View
        className={classes(
          'min-h-48 flex-row items-center rounded-control border',
          props.editable === false ? 'bg-recessed' : 'bg-card',
        )}
        style={{
          borderColor: palette[borderRole],
          boxShadow: isFocused ? `0 0 0 1px ${palette[borderRole]}` : undefined,
        }}
      >
        {leading && <View className="pl-12">{leading}</View>}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={error || hint ? noteId : undefined}
          accessibilityHint={error ?? hint}
          maxFontSizeMultiplier={LARGEST_SCALE}
          placeholderTextColor={palette.muted}
          // Android paints the selection in this very colour, over the text; iOS thins it by itself.
          selectionColor={Platform.OS === 'android' ? `${palette.brand}55` : palette.brand}
          cursorColor={palette.brand}
          selectionHandleColor={palette.brand}
          textAlignVertical={props.multiline ? 'top' : 'center'}
          // No line height: iOS would push a single line off centre.
          className={classes(
            'min-w-0 flex-1 self-stretch p-12 text-[16px] text-ink web:text-ellipsis web:outline-none web:placeholder-shown:text-ink',
            props.multiline && 'min-h-80',
          )}
          value={value && masked(value)}
          onChange={(change) => keepCaret(change, shownAs(change.nativeEvent.text))}
          onChangeText={(typed) => onChangeText?.(shownAs(typed))}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...props}
        />
        {trailing}
      </View>
      <FieldNote id={noteId} hint={hint} error={error} />
    </View>
  );
}
