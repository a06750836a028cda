import { z } from 'zod';

/** `GET /glossary`: every term in one page, A to Z. `related` holds other terms as they are spelled. */
export const glossaryTerm = z.object({
  id: z.string(),
  term: z.string(),
  definition: z.string(),
  related: z.array(z.string()),
});
export type GlossaryTerm = z.infer<typeof glossaryTerm>;
