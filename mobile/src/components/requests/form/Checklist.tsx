import type { RequestType } from '@dental/domain/rules/requestStatus';
import FileText from 'lucide-react-native/icons/file-text';
import { Bullets } from '@/components/ui/Bullets';
import { Card } from '@/components/ui/Card';
import { CHECKLIST_WORDS } from '@/locales/requests/checklist';

export function Checklist({ type }: { type: RequestType }) {
  return (
    <Card title={CHECKLIST_WORDS.title}>
      <Bullets items={CHECKLIST_WORDS[type]} icon={FileText} tone="brand" />
    </Card>
  );
}
