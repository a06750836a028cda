import type { ReceiptReading } from '@dental/domain/wire/receipts';
import { server } from './client';

/** Null while the server is still reading it. */
export async function getReading(uploadUrl: string) {
  const { status, data } = await server.get<ReceiptReading>(`${uploadUrl}/reading`);
  return status === 202 ? null : data;
}
