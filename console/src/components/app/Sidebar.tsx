import type { StaffAccount } from '@dental/domain/wire/staff';
import clsx from 'clsx';
import { LogOut, Menu, X } from 'lucide-react';
import { useState } from 'react';
import { NavLink } from 'react-router';
import { UnansweredBadge } from '@/components/chat/UnansweredBadge';
import { IconButton } from '@/components/ui/Button';
import { signOut } from '@/hooks/session';
import { COMMON_WORDS } from '@/locales/common';
import { SESSION_WORDS } from '@/locales/session';
import { Mark } from './Mark';
import { ADMIN_SECTIONS, AGENT_SECTIONS } from './sections';
import { ShortcutsButton } from './ShortcutsButton';

const linkLook = ({ isActive }: { isActive: boolean }) =>
  clsx(
    'relative flex min-h-48 items-center gap-x-12 gap-y-4 rounded-control px-12 py-8 font-medium active:opacity-70',
    'xl:flex-col xl:px-0 xl:text-caption xl:[&>svg]:text-body',
    isActive ? 'bg-brand-tint text-brand' : 'hover:bg-line',
  );

/** A rail on a desk's screen, which leaves a request's files their room, and a bar with a menu on anything narrower. */
export function Sidebar({ account }: { account: StaffAccount }) {
  const [isOpen, setIsOpen] = useState(false);
  const links = (sections: typeof AGENT_SECTIONS) =>
    sections.map(({ path, name, icon: Icon }) => (
      <NavLink key={path} to={path} className={linkLook} onClick={() => setIsOpen(false)}>
        <Icon />
        {name}
        {path === '/chats' && <UnansweredBadge />}
      </NavLink>
    ));

  return (
    <header className="flex shrink-0 flex-col bg-recessed px-8 max-xl:border-b xl:sticky xl:top-0 xl:h-dvh xl:w-[6rem] xl:overflow-y-auto xl:border-r xl:px-4">
      <div className="flex items-center justify-center gap-8 py-4 max-xl:pl-8 xl:py-16">
        <Mark size={32} />
        <p className="min-w-0 flex-1 truncate font-bold xl:sr-only">{COMMON_WORDS.console}</p>
        <IconButton
          label={COMMON_WORDS.menu}
          icon={isOpen ? X : Menu}
          aria-expanded={isOpen}
          className="xl:hidden"
          onClick={() => setIsOpen(!isOpen)}
        />
      </div>
      <div className={clsx('flex flex-1 flex-col gap-4', !isOpen && 'max-xl:hidden')}>
        <nav aria-label={COMMON_WORDS.sections} className="flex flex-1 flex-col gap-2">
          {links(AGENT_SECTIONS)}
          {account.role === 'admin' && (
            <>
              <hr className="my-4" />
              {links(ADMIN_SECTIONS)}
            </>
          )}
        </nav>
        <ShortcutsButton className={clsx(linkLook({ isActive: false }), 'touch:hidden')} />
        <div className="flex items-center justify-between gap-x-4 border-t py-8 max-xl:pl-12 xl:flex-col">
          <p
            title={`${account.name} · ${SESSION_WORDS.role[account.role]}`}
            className="line-clamp-2 min-w-0 max-w-full text-muted xl:text-center xl:text-caption"
          >
            {account.name}
          </p>
          <IconButton label={SESSION_WORDS.signOut} icon={LogOut} onClick={signOut} />
        </div>
      </div>
    </header>
  );
}
