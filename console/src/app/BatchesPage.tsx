import { formatReais } from '@dental/domain/input/money';
import { Banknote, Plus } from 'lucide-react';
import { useNavigate } from 'react-router';
import { Page } from '@/components/app/Page';
import { BatchTable } from '@/components/batches/BatchTable';
import { TaxSpreadsheet } from '@/components/batches/TaxSpreadsheet';
import { FailureBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Paged } from '@/components/ui/Paged';
import { EmptyState } from '@/components/ui/States';
import { useBatches, useNewBatch } from '@/hooks/batches';
import { useIsAdmin } from '@/hooks/session';
import { BATCH_WORDS as WORDS } from '@/locales/batches';
import { COMMON_WORDS } from '@/locales/common';
import { SECTION_NAMES } from '@/locales/sections';
import { batchPath } from '@/utils/paths';

export function BatchesPage() {
  const navigate = useNavigate();
  const pages = useBatches();
  const isAdmin = useIsAdmin();
  const creation = useNewBatch();
  const waiting = pages.query.data?.pages[0]?.waiting;
  return (
    <Page eyebrow={COMMON_WORDS.operations} title={SECTION_NAMES.batches} subtitle={WORDS.subtitle}>
      {waiting && (
        <Card className="sm:flex-row sm:items-center sm:justify-between">
          <div>
            <p className="text-headline font-semibold tabular-nums">{formatReais(waiting.totalBRL)}</p>
            <p className="text-muted">{waiting.count ? WORDS.waiting(waiting.count) : WORDS.noneWaiting}</p>
          </div>
          <Button
            label={WORDS.create}
            icon={Plus}
            disabled={!waiting.count}
            isBusy={creation.isPending}
            onClick={() =>
              creation.mutate(undefined, { onSuccess: ({ number }) => navigate(batchPath(number)) })
            }
          />
        </Card>
      )}
      <FailureBanner error={creation.error} />
      <Paged
        pages={pages}
        empty={<EmptyState icon={Banknote} title={WORDS.empty} message={WORDS.emptyHint} />}
      >
        <BatchTable batches={pages.items} />
      </Paged>
      {isAdmin && <TaxSpreadsheet />}
    </Page>
  );
}
