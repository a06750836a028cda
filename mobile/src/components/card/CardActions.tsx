import { router } from 'expo-router';
import QrCode from 'lucide-react-native/icons/qr-code';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Share from 'lucide-react-native/icons/share-2';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { useBeneficiary, useCardFault } from '@/hooks/members';
import { CARD_WORDS as words } from '@/locales/card';
import { CheckedAt } from './CheckedAt';
import { CopyNumberButton } from './CopyNumberButton';

export function CardActions({ onShowQr }: { onShowQr: () => void }) {
  const person = useBeneficiary();
  const fault = useCardFault(person);
  return (
    <View className="gap-8 pt-4">
      {fault ? (
        <Button label={words.contact} onPress={() => router.push('/contact')} />
      ) : (
        <Button label={words.showQr} icon={QrCode} onPress={onShowQr} />
      )}
      <View className="flex-row flex-wrap gap-8">
        <Button
          label={words.sharing.title}
          icon={Share}
          variant="soft"
          className="grow"
          onPress={() => router.push('/card-share')}
        />
        <CopyNumberButton key={person.id} cardNumber={person.cardNumber} />
        <Button
          label={words.details}
          icon={ScrollText}
          variant="soft"
          className="grow"
          onPress={() => router.push('/card-details')}
        />
      </View>
      <CheckedAt />
    </View>
  );
}
