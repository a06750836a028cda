import { useMutation } from '@tanstack/react-query';
import { createBatch, payBatch, readBatches, readSpreadsheet } from '@/api/batches';
import { KEYS } from '@/api/keys';
import { BATCH_WORDS } from '@/locales/batches';
import { serverData } from '@/services/serverData';
import { saveFile } from '@/utils/saveFile';
import { usePages } from './usePages';

const reload = () => serverData.invalidateQueries({ queryKey: KEYS.batches });

export const useBatches = () => usePages(KEYS.batches, readBatches);

export const useNewBatch = () => useMutation({ mutationFn: createBatch, onSettled: reload });

export const useSpreadsheet = () =>
  useMutation({
    mutationFn: async (number: number) =>
      saveFile(await readSpreadsheet(number), BATCH_WORDS.fileName(number)),
  });

export const markBatchPaid = (number: number) => payBatch(number).finally(reload);
