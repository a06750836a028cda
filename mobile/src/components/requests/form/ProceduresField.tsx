import { countEach } from '@dental/domain/text/countEach';
import { problemText } from '@dental/domain/text/problems';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { FieldNote } from '@/components/ui/FieldNote';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { usePlanCoverage } from '@/hooks/requests/queries';
import type { RequestValues } from '@/hooks/requests/form/values';
import { LANGUAGE } from '@/locales/language';
import { FILING_WORDS } from '@/locales/requests/filing';
import { describeProcedure, ProcedureSheet } from './ProcedureSheet';

export function ProceduresField({ control }: { control: Control<RequestValues> }) {
  const coverage = usePlanCoverage().data;
  const { field, fieldState } = useController({ control, name: 'procedureCodes' });
  const [isPicking, setIsPicking] = useState(false);
  const codes = field.value;
  const add = (code: string) => field.onChange([...codes, code]);
  const drop = (code: string) =>
    field.onChange(codes.filter((_, index) => index !== codes.lastIndexOf(code)));

  return (
    <View className="gap-8">
      {codes.length > 0 && (
        <RowGroup>
          {countEach(codes).map(({ item: code, count }) => {
            const procedure = coverage?.find((item) => item.procedureCode === code);
            const name = procedure?.name ?? code;
            return (
              <View key={code} className="flex-row flex-wrap items-center justify-end py-8 pl-16">
                <View className="min-w-[180px] flex-1 py-4 pr-8">
                  <Text className="font-medium">{name}</Text>
                  <Text variant="note" tone={procedure?.reimbursable ? 'muted' : 'alert'}>
                    {procedure?.reimbursable ? describeProcedure(procedure) : FILING_WORDS.notReimbursable}
                  </Text>
                </View>
                <View className="flex-row items-center">
                  <IconButton
                    icon={count > 1 ? Minus : Trash}
                    tone="muted"
                    label={FILING_WORDS.oneLess(name)}
                    onPress={() => drop(code)}
                  />
                  <Text variant="strong" aria-live="polite">
                    {count}
                  </Text>
                  <IconButton
                    icon={Plus}
                    tone="brand"
                    label={FILING_WORDS.oneMore(name)}
                    onPress={() => add(code)}
                  />
                </View>
              </View>
            );
          })}
        </RowGroup>
      )}
      <Button
        label={FILING_WORDS.addProcedure}
        icon={Plus}
        variant="soft"
        onPress={() => setIsPicking(true)}
      />
      <FieldNote error={fieldState.error?.message && problemText(fieldState.error.message, LANGUAGE)} />
      {isPicking && (
        <ProcedureSheet
          onClose={() => setIsPicking(false)}
          onPick={(code) => {
            add(code);
            setIsPicking(false);
          }}
        />
      )}
    </View>
  );
}
