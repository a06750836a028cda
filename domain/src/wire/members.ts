import { z } from 'zod';
import { plainDate } from './common';
import * as field from './fields';

export const plan = z.object({
  id: z.string(),
  name: z.string(),
  reimbursementCovered: z.boolean(),
  reimbursementCapBRL: z.number().nullable(),
  ansProductNumber: z.string().nullable(),
  coverageArea: z.string().nullable(),
});
export type Plan = z.infer<typeof plan>;

export const contract = z.object({
  id: z.string(),
  number: z.string().nullable(),
  segment: z.enum(['group', 'individual']),
  planId: z.string(),
  companyName: z.string().nullable(),
  status: z.enum(['active', 'suspended', 'cancelled']),
});
export type Contract = z.infer<typeof contract>;

export const address = z.object({
  cep: z.string().nullable(),
  street: z.string().nullable(),
  number: z.string().nullable(),
  complement: z.string().nullable(),
  district: z.string().nullable(),
  city: z.string().nullable(),
  uf: z.string().nullable(),
});
export type Address = z.infer<typeof address>;

export const member = address.extend({
  id: z.string(),
  cpf: z.string(),
  name: z.string(),
  socialName: z.string().nullable(),
  birthDate: plainDate,
  role: z.enum(['holder', 'dependent']),
  holderId: z.string().nullable(),
  holderName: z.string().nullable(),
  contractId: z.string(),
  cardNumber: z.string(),
  cns: z.string().nullable(),
  coverageStart: plainDate.nullable(),
  validUntil: plainDate,
  /** The last day in the plan of someone who leaves it. */
  endedOn: plainDate.nullable(),
  email: z.string().nullable(),
  mobile: z.string().nullable(),
  notifyEnabled: z.boolean(),
});
export type Member = z.infer<typeof member>;

const contact = z.strictObject({
  cep: field.cep,
  street: field.requiredText(200),
  number: field.requiredText(20),
  complement: field.text(100).nullable(),
  district: field.requiredText(100),
  city: field.requiredText(100),
  uf: field.state,
  email: field.email,
  mobile: field.phone,
});

/** `PATCH /members/:id`, the caller's own. Any other field is refused. Gives the Member. */
export const profileChange = contact
  .extend({ notifyEnabled: z.boolean(), pushToken: field.requiredText(200).nullable() })
  .partial();
export type ProfileChange = z.output<typeof profileChange>;

export const CONTACT_FIELDS = contact.keyof().options;
export type ContactField = (typeof CONTACT_FIELDS)[number];

const { cep, street, number, complement, district, city, uf, email, mobile } = contact.shape;

/** `PATCH /staff/members/:id`: staff's correction, in which null clears a field. Gives the Member. */
export const contactCorrection = z
  .strictObject({
    cep: cep.nullable(),
    street: street.nullable(),
    number: number.nullable(),
    complement,
    district: district.nullable(),
    city: city.nullable(),
    uf: uf.nullable(),
    email: email.nullable(),
    mobile: mobile.nullable(),
  })
  .partial();
export type ContactCorrection = z.output<typeof contactCorrection>;
