import { useLocalSearchParams } from 'expo-router';
import { RequestDetail } from '@/components/requests/detail/RequestDetail';
import { WithRequest } from '@/components/requests/detail/WithRequest';

export default function RequestScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <WithRequest id={id}>
      {(request, query) => <RequestDetail key={id} request={request} query={query} />}
    </WithRequest>
  );
}
