import { formatCardNumber } from '@dental/domain/input/display';
import { displayName } from '@dental/domain/rules/card';
import { useFocusEffect } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import X from 'lucide-react-native/icons/x';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { goBack } from '@/components/app/PageFrame';
import { CardQr } from '@/components/card/CardQr';
import { FaultStrip } from '@/components/card/FaultStrip';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { brightenScreen } from '@/device/brightness';
import { useBeneficiary, useMembership } from '@/hooks/members';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { COMMON_WORDS } from '@/locales/common';

const LARGEST_QR_PT = 420;

/** White in both themes, and at full brightness, for the clinic's scanner. */
export default function CardQrRoute() {
  const person = useBeneficiary();
  const { plan } = useMembership();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  useFocusEffect(brightenScreen);
  useHardwareBack(goBack);

  return (
    <View
      role="main"
      className="flex-1 bg-white"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      <StatusBar style="dark" />
      <FaultStrip person={person} />
      <IconButton
        icon={X}
        tone="black"
        label={COMMON_WORDS.close}
        onPress={goBack}
        className="m-4 self-end"
      />
      <ScrollView tabIndex={0} contentContainerClassName="grow items-center justify-center gap-4 px-16 pb-64">
        <CardQr person={person} size={Math.min(width - 32, height * 0.55, LARGEST_QR_PT)} />
        <Text variant="headline" tone="black" selectable className="text-center">
          {formatCardNumber(person.cardNumber)}
        </Text>
        <Text variant="heading" aria-level={1} tone="black" className="pt-8 text-center">
          {displayName(person)}
        </Text>
        <Text tone="black" className="text-center">
          {plan.name}
        </Text>
      </ScrollView>
    </View>
  );
}
