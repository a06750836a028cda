import { Plus } from 'lucide-react';
import { useState } from 'react';
import { AccountTable } from '@/components/accounts/AccountTable';
import { NewAccountDialog } from '@/components/accounts/NewAccountDialog';
import { Page } from '@/components/app/Page';
import { Button } from '@/components/ui/Button';
import { Paged } from '@/components/ui/Paged';
import { useAccounts } from '@/hooks/accounts';
import { ACCOUNT_WORDS as WORDS } from '@/locales/accounts';
import { COMMON_WORDS } from '@/locales/common';
import { SECTION_NAMES } from '@/locales/sections';

export function AccountsPage() {
  const pages = useAccounts();
  const [isAdding, setIsAdding] = useState(false);
  return (
    <Page
      eyebrow={COMMON_WORDS.administration}
      title={SECTION_NAMES.accounts}
      subtitle={WORDS.subtitle}
      actions={<Button label={WORDS.add} icon={Plus} onClick={() => setIsAdding(true)} />}
    >
      <Paged pages={pages} empty={null}>
        <AccountTable accounts={pages.items} />
      </Paged>
      {isAdding && <NewAccountDialog onClose={() => setIsAdding(false)} />}
    </Page>
  );
}
