import { columnsOf, templateOf, type ImportColumn } from '@dental/domain/imports/columns';
import type { ImportKind } from '@dental/domain/wire/imports';
import { Download } from 'lucide-react';
import { Button } from '@/components/ui/Button';
import { Table, type Column } from '@/components/ui/Table';
import { IMPORT_PAGE_WORDS as WORDS } from '@/locales/imports';
import { LANGUAGE } from '@/locales/language';
import { saveFile } from '@/utils/saveFile';

const COLUMNS: Column<ImportColumn>[] = [
  { title: WORDS.column, cell: ({ header }) => <span className="font-semibold">{header[LANGUAGE]}</span> },
  {
    title: WORDS.need,
    cell: ({ isRequired }) =>
      isRequired ? WORDS.required : <span className="text-muted">{WORDS.optional}</span>,
  },
  {
    title: WORDS.example,
    cell: ({ example }) => <span className="[overflow-wrap:anywhere]">{example}</span>,
  },
];

export function ImportColumns({ kind }: { kind: ImportKind }) {
  const title = `${WORDS.columns}: ${WORDS.kind[kind]}`;
  const download = () =>
    saveFile(new Blob([templateOf(kind, LANGUAGE)], { type: 'text/csv' }), `${kind}.csv`);
  return (
    <>
      <div className="flex flex-wrap items-center justify-between gap-8 pt-8">
        <h2 className="text-body font-semibold">{title}</h2>
        <Button label={WORDS.template} icon={Download} variant="soft" onClick={download} />
      </div>
      <Table label={title} columns={COLUMNS} rows={columnsOf(kind)} keyOf={({ field }) => field} />
    </>
  );
}
