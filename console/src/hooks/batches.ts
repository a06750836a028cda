import type { Payment } from '@dental/domain/wire/staffRequests';
import { useMutation, useQuery } from '@tanstack/react-query';
import {
  createBatch,
  leaveOut,
  payBatch,
  readBatch,
  readBatches,
  readSpreadsheet,
  readTaxSpreadsheet,
} from '@/api/batches';
import { KEYS } from '@/api/keys';
import { actOn } from '@/api/requests';
import { BATCH_WORDS } from '@/locales/batches';
import { refreshRequests } from '@/services/liveUpdates';
import { serverData } from '@/services/serverData';
import { saveFile } from '@/utils/saveFile';
import { usePages } from './usePages';

export const useBatches = () => usePages(KEYS.batches, readBatches);

export const useBatch = (number: number) =>
  useQuery({ queryKey: KEYS.batch(number), queryFn: () => readBatch(number), gcTime: 0 });

export const useNewBatch = () => useMutation({ mutationFn: createBatch, onSettled: refreshRequests });

export const useSpreadsheet = (number: number) =>
  useMutation({
    mutationFn: async () => saveFile(await readSpreadsheet(number), BATCH_WORDS.fileName(number)),
  });

export const useTaxSpreadsheet = () =>
  useMutation({
    mutationFn: async (year: number) => saveFile(await readTaxSpreadsheet(year), `reembolsos-${year}.xlsx`),
  });

/** Each reads the batch again, also after a refusal, which a colleague's change may have caused. */
export function actionsOnBatch(number: number) {
  const reload = () => serverData.invalidateQueries({ queryKey: KEYS.batch(number) });
  return {
    markPaid: () => payBatch(number).finally(reload),
    leaveOut: ({ id }: Payment, reason: string) => leaveOut(number, id, reason).finally(reload),
    markReturned: ({ requestId, version }: Payment, reason: string) =>
      actOn({ id: requestId, version }, { route: 'returned', body: { reason } }).finally(reload),
  };
}
