import { CONTACT_FIELDS, type Member } from '@dental/domain/wire/members';
import type { MemberFile } from '@dental/domain/wire/staff';
import { Banner } from '@/components/ui/Banner';
import { Dialog, DialogActions } from '@/components/ui/Dialog';
import { Field } from '@/components/ui/Field';
import { useCodeAddressForm, useContactForm } from '@/hooks/contactForms';
import { fieldOf } from '@/hooks/forms';
import { CONTACT_WORDS as WORDS } from '@/locales/contact';

type Closable = { onClose: () => void };

const SPANS = {
  cep: 'sm:col-span-2',
  street: 'sm:col-span-4',
  number: 'sm:col-span-2',
  complement: 'sm:col-span-4',
  district: 'sm:col-span-6',
  city: 'sm:col-span-4',
  uf: 'sm:col-span-2',
  email: 'sm:col-span-6',
  mobile: 'sm:col-span-6',
};

export function ContactDialog({ member, onClose }: { member: Member } & Closable) {
  const { form, action, submit } = useContactForm(member, onClose);
  return (
    <Dialog title={WORDS.correct} onClose={onClose}>
      <form noValidate className="contents" onSubmit={submit}>
        <div className="grid gap-12 sm:grid-cols-6">
          {CONTACT_FIELDS.map((name) => (
            <Field
              key={name}
              label={WORDS.fields[name]}
              hint={name === 'email' ? WORDS.emailHint : undefined}
              autoComplete="off"
              className={SPANS[name]}
              {...fieldOf(form, name)}
            />
          ))}
        </div>
        <DialogActions label={WORDS.save} action={action} onClose={onClose} />
      </form>
    </Dialog>
  );
}

export function CodeAddressDialog({ file, onClose }: { file: MemberFile } & Closable) {
  const { form, action, submit } = useCodeAddressForm(file, onClose);
  return (
    <Dialog title={WORDS.changeCodeEmail} onClose={onClose}>
      <Banner tone="warning">{WORDS.codeEmailWarning}</Banner>
      <form noValidate className="contents" onSubmit={submit}>
        <Field
          label={WORDS.fields.codeEmail}
          hint={WORDS.codeEmailHint}
          type="email"
          autoComplete="off"
          {...fieldOf(form, 'codeEmail')}
        />
        <DialogActions label={WORDS.save} action={action} onClose={onClose} />
      </form>
    </Dialog>
  );
}
