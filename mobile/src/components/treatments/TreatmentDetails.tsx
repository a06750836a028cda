import { dayOf, formatDate } from '@dental/domain/input/dates';
import type { Treatment } from '@dental/domain/wire/treatments';
import { router } from 'expo-router';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { View } from 'react-native';
import { Card, RowGroup, Section } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { StatusChip } from '@/components/ui/StatusChip';
import { Timeline } from '@/components/ui/Timeline';
import { ValueRow } from '@/components/ui/ValueRow';
import { TREATMENT_WORDS as WORDS } from '@/locales/treatments';
import { formatInstant } from '@/utils/instants';
import { statusLook } from './statusLook';

/** An import gives a day with no time as its first moment in São Paulo, which further west is the day before. */
const timeOf = (at: string) =>
  dayOf(Date.parse(at) - 1) < dayOf(at) ? formatDate(dayOf(at)) : formatInstant(at);

export function TreatmentDetails({ treatment }: { treatment: Treatment }) {
  const steps = treatment.history.map(({ status, at, note }) => {
    const { label, ...look } = statusLook(status);
    return { ...look, title: label, time: timeOf(at), note };
  });

  return (
    <>
      <RowGroup>
        <View className="gap-12 p-16">
          <StatusChip {...statusLook(treatment.status)} />
          <ValueRow label={WORDS.started} value={formatDate(dayOf(treatment.startedAt))} />
          <ValueRow label={WORDS.updated} value={formatDate(dayOf(treatment.updatedAt))} />
        </View>
        <ListRow
          icon={Stethoscope}
          title={treatment.providerName}
          detail={WORDS.provider}
          onPress={() => router.push({ pathname: '/providers/[id]', params: { id: treatment.providerId } })}
        />
      </RowGroup>
      <Section title={WORDS.procedures}>
        <RowGroup>
          {treatment.procedures.map(({ code, name, tooth, status }, index) => (
            <ListRow
              key={index}
              title={name ?? WORDS.code(code)}
              detail={[tooth && WORDS.tooth(tooth), name && WORDS.code(code)].filter(Boolean).join(' · ')}
            >
              {status !== treatment.status && <StatusChip {...statusLook(status)} />}
            </ListRow>
          ))}
        </RowGroup>
      </Section>
      <Section title={WORDS.timeline}>
        <Card>
          <Timeline steps={steps} />
        </Card>
      </Section>
    </>
  );
}
