import { router } from 'expo-router';
import { useWindowDimensions, View } from 'react-native';
import { AfterFirstPaint } from '@/components/app/AfterFirstPaint';
import { Page } from '@/components/app/Page';
import { whenOpened } from '@/components/app/whenOpened';
import { CardActions } from '@/components/card/CardActions';
import { CardCarousel } from '@/components/card/CardCarousel';
import { BeneficiarySwitcher } from '@/components/members/BeneficiarySwitcher';
import { CARD_WORDS as words } from '@/locales/card';
import { refreshServerData } from '@/services/serverData';
import { useTextScale } from '@/theme/textScale';

/** Below this height, or with large text, the eyebrow gives way, so that the QR code needs no scrolling. */
const SHORT_SCREEN_PT = 700;

const showQr = () => router.navigate('/card-qr');

function CardScreen() {
  const isShort = useWindowDimensions().height / useTextScale() < SHORT_SCREEN_PT;
  return (
    <Page eyebrow={isShort ? undefined : words.eyebrow} title={words.title} onRefresh={refreshServerData}>
      <View className="-mt-12 gap-8">
        <BeneficiarySwitcher isOneRow />
        <CardCarousel onShowQr={showQr} />
        <AfterFirstPaint>
          <CardActions onShowQr={showQr} />
        </AfterFirstPaint>
      </View>
    </Page>
  );
}

export default whenOpened(CardScreen);
