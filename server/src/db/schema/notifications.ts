import type { EventKind, RequestStatus } from '@dental/domain/rules/requestStatus';
import type { TreatmentStatus } from '@dental/domain/rules/treatmentStatus';
import { bigserial, boolean, index, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { members } from './members';

/** What happened. The words are made when it is read, in the reader's language. */
export type Happening =
  | { kind: 'request'; status: RequestStatus; event?: EventKind; protocol: string }
  | { kind: 'treatment'; status: TreatmentStatus }
  | { kind: 'chat' };

export const notifications = pgTable(
  'notifications',
  {
    id: bigserial({ mode: 'number' }).primaryKey(),
    memberId: text()
      .notNull()
      .references(() => members.id),
    refId: text().notNull(),
    happening: jsonb().$type<Happening>().notNull(),
    read: boolean().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index('notifications_member').on(table.memberId, table.id)],
);
