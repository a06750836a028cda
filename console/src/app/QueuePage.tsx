import { REQUEST_STATUSES } from '@dental/domain/rules/requestStatus';
import { REQUEST_STATUS_NAMES } from '@dental/domain/text/requests';
import { Inbox, SearchX } from 'lucide-react';
import { Page } from '@/components/app/Page';
import { QueueTable } from '@/components/requests/QueueTable';
import { Banner } from '@/components/ui/Banner';
import { Chip, Chips } from '@/components/ui/Chips';
import { Paged } from '@/components/ui/Paged';
import { SearchField } from '@/components/ui/SearchField';
import { EmptyState } from '@/components/ui/States';
import { chooseQueueView, searchQueue, useAdminBacklog, useHasRunEnded, useQueue } from '@/hooks/queue';
import { COMMON_WORDS } from '@/locales/common';
import { LANGUAGE } from '@/locales/language';
import { QUEUE_WORDS as WORDS } from '@/locales/queue';
import { SECTION_NAMES } from '@/locales/sections';
import type { QueueView } from '@/stores/work';

const VIEWS: QueueView[] = [
  'toDecide',
  'forAdmin',
  ...REQUEST_STATUSES.filter((status) => status !== 'draft'),
  'all',
];
const VIEW_NAMES = {
  ...REQUEST_STATUS_NAMES[LANGUAGE],
  toDecide: WORDS.toDecide,
  forAdmin: WORDS.forAdmin,
  all: WORDS.all,
};

export function QueuePage() {
  const { search, view, pages } = useQueue();
  const hasEnded = useHasRunEnded();
  const backlog = useAdminBacklog();
  const empty = search ? (
    <EmptyState icon={SearchX} title={COMMON_WORDS.nothingFound} message={WORDS.searchHint} />
  ) : (
    <EmptyState icon={Inbox} title={WORDS.empty} message={WORDS.emptyHint} />
  );
  return (
    <Page eyebrow={COMMON_WORDS.operations} title={SECTION_NAMES.requests} subtitle={WORDS.subtitle}>
      {hasEnded && <Banner>{WORDS.noNext}</Banner>}
      <SearchField label={WORDS.search} value={search} onSearch={searchQueue} />
      <Chips label={COMMON_WORDS.status} isOneLine>
        {VIEWS.map((each) => (
          <Chip key={each} isOn={each === view} onClick={() => chooseQueueView(each)}>
            {VIEW_NAMES[each]}
            {each === 'forAdmin' && backlog && <b className="tabular-nums">{backlog}</b>}
          </Chip>
        ))}
      </Chips>
      <Paged pages={pages} empty={empty}>
        <QueueTable items={pages.items} />
      </Paged>
    </Page>
  );
}
