import clsx from 'clsx';
import type { ReactNode } from 'react';
import { Link, type LinkProps } from 'react-router';
import { COMMON_WORDS } from '@/locales/common';
import { SURFACE } from './Card';

export type Column<Row> = { title: string; cell: (row: Row) => ReactNode; isEnd?: boolean };

type TableProps<Row> = {
  label: string;
  columns: Column<Row>[];
  rows: Row[];
  keyOf: (row: Row) => string | number;
};

/** On a narrow screen each row stacks, with its column's title before each value. */
export function Table<Row>({ label, columns, rows, keyOf }: TableProps<Row>) {
  return (
    <div className={clsx(SURFACE, 'overflow-x-auto')}>
      <table aria-label={label} className="w-full tabular-nums max-lg:block max-lg:[overflow-wrap:anywhere]">
        <thead className="border-b bg-recessed text-caption text-muted max-lg:hidden">
          <tr>
            {columns.map(({ title, isEnd }) => (
              <th key={title} className={clsx('px-12 py-8 font-medium', isEnd ? 'text-right' : 'text-left')}>
                {title}
              </th>
            ))}
          </tr>
        </thead>
        <tbody className="divide-y max-lg:block">
          {rows.map((row) => (
            <tr
              key={keyOf(row)}
              className="relative has-[[data-row]:hover]:shadow-[inset_3px_0_var(--brand)] grid-cols-1 gap-x-32 max-lg:grid max-lg:p-12 sm:grid-cols-2 lg:h-48"
            >
              {columns.map(({ title, cell, isEnd }, index) => (
                <td
                  key={title}
                  data-title={title === COMMON_WORDS.actions ? undefined : title}
                  className={clsx(
                    'py-2 empty:max-lg:hidden lg:px-12 lg:py-4',
                    isEnd && 'xs:text-right',
                    index === 0
                      ? 'col-span-full max-lg:block max-lg:font-semibold'
                      : 'items-baseline justify-between gap-x-12 [&:not([data-title])]:col-span-full before:mr-auto before:shrink-0 before:text-muted max-xs:before:block xs:max-lg:flex xs:max-lg:text-right max-lg:before:content-[attr(data-title)]',
                  )}
                >
                  {cell(row)}
                </td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}

/** A link that its whole row follows. */
export const RowLink = (props: LinkProps) => (
  <Link
    data-row
    className="font-semibold [overflow-wrap:anywhere] hover:underline after:absolute after:inset-0 focus-visible:outline-none focus-visible:after:outline focus-visible:after:outline-2 focus-visible:after:-outline-offset-2 focus-visible:after:outline-brand"
    {...props}
  />
);
