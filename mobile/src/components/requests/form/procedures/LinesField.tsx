import { isPerTooth, type Line } from '@dental/domain/rules/lines';
import Minus from 'lucide-react-native/icons/minus';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { FieldNote } from '@/components/ui/FieldNote';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { usePlanCoverage } from '@/hooks/coverage';
import {
  useProcedures,
  withOneLess,
  withOneMore,
  without,
  withTeeth,
  type ChosenProcedure,
} from '@/hooks/requests/form/lines';
import type { Prefill } from '@/hooks/requests/form/usePrefill';
import { useAnswer } from '@/hooks/requests/form/useValues';
import { FILING_WORDS } from '@/locales/requests/filing';
import { PROCEDURE_WORDS as words } from '@/locales/requests/procedures';
import { teethIn } from '@/stores/drafts/facts';
import { Spot } from '../Spot';
import { MarkedLabel } from '../PartRow';
import { ProcedureOption } from './ProcedureList';
import { ProcedureSheet } from './ProcedureSheet';

/** The picker lists the rest. */
const MOST_CANDIDATES = 5;

type RowProps = {
  procedure: ChosenProcedure;
  onEdit: (edit: (lines: Line[], code: string) => Line[]) => void;
  onChooseTeeth: () => void;
};

function ProcedureRow({ procedure, onEdit, onChooseTeeth }: RowProps) {
  const { code, title, official, count, teeth, bar } = procedure;
  const hasTeeth = teeth.length > 0 || isPerTooth(code);
  const isCounted = !teeth.length && !bar;
  return (
    <View className="pb-4 pt-12">
      <View className="gap-2 px-16">
        <Text className="font-medium">{title}</Text>
        <FieldNote hint={official} error={bar ? words[bar] : undefined} />
      </View>
      <View className="flex-row flex-wrap items-center pr-4">
        {hasTeeth && (
          <Button
            variant="ghost"
            className="shrink"
            icon={teeth.length ? Pencil : undefined}
            label={teeth.length ? words.teeth(teeth) : words.chooseTeeth}
            onPress={onChooseTeeth}
          />
        )}
        <View className="ml-auto flex-row items-center">
          {isCounted && count > 1 ? (
            <IconButton
              icon={Minus}
              tone="muted"
              label={words.oneLess(title)}
              onPress={() => onEdit(withOneLess)}
            />
          ) : (
            <IconButton
              key="remove"
              icon={Trash}
              tone="muted"
              label={words.remove(title)}
              onPress={() => onEdit(without)}
            />
          )}
          {isCounted && (
            <>
              <Text variant="strong">{count}</Text>
              <IconButton
                icon={Plus}
                tone="brand"
                label={words.oneMore(title)}
                onPress={() => onEdit(withOneMore)}
              />
            </>
          )}
        </View>
      </View>
    </View>
  );
}

export function LinesField({ prefill }: { prefill: Prefill }) {
  const { value: lines, onChange, error } = useAnswer('lines');
  const procedures = useProcedures(lines);
  const [sheet, setSheet] = useState<{ code: string | null } | null>(null);

  function show(next: typeof sheet) {
    setSheet(next);
    prefill.hold(next && 'lines');
  }

  const { codes, teeth } = prefill.unplaced;
  const plan = usePlanCoverage().data ?? [];
  const candidates = codes.flatMap((code) =>
    plan.filter((item) => item.reimbursable && item.procedureCode === code),
  );
  function settleOn(code: string) {
    const added = withOneMore(lines, code);
    const [only, other] = teethIn(teeth.join());
    const isToothKnown = isPerTooth(code) && only && !other;
    onChange(isToothKnown ? withTeeth(added, code, [only]) : added);
    if (isPerTooth(code) && !isToothKnown) show({ code });
  }

  return (
    <View className="gap-8">
      <MarkedLabel label={FILING_WORDS.parts.procedures} isRead={prefill.readFields.includes('lines')} />
      {procedures.length > 0 && (
        <RowGroup>
          {procedures.map((procedure) => (
            <ProcedureRow
              key={procedure.code}
              procedure={procedure}
              onEdit={(edit) => onChange(edit(lines, procedure.code))}
              onChooseTeeth={() => show({ code: procedure.code })}
            />
          ))}
        </RowGroup>
      )}
      {candidates.length > 0 && (
        <>
          <FieldNote hint={words.whichOne} />
          <RowGroup>
            {candidates.slice(0, MOST_CANDIDATES).map((item) => (
              <ProcedureOption key={item.procedureCode} item={item} onPick={settleOn} />
            ))}
          </RowGroup>
        </>
      )}
      <Spot name="lines">
        <Button label={words.add} icon={Plus} variant="soft" onPress={() => show({ code: null })} />
        <FieldNote error={error} hint={teeth.length ? words.looseTeeth(teeth.join(', ')) : undefined} />
      </Spot>
      {sheet && (
        <ProcedureSheet
          lines={lines}
          openingCode={sheet.code}
          unplaced={prefill.unplaced}
          onChange={onChange}
          onClose={() => show(null)}
        />
      )}
    </View>
  );
}
