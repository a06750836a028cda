import { useLocalSearchParams } from 'expo-router';
import { ChangePayout } from '@/components/requests/detail/ChangePayout';
import { WithRequest } from '@/components/requests/detail/WithRequest';

export default function PayoutScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <WithRequest id={id}>{(request) => <ChangePayout key={id} request={request} />}</WithRequest>;
}
