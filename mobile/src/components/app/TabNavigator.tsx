import { NativeTabs } from 'expo-router/unstable-native-tabs';
import { Platform } from 'react-native';
import { TABS } from '@/constants/tabs';
import { HOME_WORDS } from '@/locales/home';
import { usePalette } from '@/theme/palette';

export function TabNavigator() {
  const palette = usePalette();
  return (
    <NativeTabs
      backgroundColor={palette.recessed}
      shadowColor={palette.line}
      tintColor={palette.brand}
      iconColor={{ default: palette.muted, selected: palette.brand }}
      labelStyle={{ default: { color: palette.muted }, selected: { color: palette.brand } }}
      indicatorColor={palette['brand-tint']}
      rippleColor={palette['brand-tint']}
      labelVisibilityMode="labeled"
    >
      {TABS.map(({ name, sf, md }) => (
        // On iOS the page frame keeps clear of the bars itself, so that a pinned footer does too.
        <NativeTabs.Trigger
          key={name}
          name={name}
          disableAutomaticContentInsets={Platform.OS === 'ios'}
          disableTransparentOnScrollEdge
        >
          <NativeTabs.Trigger.Label>{HOME_WORDS.tabs[name]}</NativeTabs.Trigger.Label>
          <NativeTabs.Trigger.Icon sf={{ default: sf, selected: `${sf}.fill` }} md={md} />
        </NativeTabs.Trigger>
      ))}
    </NativeTabs>
  );
}
