import type { TreatmentStatus } from '@dental/domain/rules/treatmentStatus';
import type { Treatment } from '@dental/domain/wire/treatments';
import { index, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { members } from './members';
import { providers } from './network';

export type StoredProcedure = Omit<Treatment['procedures'][number], 'name'>;

export const treatments = pgTable(
  'treatments',
  {
    id: text().primaryKey(),
    memberId: text()
      .notNull()
      .references(() => members.id),
    providerId: text()
      .notNull()
      .references(() => providers.id),
    procedures: jsonb().$type<StoredProcedure[]>().notNull(),
    /** The places in `procedures` that keep their status whatever the treatment's becomes. */
    ownOutcomes: jsonb().$type<number[]>().notNull().default([]),
    status: text().$type<TreatmentStatus>().notNull(),
    /** The imported status that an agent has since replaced. A file that merely repeats it undoes nothing. */
    overruledStatus: text().$type<TreatmentStatus>(),
    history: jsonb().$type<Treatment['history']>().notNull(),
    startedAt: instant().notNull(),
    updatedAt: instant().notNull(),
  },
  (table) => [index('treatments_member').on(table.memberId, table.startedAt, table.id)],
);
