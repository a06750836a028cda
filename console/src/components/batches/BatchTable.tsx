import { dayOf, formatDate, formatInstant } from '@dental/domain/input/dates';
import { formatReais } from '@dental/domain/input/money';
import type { Batch } from '@dental/domain/wire/staffRequests';
import { Banknote, Clock, Download } from 'lucide-react';
import { FailureBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { StatusChip } from '@/components/ui/StatusChip';
import { Table } from '@/components/ui/Table';
import { markBatchPaid, useSpreadsheet } from '@/hooks/batches';
import { BATCH_WORDS as WORDS } from '@/locales/batches';
import { COMMON_WORDS } from '@/locales/common';
import { DECISION_WORDS } from '@/locales/decision';
import { SECTION_NAMES } from '@/locales/sections';

const statusOf = ({ paidAt }: Batch) =>
  paidAt ? (
    <StatusChip label={WORDS.paidOn(formatDate(dayOf(paidAt)))} tone="success" icon={Banknote} />
  ) : (
    <StatusChip label={WORDS.toPay} tone="warning" icon={Clock} />
  );

export function BatchTable({ batches }: { batches: Batch[] }) {
  const spreadsheet = useSpreadsheet();
  const actionsOf = ({ number, totalBRL, paidAt }: Batch) => (
    <div className="flex grow flex-wrap justify-end gap-8 max-lg:pt-8 max-sm:*:grow">
      {!paidAt && (
        <ConfirmButton
          label={DECISION_WORDS.pay}
          variant="soft"
          question={WORDS.payQuestion(number)}
          consequence={WORDS.payConsequence(formatReais(totalBRL))}
          onConfirm={() => markBatchPaid(number)}
        />
      )}
      <Button
        label={WORDS.download}
        icon={Download}
        variant="ghost"
        isBusy={spreadsheet.isPending && spreadsheet.variables === number}
        onClick={() => spreadsheet.mutate(number)}
      />
    </div>
  );
  return (
    <>
      <FailureBanner error={spreadsheet.error} />
      <Table
        label={SECTION_NAMES.batches}
        rows={batches}
        keyOf={({ number }) => number}
        columns={[
          {
            title: WORDS.batch,
            cell: ({ number }) => <b className="font-semibold">{`${WORDS.batch} ${number}`}</b>,
          },
          { title: WORDS.createdAt, cell: ({ createdAt }) => formatInstant(createdAt) },
          { title: COMMON_WORDS.status, cell: statusOf },
          { title: WORDS.refunds, isEnd: true, cell: ({ count }) => count },
          { title: WORDS.total, isEnd: true, cell: ({ totalBRL }) => formatReais(totalBRL) },
          { title: COMMON_WORDS.actions, isEnd: true, cell: actionsOf },
        ]}
      />
    </>
  );
}
