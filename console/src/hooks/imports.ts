import { MAX_IMPORT_BYTES, type ImportChoices, type ImportKind } from '@dental/domain/wire/imports';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { getLastImport, sendImport, type ImportOrder, type ImportStep } from '@/api/imports';
import { KEYS } from '@/api/keys';
import { IMPORT_PAGE_WORDS as WORDS } from '@/locales/imports';

const POLL_MS = 1500;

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

  const last = useQuery({
    queryKey: KEYS.lastImport,
    queryFn: getLastImport,
    refetchInterval: ({ state }) => (state.data?.isRunning || state.error ? POLL_MS : false),
  });

  const run = useMutation({
    mutationFn: async (order: ImportOrder) =>
      sendImport({ ...order, file: await snapshotOf(order.file) }, setStep),
    onMutate() {
      setStep({ stage: 'sending', done: 0 });
      return { earlierId: last.data?.id };
    },
    onSettled: (_outcome, _error, { dryRun }) => (dryRun ? last.refetch() : serverData.invalidateQueries()),
  });

  // Once the server has a record of this page's import, that record is the truth, even if the connection was cut.
  const isRecorded =
    run.variables &&
    !run.variables.dryRun &&
    last.data?.id !== run.context?.earlierId &&
    last.data?.fileName === file?.name;

  return {
    kind,
    fileError,
    run,
    isRecorded,
    last: last.data,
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
    start(choices: ImportChoices) {
      if (!file) setFileError(WORDS.fileNeeded);
      else if (file.size > MAX_IMPORT_BYTES) setFileError(WORDS.fileTooBig);
      else if (!run.isPending) run.mutate({ kind, file, ...choices });
    },
  };
}
