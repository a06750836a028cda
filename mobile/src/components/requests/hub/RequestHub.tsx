import { filingBar } from '@dental/domain/rules/filing';
import type { RequestType } from '@dental/domain/rules/requestStatus';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { ListPage } from '@/components/app/ListPage';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Segments } from '@/components/ui/Choices';
import { EmptyState } from '@/components/ui/States';
import { newId } from '@/device/ids';
import { useMembership } from '@/hooks/members';
import { useRequests } from '@/hooks/requests/queries';
import { HUB_WORDS } from '@/locales/requests/hub';
import type { Draft } from '@/stores/drafts/format';
import { useDrafts } from '@/stores/drafts/store';
import { showRequestsOf, useShownRequestType } from '@/stores/requestHub';
import { routeOfForm } from '@/utils/routes';
import { FilingBarred } from '../FilingBarred';
import { SupportButton } from '../SupportButton';
import { DraftRow, RequestRow } from './rows';
import { TaxStatementButton } from './TaxStatementButton';

const TABS: RequestType[] = ['refund', 'prior'];

export function RequestHub() {
  const { plan, contract } = useMembership();
  const bar = filingBar(plan, contract);
  const type = useShownRequestType();
  const query = useRequests();
  const drafts = useDrafts();
  const requests = query.data ?? [];
  // After a change of plan, what was filed or written before it must still be within reach.
  if (bar === 'not_covered' && !requests.length && !drafts.length) return <FilingBarred bar={bar} />;

  const requestWith = (id: string) => requests.find((request) => request.id === id);
  const typeOf = (draft: Draft) =>
    draft.kind === 'request' ? draft.answers.type : (requestWith(draft.requestId)?.type ?? 'refund');
  const items = [
    // The list may learn of a request before the outbox does, when the reply was lost.
    ...drafts.filter(
      (draft) => typeOf(draft) === type && !(draft.stage !== 'editing' && requestWith(draft.id)),
    ),
    ...requests.filter((request) => request.type === type),
  ];
  const create = () => router.push(routeOfForm({ draft: newId(), type }));

  return (
    <ListPage
      eyebrow={HUB_WORDS.eyebrow}
      title={HUB_WORDS.title}
      hint={bar ? undefined : HUB_WORDS.hint}
      query={query}
      updatedAt={query.dataUpdatedAt}
      items={items}
      keyOf={(item) => ('stage' in item ? `draft:${item.id}` : item.id)}
      renderItem={(item) => ('stage' in item ? <DraftRow draft={item} /> : <RequestRow request={item} />)}
      empty={
        <EmptyState
          icon={ReceiptText}
          title={HUB_WORDS.empty[type].title}
          message={bar ? undefined : HUB_WORDS.empty[type].hint}
        />
      }
    >
      {bar ? (
        <Banner tone="warning" title={HUB_WORDS.barred[bar].title} message={HUB_WORDS.barred[bar].hint}>
          <SupportButton tone="warning" variant="outline" className="mt-8" />
        </Banner>
      ) : (
        <Button label={HUB_WORDS.create} icon={Plus} onPress={create} />
      )}
      {requests.length > 0 && <TaxStatementButton />}
      <Segments
        isTabs
        label={HUB_WORDS.kinds}
        options={TABS.map((value) => ({ value, label: HUB_WORDS.tabs[value] }))}
        value={type}
        onChange={showRequestsOf}
      />
    </ListPage>
  );
}
