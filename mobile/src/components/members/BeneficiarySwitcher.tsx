import { View } from 'react-native';
import { ChoiceChips } from '@/components/ui/Choices';
import { useBeneficiary, useMembership } from '@/hooks/members';
import { useHasPainted } from '@/hooks/useHasPainted';
import { HOME_WORDS } from '@/locales/home';
import { chooseBeneficiary } from '@/stores/beneficiary';
import { shortName } from '@/utils/names';

/** Chooses whose card, coverage and history the whole app shows. Someone on their own sees nothing. */
export function BeneficiarySwitcher({ isOneRow }: { isOneRow?: boolean }) {
  const { beneficiaries } = useMembership();
  const chosen = useBeneficiary();
  const hasPainted = useHasPainted();
  if (beneficiaries.length < 2) return null;
  // One row's height is known, so the card need not wait for it.
  if (isOneRow && !hasPainted) return <View className="h-48" />;
  return (
    <ChoiceChips
      label={HOME_WORDS.beneficiary}
      options={beneficiaries.map((person) => ({ value: person.id, label: shortName(person, beneficiaries) }))}
      isOneRow={isOneRow}
      value={chosen.id}
      onChange={chooseBeneficiary}
    />
  );
}
