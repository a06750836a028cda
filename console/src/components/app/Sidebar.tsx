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
    'flex min-h-48 items-center gap-12 rounded-control px-12 font-medium active:opacity-70 xl:min-h-40',
    isActive ? 'bg-brand-tint font-semibold text-brand' : 'hover:bg-line',
  );

/** A column beside the page on a desk's screen, and a bar with a menu on anything narrower. */
export function Sidebar({ account }: { account: StaffAccount }) {
  const [isOpen, setIsOpen] = useState(false);
  const links = (sections: typeof AGENT_SECTIONS) =>
    sections.map(({ path, name, icon: Icon }) => (
      <NavLink key={path} to={path} className={linkLook} onClick={() => setIsOpen(false)}>
        <Icon size={18} />
        {name}
        {path === '/chats' && <UnansweredBadge />}
      </NavLink>
    ));

  return (
    <header className="flex shrink-0 flex-col bg-recessed px-8 max-xl:border-b xl:sticky xl:top-0 xl:h-dvh xl:w-[200px] xl:overflow-y-auto xl:border-r">
      <div className="flex items-center gap-8 py-4 pl-8 xl:py-24">
        <Mark size={28} />
        <p className="flex-1 font-bold">{COMMON_WORDS.console}</p>
        <IconButton
          label={COMMON_WORDS.menu}
          icon={isOpen ? X : Menu}
          aria-expanded={isOpen}
          className="xl:hidden"
          onClick={() => setIsOpen(!isOpen)}
        />
      </div>
      <div className={clsx('flex flex-1 flex-col gap-16', !isOpen && 'max-xl:hidden')}>
        <nav aria-label={COMMON_WORDS.sections} className="flex flex-1 flex-col gap-2">
          {links(AGENT_SECTIONS)}
          {account.role === 'admin' && (
            <>
              <p className="px-12 pb-4 pt-16 text-caption text-muted">{COMMON_WORDS.administration}</p>
              {links(ADMIN_SECTIONS)}
            </>
          )}
        </nav>
        <ShortcutsButton className={clsx(linkLook({ isActive: false }), '-mb-8 max-md:hidden')} />
        <div className="flex items-center gap-4 border-t py-12 pl-12">
          <div className="min-w-0 flex-1">
            <p className="truncate font-medium" title={account.name}>
              {account.name}
            </p>
            <p className="text-caption text-muted">{SESSION_WORDS.role[account.role]}</p>
          </div>
          <IconButton label={SESSION_WORDS.signOut} icon={LogOut} onClick={signOut} />
        </div>
      </div>
    </header>
  );
}
