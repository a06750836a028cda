import { TEAL } from '@dental/domain/look/palette';
import Constants from 'expo-constants';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Mark } from '@/components/app/Mark';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Rising } from '@/components/ui/motion';
import { Text } from '@/components/ui/Text';
import { useInsurer } from '@/hooks/members';
import { COMMON_WORDS } from '@/locales/common';
import { SESSION_WORDS as words } from '@/locales/session';
import { startSignIn, useSignIn } from '@/services/signIn';
import { useIsOffline } from '@/stores/connectivity';
import { useSession } from '@/stores/session';
import { PAGE_COLUMN } from '@/theme/layout';
import { usePalette } from '@/theme/palette';

function Notice() {
  const { problem } = useSignIn();
  const isOffline = useIsOffline();
  const wasRevoked = useSession((session) => session.status === 'signedOut' && session.wasRevoked);
  if (problem) return <Banner tone="alert" message={problem} />;
  if (isOffline) return <Banner tone="warning" message={COMMON_WORDS.unreachable} />;
  return wasRevoked ? <Banner message={words.revoked} /> : null;
}

export function SignInScreen() {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const insurer = useInsurer().data;
  const { isFinishing } = useSignIn();

  return (
    <ScrollView
      role="main"
      bounces={false}
      className="bg-brand-tint"
      contentContainerClassName="grow overflow-hidden"
    >
      <Rising fromPt={120} style={{ flexGrow: 1, paddingTop: insets.top }}>
        <View className="grow items-center justify-center gap-12 px-24 py-32">
          <Mark size={96} color={TEAL} ground={palette.page} />
          <Text variant="headline" className="text-center">
            {Constants.expoConfig?.name}
          </Text>
          <Text variant="label" className="-mt-8 text-center">
            {insurer?.name ?? ' '}
          </Text>
        </View>
      </Rising>
      <Rising fromPt={320}>
        <View
          className={`${PAGE_COLUMN} gap-16 rounded-t-sheet bg-card px-24 pt-32`}
          style={{ paddingBottom: insets.bottom + 24 }}
        >
          <View className="gap-8">
            <Text variant="title" tone="brand">
              {words.headline}
            </Text>
            <Text tone="muted">{words.hint}</Text>
          </View>
          <Notice />
          <Button label={words.signIn} isBusy={isFinishing} onPress={startSignIn} className="mt-8 py-16" />
          <Text variant="note" tone="muted" className="text-center">
            {words.firstAccess}
          </Text>
        </View>
      </Rising>
    </ScrollView>
  );
}
