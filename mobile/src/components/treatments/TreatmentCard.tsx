import { dayOf, formatDate } from '@dental/domain/input/dates';
import type { Treatment } from '@dental/domain/wire/treatments';
import { router } from 'expo-router';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { StatusChip } from '@/components/ui/StatusChip';
import { Text } from '@/components/ui/Text';
import { TREATMENT_WORDS as WORDS } from '@/locales/treatments';
import { statusLook } from './statusLook';

export function TreatmentCard({ treatment }: { treatment: Treatment }) {
  const { id, status, startedAt, procedures, providerName } = treatment;
  const names = new Set(procedures.map(({ name, code }) => name ?? WORDS.code(code)));
  return (
    <Card testID="treatment" onPress={() => router.push({ pathname: '/treatments/[id]', params: { id } })}>
      <View className="flex-row flex-wrap items-center justify-between gap-8">
        <StatusChip {...statusLook(status)} />
        <Text variant="note" tone="muted">
          {formatDate(dayOf(startedAt))}
        </Text>
      </View>
      <View className="gap-2">
        <Text variant="strong" numberOfLines={3}>
          {[...names].join(' · ')}
        </Text>
        <Text variant="note" tone="muted">
          {providerName}
        </Text>
      </View>
    </Card>
  );
}
