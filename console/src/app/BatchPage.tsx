import { formatInstant } from '@dental/domain/input/dates';
import { formatCpf } from '@dental/domain/input/display';
import { formatReais } from '@dental/domain/input/money';
import { PAGE_SIZE } from '@dental/domain/rules/limits';
import { searchBy } from '@dental/domain/text/search';
import type { BatchDetail, Payment } from '@dental/domain/wire/staffRequests';
import { Download, SearchX } from 'lucide-react';
import { useState } from 'react';
import { BackLink } from '@/components/app/BackLink';
import { Page } from '@/components/app/Page';
import { RecordPage } from '@/components/app/RecordPage';
import { BatchStatus } from '@/components/batches/BatchStatus';
import { PaymentTable } from '@/components/batches/PaymentTable';
import { Banner, FailureBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { SearchField } from '@/components/ui/SearchField';
import { EmptyState } from '@/components/ui/States';
import { actionsOnBatch, useBatch, useSpreadsheet } from '@/hooks/batches';
import { useRecordId } from '@/hooks/useRecordId';
import { BATCH_WORDS as WORDS } from '@/locales/batches';
import { COMMON_WORDS } from '@/locales/common';
import { DECISION_WORDS } from '@/locales/decision';
import { SECTION_NAMES } from '@/locales/sections';

const BACK = <BackLink to="/batches" label={SECTION_NAMES.batches} />;

const textOf = ({ protocol, payee, payeeCpf, beneficiary }: Payment) =>
  [protocol, payee, payeeCpf, formatCpf(payeeCpf), beneficiary].join(' ');

function OpenBatch({ batch, title }: { batch: BatchDetail; title: string }) {
  const { number, count, totalBRL, createdAt, paidAt, payments } = batch;
  const [search, setSearch] = useState('');
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  const spreadsheet = useSpreadsheet(number);
  const found = searchBy(payments, search, textOf).sort((a, b) => b.marks.length - a.marks.length);
  const toCheck = payments.filter(({ state, marks }) => state === 'batched' && marks.length).length;

  const summary = (
    <div className="mt-4 flex flex-wrap items-center gap-x-12 gap-y-4 tabular-nums">
      <BatchStatus batch={batch} />
      <b className="font-semibold text-ink">{formatReais(totalBRL)}</b>
      <span>{WORDS.count(count)}</span>
      <span>{`${WORDS.createdAt} ${formatInstant(createdAt)}`}</span>
    </div>
  );
  const actions = (
    <>
      <Button
        label={WORDS.download}
        icon={Download}
        variant="outline"
        isBusy={spreadsheet.isPending}
        onClick={() => spreadsheet.mutate()}
      />
      {!paidAt && count > 0 && (
        <ConfirmButton
          label={DECISION_WORDS.pay}
          question={WORDS.payQuestion(number)}
          consequence={WORDS.payConsequence(formatReais(totalBRL))}
          onConfirm={actionsOnBatch(number).markPaid}
        />
      )}
    </>
  );

  return (
    <Page eyebrow={BACK} title={title} subtitle={summary} actions={actions}>
      <FailureBanner error={spreadsheet.error} />
      {toCheck > 0 && <Banner tone="warning">{WORDS.marked(toCheck)}</Banner>}
      <SearchField label={WORDS.search} value={search} onSearch={setSearch} />
      {found.length ? (
        <PaymentTable number={number} payments={found.slice(0, shownCount)} />
      ) : (
        <EmptyState icon={SearchX} title={COMMON_WORDS.nothingFound} message={COMMON_WORDS.checkSearch} />
      )}
      {found.length > shownCount && (
        <Button
          label={COMMON_WORDS.more}
          variant="soft"
          className="self-center"
          onClick={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
    </Page>
  );
}

export function BatchPage() {
  const id = useRecordId();
  const title = `${WORDS.batch} ${id}`;
  return (
    <RecordPage query={useBatch(Number(id))} eyebrow={BACK} title={title}>
      {(batch) => <OpenBatch key={id} batch={batch} title={title} />}
    </RecordPage>
  );
}
