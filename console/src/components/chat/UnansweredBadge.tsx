import { useInbox } from '@/hooks/chat';
import { CHAT_WORDS } from '@/locales/chat';

export function UnansweredBadge() {
  const { items, query } = useInbox();
  const count = items.filter(({ unanswered }) => unanswered).length;
  return (
    count > 0 && (
      <span className="ml-auto shrink-0 xl:absolute xl:right-12 xl:top-2 rounded-pill bg-brand px-8 py-2 text-caption font-semibold text-on-fill">
        <span className="sr-only">{CHAT_WORDS.unanswered}: </span>
        {count}
        {count === items.length && query.hasNextPage && '+'}
      </span>
    )
  );
}
