import { canChangePayout } from '@dental/domain/rules/requestActions';
import { requestKindName } from '@dental/domain/text/requests';
import type { ReimbursementRequest } from '@dental/domain/wire/requests';
import { router } from 'expo-router';
import { failureMessage } from '@/api/failure';
import { Page } from '@/components/app/Page';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ValueRow } from '@/components/ui/ValueRow';
import { useMembership } from '@/hooks/members';
import { usePayoutChange } from '@/hooks/requests/usePayoutChange';
import { LANGUAGE } from '@/locales/language';
import { FOLLOW_UP_WORDS } from '@/locales/requests/followUps';
import { routeOfRequest } from '@/utils/routes';
import { PayoutFields } from '../form/PayoutFields';
import { describePayout } from '../useDescription';
import { BankReason } from './StandingCard';

const WORDS = FOLLOW_UP_WORDS.payout;

export function ChangePayout({ request }: { request: ReimbursementRequest }) {
  const isOpen = canChangePayout(request, useMembership().member.id);
  const { form, save, isSaving, error } = usePayoutChange(request.id, () =>
    router.dismissTo(routeOfRequest(request.id)),
  );
  const isReturned = request.paymentState === 'returned';
  const current = describePayout(request);
  return (
    <Page
      eyebrow={requestKindName(request, LANGUAGE)}
      title={WORDS.title}
      hint={isOpen ? (isReturned ? WORDS.returnedHint : WORDS.hint) : undefined}
      footer={
        isOpen && (
          <>
            {error && <Banner tone="alert" message={failureMessage(error)} />}
            <Button label={WORDS.save} isBusy={isSaving} onPress={save} />
          </>
        )
      }
    >
      {(current || isReturned) && (
        <Card>
          <ValueRow label={isReturned ? WORDS.refused : WORDS.current} value={current} />
          <BankReason request={request} />
        </Card>
      )}
      {isOpen ? <PayoutFields form={form} onSubmit={save} /> : <Banner message={WORDS.closed} />}
    </Page>
  );
}
