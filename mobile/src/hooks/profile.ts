import { changedText, contactAsText, type ContactText } from '@dental/domain/input/contact';
import { CONTACT_FIELDS, profileChange, type Member, type ProfileChange } from '@dental/domain/wire/members';
import type { Membership } from '@dental/domain/wire/session';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { ServerFailure } from '@/api/failure';
import { KEYS } from '@/api/keys';
import { changeProfile, getCodeAddress } from '@/api/members';
import { openEmailConfirmation } from '@/services/signIn';
import { useMembership } from './members';

const SAVED_NOTICE_MS = 5_000;

/** Only what was edited is checked and sent, so a field that the insurer left blank blocks no other. */
const changesTo = (saved: ContactText) =>
  z.preprocess((typed: ContactText) => changedText(typed, saved), profileChange);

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
  const values = contactAsText(useMembership().member);
  const saving = useProfileChange();
  const { control, getValues, handleSubmit, reset, setError, setFocus, setValue, formState } = useForm({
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

  const showOnly = (shown: ContactText) => reset(shown, { keepDirtyValues: false, keepErrors: false });

  /** What was typed while the save was on its way stays, as a new edit. */
  function showSaved(saved: Member, sent: ContactText) {
    const typedSince = changedText(getValues(), sent);
    showOnly(contactAsText(saved));
    for (const name of CONTACT_FIELDS) {
      const text = typedSince[name];
      if (text !== undefined) setValue(name, text, { shouldDirty: true });
    }
  }

  function showFieldErrors(error: Error) {
    const fields = error instanceof ServerFailure ? error.fields : {};
    for (const name of CONTACT_FIELDS) {
      if (fields[name]) setError(name, { message: fields[name] }, { shouldFocus: true });
    }
  }

  return {
    control,
    setFocus,
    isEdited: formState.isDirty,
    submit: handleSubmit((change) => {
      const sent = { ...getValues() };
      saving.mutate(change, { onSuccess: (saved) => showSaved(saved, sent), onError: showFieldErrors });
    }),
    discard() {
      forgetSave();
      showOnly(values);
    },
    saving,
  };
}

export type ProfileForm = ReturnType<typeof useProfileForm>;

/** Where sign-in codes go. Nothing is claimed until the server has said. */
export function useCodeAddress() {
  const { email } = useMembership().member;
  const { data, refetch } = useQuery({
    queryKey: KEYS.codeAddress(email),
    queryFn: getCodeAddress,
    enabled: Boolean(email),
    gcTime: 0,
  });
  return {
    codeEmail: data?.codeEmail,
    isConfirmed: data && data.codeEmail === email,
    confirm: () => void openEmailConfirmation().finally(refetch),
  };
}

export type CodeAddressStanding = ReturnType<typeof useCodeAddress>;
