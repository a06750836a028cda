import { REQUEST_TYPE_NAMES } from '@dental/domain/text/requests';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ChoiceChips, Segments } from '@/components/ui/Choices';
import { useMembership } from '@/hooks/members';
import { LANGUAGE } from '@/locales/language';
import { FILING_WORDS } from '@/locales/requests/filing';
import { shortName } from '@/utils/names';
import { Checklist } from './Checklist';
import { ServiceDateField } from './ServiceDateField';
import type { StepProps } from './stepProps';

const TYPES = ['refund', 'prior'] as const;

export function StartStep({ form: { control, setValue }, onNext }: StepProps) {
  const { beneficiaries } = useMembership();
  const [type, memberId, priorRequestId] = useWatch({
    control,
    name: ['type', 'memberId', 'priorRequestId'],
  });
  return (
    <>
      <View className="gap-16">
        {priorRequestId ? (
          <Banner tone="brand" message={FILING_WORDS.fromPrior}>
            <Button
              label={FILING_WORDS.unlink}
              variant="outline"
              className="mt-8"
              onPress={() => setValue('priorRequestId', null)}
            />
          </Banner>
        ) : (
          <Segments
            isLabelShown
            label={FILING_WORDS.type}
            hint={FILING_WORDS.typeHint[type]}
            options={TYPES.map((value) => ({ value, label: REQUEST_TYPE_NAMES[LANGUAGE][value] }))}
            value={type}
            onChange={(value) => setValue('type', value)}
          />
        )}
        {!priorRequestId && beneficiaries.length > 1 && (
          <ChoiceChips
            isLabelShown
            label={FILING_WORDS.beneficiary}
            options={beneficiaries.map((person) => ({
              value: person.id,
              label: shortName(person, beneficiaries),
            }))}
            value={memberId}
            onChange={(value) => setValue('memberId', value)}
          />
        )}
        {type === 'refund' && <ServiceDateField control={control} onSubmit={onNext} />}
      </View>
      <Checklist type={type} />
    </>
  );
}
