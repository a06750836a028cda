import { filingBar } from '@dental/domain/rules/filing';
import { Redirect, router } from 'expo-router';
import { PageFrame } from '@/components/app/PageFrame';
import { useMembership } from '@/hooks/members';
import { useOpening, type Origin } from '@/hooks/requests/form/useOpening';
import { useRequests } from '@/hooks/requests/queries';
import { useAreDraftsRead, useDraft } from '@/stores/drafts/store';
import { routeOfRequest } from '@/utils/routes';
import { FilingBarred } from '../FilingBarred';
import { DraftScreen } from '../sending/DraftScreen';
import { EarlierSend } from '../sending/EarlierSend';
import { RequestForm } from './RequestForm';

type NewRequestProps = Origin & { id: string };

function Editor({ id, ...origin }: NewRequestProps) {
  const { plan, contract } = useMembership();
  const bar = filingBar(plan, contract);
  const draft = useDraft(id);
  const opening = useOpening(id, origin);
  const filed = useRequests().data?.find((request) => request.id === id);
  if (filed && draft?.kind === 'request') return <EarlierSend draft={draft} request={filed} />;
  // The address of a draft that has been sent, as after a reload. Its id must not start another.
  if (filed) return <Redirect href={routeOfRequest(id)} />;
  // A draft written before the bar stays open, so that it can be read, sent later or discarded.
  if (bar && !draft) return <FilingBarred bar={bar} />;
  return opening ? <RequestForm id={id} opening={opening} /> : <PageFrame />;
}

export function NewRequest(props: NewRequestProps) {
  if (!useAreDraftsRead()) return <PageFrame />;
  return (
    <DraftScreen id={props.id} kind="request" onFollow={() => router.replace(routeOfRequest(props.id))}>
      <Editor {...props} />
    </DraftScreen>
  );
}
