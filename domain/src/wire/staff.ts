import { z } from 'zod';
import { REQUEST_STATUSES } from '../rules/requestStatus';
import { TREATMENT_STATUSES } from '../rules/treatmentStatus';
import { searchQuery, timestamp } from './common';
import * as field from './fields';
import { contract, member, plan } from './members';
import { codeAddress } from './session';

const role = z.enum(['agent', 'admin']);

/** `GET /staff/session` is the caller's own; `GET /staff/accounts` lists all, for administrators. */
export const staffAccount = z.object({
  id: z.string(),
  name: z.string(),
  email: z.string(),
  role,
  disabled: z.boolean(),
});
export type StaffAccount = z.infer<typeof staffAccount>;

/** `POST /staff/session`. 422 with `fields.totp` asks for the code. `DELETE /staff/session` signs out. */
export const staffSignIn = z.object({
  email: field.email,
  password: z.string().min(1, field.problem('required')).max(128, field.problem('tooLong')),
  totp: field.optional(field.text(20)),
});
export type StaffSignIn = z.output<typeof staffSignIn>;

export const staffGrant = z.object({ token: z.string(), expiresAt: timestamp, account: staffAccount });
export type StaffGrant = z.infer<typeof staffGrant>;

/** `POST /staff/accounts`. */
export const newStaffAccount = z.object({ name: field.requiredText(200), email: field.email, role });
export type NewStaffAccount = z.output<typeof newStaffAccount>;

/** What an account signs in with, shown once. `POST /staff/accounts/:id/credentials` renews a colleague's. */
export const staffCredentials = z.object({
  account: staffAccount,
  password: z.string(),
  totpUri: z.string(),
});
export type StaffCredentials = z.infer<typeof staffCredentials>;

/** `PATCH /staff/accounts/:id` gives the account. */
export const staffAccountChange = z.object({ disabled: z.boolean() });

/** `GET /staff/members?q=`, by CPF, card number or part of a name. */
export const memberSummary = member.pick({
  id: true,
  name: true,
  socialName: true,
  role: true,
  birthDate: true,
});
export type MemberSummary = z.infer<typeof memberSummary>;

/** `GET /staff/members/:id`. `POST /staff/members/:id/sign-out` ends all of that member's sign-ins and codes. */
export const memberFile = codeAddress.extend({ member, contract, plan });
export type MemberFile = z.infer<typeof memberFile>;

/** `PUT /staff/members/:id/code-address`. With null, no code is mailed. */
export const codeAddressChange = z.object({ codeEmail: field.email.nullable() });

/** `POST /staff/members/:id/access-code`: a first-access or reset code for the agent to read out. */
export const accessCode = z.object({ code: z.string(), expiresAt: timestamp });
export type AccessCode = z.infer<typeof accessCode>;

export const AUDIT_ACTIONS = [
  'member.search',
  'member.view',
  'member.contact',
  'member.code_address',
  'member.access_code',
  'member.sign_out',
  'request.search',
  'request.view',
  'request.status',
  'request.correct',
  'request.refer',
  'request.provider',
  'payment.return',
  'payment.leave_out',
  'batch.view',
  'file.view',
  'batch.create',
  'batch.download',
  'tax_statement.download',
  'batch.pay',
  'treatment.view',
  'treatment.status',
  'chat.inbox',
  'chat.view',
  'chat.reply',
  'account.create',
  'account.disable',
  'account.enable',
  'account.reset',
  'import.run',
] as const;
export type AuditAction = (typeof AUDIT_ACTIONS)[number];

/** `GET /staff/audit`, newest first, for administrators. `q` is part of an agent's or a member's name. */
export const auditQuery = searchQuery;

const auditedStatus = z.enum([...REQUEST_STATUSES, ...TREATMENT_STATUSES]);

/** What an action changed. It gives the parts that apply. */
const auditDetails = z
  .object({
    statusBefore: auditedStatus,
    status: auditedStatus,
    amountBeforeBRL: z.number(),
    amountBRL: z.number(),
    /** How many payments a batch holds. */
    count: z.int(),
    fileName: z.string(),
    created: z.int(),
    updated: z.int(),
    /** A member's fields, by their names on the wire. */
    fields: z.array(z.object({ name: z.string(), from: z.string().nullable(), to: z.string().nullable() })),
    /** A justification or a reason, as written. */
    note: z.string(),
  })
  .partial();
export type AuditDetails = z.infer<typeof auditDetails>;

export const auditEntry = z.object({
  id: z.string(),
  at: timestamp,
  staffName: z.string(),
  action: z.enum(AUDIT_ACTIONS),
  memberId: z.string().nullable(),
  memberName: z.string().nullable(),
  /** What was acted on: a protocol, a batch number, a file, the words searched for. */
  target: z.string().nullable(),
  details: auditDetails.nullable(),
});
export type AuditEntry = z.infer<typeof auditEntry>;
