import { isPdf } from '@dental/domain/rules/attachments';
import { useMutation } from '@tanstack/react-query';
import { Image } from 'expo-image';
import FileText from 'lucide-react-native/icons/file-text';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState } from 'react';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { useImageUri } from '@/hooks/files';
import { ATTACHMENT_WORDS } from '@/locales/attachments';
import { COMMON_WORDS } from '@/locales/common';
import { nameOf, openPdf, type StoredFile } from '@/services/files';
import { ImageViewer } from './ImageViewer';

type ThumbnailProps = { file: StoredFile; label: string; size?: number };

/** A file's small picture. A tap opens a photo in the viewer, and hands a PDF to the system. */
export function Thumbnail({ file, label, size = 64 }: ThumbnailProps) {
  const image = useImageUri(file);
  const [isViewing, setIsViewing] = useState(false);
  const [isBroken, setIsBroken] = useState(false);
  const isDocument = isPdf(nameOf(file));
  const opening = useMutation({
    async mutationFn() {
      if (isDocument) return openPdf(file);
      if (!image.data) await image.refetch({ throwOnError: true });
      setIsViewing(true);
    },
  });

  function picture() {
    if (opening.isPending || image.isLoading) return <Spinner />;
    if (isDocument) {
      return (
        <>
          <Icon icon={FileText} size={24} tone="brand" />
          <Text variant="caption" tone="muted" maxFontSizeMultiplier={1.2} className="font-semibold">
            PDF
          </Text>
        </>
      );
    }
    if (!image.data || isBroken) return <Icon icon={ImageOff} size={24} tone="muted" />;
    // No disk cache: it would outlive a sign-out.
    return (
      <Image
        source={image.data}
        accessibilityLabel={label}
        cachePolicy="none"
        onError={() => setIsBroken(true)}
        style={{ width: size, height: size, backgroundColor: 'white' }}
      />
    );
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={ATTACHMENT_WORDS.open(label)}
        onPress={() => opening.isPending || opening.mutate()}
        className="items-center justify-center overflow-hidden rounded-card border border-line bg-recessed active:opacity-70"
        style={{ width: size, height: size }}
      >
        {picture()}
      </Pressable>
      {isViewing && image.data && (
        <ImageViewer uri={image.data} label={label} onClose={() => setIsViewing(false)} />
      )}
      <ConfirmDialog
        isOpen={opening.isError}
        title={label}
        message={ATTACHMENT_WORDS.notOpened}
        confirmLabel={COMMON_WORDS.retry}
        onConfirm={() => opening.mutate()}
        onCancel={opening.reset}
      />
    </>
  );
}
