import { useLocalSearchParams } from 'expo-router';
import { FollowUpScreen } from '@/components/requests/detail/FollowUpScreen';

export default function DocumentsScreen() {
  return <FollowUpScreen id={useLocalSearchParams<{ id: string }>().id} kind="documents" />;
}
