import { formatDate } from '@dental/domain/input/dates';
import { formatReais } from '@dental/domain/input/money';
import { requestKindName } from '@dental/domain/text/requests';
import type { QueueItem } from '@dental/domain/wire/staffRequests';
import { RowLink, Table } from '@/components/ui/Table';
import { useToday } from '@/hooks/useToday';
import { COMMON_WORDS } from '@/locales/common';
import { LANGUAGE } from '@/locales/language';
import { QUEUE_WORDS as WORDS } from '@/locales/queue';
import { SECTION_NAMES } from '@/locales/sections';
import { requestPath } from '@/utils/paths';
import { DueChip } from './DueChip';
import { RequestStatusChip } from './RequestStatusChip';
import { WhoseChips } from './WhoseChips';

export function QueueTable({ items }: { items: QueueItem[] }) {
  const today = useToday();
  return (
    <Table
      label={SECTION_NAMES.requests}
      rows={items}
      keyOf={({ id }) => id}
      columns={[
        {
          title: WORDS.member,
          cell: ({ id, memberName, providerName }) => (
            <>
              <RowLink to={requestPath(id)}>{memberName}</RowLink>
              <p className="text-caption font-normal text-muted">{providerName}</p>
            </>
          ),
        },
        {
          title: WORDS.due,
          cell: (request) => (
            <span className="flex flex-wrap items-center gap-x-8 xs:max-lg:justify-end xl:flex-nowrap">
              {formatDate(request.dueDate)}
              <DueChip request={request} today={today} />
            </span>
          ),
        },
        {
          title: COMMON_WORDS.status,
          cell: (request) => (
            <span className="flex flex-wrap items-center gap-4 xs:max-lg:justify-end">
              <RequestStatusChip request={request} />
              <WhoseChips {...request} />
            </span>
          ),
        },
        {
          title: WORDS.type,
          cell: (request) => <span className="whitespace-nowrap">{requestKindName(request, LANGUAGE)}</span>,
        },
        { title: WORDS.protocol, cell: ({ protocol }) => <span className="text-muted">{protocol}</span> },
        { title: WORDS.asked, isEnd: true, cell: ({ amountBRL }) => formatReais(amountBRL) },
      ]}
    />
  );
}
