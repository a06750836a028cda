import { countsIn } from '@dental/domain/text/imports';
import type { ImportRefusal, ImportReport, RowFault } from '@dental/domain/wire/imports';
import type { ImportOutcome } from '@/api/imports';
import { Banner } from '@/components/ui/Banner';
import { Table, type Column } from '@/components/ui/Table';
import { formatCount, IMPORT_PAGE_WORDS as WORDS } from '@/locales/imports';

const FAULT_COLUMNS: Column<RowFault>[] = [
  { title: WORDS.row, cell: ({ row }) => <span className="whitespace-nowrap">{`${WORDS.row} ${row}`}</span> },
  { title: WORDS.column, cell: ({ column }) => column },
  {
    title: WORDS.problem,
    cell: ({ message }) => <span className="[overflow-wrap:anywhere]">{message}</span>,
  },
];

const Refused = ({ refusal: { message, rows } }: { refusal: ImportRefusal }) => (
  <>
    <Banner tone="alert">{message}</Banner>
    {rows && (
      <Table
        label={WORDS.faults}
        columns={FAULT_COLUMNS}
        rows={rows}
        keyOf={(fault) => rows.indexOf(fault)}
      />
    )}
  </>
);

const Reported = ({ report, isDryRun }: { report: ImportReport; isDryRun: boolean }) => (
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
    {report.ignoredColumns.length > 0 && (
      <Banner tone="warning" title={WORDS.ignoredColumns}>
        <p className="[overflow-wrap:anywhere]">{report.ignoredColumns.join(', ')}</p>
      </Banner>
    )}
  </>
);

export const ImportResult = ({ outcome, isDryRun }: { outcome: ImportOutcome; isDryRun: boolean }) =>
  'refusal' in outcome ? (
    <Refused refusal={outcome.refusal} />
  ) : (
    <Reported report={outcome.report} isDryRun={isDryRun} />
  );
