import { isValidCnpj } from '@brazilian-utils/brazilian-utils/is-valid-cnpj';
import { isValidCpf } from '@brazilian-utils/brazilian-utils/is-valid-cpf';
import { digitsOf } from './display';

// Each parser gives the stored form of what was typed, or null.

export const parseCpf = (typed: string) => (isValidCpf(typed.trim()) ? digitsOf(typed) : null);

export function parseCnpj(typed: string) {
  const text = typed.trim().toUpperCase();
  return isValidCnpj(text, { version: 2 }) ? text.replace(/[^0-9A-Z]/g, '') : null;
}

export const parseTaxId = (typed: string) => parseCpf(typed) ?? parseCnpj(typed);

// Contacts and web pages give typographic dashes, and invisible direction marks around a number.
const PUNCTUATION = /[\s().\u200b-\u2015\u202a-\u202e-]/g;

export const parseCep = (typed: string) => /^\d{8}$/.exec(typed.replace(PUNCTUATION, ''))?.[0] ?? null;

/** The area code and 8 or 9 digits. A country code or trunk zero is dropped; 55 is also an area code. */
export function parsePhone(typed: string) {
  const text = typed.replace(PUNCTUATION, '');
  return /^(?:\+55|0055|55|0)??([1-9]{2}\d{8,9})$/.exec(text)?.[1] ?? null;
}

export function parseEmail(typed: string) {
  const email = typed.trim().toLowerCase();
  return email.length <= 254 && /^[\w.!#$%&'*+/=?^{|}~-]+@(?:[a-z0-9-]+\.)+[a-z]{2,}$/.test(email)
    ? email
    : null;
}

// prettier-ignore
const STATES = [
  'AC', 'AL', 'AM', 'AP', 'BA', 'CE', 'DF', 'ES', 'GO', 'MA', 'MG', 'MS', 'MT', 'PA',
  'PB', 'PE', 'PI', 'PR', 'RJ', 'RN', 'RO', 'RR', 'RS', 'SC', 'SE', 'SP', 'TO',
] as const;

export const parseState = (typed: string) =>
  STATES.find((state) => state === typed.trim().toUpperCase()) ?? null;

const MAX_CRO_NUMBER_LENGTH = 15;

/** `CRO-SP 12345`, from that or `12345/SP` or `sp12345`. Numbers repeat across states, so the state is needed. */
export function parseCro(typed: string) {
  const text = typed.toUpperCase().replace(/CRO|N[º°]|\./g, '');
  const parts: string[] = text.match(/[A-Z]+|\d+/g) ?? [];
  const [state, ...otherStates] = parts.filter(parseState);
  // "CD" (cirurgião-dentista) is the default category, so it tells no two registrations apart.
  const number = parts.filter((part) => part !== state && part !== 'CD').join('');
  const isUsable =
    state && !otherStates.length && /\d/.test(number) && number.length <= MAX_CRO_NUMBER_LENGTH;
  return isUsable ? `CRO-${state} ${number}` : null;
}

/** An FDI tooth number: 11-48 for permanent teeth, 51-85 for milk teeth. */
export const parseTooth = (typed: string) =>
  /^(?:[1-4][1-8]|[5-8][1-5])$/.test(typed.trim()) ? Number(typed) : null;
