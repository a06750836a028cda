import { formatReais } from '@dental/domain/input/money';
import type { Coverage } from '@dental/domain/wire/coverage';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import { RowGroup } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { LiveRegion } from '@/components/ui/LiveRegion';
import { Loaded } from '@/components/ui/States';
import { StatusChip } from '@/components/ui/StatusChip';
import { Text } from '@/components/ui/Text';
import type { ProcedureChoices } from '@/hooks/requests/form/useProcedureChoices';
import { PROCEDURE_WORDS as words } from '@/locales/requests/procedures';
import { namesOf } from '@/utils/procedureNames';

type PickProps = { onPick: (code: string) => void };

export function ProcedureOption({ item, onPick }: PickProps & { item: Coverage }) {
  const { title, official } = namesOf(item);
  const { procedureCode, referenceValueBRL } = item;
  if (!item.reimbursable) {
    return (
      <ListRow title={title} detail={official}>
        <StatusChip tone="warning" icon={MapPin} label={words.networkOnly} />
      </ListRow>
    );
  }
  return (
    <ListRow
      title={title}
      detail={official}
      trailing={<Icon icon={Plus} tone="brand" />}
      onPress={() => onPick(procedureCode)}
    >
      <Text variant="caption" tone="muted">
        {procedureCode}
        {referenceValueBRL !== null && ` · ${words.upTo(formatReais(referenceValueBRL))}`}
      </Text>
    </ListRow>
  );
}

export function ProcedureList({ choices, onPick }: PickProps & { choices: ProcedureChoices }) {
  const { coverage, sections, hasMore } = choices;
  return (
    <Loaded query={coverage}>
      {() => (
        <View className="gap-16">
          {sections.map(({ heading, items }) => (
            <View key={heading} className="gap-8">
              {heading ? (
                <Text variant="label" tone="muted" role="heading" aria-level={3}>
                  {heading}
                </Text>
              ) : null}
              <RowGroup>
                {items.map((item) => (
                  <ProcedureOption key={item.procedureCode} item={item} onPick={onPick} />
                ))}
              </RowGroup>
            </View>
          ))}
          {(hasMore || !sections.length) && (
            <LiveRegion>
              <Text tone="muted">{hasMore ? words.more : words.noMatch}</Text>
            </LiveRegion>
          )}
        </View>
      )}
    </Loaded>
  );
}
