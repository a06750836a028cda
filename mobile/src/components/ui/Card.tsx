import { Children, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { classes } from '@/utils/classes';
import { Pressable } from './Pressable';
import { Text } from './Text';

const SURFACE = 'rounded-card border border-line bg-card';

type CardProps = ViewProps & { title?: string; onPress?: () => void };

export function Card({ title, onPress, className, children, ...props }: CardProps) {
  const look = classes(SURFACE, 'gap-12 p-16', className);
  const heading = title && (
    <Text variant="strong" role="heading">
      {title}
    </Text>
  );
  return onPress ? (
    <Pressable role="button" onPress={onPress} className={classes(look, 'active:opacity-70')} {...props}>
      {heading}
      {children}
    </Pressable>
  ) : (
    <View className={look} {...props}>
      {heading}
      {children}
    </View>
  );
}

/** A card of rows, with a line between them. */
export function RowGroup({ children }: { children: ReactNode }) {
  return (
    <View className={classes(SURFACE, 'overflow-hidden')}>
      {Children.toArray(children).map((row, index) => (
        <View key={index} className={classes(index > 0 && 'border-t border-line')}>
          {row}
        </View>
      ))}
    </View>
  );
}

/** A heading over a part of a page. */
export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View className="gap-12">
      <Text variant="heading">{title}</Text>
      {children}
    </View>
  );
}
