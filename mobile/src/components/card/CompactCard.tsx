import { formatCardNumber } from '@dental/domain/input/display';
import { displayName } from '@dental/domain/rules/card';
import type { Member } from '@dental/domain/wire/members';
import QrCode from 'lucide-react-native/icons/qr-code';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { useCardFault, useMembership } from '@/hooks/members';
import { CARD_WORDS as words } from '@/locales/card';
import { CardGround } from './CardGround';
import { FaultStrip } from './FaultStrip';

export function CompactCard({ person, onPress }: { person: Member; onPress: () => void }) {
  const { plan } = useMembership();
  const isValid = !useCardFault(person);
  return (
    <Pressable role="button" onPress={onPress} className="overflow-hidden rounded-sheet active:opacity-90">
      <FaultStrip person={person} />
      <CardGround isValid={isValid} watermarkSize={190}>
        <View className="gap-16 p-16">
          <View>
            <Text variant="caption" tone="white" className="pb-4 font-semibold uppercase tracking-[1px]">
              {plan.name}
            </Text>
            <Text variant="heading" role="none" tone="white">
              {displayName(person)}
            </Text>
            <Text tone="white" style={{ fontVariant: ['tabular-nums'] }}>
              {formatCardNumber(person.cardNumber)}
            </Text>
          </View>
          <View className="max-w-full flex-row items-center gap-8 self-start rounded-sheet bg-white px-12 py-[6px]">
            <Icon icon={QrCode} size={18} tone="black" />
            <Text variant="label" tone="black" className="shrink">
              {words.open}
            </Text>
          </View>
        </View>
      </CardGround>
    </Pressable>
  );
}
