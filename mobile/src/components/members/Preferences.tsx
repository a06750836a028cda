import { failureMessage } from '@/api/failure';
import { Section } from '@/components/ui/Card';
import { Segments } from '@/components/ui/Choices';
import { FieldNote } from '@/components/ui/FieldNote';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useMembership } from '@/hooks/members';
import { useProfileChange } from '@/hooks/profile';
import { PROFILE_WORDS as WORDS } from '@/locales/profile';
import { chooseTheme, useThemeChoice } from '@/stores/theme';

const THEMES = ['system', 'light', 'dark'] as const;

/** Choices that take effect at once, with no Save. */
export function Preferences() {
  const { member } = useMembership();
  const { mutate, isPending, variables, error } = useProfileChange();
  const theme = useThemeChoice();
  return (
    <Section title={WORDS.preferences}>
      <SwitchRow
        label={WORDS.notifications}
        hint={WORDS.notificationsHint}
        value={(isPending ? variables.notifyEnabled : undefined) ?? member.notifyEnabled}
        disabled={isPending}
        onChange={(notifyEnabled) => mutate({ notifyEnabled })}
      />
      <FieldNote error={error ? failureMessage(error) : undefined} />
      <Segments
        isLabelShown
        label={WORDS.theme}
        options={THEMES.map((value) => ({ value, label: WORDS.themes[value] }))}
        value={theme}
        onChange={chooseTheme}
      />
    </Section>
  );
}
