import { createHmac } from 'node:crypto';
import { createReadStream } from 'node:fs';
import path from 'node:path';
import { pipeline } from 'node:stream';
import split from 'split2';
import { z } from 'zod';

// A backup is a .tar.gz of `manifest.json`, `tables/NAME.jsonl` and `files/`.

export const FORMAT = 1;
export const MANIFEST_FILE = 'manifest.json';
export const FILES_FOLDER = 'files';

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

/** Not by readline, which also ends a line at U+2028. A failed read reaches whoever iterates. */
export const linesOf = (folder: string, table: string): AsyncIterable<string> =>
  pipeline(createReadStream(tableFile(folder, table)), split(), () => undefined);

/** Tells whether two secrets are the same, and nothing else of them. */
export const secretCheckOf = (secret: string) =>
  createHmac('sha256', secret).update('backup').digest('hex').slice(0, 8);
