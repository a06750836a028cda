import { columnsWith } from '@dental/domain/text/imports';
import {
  WOULD_CLEAR,
  type ImportChoices,
  type ImportKind,
  type ImportRefusal,
  type ImportReport,
} from '@dental/domain/wire/imports';
import { Eraser } from 'lucide-react';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { IMPORT_PAGE_WORDS as WORDS } from '@/locales/imports';
import { LANGUAGE } from '@/locales/language';

type ClearProps = {
  kind: ImportKind;
  outcome: { report?: ImportReport | null; refusal?: ImportRefusal | null };
  onConfirm: (choices: ImportChoices) => void;
};

/** The only way in which this page erases what is stored. */
export function ClearButton({ kind, outcome: { report, refusal }, onConfirm }: ClearProps) {
  const blanks = report && columnsWith('blank', kind, report, LANGUAGE);
  if (!blanks && refusal?.code !== WOULD_CLEAR) return null;
  return (
    <ConfirmButton
      label={WORDS.clear}
      icon={Eraser}
      variant="outline"
      tone="alert"
      className="sm:self-end"
      question={blanks ? WORDS.clearQuestion : WORDS.replaceQuestion}
      consequence={blanks ? WORDS.clearConsequence(blanks) : WORDS.replaceConsequence}
      onConfirm={async () => onConfirm({ clearBlanks: Boolean(blanks) })}
    />
  );
}
