import { z } from 'zod';
import { asTyped } from '../input/pasted';
import { optional, recordId, text } from './fields';

export const errorBody = z.object({
  code: z.string(),
  message: z.string(),
  /** Words for each faulty field, by its path, such as `bank.branch`. */
  fields: z.record(z.string(), z.string()).optional(),
});
export type ErrorBody = z.infer<typeof errorBody>;

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });
export type Page<Item> = { items: Item[]; nextCursor: string | null };

export const pageQuery = z.object({ cursor: optional(text(1000)) });
export const searchQuery = pageQuery.extend({ q: optional(text(100).overwrite(asTyped)) });

export const idParams = z.object({ id: recordId });
export const uuidParams = z.object({ id: z.guid() });

/** `YYYY-MM-DD`. */
export const plainDate = z.string().meta({ format: 'date' });
/** ISO 8601, in UTC. */
export const timestamp = z.string().meta({ format: 'date-time' });

export const uploadResult = z.object({ url: z.string() });
