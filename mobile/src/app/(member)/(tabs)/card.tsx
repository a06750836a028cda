import { router } from 'expo-router';
import QrCode from 'lucide-react-native/icons/qr-code';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { View } from 'react-native';
import { Page } from '@/components/app/Page';
import { whenOpened } from '@/components/app/whenOpened';
import { CardCarousel } from '@/components/card/CardCarousel';
import { CheckedAt } from '@/components/card/CheckedAt';
import { CopyNumberButton } from '@/components/card/CopyNumberButton';
import { BeneficiarySwitcher } from '@/components/members/BeneficiarySwitcher';
import { Button } from '@/components/ui/Button';
import { useBeneficiary, useCardFault } from '@/hooks/members';
import { CARD_WORDS as words } from '@/locales/card';
import { serverData } from '@/services/serverData';

const showQr = () => router.navigate('/card-qr');

function CardScreen() {
  const person = useBeneficiary();
  const fault = useCardFault(person);
  return (
    <Page eyebrow={words.eyebrow} title={words.title} onRefresh={() => serverData.invalidateQueries()}>
      <View className="-mt-12 gap-8">
        <BeneficiarySwitcher />
        <CardCarousel onShowQr={showQr} />
        <View className="gap-8 pt-4">
          {fault ? (
            <Button label={words.contact} onPress={() => router.push('/contact')} />
          ) : (
            <Button label={words.showQr} icon={QrCode} onPress={showQr} />
          )}
          <View className="flex-row flex-wrap gap-8">
            <CopyNumberButton key={person.id} cardNumber={person.cardNumber} />
            <Button
              label={words.details}
              icon={ScrollText}
              variant="soft"
              className="grow"
              onPress={() => router.push('/card-details')}
            />
          </View>
        </View>
        <CheckedAt />
      </View>
    </Page>
  );
}

export default whenOpened(CardScreen);
