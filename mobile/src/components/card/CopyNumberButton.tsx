import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import { useEffect, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { copyText } from '@/device/clipboard';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { CARD_WORDS as words } from '@/locales/card';

const CONFIRMATION_MS = 4_000;

export function CopyNumberButton({ cardNumber }: { cardNumber: string }) {
  const [isCopied, setIsCopied] = useState(false);
  useAnnouncement(isCopied && words.copied);
  useEffect(() => {
    if (!isCopied) return;
    const timer = setTimeout(() => setIsCopied(false), CONFIRMATION_MS);
    return () => clearTimeout(timer);
  }, [isCopied]);

  return (
    <Button
      label={isCopied ? words.copied : words.copy}
      icon={isCopied ? Check : Copy}
      variant="soft"
      aria-live="polite"
      className="grow"
      onPress={async () => setIsCopied(await copyText(cardNumber))}
    />
  );
}
