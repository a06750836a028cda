import { formatPhone } from '@dental/domain/input/display';
import Phone from 'lucide-react-native/icons/phone';
import { useState } from 'react';
import { View } from 'react-native';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { FieldNote } from '@/components/ui/FieldNote';
import { dial } from '@/device/dialler';
import { CONTACT_WORDS as WORDS } from '@/locales/contact';

type CallButtonProps = Pick<ButtonProps, 'variant'> & { phone: string; labelOf?: (phone: string) => string };

export function CallButton({ phone, labelOf = WORDS.call, variant }: CallButtonProps) {
  const [hasDialler, setHasDialler] = useState(true);
  return (
    <View className="gap-4">
      <Button
        label={labelOf(formatPhone(phone).replaceAll(' ', '\u00a0'))}
        icon={Phone}
        variant={variant}
        onPress={async () => setHasDialler((await dial(phone)) !== false)}
      />
      <FieldNote error={hasDialler ? undefined : WORDS.noDialler} />
    </View>
  );
}
