import { canAskReanalysis, canChangePayout } from '@dental/domain/rules/requestActions';
import { requestKindName } from '@dental/domain/text/requests';
import type { ReimbursementRequest } from '@dental/domain/wire/requests';
import { View } from 'react-native';
import { Page } from '@/components/app/Page';
import { ThumbnailGrid } from '@/components/attachments/ThumbnailGrid';
import { Card, Section } from '@/components/ui/Card';
import { useMembership } from '@/hooks/members';
import { useReadNotificationsAbout } from '@/hooks/notifications';
import { useBeneficiaryName } from '@/hooks/requests/names';
import { LANGUAGE } from '@/locales/language';
import { FILING_WORDS } from '@/locales/requests/filing';
import { FOLLOW_UP_WORDS } from '@/locales/requests/followUps';
import { TRACKING_WORDS } from '@/locales/requests/tracking';
import { PartFacts } from '../sending/PartFacts';
import { AmountsCard } from './AmountsCard';
import { FollowUpButton, PayoutButton, useMainAction } from './MainAction';
import { OtherActions } from './OtherActions';
import { ProtocolCard } from './ProtocolCard';
import { Related } from './Related';
import { RequestTimeline } from './RequestTimeline';
import { StandingCard } from './StandingCard';
import type { RequestQuery } from './WithRequest';

export function RequestDetail({ request, query }: { request: ReimbursementRequest; query: RequestQuery }) {
  const name = useBeneficiaryName(request.memberId);
  const viewer = useMembership().member.id;
  const mainAction = useMainAction(request);
  useReadNotificationsAbout(request.id);
  return (
    <Page
      eyebrow={name}
      title={requestKindName(request, LANGUAGE)}
      hint={request.providerName}
      updatedAt={query.dataUpdatedAt}
      onRefresh={query.refetch}
      footer={mainAction}
    >
      <View className="gap-8">
        <StandingCard request={request} />
        <Related request={request} />
        <AmountsCard request={request}>
          {Boolean(request.approvedBRL) && canAskReanalysis(request, viewer) && (
            <FollowUpButton request={request} kind="reanalysis" variant="soft" />
          )}
        </AmountsCard>
        <ProtocolCard protocol={request.protocol} />
      </View>
      <Section title={TRACKING_WORDS.timeline}>
        <RequestTimeline request={request} />
      </Section>
      <Section title={FILING_WORDS.documents}>
        <ThumbnailGrid files={request.attachmentUrls.map((url) => ({ url }))} />
      </Section>
      <Section title={TRACKING_WORDS.details}>
        <Card>
          <PartFacts facts={request} payout={request} parts={['beneficiary', 'date', 'dentist', 'payout']} />
          {request.paymentState !== 'returned' && canChangePayout(request, viewer) && (
            <PayoutButton request={request} label={FOLLOW_UP_WORDS.payout.change} variant="soft" />
          )}
        </Card>
      </Section>
      <OtherActions request={request} />
    </Page>
  );
}
