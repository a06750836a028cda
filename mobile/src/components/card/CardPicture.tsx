import { formatPhone } from '@dental/domain/input/display';
import type { Member } from '@dental/domain/wire/members';
import type { Ref } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useInsurer } from '@/hooks/members';
import { CARD_WORDS } from '@/locales/card';
import { CheckedAt } from './CheckedAt';
import { CardFront } from './MemberCard';

/** The card as it is sent: on white in both themes, and with what a clinic needs to judge a copy by. */
export function CardPicture({ person, ref }: { person: Member; ref: Ref<View> }) {
  const insurer = useInsurer().data;
  return (
    <View className="-mx-8 overflow-hidden rounded-overlay border border-line">
      <View ref={ref} collapsable={false} className="bg-white p-8">
        <View className="mb-4 overflow-hidden rounded-sheet">
          <CardFront person={person} />
        </View>
        <CheckedAt tone="black" />
        {insurer && (
          <Text variant="caption" tone="black" className="text-center">
            {CARD_WORDS.sharing.confirmAt(formatPhone(insurer.servicePhone))}
          </Text>
        )}
      </View>
    </View>
  );
}
