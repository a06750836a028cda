import { clsx } from 'clsx';
import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useBeneficiary, useMembership } from '@/hooks/members';
import { useHasPainted } from '@/hooks/useHasPainted';
import { CARD_WORDS } from '@/locales/card';
import { chooseBeneficiary } from '@/stores/beneficiary';
import { PAGE_WIDTH_PT } from '@/theme/layout';
import { MemberCard } from './MemberCard';

/** A card counts as chosen from a tenth of its way in, so a tap that follows a flick is already about it. */
const LEAD_PAGES = 0.4;

/** One card a page. A swipe chooses the beneficiary, and choosing one elsewhere turns the page. */
export function CardCarousel({ onShowQr }: { onShowQr: () => void }) {
  const { beneficiaries } = useMembership();
  const chosen = useBeneficiary();
  const index = beneficiaries.findIndex(({ id }) => id === chosen.id);
  const width = Math.min(useWindowDimensions().width, PAGE_WIDTH_PT);
  const isFocused = useIsFocused();
  const hasPainted = useHasPainted();
  const pages = useRef<ScrollView>(null);
  const swipe = useRef({ x: 0, page: -1 });

  const turnToChosen = () => pages.current?.scrollTo({ x: index * width, animated: false });
  useEffect(() => {
    // A page that the finger chose is left to glide in.
    if (!isFocused) swipe.current.page = -1;
    else if (swipe.current.page !== index) pages.current?.scrollTo({ x: index * width, animated: false });
  }, [index, width, isFocused]);

  function onScrolledTo(x: number) {
    if (!isFocused || x === swipe.current.x) return;
    const page = Math.round(x / width + Math.sign(x - swipe.current.x) * LEAD_PAGES);
    swipe.current = { x, page };
    const person = beneficiaries[page];
    if (person) chooseBeneficiary(person.id);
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
              className={clsx(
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
