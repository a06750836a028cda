import { documentsFor } from '@dental/domain/procedures/catalogue';
import { DOCUMENT_NAMES } from '@dental/domain/procedures/documents';
import FileText from 'lucide-react-native/icons/file-text';
import Info from 'lucide-react-native/icons/info';
import ScanText from 'lucide-react-native/icons/scan-text';
import { AttachmentsField, FileList } from '@/components/attachments/AttachmentsField';
import { Bullets } from '@/components/ui/Bullets';
import { Section } from '@/components/ui/Card';
import { FieldNote } from '@/components/ui/FieldNote';
import { LineIcon } from '@/components/ui/Icon';
import { LiveRegion } from '@/components/ui/LiveRegion';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import type { Prefill } from '@/hooks/requests/form/usePrefill';
import type { Filing } from '@/hooks/requests/form/useRequestForm';
import { useValues } from '@/hooks/requests/form/useValues';
import { filesProblem } from '@/hooks/requests/useAttachments';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { LANGUAGE } from '@/locales/language';
import { FILING_WORDS as words } from '@/locales/requests/filing';
import { Spot } from './Spot';

// The receipt stands above what was read from it, and the other documents below the procedures that call for them.

function ReadingNote({ state }: { state: NonNullable<Prefill['state']> }) {
  useAnnouncement(words.reading[state]);
  return (
    <LiveRegion className="min-h-40 flex-row items-start gap-8">
      {state === 'running' ? (
        <Spinner />
      ) : (
        <LineIcon
          beside="label"
          icon={state === 'done' ? ScanText : Info}
          tone={state === 'done' ? 'brand' : 'muted'}
        />
      )}
      <Text variant="note" className="flex-1">
        {words.reading[state]}
      </Text>
    </LiveRegion>
  );
}

export function ReceiptSection({
  filing: { attachments, faults },
  prefill,
}: {
  filing: Filing;
  prefill: Prefill;
}) {
  const receipts = attachments.files.filter((file) => file.isReceipt);
  const error = faults.includes('receipt') ? filesProblem(receipts) : undefined;
  return (
    <Spot name="receipt">
      {receipts.length ? (
        <>
          <FieldNote error={error} />
          <FileList attachments={attachments} files={receipts} />
          {prefill.state && <ReadingNote state={prefill.state} />}
        </>
      ) : (
        <>
          <Text variant="label">
            {DOCUMENT_NAMES[LANGUAGE][prefill.values.type === 'prior' ? 'quote' : 'receipt']}
          </Text>
          <AttachmentsField attachments={attachments} error={error} />
        </>
      )}
    </Spot>
  );
}

/** What the chosen procedures call for, beside the receipt. */
export function useWantedDocuments() {
  const { type, lines } = useValues();
  const [, ...kinds] = documentsFor(
    type,
    lines.map((line) => line.procedureCode),
  );
  return kinds.map((kind) => DOCUMENT_NAMES[LANGUAGE][kind]);
}

export function OtherDocuments({ filing: { attachments, faults } }: { filing: Filing }) {
  const wanted = useWantedDocuments();
  const others = attachments.files.filter((file) => !file.isReceipt);
  if (others.length === attachments.files.length) return null;
  return (
    <Spot name="documents">
      <Section title={words.otherDocuments}>
        <Text variant="note" tone="muted">
          {wanted.length ? words.attachToo : words.nothingElse}
        </Text>
        {wanted.length > 0 && <Bullets items={wanted} icon={FileText} tone="brand" />}
        <AttachmentsField
          attachments={attachments}
          listed={others}
          error={others.length && faults.includes('documents') ? filesProblem(others) : undefined}
        />
      </Section>
    </Spot>
  );
}
