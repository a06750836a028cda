import { useLocalSearchParams } from 'expo-router';
import { AddDocuments } from '@/components/requests/detail/AddDocuments';
import { WithRequest } from '@/components/requests/detail/WithRequest';
import { useAreDraftsRead } from '@/stores/drafts/store';

export default function DocumentsScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const isReady = useAreDraftsRead();
  return (
    <WithRequest id={id}>{(request) => isReady && <AddDocuments key={id} request={request} />}</WithRequest>
  );
}
