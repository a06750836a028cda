import { formatCep, formatPhone } from '@dental/domain/input/display';
import { profileChange, type Member, type ProfileChange } from '@dental/domain/wire/members';
import type { Membership } from '@dental/domain/wire/session';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { ServerFailure } from '@/api/failure';
import { KEYS } from '@/api/keys';
import { changeProfile } from '@/api/members';
import { useMembership } from './members';

const SAVED_NOTICE_MS = 5_000;

const valuesOf = (member: Member) => ({
  cep: formatCep(member.cep ?? ''),
  street: member.street ?? '',
  number: member.number ?? '',
  complement: member.complement ?? '',
  district: member.district ?? '',
  city: member.city ?? '',
  uf: member.uf ?? '',
  email: member.email ?? '',
  mobile: formatPhone(member.mobile ?? ''),
});

type ProfileValues = ReturnType<typeof valuesOf>;

/** Only what was edited is checked and sent, so a field that the insurer left blank blocks no other. */
const changesTo = (saved: Record<string, string>) =>
  z.preprocess(
    (typed: ProfileValues) =>
      Object.fromEntries(Object.entries(typed).filter(([name, text]) => text !== saved[name])),
    profileChange,
  );

export function useProfileChange() {
  const { member } = useMembership();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (change: ProfileChange) => changeProfile(member.id, change),
    onSuccess: (saved) =>
      queryClient.setQueryData<Membership>(
        KEYS.membership,
        (membership) =>
          membership && {
            ...membership,
            member: saved,
            beneficiaries: membership.beneficiaries.map((person) =>
              person.id === saved.id ? saved : person,
            ),
          },
      ),
  });
}

export function useProfileForm() {
  const values = valuesOf(useMembership().member);
  const saving = useProfileChange();
  const { control, handleSubmit, reset, setError, setFocus, formState } = useForm({
    resolver: zodResolver(changesTo(values)),
    values,
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });

  const { isSuccess, reset: forgetSave } = saving;
  useEffect(() => {
    if (!isSuccess) return;
    const timer = setTimeout(forgetSave, SAVED_NOTICE_MS);
    return () => clearTimeout(timer);
  }, [isSuccess, forgetSave]);

  const showOnly = (shown: ProfileValues) => reset(shown, { keepDirtyValues: false, keepErrors: false });

  function showFieldErrors(error: Error) {
    const fields = error instanceof ServerFailure ? error.fields : {};
    for (const name of Object.keys(values) as (keyof ProfileValues)[]) {
      if (fields[name]) setError(name, { message: fields[name] }, { shouldFocus: true });
    }
  }

  return {
    control,
    setFocus,
    isEdited: formState.isDirty,
    submit: handleSubmit((change) =>
      saving.mutate(change, { onSuccess: (saved) => showOnly(valuesOf(saved)), onError: showFieldErrors }),
    ),
    discard() {
      forgetSave();
      showOnly(values);
    },
    saving,
  };
}

export type ProfileForm = ReturnType<typeof useProfileForm>;
