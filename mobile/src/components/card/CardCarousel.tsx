import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useBeneficiary, useMembership } from '@/hooks/members';
import { useHasPainted } from '@/hooks/useHasPainted';
import { CARD_WORDS } from '@/locales/card';
import { chooseBeneficiary } from '@/stores/beneficiary';
import { PAGE_WIDTH_PT } from '@/theme/layout';
import { classes } from '@/utils/classes';
import { MemberCard } from './MemberCard';

/** The web has no event for the end of a swipe, so a pause in scrolling stands for it. */
const SETTLED_MS = 120;

/** One card a page. A swipe chooses the beneficiary, and choosing one elsewhere turns the page. */
export function CardCarousel({ onShowQr }: { onShowQr: () => void }) {
  const { beneficiaries } = useMembership();
  const chosen = useBeneficiary();
  const index = beneficiaries.findIndex(({ id }) => id === chosen.id);
  const width = Math.min(useWindowDimensions().width, PAGE_WIDTH_PT);
  const isFocused = useIsFocused();
  const hasPainted = useHasPainted();
  const pages = useRef<ScrollView>(null);
  const settling = useRef<ReturnType<typeof setTimeout>>(undefined);

  const turnToChosen = () => pages.current?.scrollTo({ x: index * width, animated: false });
  useEffect(() => {
    if (isFocused) pages.current?.scrollTo({ x: index * width, animated: false });
    return () => clearTimeout(settling.current);
  }, [index, width, isFocused]);

  function onScrolledTo(x: number) {
    clearTimeout(settling.current);
    const page = Math.round(x / width);
    const person = beneficiaries[page];
    const isAtRest = Math.abs(x - page * width) < 2;
    if (isFocused && person && isAtRest)
      settling.current = setTimeout(() => chooseBeneficiary(person.id), SETTLED_MS);
  }

  return (
    <View className="-mx-16 gap-12">
      <ScrollView
        ref={pages}
        horizontal
        pagingEnabled
        role="region"
        aria-label={CARD_WORDS.title}
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => onScrolledTo(nativeEvent.contentOffset.x)}
        onContentSizeChange={turnToChosen}
      >
        {beneficiaries.map((person) => (
          <View key={person.id} className="grow px-16" style={{ width }}>
            {(hasPainted || person.id === chosen.id) && (
              <MemberCard
                person={person}
                onPress={() => {
                  chooseBeneficiary(person.id);
                  onShowQr();
                }}
              />
            )}
          </View>
        ))}
      </ScrollView>
      {beneficiaries.length > 1 && (
        <View aria-hidden className="flex-row flex-wrap justify-center gap-4">
          {beneficiaries.map(({ id }) => (
            <View
              key={id}
              className={classes(
                'h-[6px] rounded-pill',
                id === chosen.id ? 'w-16 bg-brand' : 'w-[6px] bg-field-line',
              )}
            />
          ))}
        </View>
      )}
    </View>
  );
}
