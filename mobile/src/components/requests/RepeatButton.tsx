import { filingBar } from '@dental/domain/rules/filing';
import type { ReimbursementRequest } from '@dental/domain/wire/requests';
import { router } from 'expo-router';
import Repeat from 'lucide-react-native/icons/repeat';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { newId } from '@/device/ids';
import { useMembership } from '@/hooks/members';
import { FILING_WORDS } from '@/locales/requests/filing';
import { routeOfForm } from '@/utils/routes';

type RepeatButtonProps = Pick<ButtonProps, 'variant'> & { request: ReimbursementRequest };

/** Begins a request for the same person, dentist, procedures and amount. */
export function RepeatButton({ request, variant = 'outline' }: RepeatButtonProps) {
  const { plan, contract, beneficiaries } = useMembership();
  if (filingBar(plan, contract) || !beneficiaries.some(({ id }) => id === request.memberId)) return null;
  const open = () => router.push(routeOfForm({ draft: newId(), repeat: request.reanalysisOf ?? request.id }));
  return <Button label={FILING_WORDS.again} icon={Repeat} variant={variant} onPress={open} />;
}
