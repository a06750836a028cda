import { displayName } from '@dental/domain/rules/card';
import type { Member } from '@dental/domain/wire/members';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { CARD_WORDS } from '@/locales/card';

/** The card number, black on white, inside the four blank modules that scanners need. */
export function CardQr({ person, size }: { person: Member; size: number }) {
  return (
    <View
      role="img"
      accessible
      aria-label={CARD_WORDS.qrOf(displayName(person))}
      className="overflow-hidden rounded-card bg-white"
    >
      <QRCode value={person.cardNumber} size={size} quietZone={(size * 4) / 21} />
    </View>
  );
}
