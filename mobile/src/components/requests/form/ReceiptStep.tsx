import { REQUEST_TYPE_NAMES } from '@dental/domain/text/requests';
import History from 'lucide-react-native/icons/history';
import { View } from 'react-native';
import { AttachmentsField } from '@/components/attachments/AttachmentsField';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Segments } from '@/components/ui/Choices';
import { Text } from '@/components/ui/Text';
import type { Filing } from '@/hooks/requests/form/useRequestForm';
import { useAnswer, useValues } from '@/hooks/requests/form/useValues';
import { LANGUAGE } from '@/locales/language';
import { FILING_WORDS as words } from '@/locales/requests/filing';
import { serviceFacts } from '@/stores/drafts/facts';
import { useDescription } from '../useDescription';
import { ReceiptDrawing } from './ReceiptDrawing';

const TYPES = ['refund', 'prior'] as const;

export function ReceiptStep({ filing: { attachments, copied } }: { filing: Filing }) {
  const values = useValues();
  const type = useAnswer('type');
  const { procedures } = useDescription(serviceFacts(values));
  return (
    <>
      {!values.priorRequestId && (
        <Segments
          {...type}
          label={words.type}
          hint={words.typeHint[type.value]}
          options={TYPES.map((value) => ({ value, label: REQUEST_TYPE_NAMES[LANGUAGE][value] }))}
        />
      )}
      <Card>
        <View className="flex-row items-center gap-12">
          <ReceiptDrawing />
          <View className="flex-1 gap-2">
            <Text variant="strong" role="heading">
              {words.startWith[type.value]}
            </Text>
            <Text variant="note" tone="muted">
              {words.startHint}
            </Text>
          </View>
        </View>
        <AttachmentsField
          attachments={attachments}
          listed={attachments.files.filter((file) => file.isReceipt)}
        />
      </Card>
      {copied.lines && (
        <Banner
          tone="brand"
          icon={History}
          title={values.priorRequestId ? words.fromPrior : words.fromEarlier}
          message={`${values.providerName}\n${procedures}`}
        />
      )}
    </>
  );
}
