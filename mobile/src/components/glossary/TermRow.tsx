import type { GlossaryTerm } from '@dental/domain/wire/glossary';
import { router } from 'expo-router';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';

export function TermRow({ entry: { id, term, definition } }: { entry: GlossaryTerm }) {
  return (
    <ListRow
      testID="term"
      title={term}
      aria-label={term}
      onPress={() => router.push({ pathname: '/glossary/[id]', params: { id } })}
    >
      <Text variant="note" tone="muted" numberOfLines={1}>
        {definition}
      </Text>
    </ListRow>
  );
}
