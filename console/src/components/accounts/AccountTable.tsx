import type { StaffAccount } from '@dental/domain/wire/staff';
import { Ban, Check } from 'lucide-react';
import { FailureBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { StatusChip } from '@/components/ui/StatusChip';
import { Table } from '@/components/ui/Table';
import { disableAccount, useAccountEnabling, useCredentialsRenewal } from '@/hooks/accounts';
import { useAccount } from '@/hooks/session';
import { ACCOUNT_WORDS as WORDS } from '@/locales/accounts';
import { COMMON_WORDS } from '@/locales/common';
import { SECTION_NAMES } from '@/locales/sections';
import { SESSION_WORDS } from '@/locales/session';
import { CredentialsDialog } from './CredentialsDialog';

const statusOf = ({ disabled }: StaffAccount) =>
  disabled ? (
    <StatusChip label={WORDS.disabled} tone="neutral" icon={Ban} />
  ) : (
    <StatusChip label={WORDS.active} tone="success" icon={Check} />
  );

export function AccountTable({ accounts }: { accounts: StaffAccount[] }) {
  const ownId = useAccount()?.id;
  const enabling = useAccountEnabling();
  const renewal = useCredentialsRenewal();

  function actionOf({ id, name, disabled }: StaffAccount) {
    if (id === ownId) return null;
    if (disabled) return <Button label={WORDS.enable} variant="ghost" onClick={() => enabling.mutate(id)} />;
    return (
      <div className="flex flex-wrap justify-end gap-x-4">
        <ConfirmButton
          label={WORDS.renew}
          variant="ghost"
          question={WORDS.renewQuestion(name)}
          consequence={WORDS.renewConsequence}
          onConfirm={() => renewal.mutateAsync(id)}
        />
        <ConfirmButton
          label={WORDS.disable}
          variant="ghost"
          tone="alert"
          question={WORDS.disableQuestion(name)}
          consequence={WORDS.disableConsequence}
          onConfirm={() => disableAccount(id)}
        />
      </div>
    );
  }

  return (
    <>
      <FailureBanner error={enabling.error} />
      {renewal.data && (
        <CredentialsDialog
          title={WORDS.renewed(renewal.data.account.name)}
          {...renewal.data}
          onClose={renewal.reset}
        />
      )}
      <Table
        label={SECTION_NAMES.accounts}
        rows={accounts}
        keyOf={({ id }) => id}
        columns={[
          {
            title: COMMON_WORDS.name,
            cell: ({ id, name }) => (
              <b className="font-semibold">{id === ownId ? `${name} (${WORDS.you})` : name}</b>
            ),
          },
          { title: SESSION_WORDS.email, cell: ({ email }) => <span className="break-all">{email}</span> },
          { title: WORDS.role, cell: ({ role }) => SESSION_WORDS.role[role] },
          { title: COMMON_WORDS.status, cell: statusOf },
          { title: COMMON_WORDS.actions, isEnd: true, cell: actionOf },
        ]}
      />
    </>
  );
}
