import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { CallButton } from '@/components/app/CallButton';
import { Page } from '@/components/app/Page';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Loaded } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { useInsurer } from '@/hooks/members';
import { CONTACT_WORDS as WORDS } from '@/locales/contact';

export default function ContactScreen() {
  const insurer = useInsurer();
  return (
    <Page eyebrow={WORDS.eyebrow} title={WORDS.title} hint={WORDS.hint}>
      <Card title={WORDS.chat}>
        <Text tone="muted">{WORDS.chatHint}</Text>
        <Button label={WORDS.startChat} icon={MessageCircle} onPress={() => router.push('/chat')} />
      </Card>
      <Card title={WORDS.phone}>
        <Text tone="muted">{WORDS.phoneHint}</Text>
        <Loaded query={insurer}>
          {({ servicePhone }) => <CallButton phone={servicePhone} variant="soft" />}
        </Loaded>
      </Card>
    </Page>
  );
}
