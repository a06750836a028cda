import { fold } from '@dental/domain/text/search';
import type { GlossaryTerm } from '@dental/domain/wire/glossary';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { View } from 'react-native';
import { ListPage } from '@/components/app/ListPage';
import { TermRow } from '@/components/glossary/TermRow';
import { RowGroup } from '@/components/ui/Card';
import { SearchField } from '@/components/ui/SearchField';
import { EmptyState } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { searchTerms, useGlossary } from '@/hooks/glossary';
import { GLOSSARY_WORDS as WORDS } from '@/locales/glossary';

const initialOf = (entry?: GlossaryTerm) => entry && fold(entry.term).charAt(0).toUpperCase();

export default function GlossaryScreen() {
  const glossary = useGlossary();
  const [search, setSearch] = useState('');
  const terms = searchTerms(glossary.data ?? [], search);
  const startsLetter = (index: number) =>
    !search.trim() && initialOf(terms[index]) !== initialOf(terms[index - 1]);

  return (
    <ListPage
      eyebrow={WORDS.eyebrow}
      title={WORDS.title}
      hint={WORDS.hint}
      updatedAt={glossary.dataUpdatedAt}
      query={glossary}
      items={terms}
      keyOf={({ id }) => id}
      renderItem={(entry, index) => (
        <View>
          {startsLetter(index) && (
            <Text variant="heading" tone="brand" className="py-8">
              {initialOf(entry)}
            </Text>
          )}
          <RowGroup>
            <TermRow entry={entry} />
          </RowGroup>
        </View>
      )}
      empty={<EmptyState icon={SearchX} title={WORDS.empty} message={WORDS.emptyHint} />}
    >
      <SearchField label={WORDS.search} value={search} onChangeText={setSearch} />
    </ListPage>
  );
}
