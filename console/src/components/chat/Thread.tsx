import { displayName } from '@dental/domain/rules/card';
import { ArrowDown, ChevronLeft, MessageCircle } from 'lucide-react';
import { useRef } from 'react';
import { Link } from 'react-router';
import { Button, buttonLook } from '@/components/ui/Button';
import { Paged } from '@/components/ui/Paged';
import { EmptyState } from '@/components/ui/States';
import { useInbox, useThread } from '@/hooks/chat';
import { useMemberFile } from '@/hooks/members';
import { CHAT_WORDS as WORDS } from '@/locales/chat';
import { MEMBER_FILE_WORDS } from '@/locales/members';
import { memberPath } from '@/utils/paths';
import { Bubble, OutgoingBubble } from './Bubble';
import { Composer } from './Composer';
import { NoAccountWarning } from './NoAccountWarning';

/** The member's file is read, and so audited, only when the inbox does not have their name. */
function useMemberName(memberId: string) {
  const { items, query } = useInbox();
  const listed = items.find((chat) => chat.memberId === memberId);
  const { data: file } = useMemberFile(memberId, !listed && !query.isPending);
  return listed?.memberName ?? (file ? displayName(file.member) : MEMBER_FILE_WORDS.member);
}

export function Thread({ memberId }: { memberId: string }) {
  const { pages, addressee, outgoing, isTyping, hasUnseen, noteScroll } = useThread(memberId);
  const log = useRef<HTMLDivElement>(null);
  const showNewest = () => log.current?.scrollTo({ top: 0 });
  const hasReader = addressee?.hasAccount ?? true;
  const name = useMemberName(memberId);
  const bubbles = (
    <ol className="flex flex-col gap-8">
      {pages.items.toReversed().map((message) => (
        <Bubble key={message.id} message={message} hasReader={hasReader} />
      ))}
      {outgoing.map((message) => (
        <OutgoingBubble key={message.id} memberId={memberId} message={message} />
      ))}
    </ol>
  );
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
        ref={log}
        role="log"
        aria-label={WORDS.messages}
        tabIndex={0}
        className="flex min-h-0 flex-1 flex-col-reverse gap-12 overflow-y-auto bg-recessed p-16 focus-visible:-outline-offset-2 [&>*]:shrink-0"
        onScroll={({ currentTarget }) => noteScroll(-currentTarget.scrollTop)}
      >
        <Paged
          pages={pages}
          empty={outgoing.length ? bubbles : <EmptyState icon={MessageCircle} title={WORDS.noMessages} />}
        >
          {bubbles}
        </Paged>
      </div>
      <div role="status" className="relative">
        {hasUnseen && (
          <Button
            label={WORDS.newMessage}
            icon={ArrowDown}
            className="absolute bottom-8 left-1/2 -translate-x-1/2"
            onClick={showNewest}
          />
        )}
      </div>
      {addressee && !hasReader && <NoAccountWarning holder={addressee.holder} />}
      <Composer memberId={memberId} onSend={showNewest} />
    </section>
  );
}
