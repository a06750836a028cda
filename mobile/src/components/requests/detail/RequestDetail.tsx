import { REQUEST_TYPE_NAMES } from '@dental/domain/text/requests';
import type { ReimbursementRequest } from '@dental/domain/wire/requests';
import { router } from 'expo-router';
import Link from 'lucide-react-native/icons/link';
import { View } from 'react-native';
import { Page } from '@/components/app/Page';
import { ThumbnailGrid } from '@/components/attachments/ThumbnailGrid';
import { Card, RowGroup, Section } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useBeneficiaryName } from '@/hooks/requests/names';
import { LANGUAGE } from '@/locales/language';
import { FILING_WORDS } from '@/locales/requests/filing';
import { TRACKING_WORDS } from '@/locales/requests/tracking';
import { routeOfRequest } from '@/utils/routes';
import { RepeatButton } from '../RepeatButton';
import { PartFacts } from '../sending/PartFacts';
import { AmountsCard } from './AmountsCard';
import { useMainAction } from './MainAction';
import { OtherActions } from './OtherActions';
import { RequestTimeline } from './RequestTimeline';
import { StandingCard } from './StandingCard';
import type { RequestQuery } from './WithRequest';

export function RequestDetail({ request, query }: { request: ReimbursementRequest; query: RequestQuery }) {
  const name = useBeneficiaryName(request.memberId);
  const mainAction = useMainAction(request);
  const linkedId = request.linkedRefundId ?? request.priorRequestId;
  return (
    <Page
      eyebrow={name}
      title={REQUEST_TYPE_NAMES[LANGUAGE][request.type]}
      hint={request.providerName}
      updatedAt={query.dataUpdatedAt}
      onRefresh={query.refetch}
      footer={mainAction}
    >
      <View className="gap-8">
        <StandingCard request={request} />
        <AmountsCard request={request} />
        {linkedId && (
          <RowGroup>
            <ListRow
              icon={Link}
              title={request.linkedRefundId ? TRACKING_WORDS.seeRefund : TRACKING_WORDS.seePrior}
              onPress={() => router.push(routeOfRequest(linkedId))}
            />
          </RowGroup>
        )}
      </View>
      <Section title={TRACKING_WORDS.timeline}>
        <RequestTimeline request={request} />
      </Section>
      <Section title={FILING_WORDS.documents}>
        <ThumbnailGrid files={request.attachmentUrls.map((url) => ({ url }))} />
      </Section>
      <Section title={TRACKING_WORDS.details}>
        <Card>
          <PartFacts facts={request} payout={request} />
        </Card>
      </Section>
      <RepeatButton request={request} />
      <OtherActions request={request} />
    </Page>
  );
}
