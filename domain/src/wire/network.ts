import { z } from 'zod';
import { MAX_COMMENT_LENGTH } from '../rules/limits';
import { pageOf, searchQuery, timestamp } from './common';
import * as field from './fields';
import { address } from './members';

const { optional, problem } = field;

const degrees = (limit: number) => optional(z.coerce.number().min(-limit).max(limit));

/**
 * `GET /providers`. A position keeps what lies within the search radius, and a CEP what lies in its state. Either lists
 * the closest first, unless `sort` is `name`. `GET /specialties` lists the names in use.
 */
export const providerQuery = searchQuery
  .extend({
    lat: degrees(90),
    lng: degrees(180),
    specialty: optional(field.text(100)),
    city: optional(field.text(100)),
    uf: optional(field.state),
    cep: optional(field.cep),
    sort: optional(z.enum(['distance', 'name'])),
  })
  .refine(({ lat, lng }) => (lat === undefined) === (lng === undefined), {
    path: ['lat'],
    message: problem('position.incomplete'),
  });
export type ProviderQuery = z.output<typeof providerQuery>;

export const provider = address.extend({
  id: z.string(),
  type: z.enum(['dentist', 'clinic']),
  name: z.string(),
  cro: z.string().nullable(),
  specialties: z.array(z.string()),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  geohash: z.string().nullable(),
  phone: z.string().nullable(),
  /** 0 while `ratingCount` is 0. */
  ratingAvg: z.number(),
  ratingCount: z.number(),
  active: z.boolean(),
  distanceKm: z.number().optional(),
});
export type Provider = z.infer<typeof provider>;

export const providerPage = pageOf(provider).extend({
  /** What a `city` that the network lacks may stand for. When there is just one, the items are that city's. */
  cities: z.array(z.object({ city: z.string(), uf: z.string().nullable() })).optional(),
});
export type ProviderPage = z.infer<typeof providerPage>;

/** `POST /ratings` makes or replaces the caller's one rating of a provider, and gives it. */
export const newRating = z.object({
  providerId: field.recordId,
  stars: z.int(problem('stars.invalid')).min(1, problem('stars.invalid')).max(5, problem('stars.invalid')),
  comment: optional(field.text(MAX_COMMENT_LENGTH)),
});
export type NewRating = z.output<typeof newRating>;

export const rating = z.object({
  id: z.string(),
  memberId: z.string(),
  providerId: z.string(),
  stars: z.number(),
  comment: z.string().nullable(),
  createdAt: timestamp,
});
export type Rating = z.infer<typeof rating>;

/** `GET /providers/:id`. */
export const providerDetail = provider.extend({
  canRate: z.boolean(),
  /** The name of a dependent of the caller who has completed a treatment here, which only they can rate. */
  treatedDependent: z.string().nullable(),
  /** It counts in the mean only while `canRate` holds. */
  myRating: rating.nullable(),
});
export type ProviderDetail = z.infer<typeof providerDetail>;
