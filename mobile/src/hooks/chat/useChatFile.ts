import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { pickFiles } from '@/device/pickers/pick';
import type { FileSource } from '@/device/pickers/types';
import { prepareFile } from '@/device/pickers/prepare';
import { ATTACHMENT_WORDS } from '@/locales/attachments';
import { keepChatFile, useUnsentChat } from '@/stores/chat';
import { currentAccountId } from '@/stores/session';

const PREPARING = { mutationKey: ['chatFile'] };

/** The one file that goes with the next message. */
export function useChatFile() {
  const file = useUnsentChat((unsent) => unsent.file);
  const isPreparing = useIsMutating(PREPARING) > 0;
  const [problem, setProblem] = useState<string>();
  const [isChoosing, setIsChoosing] = useState(false);

  const preparing = useMutation({
    ...PREPARING,
    mutationFn: prepareFile,
    onMutate: currentAccountId,
    onSuccess(ready, _picked, pickedBy) {
      if (typeof ready === 'string') return setProblem(ATTACHMENT_WORDS.fault[ready]);
      if (pickedBy === currentAccountId()) keepChatFile(ready);
      setIsChoosing(false);
    },
  });

  async function pick(source: FileSource) {
    setProblem(undefined);
    const picked = await pickFiles(source, 1);
    // The sources stay on screen, so a denied camera leaves the file picker at hand.
    if (picked === 'unavailable') return setProblem(ATTACHMENT_WORDS.unavailable[source]);
    if (picked[0]) preparing.mutate(picked[0]);
  }

  function toggleSources() {
    setProblem(undefined);
    setIsChoosing(!isChoosing);
  }

  const remove = () => keepChatFile(null);
  return { file, problem, isChoosing, isPreparing, toggleSources, pick, remove };
}
