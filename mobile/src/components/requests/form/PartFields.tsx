import { formatReais } from '@dental/domain/input/money';
import History from 'lucide-react-native/icons/history';
import { useController, useFormContext } from 'react-hook-form';
import { View } from 'react-native';
import { RowGroup } from '@/components/ui/Card';
import { ChoiceChips } from '@/components/ui/Choices';
import { ListRow } from '@/components/ui/ListRow';
import { useMembership } from '@/hooks/members';
import type { Prefill } from '@/hooks/requests/form/usePrefill';
import { useAnswer } from '@/hooks/requests/form/useValues';
import { answersOf, type Part, type RequestValues } from '@/hooks/requests/form/values';
import { useRequests } from '@/hooks/requests/queries';
import { FILING_WORDS as words } from '@/locales/requests/filing';
import { shortName } from '@/utils/names';
import { AnswerField } from './AnswerField';
import { Spot } from './Spot';
import { PayoutFields } from './PayoutFields';
import { LinesField } from './procedures/LinesField';
import { ServiceDateField } from './ServiceDateField';

type PartProps = { prefill: Prefill };

function BeneficiaryField({ prefill }: PartProps) {
  const { beneficiaries } = useMembership();
  const { setValue } = useFormContext<RequestValues>();
  const field = useAnswer('memberId');
  function choose(memberId: string) {
    // A prior request is one person's.
    if (memberId !== field.value) setValue('priorRequestId', null);
    field.onChange(memberId);
  }
  return (
    <Spot name="memberId">
      <ChoiceChips
        {...field}
        isLabelShown
        label={words.parts.beneficiary}
        hint={prefill.readFields.includes('memberId') ? `${words.readMark}.` : undefined}
        options={beneficiaries.map((person) => ({
          value: person.id,
          label: shortName(person, beneficiaries),
        }))}
        onChange={choose}
      />
    </Spot>
  );
}

function LastDentist() {
  const last = useRequests().data?.[0];
  const fields = [
    useController<RequestValues, 'providerName'>({ name: 'providerName' }).field,
    useController<RequestValues, 'providerCro'>({ name: 'providerCro' }).field,
    useController<RequestValues, 'providerTaxId'>({ name: 'providerTaxId' }).field,
  ];
  if (!last) return null;
  return (
    <RowGroup>
      <ListRow
        icon={History}
        title={words.lastDentist}
        detail={`${last.providerName} · ${last.providerCro}`}
        trailing={false}
        onPress={() => fields.forEach(({ name, onChange }) => onChange(answersOf(last)[name] ?? ''))}
      />
    </RowGroup>
  );
}

function DentistFields({ prefill }: PartProps) {
  return (
    <View className="gap-16">
      {!prefill.suppliedFields.includes('providerName') && <LastDentist />}
      <AnswerField
        prefill={prefill}
        name="providerName"
        next="providerCro"
        label={words.providerName}
        autoCapitalize="words"
      />
      <AnswerField
        prefill={prefill}
        name="providerCro"
        next="providerTaxId"
        label={words.providerCro}
        hint={words.providerCroHint}
        autoCapitalize="characters"
      />
      {/* The full keyboard, since a CNPJ may hold letters. */}
      <AnswerField
        prefill={prefill}
        name="providerTaxId"
        label={words.providerTaxId}
        autoCapitalize="characters"
      />
    </View>
  );
}

function AmountField({ prefill }: PartProps) {
  const { values, sharedTotalBRL } = prefill;
  const mayBeShared = useMembership().beneficiaries.length > 1 && values.type === 'refund';
  const hint = sharedTotalBRL ? words.sharedReceipt(formatReais(sharedTotalBRL)) : words.ownShare;
  return (
    <AnswerField
      prefill={prefill}
      name="amountBRL"
      label={words.amount[values.type]}
      hint={mayBeShared ? hint : undefined}
      placeholder="0,00"
      inputMode="decimal"
    />
  );
}

const PayoutPart = ({ prefill }: PartProps) => (
  <PayoutFields form={useFormContext<RequestValues>()} onFocus={() => prefill.hold('method')} />
);

const FIELDS = {
  beneficiary: BeneficiaryField,
  date: ServiceDateField,
  dentist: DentistFields,
  procedures: LinesField,
  amount: AmountField,
  payout: PayoutPart,
};

/** One part of the request, open to be filled in. */
export function PartFields({ part, prefill }: PartProps & { part: Part }) {
  const Fields = FIELDS[part];
  return <Fields prefill={prefill} />;
}
