import { MAX_ATTACHMENTS } from '@dental/domain/rules/limits';
import { View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { FieldNote } from '@/components/ui/FieldNote';
import type { Attachments } from '@/hooks/requests/useAttachments';
import { ATTACHMENT_WORDS } from '@/locales/attachments';
import { FileRow } from './FileRow';
import { SourceButtons } from './SourceButtons';

export function AttachmentsField({ attachments, error }: { attachments: Attachments; error?: string }) {
  const { files, isPreparing, unavailable, problems, pick, remove, retry } = attachments;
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
      {files.length > 0 && (
        <RowGroup>
          {files.map((file, index) => (
            <FileRow
              key={file.name}
              file={file}
              position={index + 1}
              onRetry={retry}
              onRemove={() => remove(file.name)}
            />
          ))}
        </RowGroup>
      )}
    </View>
  );
}
