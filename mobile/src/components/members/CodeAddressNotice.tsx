import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import type { CodeAddressStanding } from '@/hooks/profile';
import { PROFILE_WORDS as WORDS } from '@/locales/profile';

/** Shown while sign-in codes do not go to the saved contact address. */
export function CodeAddressNotice({ standing: { codeEmail, confirm } }: { standing: CodeAddressStanding }) {
  return (
    <Banner
      tone={codeEmail ? 'accent' : 'warning'}
      title={WORDS.unconfirmed}
      message={codeEmail ? WORDS.codesGoTo(codeEmail) : WORDS.codesGoNowhere}
    >
      <Button
        label={WORDS.confirmEmail}
        variant="outline"
        tone="neutral"
        className="mt-4"
        onPress={confirm}
      />
    </Banner>
  );
}
