import { useLocalSearchParams } from 'expo-router';
import { FollowUpScreen } from '@/components/requests/detail/FollowUpScreen';

export default function ReanalysisScreen() {
  return <FollowUpScreen id={useLocalSearchParams<{ id: string }>().id} kind="reanalysis" />;
}
