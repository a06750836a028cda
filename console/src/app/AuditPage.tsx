import { formatInstant } from '@dental/domain/input/dates';
import type { AuditEntry } from '@dental/domain/wire/staff';
import { ScrollText } from 'lucide-react';
import { Link } from 'react-router';
import { Page } from '@/components/app/Page';
import { AuditChanges } from '@/components/audit/AuditChanges';
import { Paged } from '@/components/ui/Paged';
import { SearchField } from '@/components/ui/SearchField';
import { EmptyState } from '@/components/ui/States';
import { Table, type Column } from '@/components/ui/Table';
import { useAudit } from '@/hooks/accounts';
import { AUDIT_WORDS as WORDS } from '@/locales/audit';
import { COMMON_WORDS } from '@/locales/common';
import { MEMBER_FILE_WORDS } from '@/locales/members';
import { SECTION_NAMES } from '@/locales/sections';
import { useSearches } from '@/stores/work';
import { memberPath } from '@/utils/paths';

const COLUMNS: Column<AuditEntry>[] = [
  { title: WORDS.when, cell: ({ at }) => <span className="lg:whitespace-nowrap">{formatInstant(at)}</span> },
  { title: WORDS.who, cell: ({ staffName }) => <p className="lg:min-w-[8rem]">{staffName}</p> },
  {
    title: WORDS.what,
    cell: ({ action, details }) => (
      <div>
        <p className="font-medium lg:whitespace-nowrap">{WORDS.actions[action]}</p>
        {details && <AuditChanges details={details} />}
      </div>
    ),
  },
  {
    title: MEMBER_FILE_WORDS.member,
    cell: ({ memberId, memberName }) =>
      memberId && (
        <Link to={memberPath(memberId)} className="link">
          {memberName}
        </Link>
      ),
  },
  {
    title: WORDS.target,
    cell: ({ target }) => target && <p className="break-all text-muted lg:min-w-[13rem]">{target}</p>,
  },
];

export function AuditPage() {
  const search = useSearches(({ audit }) => audit);
  const pages = useAudit(search);
  return (
    <Page eyebrow={COMMON_WORDS.administration} title={SECTION_NAMES.audit} subtitle={WORDS.subtitle}>
      <SearchField
        label={WORDS.search}
        value={search}
        onSearch={(audit) => useSearches.setState({ audit })}
      />
      <Paged
        pages={pages}
        empty={
          <EmptyState
            icon={ScrollText}
            title={COMMON_WORDS.nothingFound}
            message={search && COMMON_WORDS.checkSearch}
          />
        }
      >
        <Table label={SECTION_NAMES.audit} columns={COLUMNS} rows={pages.items} keyOf={({ id }) => id} />
      </Paged>
    </Page>
  );
}
