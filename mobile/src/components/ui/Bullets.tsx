import { View } from 'react-native';
import { LineIcon, type Glyph } from './Icon';
import { Text, type TextProps, type TextTone } from './Text';

type BulletsProps = { items: string[]; icon: Glyph; tone: TextTone; variant?: TextProps['variant'] };

export function Bullets({ items, icon, tone, variant = 'note' }: BulletsProps) {
  return (
    <View role="list" className="gap-8">
      {items.map((item, index) => (
        <View key={index} role="listitem" className="flex-row gap-8">
          <LineIcon beside={variant === 'note' ? 'label' : 'body'} icon={icon} size={16} tone={tone} />
          <Text variant={variant} className="flex-1">
            {item}
          </Text>
        </View>
      ))}
    </View>
  );
}
