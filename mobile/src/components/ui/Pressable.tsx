import { Pressable as NativePressable, type PressableProps } from 'react-native';
import { shieldPlaceOf } from './DoubleTapShield';

/** Every control presses through this. A checkbox alone takes a quick second tap, which undoes the first. */
export function Pressable({ onPress, ...props }: PressableProps) {
  return (
    <NativePressable
      onPress={(event) => {
        if (props.role !== 'checkbox') shieldPlaceOf(event);
        onPress?.(event);
      }}
      {...props}
    />
  );
}
