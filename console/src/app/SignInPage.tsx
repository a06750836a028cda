import { Mark } from '@/components/app/Mark';
import { Banner, FailureBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { fieldOf } from '@/hooks/forms';
import { useSignInForm } from '@/hooks/session';
import { COMMON_WORDS } from '@/locales/common';
import { SESSION_WORDS as WORDS } from '@/locales/session';
import { useSession } from '@/stores/session';

export function SignInPage() {
  const { form, submit, needsTotp, isPending, failure } = useSignInForm();
  const hasExpired = useSession((session) => session.hasExpired);
  return (
    <main className="flex min-h-dvh flex-col items-center justify-center gap-24 bg-recessed p-16">
      <title>{COMMON_WORDS.console}</title>
      <Mark size={72} />
      <form
        noValidate
        onSubmit={submit}
        className="flex w-full max-w-[25rem] flex-col gap-16 rounded-sheet border bg-card p-16 sm:p-24"
      >
        <div className="text-center">
          <h1 className="text-headline font-semibold text-brand">{COMMON_WORDS.console}</h1>
          <p className="text-muted">{WORDS.hint}</p>
        </div>
        {hasExpired && <Banner>{WORDS.ended}</Banner>}
        <Field
          label={WORDS.email}
          type="email"
          autoComplete="username"
          autoFocus
          {...fieldOf(form, 'email')}
        />
        <Field
          label={WORDS.password}
          type="password"
          autoComplete="current-password"
          {...fieldOf(form, 'password')}
        />
        {needsTotp && (
          <Field
            label={WORDS.totp}
            hint={WORDS.totpHint}
            inputMode="numeric"
            autoComplete="one-time-code"
            autoFocus
            {...fieldOf(form, 'totp')}
          />
        )}
        <FailureBanner error={failure} />
        <Button label={WORDS.signIn} type="submit" isBusy={isPending} className="md:min-h-48" />
      </form>
    </main>
  );
}
