import type { FilingBar } from '@dental/domain/rules/filing';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { Page } from '@/components/app/Page';
import { EmptyState } from '@/components/ui/States';
import { HUB_WORDS } from '@/locales/requests/hub';
import { SupportButton } from './SupportButton';

export function FilingBarred({ bar }: { bar: FilingBar }) {
  const { title, hint } = HUB_WORDS.barred[bar];
  return (
    <Page eyebrow={HUB_WORDS.eyebrow} title={HUB_WORDS.title}>
      <EmptyState icon={ReceiptText} title={title} message={hint}>
        <SupportButton />
      </EmptyState>
    </Page>
  );
}
