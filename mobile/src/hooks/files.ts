import { isPdf } from '@dental/domain/rules/attachments';
import { useQuery } from '@tanstack/react-query';
import { KEYS } from '@/api/keys';
import { localUriOf, nameOf, type StoredFile } from '@/services/files';

/** Where an image can be drawn from. A PDF is fetched only when it is opened. */
export const useImageUri = (file: StoredFile) =>
  useQuery({
    queryKey: KEYS.file(nameOf(file)),
    queryFn: () => localUriOf(file),
    enabled: !isPdf(nameOf(file)),
    gcTime: 0,
  });
