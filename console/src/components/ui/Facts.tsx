import type { ReactNode } from 'react';

/** Labelled values. One that is missing is left out, and a long one takes a line of its own. */
export const Facts = ({ facts }: { facts: [label: string, value: ReactNode][] }) => (
  <dl className="flex flex-col gap-4 tabular-nums">
    {facts
      .filter(([, value]) => value)
      .map(([label, value]) => (
        <div key={label} className="flex-wrap justify-between gap-x-12 xs:flex">
          <dt className="text-muted">{label}</dt>
          <dd className="ml-auto min-w-0 font-medium">{value}</dd>
        </div>
      ))}
  </dl>
);
