import { MAX_IMPORT_BYTES, type ImportKind } from '@dental/domain/wire/imports';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { sendImport, type ImportOrder, type ImportStep } from '@/api/imports';
import { IMPORT_PAGE_WORDS as WORDS } from '@/locales/imports';

/** A browser cannot read a chosen file that was saved again since, and would call that a network failure. */
async function snapshotOf(file: File) {
  const bytes = await file.arrayBuffer().catch(() => Promise.reject(new Error(WORDS.fileChanged)));
  return new File([bytes], file.name);
}

export function useImportForm() {
  const serverData = useQueryClient();
  const [kind, setKind] = useState<ImportKind>('plans');
  const [file, setFile] = useState<File>();
  const [fileError, setFileError] = useState<string>();
  const [step, setStep] = useState<ImportStep>();

  const run = useMutation({
    mutationFn: async (order: ImportOrder) =>
      sendImport({ ...order, file: await snapshotOf(order.file) }, setStep),
    onMutate: () => setStep({ stage: 'sending', done: 0 }),
    onSuccess: (_outcome, { dryRun }) => void (dryRun || serverData.invalidateQueries()),
  });

  return {
    kind,
    fileError,
    run,
    step: run.isPending ? step : undefined,
    chooseKind(chosen: ImportKind) {
      setKind(chosen);
      run.reset();
    },
    chooseFile(chosen: File | undefined) {
      setFile(chosen);
      setFileError(undefined);
      run.reset();
    },
    start(dryRun: boolean) {
      if (!file) setFileError(WORDS.fileNeeded);
      else if (file.size > MAX_IMPORT_BYTES) setFileError(WORDS.fileTooBig);
      else if (!run.isPending) run.mutate({ kind, file, dryRun });
    },
  };
}
