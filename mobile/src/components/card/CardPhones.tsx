import { formatPhone } from '@dental/domain/input/display';
import { DISQUE_ANS_PHONE } from '@dental/domain/rules/card';
import Phone from 'lucide-react-native/icons/phone';
import { RowGroup, Section } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { dial } from '@/device/dialler';
import { useInsurer } from '@/hooks/members';
import { CARD_WORDS as words } from '@/locales/card';

export function CardPhones() {
  const insurer = useInsurer().data;
  const lines = [
    { name: words.phones.service, phone: insurer?.servicePhone },
    { name: words.phones.ombudsman, phone: insurer?.ombudsmanPhone },
    { name: words.phones.regulator, phone: DISQUE_ANS_PHONE },
  ];
  return (
    <Section title={words.sections.phones}>
      <RowGroup>
        {lines.map(({ name, phone }) =>
          phone ? (
            <ListRow
              key={name}
              icon={Phone}
              title={name}
              detail={formatPhone(phone)}
              onPress={() => dial(phone)}
            />
          ) : null,
        )}
      </RowGroup>
    </Section>
  );
}
