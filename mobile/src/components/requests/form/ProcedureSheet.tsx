import { formatReais } from '@dental/domain/input/money';
import { DURATIONS_MS } from '@dental/domain/look/scales';
import { searchBy } from '@dental/domain/text/search';
import type { Coverage } from '@dental/domain/wire/coverage';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { RowGroup } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { Loaded } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { usePlanCoverage } from '@/hooks/requests/queries';
import { FILING_WORDS } from '@/locales/requests/filing';

/** A plan may list hundreds, and a search finds the rest. */
const MOST_SHOWN = 60;

export const describeProcedure = ({ procedureCode, referenceValueBRL }: Coverage) =>
  referenceValueBRL === null
    ? procedureCode
    : `${procedureCode} · ${FILING_WORDS.reference(formatReais(referenceValueBRL))}`;

type ProcedureSheetProps = { onPick: (code: string) => void; onClose: () => void };

export function ProcedureSheet({ onPick, onClose }: ProcedureSheetProps) {
  const coverage = usePlanCoverage();
  const [query, setQuery] = useState('');
  const reimbursable = coverage.data?.filter((item) => item.reimbursable) ?? [];
  // Receipts often print a code with dots: 8.100.006-5.
  const words = query.replace(/(\d)[.-](?=\d)/g, '$1');
  const found = searchBy(
    reimbursable,
    words,
    (item) => `${item.name} ${item.procedureCode} ${item.category}`,
  );
  const [only] = found.length === 1 ? found : [];

  // With `autoFocus`, the sheet would not know which button to give the focus back to.
  const searchRef = useRef<TextInput>(null);
  useEffect(() => {
    const timer = setTimeout(() => searchRef.current?.focus(), DURATIONS_MS.enter);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Sheet
      isOpen
      isTall
      title={FILING_WORDS.addProcedure}
      onClose={onClose}
      header={
        <SearchField
          ref={searchRef}
          label={FILING_WORDS.searchProcedure}
          value={query}
          onChangeText={setQuery}
          onSubmitEditing={() => only && onPick(only.procedureCode)}
        />
      }
    >
      <Loaded query={coverage}>
        {() =>
          found.length ? (
            <RowGroup>
              {found.slice(0, MOST_SHOWN).map((item) => (
                <ListRow
                  key={item.procedureCode}
                  title={item.name}
                  detail={describeProcedure(item)}
                  trailing={<Icon icon={Plus} tone="brand" />}
                  onPress={() => onPick(item.procedureCode)}
                />
              ))}
            </RowGroup>
          ) : (
            <Text tone="muted" role="status">
              {FILING_WORDS.noProcedure}
            </Text>
          )
        }
      </Loaded>
      {found.length > MOST_SHOWN && <Text tone="muted">{FILING_WORDS.moreProcedures}</Text>}
    </Sheet>
  );
}
