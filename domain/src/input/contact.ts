import type { ContactField, Member } from '../wire/members';
import { formatCep, formatPhone } from './display';

export type ContactText = Record<ContactField, string>;

/** A member's contact data as a form shows it. */
export const contactAsText = (member: Member): ContactText => ({
  cep: formatCep(member.cep ?? ''),
  street: member.street ?? '',
  number: member.number ?? '',
  complement: member.complement ?? '',
  district: member.district ?? '',
  city: member.city ?? '',
  uf: member.uf ?? '',
  email: member.email ?? '',
  mobile: formatPhone(member.mobile ?? ''),
});

/** The fields of a form that no longer read as they did. */
export const changedText = (typed: Record<string, string>, before: Record<string, string>) =>
  Object.fromEntries(Object.entries(typed).filter(([name, text]) => text !== before[name]));
