import { REQUEST_TYPE_NAMES } from '@dental/domain/text/requests';
import { View } from 'react-native';
import { FileRow, warningsOf } from '@/components/attachments/FileRow';
import { ThumbnailGrid } from '@/components/attachments/ThumbnailGrid';
import { RowGroup } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { Filing } from '@/hooks/requests/form/useRequestForm';
import { useValues } from '@/hooks/requests/form/useValues';
import { partsOf } from '@/hooks/requests/form/values';
import { LANGUAGE } from '@/locales/language';
import { FILING_WORDS as words } from '@/locales/requests/filing';
import { payoutFacts, serviceFacts } from '@/stores/drafts/facts';
import { useDescription } from '../useDescription';
import { EstimateCard } from './EstimateCard';
import { useWantedDocuments } from './FileSections';
import { PartRow } from './PartRow';

export function ReviewStep({ filing: { attachments, goTo, edit } }: { filing: Filing }) {
  const { files } = attachments;
  const values = useValues();
  const wanted = useWantedDocuments();
  const description = useDescription(serviceFacts(values), payoutFacts(values));
  const warned = files.filter((file) => warningsOf(file).length > 0);
  return (
    <View className="gap-16">
      {warned.length > 0 && (
        <RowGroup>
          {warned.map((file) => (
            <FileRow key={file.name} file={file} position={files.indexOf(file) + 1} />
          ))}
        </RowGroup>
      )}
      <EstimateCard files={files} />
      <RowGroup>
        <PartRow label={words.type} onEdit={() => goTo('receipt')}>
          {REQUEST_TYPE_NAMES[LANGUAGE][values.type]}
        </PartRow>
        {partsOf(values.type).map((part) => (
          <PartRow key={part} label={words.parts[part]} onEdit={() => edit(part)}>
            {description[part]}
          </PartRow>
        ))}
        <PartRow label={words.documents} onEdit={() => edit('documents')}>
          <View className="gap-8 pt-4">
            <ThumbnailGrid files={files.map(({ name }) => ({ draftFile: name }))} />
            {wanted.length > 0 && files.length === 1 && (
              <Text variant="note" tone="warning">
                {words.attachToo} {wanted.join('; ')}.
              </Text>
            )}
          </View>
        </PartRow>
      </RowGroup>
    </View>
  );
}
