import { View } from 'react-native';
import { ATTACHMENT_WORDS } from '@/locales/attachments';
import { nameOf, type StoredFile } from '@/services/files';
import { Thumbnail } from './Thumbnail';

export function ThumbnailGrid({ files }: { files: StoredFile[] }) {
  return (
    <View className="flex-row flex-wrap gap-8">
      {files.map((file, index) => (
        <Thumbnail key={nameOf(file)} file={file} label={ATTACHMENT_WORDS.numbered(index + 1)} size={72} />
      ))}
    </View>
  );
}
