import type { AuditAction, AuditDetails } from '@dental/domain/wire/staff';
import { bigserial, index, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../columns';

export const audit = pgTable(
  'audit',
  {
    id: bigserial({ mode: 'number' }).primaryKey(),
    at: instant().notNull(),
    staffId: text().notNull(),
    staffName: text().notNull(),
    action: text().$type<AuditAction>().notNull(),
    memberId: text(),
    target: text(),
    details: jsonb().$type<AuditDetails>(),
  },
  (table) => [
    index('audit_member').on(table.memberId, table.id),
    index('audit_staff').on(table.staffId, table.id),
  ],
);
