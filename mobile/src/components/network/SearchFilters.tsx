import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { ChoiceChips, Segments } from '@/components/ui/Choices';
import { Icon } from '@/components/ui/Icon';
import { SearchField } from '@/components/ui/SearchField';
import type { ProviderSearch } from '@/hooks/network/useProviderSearch';
import { NETWORK_WORDS as WORDS } from '@/locales/network';
import { SpecialtyPicker } from './SpecialtyPicker';

const SORTS = ['distance', 'name'] as const;

export function SearchFilters({ search }: { search: ProviderSearch }) {
  const { filters, change, positionFault, homeCity } = search;
  return (
    <View className="gap-8">
      <Segments
        label={WORDS.where}
        options={[
          { value: false, label: WORDS.place },
          { value: true, label: WORDS.nearMe },
        ]}
        value={search.isNearMe}
        onChange={search.setNearMe}
      />
      {!search.isNearMe && (
        <SearchField
          label={WORDS.place}
          placeholder={WORDS.placeExample}
          leading={<Icon icon={MapPin} tone="muted" />}
          autoCapitalize="words"
          value={filters.place}
          onChangeText={(place) => change({ place })}
          error={search.placeError}
        />
      )}
      {positionFault && (
        <Banner
          tone="warning"
          icon={MapPinOff}
          message={`${WORDS.positionFault[positionFault]} ${homeCity ? WORDS.usingHome(homeCity) : WORDS.noHome}`}
        />
      )}
      <SearchField label={WORDS.name} value={filters.name} onChangeText={(name) => change({ name })} />
      <SpecialtyPicker value={filters.specialty} onChange={(specialty) => change({ specialty })} />
      {search.hasPosition && (
        <View className="pt-8">
          <ChoiceChips
            isLabelShown
            label={WORDS.radius}
            options={SORTS.map((value) => ({ value, label: WORDS.sort[value] }))}
            value={filters.sort}
            onChange={(sort) => change({ sort })}
          />
        </View>
      )}
    </View>
  );
}
