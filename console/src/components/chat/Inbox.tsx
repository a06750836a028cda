import { dayOf, formatDate, formatTime } from '@dental/domain/input/dates';
import type { ChatSummary } from '@dental/domain/wire/chat';
import clsx from 'clsx';
import { Clock } from 'lucide-react';
import { NavLink } from 'react-router';
import { StatusChip } from '@/components/ui/StatusChip';
import { useToday } from '@/hooks/useToday';
import { CHAT_WORDS } from '@/locales/chat';
import { FILE_WORDS } from '@/locales/files';
import { chatPath } from '@/utils/paths';

export function Inbox({ chats }: { chats: ChatSummary[] }) {
  const today = useToday();
  return (
    <ul className="divide-y border-b">
      {chats.map(({ memberId, memberName, lastText, lastAt, unanswered }) => (
        <li key={memberId}>
          <NavLink
            data-row
            to={chatPath(memberId)}
            className={({ isActive }) =>
              clsx(
                'flex flex-col gap-4 p-12 focus-visible:-outline-offset-2',
                isActive ? 'bg-recessed shadow-[inset_3px_0_var(--brand)]' : 'hover:bg-recessed',
              )
            }
          >
            <span className="flex items-baseline justify-between gap-8">
              <span className="truncate font-semibold">{memberName}</span>
              <time dateTime={lastAt} className="shrink-0 text-caption tabular-nums text-muted">
                {dayOf(lastAt) === today ? formatTime(lastAt) : formatDate(dayOf(lastAt))}
              </time>
            </span>
            <span className="flex items-center justify-between gap-8 max-xs:flex-wrap">
              <span className="truncate text-muted">{lastText || FILE_WORDS.attachment}</span>
              {unanswered && <StatusChip label={CHAT_WORDS.unanswered} tone="warning" icon={Clock} />}
            </span>
          </NavLink>
        </li>
      ))}
    </ul>
  );
}
