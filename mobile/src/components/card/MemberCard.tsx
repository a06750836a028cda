import { formatDate } from '@dental/domain/input/dates';
import { formatCardNumber } from '@dental/domain/input/display';
import { coverageEndOf } from '@dental/domain/rules/benefits';
import { displayName } from '@dental/domain/rules/card';
import { MEMBER_WORDS } from '@dental/domain/text/members';
import type { Member } from '@dental/domain/wire/members';
import { View } from 'react-native';
import { Mark } from '@/components/app/Mark';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { useCardFault, useInsurer, useMembership } from '@/hooks/members';
import { CARD_WORDS as words } from '@/locales/card';
import { inDeviceLanguage } from '@/locales/language';
import { CARD_GROUNDS } from '@/theme/card';
import { CardGround } from './CardGround';
import { CardQr } from './CardQr';
import { FaultStrip } from './FaultStrip';

const QR_PT = 124;

function CardField({ label, value }: { label: string; value: string }) {
  return (
    <View accessible>
      <Text variant="caption" tone="white" className="opacity-90">
        {label}
      </Text>
      <Text variant="strong" tone="white">
        {value}
      </Text>
    </View>
  );
}

export function CardFront({ person }: { person: Member }) {
  const { plan, contract } = useMembership();
  const insurer = useInsurer().data;
  const isValid = !useCardFault(person);
  const { role, segment } = inDeviceLanguage(MEMBER_WORDS);

  return (
    <>
      <FaultStrip person={person} />
      <CardGround isValid={isValid} watermarkSize={280}>
        <View className="grow justify-between gap-16 p-[20px]">
          <View className="flex-row items-center gap-8">
            <Mark size={36} color="white" ground={CARD_GROUNDS[isValid ? 'valid' : 'invalid'].from} />
            <View className="flex-1">
              <Text variant="strong" tone="white">
                {plan.name}
              </Text>
              {insurer && (
                <Text variant="caption" tone="white">
                  {insurer.name} · ANS{'\u00a0'}
                  {insurer.ansRegistration}
                </Text>
              )}
            </View>
          </View>
          <View className="pt-4">
            <Text variant="caption" tone="white" className="font-semibold uppercase tracking-[1px]">
              {role[person.role]}
            </Text>
            <Text variant="heading" tone="white">
              {displayName(person)}
            </Text>
            <Text variant="headline" tone="white" className="pt-8" style={{ fontVariant: ['tabular-nums'] }}>
              {formatCardNumber(person.cardNumber)}
            </Text>
          </View>
          <View className="flex-row flex-wrap items-end justify-between gap-12">
            <View className="gap-12">
              <CardField label={words.fields.segment} value={segment[contract.segment]} />
              <CardField label={words.fields.validUntil} value={formatDate(coverageEndOf(person))} />
            </View>
            <CardQr person={person} size={QR_PT} />
          </View>
        </View>
      </CardGround>
    </>
  );
}

/** A screen reader reads the card line by line, and has the button below for the tap. */
export function MemberCard({ person, onPress }: { person: Member; onPress: () => void }) {
  return (
    <Pressable
      role="group"
      aria-label={words.cardOf(displayName(person))}
      accessible={false}
      tabIndex={-1}
      onPress={onPress}
      className="grow overflow-hidden rounded-sheet active:opacity-90"
    >
      <CardFront person={person} />
    </Pressable>
  );
}
