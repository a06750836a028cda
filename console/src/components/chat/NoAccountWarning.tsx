import type { MemberChat } from '@dental/domain/wire/chat';
import { Link } from 'react-router';
import { Banner } from '@/components/ui/Banner';
import { CHAT_WORDS as WORDS } from '@/locales/chat';
import { chatPath } from '@/utils/paths';

export const NoAccountWarning = ({ holder }: Pick<MemberChat, 'holder'>) => (
  <div className="border-t p-8">
    <Banner tone="warning">
      <p>{WORDS.noAccount}</p>
      {holder && (
        <Link to={chatPath(holder.id)} className="link self-start">
          {WORDS.writeToHolder(holder.name)}
        </Link>
      )}
    </Banner>
  </div>
);
