import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { TRACKING_WORDS as WORDS } from '@/locales/requests/tracking';
import { openMessageWith } from '@/stores/unsentText';
import { ProtocolRow } from '../ProtocolRow';

/** The protocol number, and a chat that begins with it. */
export function ProtocolCard({ protocol }: { protocol: string }) {
  function talk() {
    openMessageWith(WORDS.talkOpening(protocol));
    router.push('/chat');
  }
  return (
    <Card>
      <ProtocolRow protocol={protocol} />
      <Button label={WORDS.talk} icon={MessageCircle} variant="outline" onPress={talk} />
    </Card>
  );
}
