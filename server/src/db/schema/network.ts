import { sql } from 'drizzle-orm';
import { boolean, doublePrecision, index, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { cube, instant } from '../columns';
import { addressColumns, members } from './members';

export const providers = pgTable(
  'providers',
  {
    id: text().primaryKey(),
    type: text({ enum: ['dentist', 'clinic'] }).notNull(),
    name: text().notNull(),
    cro: text(),
    specialties: text().array().notNull(),
    ...addressColumns(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    phone: text(),
    ratingAvg: doublePrecision().notNull().default(0),
    ratingCount: integer().notNull().default(0),
    active: boolean().notNull().default(true),
    position: cube().generatedAlwaysAs(sql`public.unit_vector(lat, lng)`),
    searchName: text().generatedAlwaysAs(sql`public.fold(name)`),
    searchCity: text().generatedAlwaysAs(sql`public.fold(city)`),
    searchSpecialties: text()
      .array()
      .generatedAlwaysAs(sql`public.fold_each(specialties)`),
  },
  (table) => [
    index('providers_position')
      .using('gist', table.position)
      .where(sql`active and position is not null`),
    index('providers_search').using('gin', table.searchName.op('gin_trgm_ops')),
    index('providers_specialties').using('gin', table.searchSpecialties),
    index('providers_active_name')
      .on(sql`search_name collate "C"`, table.id)
      .where(sql`active`),
    index('providers_active_city')
      .on(table.searchCity, table.uf, sql`search_name collate "C"`, table.id)
      .where(sql`active`),
    index('providers_cep').on(sql`cep collate "C"`),
  ],
);

export const ratings = pgTable(
  'ratings',
  {
    id: uuid().primaryKey().defaultRandom(),
    memberId: text()
      .notNull()
      .references(() => members.id),
    providerId: text()
      .notNull()
      .references(() => providers.id),
    stars: integer().notNull(),
    comment: text(),
    createdAt: instant().notNull(),
  },
  (table) => [unique('ratings_one_each').on(table.providerId, table.memberId)],
);
