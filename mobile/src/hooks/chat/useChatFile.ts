import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { pickFiles } from '@/device/pickers/pick';
import type { FileSource } from '@/device/pickers/types';
import { prepareFile, type ReadyFile } from '@/device/pickers/prepare';
import { ATTACHMENT_WORDS } from '@/locales/attachments';

/** The one file that goes with the next message. */
export function useChatFile() {
  const [file, setFile] = useState<ReadyFile | null>(null);
  const [problem, setProblem] = useState<string>();
  const [isChoosing, setIsChoosing] = useState(false);

  const preparing = useMutation({
    mutationFn: prepareFile,
    onSuccess(ready) {
      if (typeof ready === 'string') return setProblem(ATTACHMENT_WORDS.fault[ready]);
      setFile(ready);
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

  const remove = () => setFile(null);
  return { file, problem, isChoosing, isPreparing: preparing.isPending, toggleSources, pick, remove };
}
