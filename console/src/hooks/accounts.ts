import { newStaffAccount } from '@dental/domain/wire/staff';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { createAccount, readAccounts, readAudit, renewCredentials, setAccountDisabled } from '@/api/accounts';
import { KEYS } from '@/api/keys';
import { serverData } from '@/services/serverData';
import { usePages } from './usePages';

const reload = () => serverData.invalidateQueries({ queryKey: KEYS.accounts });

export const useAccounts = () => usePages(KEYS.accounts, readAccounts);

export const useAudit = (search: string) =>
  usePages(KEYS.audit(search), (cursor) => readAudit(search, cursor));

export const disableAccount = (id: string) => setAccountDisabled(id, true).then(reload);

export const useAccountEnabling = () =>
  useMutation({ mutationFn: (id: string) => setAccountDisabled(id, false), onSuccess: reload });

export const useCredentialsRenewal = () => useMutation({ mutationFn: renewCredentials, gcTime: 0 });

export function useAccountForm() {
  const form = useForm({
    resolver: zodResolver(newStaffAccount),
    defaultValues: { name: '', email: '', role: 'agent' as const },
  });
  const action = useMutation({ mutationFn: createAccount, onSuccess: reload, gcTime: 0 });
  return { form, action, submit: form.handleSubmit((account) => action.mutate(account)) };
}
