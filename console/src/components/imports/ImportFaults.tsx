import { headerOf } from '@dental/domain/imports/columns';
import { rowText } from '@dental/domain/text/imports';
import { fold } from '@dental/domain/text/search';
import type { ImportKind, ImportRefusal, RowFault } from '@dental/domain/wire/imports';
import { Banner } from '@/components/ui/Banner';
import { Table, type Column } from '@/components/ui/Table';
import { IMPORT_PAGE_WORDS as WORDS } from '@/locales/imports';
import { LANGUAGE } from '@/locales/language';

/** As this page lists the column, and then as the file spells it. */
function columnName(kind: ImportKind, { field, column }: RowFault) {
  const listed = headerOf(kind, field, LANGUAGE);
  return fold(listed) === fold(column) ? listed : `${listed} (${column})`;
}

export function ImportFaults({
  kind,
  refusal: { message, rows },
}: {
  kind: ImportKind;
  refusal: ImportRefusal;
}) {
  const columns: Column<RowFault>[] = [
    {
      title: WORDS.row,
      cell: (fault) => <span className="lg:whitespace-nowrap">{`${WORDS.row} ${rowText(fault)}`}</span>,
    },
    { title: WORDS.column, cell: (fault) => columnName(kind, fault) },
    {
      title: WORDS.problem,
      cell: (fault) => <span className="[overflow-wrap:anywhere]">{fault.message}</span>,
    },
  ];
  return (
    <>
      <Banner tone="alert">{message}</Banner>
      {rows && (
        <Table label={WORDS.faults} columns={columns} rows={rows} keyOf={(fault) => rows.indexOf(fault)} />
      )}
    </>
  );
}
