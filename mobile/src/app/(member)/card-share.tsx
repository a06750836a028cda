import { useMutation } from '@tanstack/react-query';
import Share from 'lucide-react-native/icons/share-2';
import { useRef } from 'react';
import type { View } from 'react-native';
import { Page } from '@/components/app/Page';
import { CardPicture } from '@/components/card/CardPicture';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useBeneficiary } from '@/hooks/members';
import { CARD_WORDS } from '@/locales/card';
import { shareCardPicture } from '@/services/cardPicture';

const words = CARD_WORDS.sharing;

export default function CardShareRoute() {
  const person = useBeneficiary();
  const picture = useRef<View>(null);
  const sharing = useMutation({ mutationFn: shareCardPicture });
  return (
    <Page
      title={words.title}
      hint={words.hint}
      footer={
        <>
          {sharing.isError && <Banner tone="alert" message={words.failed} />}
          <Button
            label={words.send}
            icon={Share}
            isBusy={sharing.isPending}
            onPress={() => picture.current && sharing.mutate(picture.current)}
          />
        </>
      }
    >
      <CardPicture ref={picture} person={person} />
    </Page>
  );
}
