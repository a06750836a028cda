import { MAX_ATTACHMENTS } from '@dental/domain/rules/limits';
import { View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { FieldNote } from '@/components/ui/FieldNote';
import type { Attachments } from '@/hooks/requests/useAttachments';
import { ATTACHMENT_WORDS } from '@/locales/attachments';
import type { DraftFile } from '@/stores/drafts/format';
import { FileRow } from './FileRow';
import { SourceButtons } from './SourceButtons';

export function FileList({ attachments, files }: { attachments: Attachments; files: DraftFile[] }) {
  if (!files.length) return null;
  return (
    <RowGroup>
      {files.map((file) => (
        <FileRow
          key={file.name}
          file={file}
          position={attachments.files.indexOf(file) + 1}
          onRetry={attachments.retry}
          onRemove={() => attachments.remove(file.name)}
        />
      ))}
    </RowGroup>
  );
}

type AttachmentsFieldProps = {
  attachments: Attachments;
  /** The files that stand under the buttons. By default, all. */
  listed?: DraftFile[];
  error?: string;
};

export function AttachmentsField({ attachments, listed = attachments.files, error }: AttachmentsFieldProps) {
  const { files, isPreparing, unavailable, problems, pick } = attachments;
  return (
    <View className="gap-12">
      <View className="gap-8">
        <SourceButtons onPick={pick} disabled={isPreparing || files.length >= MAX_ATTACHMENTS} />
        <FieldNote
          hint={isPreparing ? ATTACHMENT_WORDS.preparing : ATTACHMENT_WORDS.rules(MAX_ATTACHMENTS)}
          error={isPreparing ? undefined : error}
        />
      </View>
      {unavailable && (
        <Banner tone="warning" message={ATTACHMENT_WORDS.unavailable[unavailable]}>
          <Button
            label={ATTACHMENT_WORDS.chooseFile}
            variant="outline"
            className="mt-8"
            tone="warning"
            onPress={() => pick('files')}
          />
        </Banner>
      )}
      {problems.length > 0 && <Banner tone="alert" message={problems.join('\n')} />}
      <FileList attachments={attachments} files={listed} />
    </View>
  );
}
