import { TREATMENT_STATUSES, type TreatmentStatus } from '@dental/domain/rules/treatmentStatus';
import { router } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useState } from 'react';
import { ListPage } from '@/components/app/ListPage';
import { BeneficiarySwitcher } from '@/components/members/BeneficiarySwitcher';
import { statusLook } from '@/components/treatments/statusLook';
import { TreatmentCard } from '@/components/treatments/TreatmentCard';
import { Button } from '@/components/ui/Button';
import { ChoiceChips } from '@/components/ui/Choices';
import { EmptyState } from '@/components/ui/States';
import { useBeneficiary } from '@/hooks/members';
import { useTreatments } from '@/hooks/treatments';
import { TREATMENT_WORDS as WORDS } from '@/locales/treatments';

export default function TreatmentsScreen() {
  const history = useTreatments(useBeneficiary().id);
  const [status, setStatus] = useState<TreatmentStatus | null>(null);
  const treatments = history.data ?? [];
  const filters = [
    { value: null, label: WORDS.all },
    ...TREATMENT_STATUSES.map((value) => ({ value, label: statusLook(value).label })),
  ];

  return (
    <ListPage
      eyebrow={WORDS.eyebrow}
      title={WORDS.title}
      hint={WORDS.hint}
      updatedAt={history.dataUpdatedAt}
      query={history}
      items={treatments.filter((treatment) => !status || treatment.status === status)}
      keyOf={({ id }) => id}
      renderItem={(treatment) => <TreatmentCard treatment={treatment} />}
      empty={
        treatments.length > 0 ? (
          <EmptyState icon={ClipboardList} title={WORDS.noMatch}>
            <Button label={WORDS.showAll} variant="soft" onPress={() => setStatus(null)} />
          </EmptyState>
        ) : (
          <EmptyState icon={ClipboardList} title={WORDS.empty} message={WORDS.emptyHint}>
            <Button label={WORDS.findProvider} variant="soft" onPress={() => router.dismissTo('/network')} />
          </EmptyState>
        )
      }
    >
      <BeneficiarySwitcher />
      {treatments.length > 0 && (
        <ChoiceChips
          isLabelShown
          isOneRow
          label={WORDS.status}
          options={filters}
          value={status}
          onChange={setStatus}
        />
      )}
    </ListPage>
  );
}
