import type { StaffCredentials } from '@dental/domain/wire/staff';
import { QRCodeSVG } from 'qrcode.react';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Copyable } from '@/components/ui/Copyable';
import { Dialog, DialogActions } from '@/components/ui/Dialog';
import { Field, Select } from '@/components/ui/Field';
import { useAccountForm } from '@/hooks/accounts';
import { fieldOf } from '@/hooks/forms';
import { ACCOUNT_WORDS as WORDS } from '@/locales/accounts';
import { COMMON_WORDS } from '@/locales/common';
import { SESSION_WORDS } from '@/locales/session';

type Closable = { onClose: () => void };

// They are shown once, so Escape does not close this.
const Credentials = ({ account, password, totpUri, onClose }: StaffCredentials & Closable) => (
  <Dialog title={WORDS.created(account.name)}>
    <Banner tone="warning">{WORDS.shownOnce}</Banner>
    <Copyable name={SESSION_WORDS.password} value={password} />
    <figure className="flex flex-col items-center gap-4">
      <QRCodeSVG value={totpUri} size={200} marginSize={4} aria-label={WORDS.scan} className="rounded-card" />
      <figcaption className="text-center text-muted">{WORDS.scan}</figcaption>
    </figure>
    <Copyable name={WORDS.secret} value={new URL(totpUri).searchParams.get('secret') ?? totpUri} />
    <Button label={WORDS.handedOver} onClick={onClose} />
  </Dialog>
);

export function NewAccountDialog({ onClose }: Closable) {
  const { form, action, submit } = useAccountForm();
  if (action.data) return <Credentials {...action.data} onClose={onClose} />;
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
