import { boolean, integer, pgTable, text, unique } from 'drizzle-orm/pg-core';

export const plans = pgTable('plans', {
  id: text().primaryKey(),
  name: text().notNull(),
  reimbursementCovered: boolean().notNull(),
  capCentavos: integer(),
  ansProductNumber: text(),
  coverageArea: text(),
});

export const coverage = pgTable(
  'coverage',
  {
    id: text().primaryKey(),
    planId: text()
      .notNull()
      .references(() => plans.id),
    procedureCode: text().notNull(),
    name: text().notNull(),
    category: text().notNull(),
    waitingDays: integer().notNull(),
    yearlyLimit: integer(),
    reimbursable: boolean().notNull(),
    referenceCentavos: integer(),
    /** False once taken out of the plan. The row stays, to name the procedure in past treatments. */
    active: boolean().notNull().default(true),
  },
  (table) => [unique('coverage_plan_procedure').on(table.planId, table.procedureCode)],
);

export const contracts = pgTable('contracts', {
  id: text().primaryKey(),
  number: text(),
  segment: text({ enum: ['group', 'individual'] }).notNull(),
  planId: text()
    .notNull()
    .references(() => plans.id),
  companyName: text(),
  status: text({ enum: ['active', 'suspended', 'cancelled'] }).notNull(),
});
