import type { Batch, BatchDetail, BatchPage } from '@dental/domain/wire/staffRequests';
import { batchPath } from '@/utils/paths';
import { get, getFile, post } from './client';

export const readBatches = (cursor?: string) => get<BatchPage>('/batches', { cursor });
export const readBatch = (number: number) => get<BatchDetail>(batchPath(number));
export const createBatch = () => post<Batch>('/batches');
export const readSpreadsheet = (number: number) => getFile(`${batchPath(number)}/spreadsheet`);
export const readTaxSpreadsheet = (year: number) => getFile(`/tax-statements/${year}`);
export const payBatch = (number: number) => post<Batch>(`${batchPath(number)}/paid`);

export const leaveOut = (number: number, paymentId: number, reason: string) =>
  post<BatchDetail>(`${batchPath(number)}/payments/${paymentId}/left-out`, { reason });
