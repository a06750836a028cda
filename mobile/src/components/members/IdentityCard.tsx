import { formatDate } from '@dental/domain/input/dates';
import { formatCpf } from '@dental/domain/input/display';
import { router } from 'expo-router';
import { View } from 'react-native';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { ValueRow } from '@/components/ui/ValueRow';
import { useMembership } from '@/hooks/members';
import { PROFILE_WORDS as WORDS } from '@/locales/profile';

/** What only the insurer can change. */
export function IdentityCard() {
  const { member } = useMembership();
  return (
    <RowGroup>
      <View className="gap-12 p-16">
        <ValueRow label={WORDS.socialName} value={member.socialName} />
        <ValueRow label={WORDS.name} value={member.name} />
        <ValueRow label={WORDS.cpf} value={formatCpf(member.cpf)} />
        <ValueRow label={WORDS.birthDate} value={formatDate(member.birthDate)} />
      </View>
      <ListRow title={WORDS.support} detail={WORDS.notice} onPress={() => router.push('/contact')} />
    </RowGroup>
  );
}
