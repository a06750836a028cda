import { createHmac } from 'node:crypto';
import path from 'node:path';
import { z } from 'zod';

// A backup is a .tar.gz of `manifest.json`, `tables/NAME.jsonl` and `files/`.

export const FORMAT = 1;
export const MANIFEST_FILE = 'manifest.json';

export const manifest = z.object({
  format: z.literal(FORMAT),
  createdAt: z.string(),
  mode: z.enum(['demo', 'serve']),
  /** The `when` of the last migration that the tables had. */
  migration: z.number(),
  secretCheck: z.string(),
  /** Each table's count of rows. */
  tables: z.record(z.string().regex(/^\w+$/), z.number()),
  /** Each used sequence's last value. */
  sequences: z.record(z.string(), z.string()),
});
export type Manifest = z.infer<typeof manifest>;

export const tableFile = (folder: string, table: string) => path.join(folder, 'tables', `${table}.jsonl`);

/** Tells whether two secrets are the same, and nothing else of them. */
export const secretCheckOf = (secret: string) =>
  createHmac('sha256', secret).update('backup').digest('hex').slice(0, 8);
