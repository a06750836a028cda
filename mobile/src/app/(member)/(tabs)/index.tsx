import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import { View } from 'react-native';
import { AfterFirstPaint } from '@/components/app/AfterFirstPaint';
import { Page } from '@/components/app/Page';
import { whenOpened } from '@/components/app/whenOpened';
import { CompactCard } from '@/components/card/CompactCard';
import { HomeTiles } from '@/components/home/HomeTiles';
import { BeneficiarySwitcher } from '@/components/members/BeneficiarySwitcher';
import { NeedsYou } from '@/components/requests/NeedsYou';
import { IconButton } from '@/components/ui/IconButton';
import { useBeneficiary, useInsurer, useMembership } from '@/hooks/members';
import { useUnreadCount } from '@/hooks/notifications';
import { HOME_WORDS as words } from '@/locales/home';
import { refreshServerData } from '@/services/serverData';
import { firstName } from '@/utils/names';

function HomeScreen() {
  const { member, plan } = useMembership();
  const beneficiary = useBeneficiary();
  const insurer = useInsurer().data;
  const unreadCount = useUnreadCount();
  return (
    <Page
      eyebrow={insurer?.name ?? plan.name}
      title={words.greeting(firstName(member))}
      onRefresh={refreshServerData}
      action={
        <IconButton
          icon={Bell}
          label={words.notifications(unreadCount)}
          badgeCount={unreadCount}
          onPress={() => router.push('/notifications')}
        />
      }
    >
      <View className="-mt-12 gap-8">
        <BeneficiarySwitcher />
        <CompactCard person={beneficiary} onPress={() => router.navigate('/card')} />
      </View>
      <AfterFirstPaint>
        <NeedsYou />
        <HomeTiles />
      </AfterFirstPaint>
    </Page>
  );
}

export default whenOpened(HomeScreen);
