import { REQUEST_TYPE_NAMES } from '@dental/domain/text/requests';
import type { ReimbursementRequest } from '@dental/domain/wire/requests';
import { router } from 'expo-router';
import { Page } from '@/components/app/Page';
import { AttachmentsField } from '@/components/attachments/AttachmentsField';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useDocumentRound } from '@/hooks/requests/useDocumentRound';
import { LANGUAGE } from '@/locales/language';
import { TRACKING_WORDS } from '@/locales/requests/tracking';
import { routeOfRequest } from '@/utils/routes';
import { DiscardButton } from '../sending/DiscardButton';
import { DraftNotices } from '../sending/DraftNotices';
import { DraftScreen } from '../sending/DraftScreen';
import { MissingDocuments } from './StandingCard';

export function AddDocuments({ request }: { request: ReimbursementRequest }) {
  const { id, draft, attachments, error, submit } = useDocumentRound(request);
  const isWanted = request.status === 'pending_docs';
  return (
    <DraftScreen id={id} kind="documents" onFollow={() => router.dismissTo(routeOfRequest(request.id))}>
      <Page
        eyebrow={REQUEST_TYPE_NAMES[LANGUAGE][request.type]}
        title={TRACKING_WORDS.addDocument}
        hint={isWanted ? TRACKING_WORDS.addHint : undefined}
        barContent={draft && <DiscardButton draft={draft} />}
        footer={
          isWanted && (
            <Button label={TRACKING_WORDS.sendDocuments} isBusy={attachments.isPreparing} onPress={submit} />
          )
        }
      >
        <DraftNotices draft={draft} />
        {isWanted ? (
          <Card title={TRACKING_WORDS.stillMissing}>
            <MissingDocuments request={request} />
          </Card>
        ) : (
          <Banner message={TRACKING_WORDS.noLongerPending} />
        )}
        {(isWanted || draft) && <AttachmentsField attachments={attachments} error={error} />}
      </Page>
    </DraftScreen>
  );
}
