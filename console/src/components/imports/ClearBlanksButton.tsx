import { columnsWith } from '@dental/domain/text/imports';
import type { ImportKind, ImportReport } from '@dental/domain/wire/imports';
import { Eraser } from 'lucide-react';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { IMPORT_PAGE_WORDS as WORDS } from '@/locales/imports';
import { LANGUAGE } from '@/locales/language';

type ClearProps = { kind: ImportKind; report: ImportReport; onConfirm: () => void };

/** The only way in which blank cells erase what is stored. */
export function ClearBlanksButton({ kind, report, onConfirm }: ClearProps) {
  const columns = columnsWith('blank', kind, report, LANGUAGE);
  if (!columns) return null;
  return (
    <ConfirmButton
      label={WORDS.clear}
      icon={Eraser}
      variant="outline"
      tone="alert"
      className="sm:self-end"
      question={WORDS.clearQuestion}
      consequence={WORDS.clearConsequence(columns)}
      onConfirm={async () => onConfirm()}
    />
  );
}
