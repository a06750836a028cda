import { headerOf } from '@dental/domain/imports/columns';
import { formatDate } from '@dental/domain/input/dates';
import { countsIn, FIELD_FATES, ignoredIn } from '@dental/domain/text/imports';
import type { FieldCounts, ImportKind, ImportReport } from '@dental/domain/wire/imports';
import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Table, type Column } from '@/components/ui/Table';
import { formatCount, IMPORT_PAGE_WORDS as WORDS } from '@/locales/imports';
import { LANGUAGE } from '@/locales/language';

const ENDING_COLUMNS: Column<ImportReport['ending'][number]>[] = [
  { title: WORDS.count.ended, cell: ({ name }) => name },
  { title: 'ID', cell: ({ id }) => id },
  { title: WORDS.lastDay, cell: ({ endedOn }) => formatDate(endedOn), isEnd: true },
];

function FieldTable({ kind, fields }: { kind: ImportKind; fields: FieldCounts[] }) {
  const fates = FIELD_FATES.filter((fate) => fields.some((counts) => counts[fate]));
  const columns: Column<FieldCounts>[] = [
    { title: WORDS.column, cell: ({ field }) => headerOf(kind, field, LANGUAGE) },
    ...fates.map((fate) => ({
      title: WORDS.fate[fate],
      cell: (counts: FieldCounts) => counts[fate] > 0 && formatCount(counts[fate]),
      isEnd: true,
    })),
  ];
  return <Table label={WORDS.byColumn} columns={columns} rows={fields} keyOf={({ field }) => field} />;
}

type ResultProps = { kind: ImportKind; report: ImportReport; isDryRun?: boolean; children?: ReactNode };

/** What a file did, or would do. `children` follow the counts by column. */
export function ImportResult({ kind, report, isDryRun, children }: ResultProps) {
  const { fields, ending, ended = 0 } = report;
  return (
    <>
      <Banner tone={isDryRun ? 'accent' : 'success'} title={isDryRun ? WORDS.dryRunPassed : WORDS.imported}>
        <dl className="flex flex-wrap gap-x-32 gap-y-8">
          {countsIn(report).map(({ name, count }) => (
            <div key={name}>
              <dt>{WORDS.count[name]}</dt>
              <dd className="text-heading font-semibold tabular-nums">{formatCount(count)}</dd>
            </div>
          ))}
        </dl>
      </Banner>
      {ignoredIn(report).map(({ name, list }) => (
        <Banner key={name} tone="warning" title={WORDS[name]}>
          <p className="[overflow-wrap:anywhere]">{list}</p>
        </Banner>
      ))}
      {fields.length > 0 && <FieldTable kind={kind} fields={fields} />}
      {children}
      {ended > 0 && (
        <Table label={WORDS.count.ended} columns={ENDING_COLUMNS} rows={ending} keyOf={({ id }) => id} />
      )}
      {ended > ending.length && (
        <p className="text-muted">{WORDS.andMore(formatCount(ended - ending.length))}</p>
      )}
    </>
  );
}
