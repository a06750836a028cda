import type { Batch, BatchPage } from '@dental/domain/wire/staffRequests';
import { get, getFile, post } from './client';

export const readBatches = (cursor?: string) => get<BatchPage>('/batches', { cursor });
export const createBatch = () => post<Batch>('/batches');
export const readSpreadsheet = (number: number) => getFile(`/batches/${number}/spreadsheet`);
export const payBatch = (number: number) => post<Batch>(`/batches/${number}/paid`);
