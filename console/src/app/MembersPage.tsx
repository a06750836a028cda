import { formatDate } from '@dental/domain/input/dates';
import { displayName } from '@dental/domain/rules/card';
import { MEMBER_WORDS } from '@dental/domain/text/members';
import type { MemberSummary } from '@dental/domain/wire/staff';
import { SearchX, Users } from 'lucide-react';
import { Page } from '@/components/app/Page';
import { Paged } from '@/components/ui/Paged';
import { SearchField } from '@/components/ui/SearchField';
import { EmptyState } from '@/components/ui/States';
import { RowLink, Table, type Column } from '@/components/ui/Table';
import { useMemberSearch } from '@/hooks/members';
import { COMMON_WORDS } from '@/locales/common';
import { LANGUAGE } from '@/locales/language';
import { MEMBER_FILE_WORDS as WORDS } from '@/locales/members';
import { SECTION_NAMES } from '@/locales/sections';
import { useSearches } from '@/stores/work';
import { memberPath } from '@/utils/paths';

const COLUMNS: Column<MemberSummary>[] = [
  {
    title: COMMON_WORDS.name,
    cell: (member) => <RowLink to={memberPath(member.id)}>{displayName(member)}</RowLink>,
  },
  { title: WORDS.role, cell: ({ role }) => MEMBER_WORDS[LANGUAGE].role[role] },
  { title: WORDS.birthDate, cell: ({ birthDate }) => formatDate(birthDate) },
];

export function MembersPage() {
  const search = useSearches(({ members }) => members);
  const pages = useMemberSearch(search);
  return (
    <Page eyebrow={COMMON_WORDS.operations} title={SECTION_NAMES.members} subtitle={WORDS.subtitle}>
      <SearchField
        label={WORDS.search}
        value={search}
        isDeliberate
        onSearch={(members) => useSearches.setState({ members })}
      />
      {search ? (
        <Paged
          pages={pages}
          empty={
            <EmptyState icon={SearchX} title={COMMON_WORDS.nothingFound} message={COMMON_WORDS.checkSearch} />
          }
        >
          <Table label={SECTION_NAMES.members} columns={COLUMNS} rows={pages.items} keyOf={({ id }) => id} />
        </Paged>
      ) : (
        <EmptyState icon={Users} title={WORDS.prompt} message={WORDS.promptHint} />
      )}
    </Page>
  );
}
