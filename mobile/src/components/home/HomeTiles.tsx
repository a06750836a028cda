import { clsx } from 'clsx';
import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import CircleUser from 'lucide-react-native/icons/circle-user';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import IdCard from 'lucide-react-native/icons/id-card';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Receipt from 'lucide-react-native/icons/receipt-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { View } from 'react-native';
import { Section } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { HOME_WORDS as words } from '@/locales/home';
import { useIsTextLarge } from '@/theme/textScale';

const TILES = [
  { subject: 'card', href: '/card', icon: IdCard },
  { subject: 'network', href: '/network', icon: MapPin },
  { subject: 'treatments', href: '/treatments', icon: ClipboardList },
  { subject: 'coverage', href: '/coverage', icon: ShieldCheck },
  { subject: 'requests', href: '/reimbursement', icon: Receipt },
  { subject: 'glossary', href: '/glossary', icon: BookOpen },
  { subject: 'contact', href: '/contact', icon: MessageCircle },
  { subject: 'profile', href: '/profile', icon: CircleUser },
] as const;

/** Two to a row, or one with large text. */
export function HomeTiles() {
  const layout = useIsTextLarge() ? 'basis-[100%] flex-row items-center gap-12' : 'basis-[40%] gap-8';
  return (
    <Section title={words.services}>
      <View className="flex-row flex-wrap gap-8">
        {TILES.map(({ subject, href, icon }) => (
          <Pressable
            key={subject}
            role="button"
            onPress={() => router.navigate(href)}
            className={clsx('grow rounded-card border border-line bg-card p-12 active:bg-brand-tint', layout)}
          >
            <IconTile icon={icon} />
            <Text variant="label" className="shrink">
              {words.tiles[subject]}
            </Text>
          </Pressable>
        ))}
      </View>
    </Section>
  );
}
