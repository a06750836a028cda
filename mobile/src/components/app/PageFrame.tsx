import { router } from 'expo-router';
import { createContext, use, type ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsBehind, useIsOffline } from '@/stores/connectivity';
import { PAGE_COLUMN } from '@/theme/layout';
import { BackBar } from './BackBar';
import { OfflineBanner } from './OfflineBanner';

export const IsTabContext = createContext(false);

/** A screen opened by a link has nothing behind it. */
export const goBack = () => (router.canGoBack() ? router.back() : router.replace('/'));

export type FrameProps = {
  /** A screen outside the tabs has a back header. This replaces what its arrow does. */
  onBack?: () => void;
  /** Beside the back arrow, for a screen with no heading of its own. */
  barTitle?: string;
  /** Beside the back arrow, such as a form's progress. */
  barContent?: ReactNode;
  /** Pinned under the content, above the keyboard. */
  footer?: ReactNode;
  /** The `dataUpdatedAt` of what is shown, for the offline banner. By default, the card's. */
  updatedAt?: number;
  children?: ReactNode;
};

/** Safe areas, back header, offline banner, keyboard and footer, around content that scrolls by itself. */
export function PageFrame({
  onBack = goBack,
  barTitle,
  barContent,
  footer,
  updatedAt,
  children,
}: FrameProps) {
  const insets = useSafeAreaInsets();
  const isTab = use(IsTabContext);
  const isOffline = useIsOffline();
  const isBehind = useIsBehind();
  // iOS draws a tab under its bar, and counts the bar in the inset. Elsewhere the bar takes its own room.
  const bottom = isTab && Platform.OS !== 'ios' ? 0 : insets.bottom;

  return (
    <View role="main" className="flex-1 bg-page" style={{ paddingTop: insets.top, paddingBottom: bottom }}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        {(isOffline || isBehind) && <OfflineBanner updatedAt={updatedAt} />}
        {!isTab && (
          <BackBar title={barTitle} onBack={onBack}>
            {barContent}
          </BackBar>
        )}
        {children}
        {footer && (
          <View className="border-t border-line bg-page">
            <View className={`${PAGE_COLUMN} gap-8 px-16 py-12`}>{footer}</View>
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}
