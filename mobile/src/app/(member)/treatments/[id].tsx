import { displayName } from '@dental/domain/rules/card';
import { router, useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { Page } from '@/components/app/Page';
import { TreatmentDetails } from '@/components/treatments/TreatmentDetails';
import { Button } from '@/components/ui/Button';
import { EmptyState, Loaded } from '@/components/ui/States';
import { useMembership } from '@/hooks/members';
import { useReadNotificationsAbout } from '@/hooks/notifications';
import { useTreatment } from '@/hooks/treatments';
import { TREATMENT_WORDS as WORDS } from '@/locales/treatments';

export default function TreatmentScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useTreatment(id);
  useReadNotificationsAbout(id);
  const patient = useMembership().beneficiaries.find((person) => person.id === query.data?.memberId);

  return (
    <Page
      eyebrow={WORDS.title}
      title={WORDS.treatment}
      hint={patient && displayName(patient)}
      updatedAt={query.dataUpdatedAt}
      onRefresh={query.refetch}
    >
      <Loaded query={query}>
        {(treatment) =>
          treatment ? (
            <TreatmentDetails treatment={treatment} />
          ) : (
            <EmptyState icon={SearchX} title={WORDS.missing}>
              <Button label={WORDS.showAll} variant="soft" onPress={() => router.dismissTo('/treatments')} />
            </EmptyState>
          )
        }
      </Loaded>
    </Page>
  );
}
