import { View } from 'react-native';
import { CallButton } from '@/components/app/CallButton';
import { Page } from '@/components/app/Page';
import { Button } from '@/components/ui/Button';
import { Loaded } from '@/components/ui/States';
import { useInsurer } from '@/hooks/members';
import { SESSION_WORDS as words } from '@/locales/session';
import { signOut } from '@/services/session';

export default function PlanNotFoundRoute() {
  const insurer = useInsurer();
  return (
    <Page
      eyebrow={insurer.data?.name}
      title={words.planNotFound}
      hint={words.planNotFoundHint}
      onBack={signOut}
      footer={<Button label={words.otherAccount} variant="ghost" onPress={signOut} />}
    >
      <Loaded query={insurer}>
        {({ servicePhone, ombudsmanPhone }) => (
          <View className="gap-12">
            <CallButton phone={servicePhone} />
            <CallButton phone={ombudsmanPhone} labelOf={words.callOmbudsman} variant="soft" />
          </View>
        )}
      </Loaded>
    </Page>
  );
}
