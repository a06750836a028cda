import { parseTooth, splitTeeth } from '@dental/domain/input/identifiers';
import { takesTooth } from '@dental/domain/procedures/catalogue';
import type { Line } from '@dental/domain/rules/lines';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { teethOf, withOneMore, withTeeth } from '@/hooks/requests/form/lines';
import { useProcedureChoices } from '@/hooks/requests/form/useProcedureChoices';
import { PROCEDURE_WORDS as words } from '@/locales/requests/procedures';
import { teethIn } from '@/stores/drafts/facts';
import { ProcedureList } from './ProcedureList';
import { TappedTeeth, TypedTeeth } from './TeethChoice';

type ProcedureSheetProps = {
  lines: Line[];
  /** The procedure whose teeth it opens on. With none, it opens on the search. */
  openingCode: string | null;
  /** What the receipt names, and no line holds yet. */
  unplaced: { codes: string[]; teeth: string[] };
  onChange: (lines: Line[]) => void;
  onClose: () => void;
};

/** A procedure, then its teeth. One sheet throughout, since iOS cannot swap modals at once. */
export function ProcedureSheet({ lines, openingCode, unplaced, onChange, onClose }: ProcedureSheetProps) {
  function openingTeeth(procedureCode: string | null) {
    const own = teethOf(lines, procedureCode);
    return (own.length ? own : unplaced.teeth).join(', ');
  }
  const [code, setCode] = useState(openingCode);
  const [typed, setTyped] = useState(openingTeeth(openingCode));
  const [isChecked, setIsChecked] = useState(false);
  const [query, setQuery] = useState('');
  const choices = useProcedureChoices(query, unplaced.codes);
  const isSound = splitTeeth(typed).every(parseTooth);

  function pick(picked: string) {
    if (!teethOf(lines, picked).length) onChange(withOneMore(lines, picked));
    if (!takesTooth(picked) && !teethOf(lines, picked).length) return onClose();
    setCode(picked);
    setTyped(openingTeeth(picked));
  }

  function keepTeeth() {
    if (code && isSound) onChange(withTeeth(lines, code, teethIn(typed)));
    onClose();
  }
  const finish = () => (isSound ? keepTeeth() : setIsChecked(true));

  return code ? (
    <Sheet
      isOpen
      isTall
      title={words.whichTeeth}
      onClose={keepTeeth}
      header={
        <TypedTeeth typed={typed} isFaulty={isChecked && !isSound} onChange={setTyped} onSubmit={finish} />
      }
      footer={
        <Button
          label={typed.trim() ? words.done : words.unknownTooth}
          variant={typed.trim() ? 'solid' : 'soft'}
          onPress={finish}
        />
      }
    >
      <TappedTeeth typed={typed} onChange={setTyped} />
    </Sheet>
  ) : (
    <Sheet
      isOpen
      isTall
      title={words.add}
      onClose={onClose}
      header={
        <SearchField
          label={words.search}
          placeholder={words.searchExamples}
          value={query}
          onChangeText={setQuery}
          onSubmitEditing={() => choices.onlyMatch && pick(choices.onlyMatch)}
        />
      }
    >
      <ProcedureList choices={choices} onPick={pick} />
    </Sheet>
  );
}
