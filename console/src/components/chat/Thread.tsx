import { displayName } from '@dental/domain/rules/card';
import { ChevronLeft, MessageCircle } from 'lucide-react';
import { Link } from 'react-router';
import { buttonLook } from '@/components/ui/Button';
import { Paged } from '@/components/ui/Paged';
import { EmptyState } from '@/components/ui/States';
import { useInbox, useThread } from '@/hooks/chat';
import { useMemberFile } from '@/hooks/members';
import { CHAT_WORDS as WORDS } from '@/locales/chat';
import { MEMBER_FILE_WORDS } from '@/locales/members';
import { memberPath } from '@/utils/paths';
import { Bubble } from './Bubble';
import { Composer } from './Composer';

/** The member's file is read, and so audited, only when the inbox does not have their name. */
function useMemberName(memberId: string) {
  const { items, query } = useInbox();
  const listed = items.find((chat) => chat.memberId === memberId);
  const { data: file } = useMemberFile(memberId, !listed && !query.isPending);
  return listed?.memberName ?? (file ? displayName(file.member) : MEMBER_FILE_WORDS.member);
}

export function Thread({ memberId }: { memberId: string }) {
  const { pages, isTyping } = useThread(memberId);
  const name = useMemberName(memberId);
  return (
    <section aria-label={name} className="flex min-w-0 flex-1 flex-col">
      <div className="flex min-h-48 items-center gap-8 border-b pr-16 md:pl-16">
        <Link
          to="/chats"
          aria-label={WORDS.back}
          className={buttonLook({ variant: 'ghost', tone: 'neutral' }, 'md:hidden')}
        >
          <ChevronLeft />
        </Link>
        <h2 className="min-w-0 truncate p-4 text-body">
          <Link to={memberPath(memberId)} className="link">
            {name}
          </Link>
        </h2>
        <p role="status" className="shrink-0 text-muted">
          {isTyping && WORDS.typing}
        </p>
      </div>
      {/* A reversed column stays at its newest message with no script. */}
      <div
        role="log"
        aria-label={WORDS.messages}
        tabIndex={0}
        className="flex min-h-0 flex-1 flex-col-reverse gap-12 overflow-y-auto bg-recessed p-16 focus-visible:-outline-offset-2 [&>*]:shrink-0"
      >
        <Paged pages={pages} empty={<EmptyState icon={MessageCircle} title={WORDS.noMessages} />}>
          <ol className="flex flex-col gap-8">
            {pages.items.toReversed().map((message) => (
              <Bubble key={message.id} message={message} />
            ))}
          </ol>
        </Paged>
      </div>
      <Composer memberId={memberId} />
    </section>
  );
}
