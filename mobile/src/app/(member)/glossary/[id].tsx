import { router, useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { Page } from '@/components/app/Page';
import { TermRow } from '@/components/glossary/TermRow';
import { Button } from '@/components/ui/Button';
import { RowGroup, Section } from '@/components/ui/Card';
import { EmptyState, Loaded } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { relatedTerms, useGlossary } from '@/hooks/glossary';
import { GLOSSARY_WORDS as WORDS } from '@/locales/glossary';

export default function TermScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const glossary = useGlossary();
  const terms = glossary.data ?? [];
  const entry = terms.find((term) => term.id === id);

  if (!entry) {
    return (
      <Page title={WORDS.title}>
        <Loaded query={glossary}>
          {() => (
            <EmptyState icon={SearchX} title={WORDS.missing}>
              <Button label={WORDS.showAll} variant="soft" onPress={() => router.dismissTo('/glossary')} />
            </EmptyState>
          )}
        </Loaded>
      </Page>
    );
  }

  const related = relatedTerms(entry, terms);
  return (
    <Page eyebrow={WORDS.title} title={entry.term} updatedAt={glossary.dataUpdatedAt}>
      <Text selectable accessibilityLanguage="pt-BR">
        {entry.definition}
      </Text>
      {related.length > 0 && (
        <Section title={WORDS.related}>
          <RowGroup>
            {related.map((other) => (
              <TermRow key={other.id} entry={other} />
            ))}
          </RowGroup>
        </Section>
      )}
    </Page>
  );
}
