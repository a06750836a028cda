import { changedText, contactAsText } from '@dental/domain/input/contact';
import { contactCorrection, type Member } from '@dental/domain/wire/members';
import { codeAddressChange, type MemberFile } from '@dental/domain/wire/staff';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { KEYS } from '@/api/keys';
import { correctContact, setCodeAddress } from '@/api/members';
import { serverData } from '@/services/serverData';

type Typed = Record<string, string>;

const blanksAsNull = (typed: Typed) =>
  Object.fromEntries(Object.entries(typed).map(([name, text]) => [name, text.trim() || null]));

const useFileChange = <Change>(
  id: string,
  save: (id: string, change: Change) => Promise<unknown>,
  onSaved: () => void,
) =>
  useMutation({
    mutationFn: (change: Change) => save(id, change),
    onSuccess: () => serverData.invalidateQueries({ queryKey: KEYS.member(id) }).then(onSaved),
  });

/** Only what was edited is sent, so what the member changed meanwhile stays. */
export function useContactForm(member: Member, onSaved: () => void) {
  const [defaultValues] = useState(() => contactAsText(member));
  const changes = z.preprocess(
    (typed: Typed) => blanksAsNull(changedText(typed, defaultValues)),
    contactCorrection,
  );
  const form = useForm({ resolver: zodResolver(changes), defaultValues });
  const action = useFileChange(member.id, correctContact, onSaved);
  return { form, action, submit: form.handleSubmit((change) => action.mutate(change)) };
}

export function useCodeAddressForm({ member, codeEmail }: MemberFile, onSaved: () => void) {
  const form = useForm({
    resolver: zodResolver(z.preprocess(blanksAsNull, codeAddressChange)),
    // Never the contact address: it may be the one that a thief typed.
    defaultValues: { codeEmail: codeEmail ?? '' },
  });
  const action = useFileChange(member.id, setCodeAddress, onSaved);
  return { form, action, submit: form.handleSubmit((change) => action.mutate(change)) };
}
