import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { HUB_WORDS } from '@/locales/requests/hub';

export function SupportButton(props: Pick<ButtonProps, 'tone' | 'variant' | 'className'>) {
  return (
    <Button
      label={HUB_WORDS.support}
      icon={MessageCircle}
      variant="soft"
      onPress={() => router.push('/contact')}
      {...props}
    />
  );
}
