import { formatDate } from '@dental/domain/input/dates';
import { displayName } from '@dental/domain/rules/card';
import { requestKindName } from '@dental/domain/text/requests';
import type { Review } from '@dental/domain/wire/staffRequests';
import { ArrowRight } from 'lucide-react';
import { BackLink } from '@/components/app/BackLink';
import { Page } from '@/components/app/Page';
import { RecordPage } from '@/components/app/RecordPage';
import { FileViewer } from '@/components/files/FileViewer';
import { Background } from '@/components/requests/Background';
import { Cautions } from '@/components/requests/Cautions';
import { DecisionCard } from '@/components/requests/DecisionCard';
import { DueChip } from '@/components/requests/DueChip';
import { History } from '@/components/requests/History';
import { BeneficiaryCard, PayoutCard, ServiceCard } from '@/components/requests/RequestFacts';
import { RequestStatusChip } from '@/components/requests/RequestStatusChip';
import { WhoseChips } from '@/components/requests/WhoseChips';
import { FailureBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CopyButton } from '@/components/ui/Copyable';
import { useNextRequest } from '@/hooks/queue';
import { useReview, useViewing } from '@/hooks/review';
import { useRecordId } from '@/hooks/useRecordId';
import { useShortcut } from '@/hooks/useShortcut';
import { useToday } from '@/hooks/useToday';
import { LANGUAGE } from '@/locales/language';
import { QUEUE_WORDS } from '@/locales/queue';
import { REVIEW_WORDS } from '@/locales/review';
import { SECTION_NAMES } from '@/locales/sections';

const BACK = <BackLink to="/requests" label={SECTION_NAMES.requests} />;

function Desk({ review }: { review: Review }) {
  const { request, member } = review;
  const today = useToday();
  const next = useNextRequest(request.id);
  const nextButton = { label: QUEUE_WORDS.next, icon: ArrowRight, isBusy: next.isPending, onClick: next.go };
  useShortcut('n', next.go);
  useViewing(request);

  const summary = (
    <div className="flex flex-wrap items-center gap-x-12 tabular-nums max-md:mt-4">
      <RequestStatusChip request={request} />
      <span className="font-medium text-ink">{requestKindName(request, LANGUAGE)}</span>
      <span className="flex items-center md:-mr-8">
        {request.protocol}
        <CopyButton name={QUEUE_WORDS.protocol} value={request.protocol} />
      </span>
      <span>{`${QUEUE_WORDS.due} ${formatDate(request.dueDate)}`}</span>
      <DueChip request={request} today={today} />
      <WhoseChips {...review} />
    </div>
  );

  return (
    <Page
      eyebrow={BACK}
      title={displayName(member)}
      tabTitle={request.protocol}
      subtitle={summary}
      actions={<Button {...nextButton} variant="outline" />}
    >
      <FailureBanner error={next.error} />
      <div className="grid items-start gap-16 grid-cols-1 lg:grid-cols-[minmax(0,1fr)_24rem] xl:grid-cols-[minmax(0,1fr)_37.5rem] 2xl:grid-cols-[minmax(0,1fr)_45rem]">
        <FileViewer
          urls={request.attachmentUrls}
          newUrls={review.newAttachmentUrls}
          className="h-[70dvh] min-h-[360px] max-lg:order-1 lg:sticky lg:top-16 lg:h-[calc(100dvh-8.5rem)]"
        />
        <div className="flex min-w-0 flex-col gap-16 max-lg:contents">
          <Cautions review={review} />
          <Background review={review} />
          <div className="grid grid-cols-1 items-start gap-16 max-lg:order-1 md:grid-cols-2 lg:grid-cols-1 xl:grid-cols-[minmax(0,27fr)_minmax(0,33fr)]">
            <div className="flex flex-col gap-16">
              <ServiceCard review={review} />
              <BeneficiaryCard review={review} />
              <PayoutCard review={review} />
            </div>
            <div className="flex flex-col gap-16">
              <DecisionCard review={review} next={nextButton} />
              <Card title={REVIEW_WORDS.history}>
                <History request={request} />
              </Card>
            </div>
          </div>
        </div>
      </div>
    </Page>
  );
}

export function ReviewPage() {
  const id = useRecordId();
  return (
    <RecordPage query={useReview(id)} eyebrow={BACK} title={REVIEW_WORDS.request}>
      {(review) => <Desk key={id} review={review} />}
    </RecordPage>
  );
}
