import clsx from 'clsx';
import type { ReactNode } from 'react';

export const SURFACE = 'min-w-0 rounded-card border bg-card';

type CardProps = { title?: string; className?: string; children: ReactNode };

export function Card({ title, className, children }: CardProps) {
  return (
    <section aria-label={title} className={clsx(SURFACE, 'flex flex-col gap-12 p-16', className)}>
      {title && <h2 className="text-body font-semibold">{title}</h2>}
      {children}
    </section>
  );
}
