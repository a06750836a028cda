import { Dialog, DialogActions } from '@/components/ui/Dialog';
import { Field, Select } from '@/components/ui/Field';
import { useAccountForm } from '@/hooks/accounts';
import { fieldOf } from '@/hooks/forms';
import { ACCOUNT_WORDS as WORDS } from '@/locales/accounts';
import { COMMON_WORDS } from '@/locales/common';
import { SESSION_WORDS } from '@/locales/session';
import { CredentialsDialog } from './CredentialsDialog';

export function NewAccountDialog({ onClose }: { onClose: () => void }) {
  const { form, action, submit } = useAccountForm();
  if (action.data)
    return (
      <CredentialsDialog title={WORDS.created(action.data.account.name)} {...action.data} onClose={onClose} />
    );
  return (
    <Dialog title={WORDS.add} onClose={onClose}>
      <form noValidate className="contents" onSubmit={submit}>
        <Field label={COMMON_WORDS.name} autoComplete="off" {...fieldOf(form, 'name')} />
        <Field label={SESSION_WORDS.email} type="email" autoComplete="off" {...fieldOf(form, 'email')} />
        <Select label={WORDS.role} {...fieldOf(form, 'role')}>
          {Object.entries(SESSION_WORDS.role).map(([role, name]) => (
            <option key={role} value={role}>
              {name}
            </option>
          ))}
        </Select>
        <DialogActions label={WORDS.create} action={action} onClose={onClose} />
      </form>
    </Dialog>
  );
}
