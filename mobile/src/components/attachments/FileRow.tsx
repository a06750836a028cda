import type { ReceiptWarning } from '@dental/domain/wire/receipts';
import { router } from 'expo-router';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import { View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FieldNote } from '@/components/ui/FieldNote';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text, type TextTone } from '@/components/ui/Text';
import { ATTACHMENT_WORDS } from '@/locales/attachments';
import type { DraftFile } from '@/stores/drafts/format';
import { useTransfers, type UploadState } from '@/stores/transfers';
import { routeOfRequest } from '@/utils/routes';
import { Thumbnail } from './Thumbnail';

/** A report or an X-ray may well be sent twice, and a shared receipt is meant to be. */
export const warningsOf = ({ reading, isReceipt, isShared }: DraftFile) =>
  reading?.warnings.filter(({ request }) => !request || (isReceipt && !isShared)) ?? [];

function FileWarning({ warning: { kind, request } }: { warning: ReceiptWarning }) {
  return (
    <Banner tone="warning" message={ATTACHMENT_WORDS.warning[kind].hint}>
      {request && (
        <Button
          label={ATTACHMENT_WORDS.seeRequest}
          variant="outline"
          tone="warning"
          className="mt-8"
          onPress={() => router.push(routeOfRequest(request.id))}
        />
      )}
    </Banner>
  );
}

function standingOf(file: DraftFile, upload: UploadState | undefined): [string, TextTone] {
  if (file.refusal) return [ATTACHMENT_WORDS.notAccepted, 'alert'];
  const [warning] = warningsOf(file);
  if (warning) return [ATTACHMENT_WORDS.warning[warning.kind].title, 'warning'];
  if (file.url) return [ATTACHMENT_WORDS.uploaded, 'success'];
  if (upload === 'failed') return [ATTACHMENT_WORDS.failed, 'warning'];
  if (upload === undefined) return [ATTACHMENT_WORDS.waiting, 'muted'];
  return [ATTACHMENT_WORDS.uploading(Math.round(upload * 100)), 'muted'];
}

type FileRowProps = { file: DraftFile; position: number; onRetry?: () => void; onRemove?: () => void };

export function FileRow({ file, position, onRetry, onRemove }: FileRowProps) {
  const upload = useTransfers((state) => state.uploads[file.name]);
  const label = file.label ?? `${ATTACHMENT_WORDS.photo} ${position}`;
  const [standing, tone] = standingOf(file, upload);
  const [warning] = warningsOf(file);
  return (
    <View className="gap-8 p-12">
      <View className="-mr-8 flex-row items-center">
        <Thumbnail file={{ draftFile: file.name }} label={label} size={56} />
        <View className="flex-1 gap-2 pl-12 pr-4">
          <Text variant="label" numberOfLines={1} ellipsizeMode="middle">
            {label}
          </Text>
          <Text variant="note" tone={tone}>
            {standing}
          </Text>
          {typeof upload === 'number' && <ProgressBar label={label} share={upload} />}
        </View>
        {onRetry && upload === 'failed' && (
          <IconButton icon={RotateCw} tone="brand" label={ATTACHMENT_WORDS.retry(label)} onPress={onRetry} />
        )}
        {onRemove && (
          <IconButton icon={Trash} tone="muted" label={ATTACHMENT_WORDS.remove(label)} onPress={onRemove} />
        )}
      </View>
      <FieldNote
        error={file.refusal ?? undefined}
        hint={upload === 'failed' ? ATTACHMENT_WORDS.failedHint : undefined}
      />
      {warning && <FileWarning warning={warning} />}
    </View>
  );
}
