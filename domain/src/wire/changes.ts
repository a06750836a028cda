import { z } from 'zod';
import { KEPT_SUBJECTS, type KeptSubject } from '../rules/refresh';
import { pageOf } from './common';
import { coverage, usage } from './coverage';
import { glossaryTerm } from './glossary';
import { latestNotificationPage } from './notifications';
import { reimbursementRequest } from './requests';
import { insurer, membership } from './session';
import { treatment } from './treatments';

const MAX_STAMPS = 1000;
const MAX_STAMP_LENGTH = 50;

/** The data of each subject, as its own route gives it. Of requests, that is each beneficiary's first page. */
export const keptData = {
  membership,
  insurer,
  coverage: z.array(coverage),
  glossary: z.array(glossaryTerm),
  notifications: latestNotificationPage,
  requests: z.array(pageOf(reimbursementRequest).extend({ memberId: z.string() })),
  treatments: z.array(treatment),
  usage: z.array(usage),
} satisfies Record<KeptSubject, z.ZodType>;
export type KeptData = { [Subject in KeptSubject]: z.infer<(typeof keptData)[Subject]> };

/** `POST /changes`. `held` are the stamps of what the caller has. The membership is checked whatever the subjects. */
export const changesQuery = z.object({
  subjects: z.array(z.enum(KEPT_SUBJECTS)).max(KEPT_SUBJECTS.length),
  held: z.array(z.string().max(MAX_STAMP_LENGTH)).max(MAX_STAMPS),
});
export type ChangesQuery = z.infer<typeof changesQuery>;

const partOf = <Subject extends KeptSubject>(subject: Subject) =>
  z.object({
    subject: z.literal(subject),
    /** Both are left out when the caller holds the stamp. */
    stamp: z.string().optional(),
    data: z.optional(keptData[subject]),
  });

const part = z.discriminatedUnion('subject', [
  partOf('membership'),
  partOf('insurer'),
  partOf('coverage'),
  partOf('glossary'),
  partOf('notifications'),
  partOf('requests'),
  partOf('treatments').extend({ memberId: z.string() }),
  partOf('usage').extend({ memberId: z.string() }),
]);
export type Part = z.infer<typeof part>;

export const changes = z.object({
  parts: z.array(part),
  /** Over how long the open apps should spread their return, if they lose this server. */
  spreadMs: z.number(),
});
export type Changes = z.infer<typeof changes>;
