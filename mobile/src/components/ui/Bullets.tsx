import { View } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Text, type TextProps, type TextTone } from './Text';

type BulletsProps = { items: string[]; icon: Glyph; tone: TextTone; variant?: TextProps['variant'] };

export function Bullets({ items, icon, tone, variant = 'note' }: BulletsProps) {
  return (
    <View role="list" className="gap-8">
      {items.map((item, index) => (
        <View key={index} role="listitem" className="flex-row gap-8">
          <View className={variant === 'note' ? 'pt-2' : 'pt-4'}>
            <Icon icon={icon} size={16} tone={tone} />
          </View>
          <Text variant={variant} className="flex-1">
            {item}
          </Text>
        </View>
      ))}
    </View>
  );
}
