import { filingBar } from '@dental/domain/rules/filing';
import { Redirect, router } from 'expo-router';
import { PageFrame } from '@/components/app/PageFrame';
import { useMembership } from '@/hooks/members';
import { useOpeningValues, type Opening } from '@/hooks/requests/form/useOpeningValues';
import { useRequests } from '@/hooks/requests/queries';
import { useAreDraftsRead, useDraft } from '@/stores/drafts/store';
import { routeOfRequest } from '@/utils/routes';
import { FilingBarred } from '../FilingBarred';
import { DraftScreen } from '../sending/DraftScreen';
import { RequestForm } from './RequestForm';

type NewRequestProps = Opening & { id: string };

function Editor({ id, ...opening }: NewRequestProps) {
  const { plan, contract } = useMembership();
  const bar = filingBar(plan, contract);
  const draft = useDraft(id);
  const values = useOpeningValues(id, opening);
  const isFiled = useRequests().data?.some((request) => request.id === id);
  // The address of a draft that has been sent, as after a reload. Its id must not start another.
  if (isFiled && !draft) return <Redirect href={routeOfRequest(id)} />;
  // A draft written before the bar stays open, so that it can be read, sent later or discarded.
  if (bar && !draft) return <FilingBarred bar={bar} />;
  return values ? <RequestForm id={id} openingValues={values} /> : <PageFrame />;
}

export function NewRequest(props: NewRequestProps) {
  if (!useAreDraftsRead()) return <PageFrame />;
  return (
    <DraftScreen id={props.id} kind="request" onFollow={() => router.replace(routeOfRequest(props.id))}>
      <Editor {...props} />
    </DraftScreen>
  );
}
