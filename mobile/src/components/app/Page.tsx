import type { Ref } from 'react';
import { ScrollView, View } from 'react-native';
import { PAGE_COLUMN } from '@/theme/layout';
import { PageFrame, type FrameProps } from './PageFrame';
import { PageHeading, type HeadingProps } from './PageHeading';
import { useRefreshControl } from './useRefreshControl';

type PageProps = FrameProps &
  HeadingProps & { onRefresh?: () => Promise<unknown>; scrollRef?: Ref<ScrollView> };

/** A screen that scrolls. Its children are sections, 24 points apart. */
export function Page({ eyebrow, title, hint, action, onRefresh, scrollRef, children, ...frame }: PageProps) {
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <PageFrame {...frame}>
      <ScrollView
        ref={scrollRef}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
      >
        <View className={`${PAGE_COLUMN} gap-24 px-16 pb-32`}>
          <PageHeading eyebrow={eyebrow} title={title} hint={hint} action={action} />
          {children}
        </View>
      </ScrollView>
    </PageFrame>
  );
}
