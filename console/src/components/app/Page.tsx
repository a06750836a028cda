import clsx from 'clsx';
import type { ReactNode } from 'react';
import { COMMON_WORDS } from '@/locales/common';

const LONG_TITLE = 48;

type PageProps = {
  eyebrow: ReactNode;
  title: string;
  /** The tab's name, where the title is a person's and should stay out of the browser's history. */
  tabTitle?: string;
  subtitle?: ReactNode;
  actions?: ReactNode;
  children: ReactNode;
};

export const Page = ({ eyebrow, title, tabTitle = title, subtitle, actions, children }: PageProps) => (
  <>
    <title>{`${tabTitle} · ${COMMON_WORDS.console}`}</title>
    <header className="flex flex-wrap items-end justify-between gap-12">
      <div className="min-w-0 flex-1 basis-[18rem]">
        <div className="font-semibold text-brand">{eyebrow}</div>
        <h1
          className={clsx(
            'font-bold',
            title.length > LONG_TITLE ? 'text-heading' : 'text-headline md:text-title',
          )}
        >
          {title}
        </h1>
        {subtitle && <div className="text-muted">{subtitle}</div>}
      </div>
      {actions && <div className="flex flex-wrap gap-8 max-sm:w-full max-sm:*:grow">{actions}</div>}
    </header>
    {children}
  </>
);
