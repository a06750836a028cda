import { formatInstant } from '@dental/domain/input/dates';
import { formatReais } from '@dental/domain/input/money';
import type { Batch } from '@dental/domain/wire/staffRequests';
import { RowLink, Table, type Column } from '@/components/ui/Table';
import { BATCH_WORDS as WORDS } from '@/locales/batches';
import { COMMON_WORDS } from '@/locales/common';
import { SECTION_NAMES } from '@/locales/sections';
import { batchPath } from '@/utils/paths';
import { BatchStatus } from './BatchStatus';

const COLUMNS: Column<Batch>[] = [
  {
    title: WORDS.batch,
    cell: ({ number }) => <RowLink to={batchPath(number)}>{`${WORDS.batch} ${number}`}</RowLink>,
  },
  { title: WORDS.createdAt, cell: ({ createdAt }) => formatInstant(createdAt) },
  { title: COMMON_WORDS.status, cell: (batch) => <BatchStatus batch={batch} /> },
  { title: WORDS.refunds, isEnd: true, cell: ({ count }) => count },
  { title: WORDS.total, isEnd: true, cell: ({ totalBRL }) => formatReais(totalBRL) },
];

export const BatchTable = ({ batches }: { batches: Batch[] }) => (
  <Table label={SECTION_NAMES.batches} rows={batches} keyOf={({ number }) => number} columns={COLUMNS} />
);
