import clsx from 'clsx';
import { MessageCircle } from 'lucide-react';
import { Page } from '@/components/app/Page';
import { Inbox } from '@/components/chat/Inbox';
import { Thread } from '@/components/chat/Thread';
import { SURFACE } from '@/components/ui/Card';
import { Paged } from '@/components/ui/Paged';
import { EmptyState } from '@/components/ui/States';
import { useInbox } from '@/hooks/chat';
import { useRecordId } from '@/hooks/useRecordId';
import { CHAT_WORDS as WORDS } from '@/locales/chat';
import { COMMON_WORDS } from '@/locales/common';
import { SECTION_NAMES } from '@/locales/sections';

export function ChatsPage() {
  const memberId = useRecordId();
  const pages = useInbox();
  return (
    <Page eyebrow={COMMON_WORDS.operations} title={SECTION_NAMES.chats} subtitle={WORDS.subtitle}>
      <div className="relative min-h-[22rem] flex-1">
        <div className={clsx(SURFACE, 'absolute inset-0 flex overflow-hidden')}>
          <div
            className={clsx(
              'flex w-full shrink-0 flex-col gap-8 overflow-y-auto md:w-[21rem] md:border-r',
              memberId && 'max-md:hidden',
            )}
          >
            <Paged
              pages={pages}
              empty={<EmptyState icon={MessageCircle} title={WORDS.empty} message={WORDS.emptyHint} />}
            >
              <Inbox chats={pages.items} />
            </Paged>
          </div>
          {memberId ? (
            <Thread key={memberId} memberId={memberId} />
          ) : (
            <div className="grid flex-1 place-items-center bg-recessed text-muted max-md:hidden">
              {pages.items.length > 0 && WORDS.choose}
            </div>
          )}
        </div>
      </div>
    </Page>
  );
}
