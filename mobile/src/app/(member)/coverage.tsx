import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { ListPage } from '@/components/app/ListPage';
import { FaultBanner } from '@/components/card/FaultStrip';
import { CapSummary } from '@/components/coverage/CapSummary';
import { ProcedureCard } from '@/components/coverage/ProcedureCard';
import { BeneficiarySwitcher } from '@/components/members/BeneficiarySwitcher';
import { Button } from '@/components/ui/Button';
import { SearchField } from '@/components/ui/SearchField';
import { EmptyState } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { useBeneficiary, useCardFault, useMembership } from '@/hooks/members';
import { useCoverageSearch } from '@/hooks/useCoverageSearch';
import { COVERAGE_WORDS as words } from '@/locales/coverage';

export default function CoverageRoute() {
  const { plan } = useMembership();
  const person = useBeneficiary();
  const fault = useCardFault(person);
  const [search, setSearch] = useState('');
  const { query, benefits, rows } = useCoverageSearch(person.id, search);

  return (
    <ListPage
      eyebrow={plan.name}
      title={words.title}
      hint={plan.reimbursementCovered ? words.hint : words.networkHint}
      query={query}
      updatedAt={query.dataUpdatedAt}
      items={rows}
      keyOf={({ item }) => item.id}
      renderItem={({ heading, ...row }) => (
        <>
          {heading && (
            <Text variant="heading" className="pb-8 pt-8">
              {heading}
            </Text>
          )}
          <ProcedureCard {...row} isStartKnown={person.coverageStart !== null} isCardValid={!fault} />
        </>
      )}
      empty={
        <EmptyState icon={SearchX} title={words.noMatch} message={words.noMatchHint}>
          <Button label={words.contact} variant="soft" onPress={() => router.push('/contact')} />
        </EmptyState>
      }
    >
      <BeneficiarySwitcher />
      <FaultBanner person={person} />
      <SearchField
        label={words.search}
        placeholder={words.searchExamples}
        value={search}
        onChangeText={setSearch}
      />
      {benefits && !search && !fault && <CapSummary benefits={benefits} />}
    </ListPage>
  );
}
