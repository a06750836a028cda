import { problemText } from '@dental/domain/text/problems';
import { useState } from 'react';
import { Segments } from '@/components/ui/Choices';
import { Field } from '@/components/ui/Field';
import { LANGUAGE } from '@/locales/language';
import { PROCEDURE_WORDS as words } from '@/locales/requests/procedures';
import { teethIn } from '@/stores/drafts/facts';
import { dentitionOf, type Dentition } from '@/utils/mouth';
import { MouthPicture } from './MouthPicture';

// Two ways to the same list, which is held as it is typed.

const DENTITIONS: Dentition[] = ['permanent', 'milk'];

type TeethProps = { typed: string; onChange: (typed: string) => void };

export function TypedTeeth(props: TeethProps & { isFaulty: boolean; onSubmit: () => void }) {
  return (
    <Field
      isLabelHidden
      label={words.toothNumbers}
      placeholder={words.toothNumbers}
      hint={words.toothNumbersHint}
      error={props.isFaulty ? problemText('tooth.invalid', LANGUAGE) : undefined}
      inputMode="decimal"
      maxLength={220}
      value={props.typed}
      onChangeText={props.onChange}
      onSubmitEditing={props.onSubmit}
    />
  );
}

export function TappedTeeth({ typed, onChange }: TeethProps) {
  const teeth = teethIn(typed);
  const [dentition, setDentition] = useState(dentitionOf(teeth[0] ?? 0));
  const toggle = (tooth: number) =>
    onChange(
      (teeth.includes(tooth) ? teeth.filter((other) => other !== tooth) : [...teeth, tooth]).join(', '),
    );
  return (
    <>
      <Segments
        label={words.dentition}
        options={DENTITIONS.map((value) => ({ value, label: words.dentitions[value] }))}
        value={dentition}
        onChange={setDentition}
      />
      <MouthPicture dentition={dentition} chosen={teeth} onToggle={toggle} />
    </>
  );
}
