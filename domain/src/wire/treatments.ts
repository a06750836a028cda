import { z } from 'zod';
import { TREATMENT_STATUSES } from '../rules/treatmentStatus';
import { timestamp } from './common';
import { optional, problem, text } from './fields';

const status = z.enum(TREATMENT_STATUSES);

/** `GET /members/:id/treatments` (newest first) and `GET /treatments/:id`. */
export const treatment = z.object({
  id: z.string(),
  memberId: z.string(),
  providerId: z.string(),
  providerName: z.string(),
  /** `name` is null for a code that the member's plan does not list. */
  procedures: z.array(
    z.object({ code: z.string(), name: z.string().nullable(), tooth: z.number().nullable(), status }),
  ),
  status,
  history: z.array(z.object({ status, at: timestamp, note: z.string().nullable() })),
  startedAt: timestamp,
  updatedAt: timestamp,
  /** Rises with each change of status. */
  version: z.number(),
});
export type Treatment = z.infer<typeof treatment>;

/** `POST /staff/treatments/:id/status` gives the treatment. Staff list them at `/staff/members/:id/treatments`. */
export const treatmentChange = z.object({
  status: z.enum(TREATMENT_STATUSES, problem('status.invalid')),
  note: optional(text(500)),
  /** The version that the caller saw. With it, a treatment that has changed since gives 409. */
  version: optional(z.int32()),
});
export type TreatmentChange = z.output<typeof treatmentChange>;
