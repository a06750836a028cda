import { bigserial, pgTable, timestamp } from 'drizzle-orm/pg-core';
import { bytes } from '../columns';

/** Socket.IO's postgres adapter passes here, briefly, what is too large for NOTIFY. */
export const socketPayloads = pgTable('socket_io_attachments', {
  id: bigserial({ mode: 'number' }).primaryKey(),
  createdAt: timestamp({ withTimezone: true }).defaultNow(),
  payload: bytes(),
});
