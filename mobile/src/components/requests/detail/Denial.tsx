import { formatPhone } from '@dental/domain/input/display';
import { REANALYSIS_NOTICE } from '@dental/domain/text/requests';
import Phone from 'lucide-react-native/icons/phone';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { ValueRow } from '@/components/ui/ValueRow';
import { dial } from '@/device/dialler';
import { useInsurer } from '@/hooks/members';
import { LANGUAGE } from '@/locales/language';
import { TRACKING_WORDS } from '@/locales/requests/tracking';

/** A denial's ground, the right to re-analysis, and where to ask for it. */
export function Denial({ reason }: { reason: string | null }) {
  const insurer = useInsurer().data;
  return (
    <>
      <ValueRow label={TRACKING_WORDS.reason} value={reason} />
      <Text variant="note">{REANALYSIS_NOTICE[LANGUAGE]}</Text>
      {insurer && (
        <Button
          label={TRACKING_WORDS.ombudsman(formatPhone(insurer.ombudsmanPhone))}
          icon={Phone}
          variant="soft"
          onPress={() => void dial(insurer.ombudsmanPhone)}
        />
      )}
      <ValueRow label={TRACKING_WORDS.ombudsmanEmail} value={insurer?.ombudsmanEmail} />
    </>
  );
}
