import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { RowGroup, Section } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useKnownParts } from '@/hooks/requests/form/useKnownParts';
import { usePrefill } from '@/hooks/requests/form/usePrefill';
import type { Filing } from '@/hooks/requests/form/useRequestForm';
import { useAnswer } from '@/hooks/requests/form/useValues';
import { PART_FIELDS } from '@/hooks/requests/form/values';
import { FILING_WORDS as words } from '@/locales/requests/filing';
import { payoutFacts, serviceFacts } from '@/stores/drafts/facts';
import { useDescription } from '../useDescription';
import { OtherDocuments, ReceiptSection } from './FileSections';
import { PartFields } from './PartFields';
import { PartRow } from './PartRow';

/** The way on when the server refuses the prior request that this refund was begun from. */
function UnlinkButton() {
  const { error, onChange } = useAnswer('priorRequestId');
  return error ? <Button label={words.unlink} variant="outline" onPress={() => onChange(null)} /> : null;
}

/** One page: the receipt, what must still be asked, and what is known. */
export function DetailsStep({ filing }: { filing: Filing }) {
  const prefill = usePrefill(filing);
  const { asked, known, opened } = useKnownParts(filing, prefill);
  const { values, readFields } = prefill;
  const description = useDescription(serviceFacts(values), payoutFacts(values));
  return (
    <>
      <UnlinkButton />
      <ReceiptSection filing={filing} prefill={prefill} />
      {asked.length > 0 && known.length > 0 && (
        <Text variant="heading" className="-mb-12">
          {words.missing}
        </Text>
      )}
      {asked.map((part) => (
        <PartFields key={part} part={part} prefill={prefill} />
      ))}
      {known.length > 0 && (
        <Section title={words.known}>
          <RowGroup>
            {known.map((part) =>
              opened.includes(part) ? (
                <View key={part} className="p-16">
                  <PartFields part={part} prefill={prefill} />
                </View>
              ) : (
                <PartRow
                  key={part}
                  label={words.parts[part]}
                  isRead={PART_FIELDS[part].some((field) => readFields.includes(field))}
                  onEdit={() => filing.edit(part)}
                >
                  {description[part]}
                </PartRow>
              ),
            )}
          </RowGroup>
        </Section>
      )}
      <OtherDocuments filing={filing} />
    </>
  );
}
