import { staffSignIn } from '@dental/domain/wire/staff';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { hasStatus } from '@/api/client';
import { createSession, revokeSession } from '@/api/session';
import { useSession } from '@/stores/session';

export const useAccount = () => useSession(({ grant }) => grant?.account);
export const useIsAdmin = () => useAccount()?.role === 'admin';

export function signOut() {
  // The browser forgets the token even when the server cannot be told.
  revokeSession().catch(() => {});
  useSession.setState({ grant: null, hasExpired: false });
}

const totpProblem = (error: Error | null) => (hasStatus(error, 422) ? error.body.fields?.totp : undefined);

export function useSignInForm() {
  const [needsTotp, setNeedsTotp] = useState(false);
  const form = useForm({ resolver: zodResolver(staffSignIn), defaultValues: { email: '', password: '' } });
  const { mutate, isPending, error } = useMutation({
    mutationFn: createSession,
    gcTime: 0,
    onSuccess: (grant) => useSession.setState({ grant, hasExpired: false }),
    onError: (failure) => {
      const message = totpProblem(failure);
      if (message && needsTotp) form.setError('totp', { message }, { shouldFocus: true });
      if (message) setNeedsTotp(true);
    },
  });
  return {
    form,
    needsTotp,
    isPending,
    failure: totpProblem(error) ? null : error,
    submit: form.handleSubmit((credentials) => mutate(credentials)),
  };
}
