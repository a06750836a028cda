import { isValidCnpj } from '@brazilian-utils/brazilian-utils/is-valid-cnpj';
import { isValidCpf } from '@brazilian-utils/brazilian-utils/is-valid-cpf';
import { digitsOf } from './display';
import { asTyped, parser } from './pasted';

export const parseCpf = parser((typed) => (isValidCpf(typed) ? digitsOf(typed) : null), /cpf(?:\/mf)?/);

export const parseCnpj = parser((typed) => {
  const text = typed.toUpperCase().replace(/^CNPJ[: ]+/, '');
  return isValidCnpj(text, { version: 2 }) ? text.replace(/[^0-9A-Z]/g, '') : null;
});

export const parseTaxId = (typed: string) => parseCpf(typed) ?? parseCnpj(typed);

const PUNCTUATION = /[ ().-]/g;

export const parseCep = parser((typed) => /^(?!0+$)\d{8}$/.exec(typed.replace(PUNCTUATION, ''))?.[0], /cep/);

// 55 is also an area code, so it is the country's only where the number is too long without it.
const PHONE = /^(?:(?:\+|00)?55)??(?:0(?:xx|\d\d)??)?([1-9]{2})\/?(?!0+$)(\d{8,9})$/i;

/** The area code and 8 or 9 digits. The country code, the trunk zero and a carrier's code are dropped. */
export const parsePhone = parser(
  (typed) => PHONE.exec(typed.replace(PUNCTUATION, ''))?.slice(1).join(''),
  /tel(?:efone)?|cel(?:ular)?|fone|whatsapp/,
);

const MAILBOX_WORD = /^[\w!#$%&'*+/=?^{|}~-]+$/;
const MAIL_DOMAIN = /^(?:[a-z0-9]+(?:-+[a-z0-9]+)*\.)+[a-z]{2,}$/;

export const parseEmail = parser((typed) => {
  const email = typed.toLowerCase().replace(/^mailto:|^<(.*)>$/, '$1');
  const [mailbox = '', domain = '', ...rest] = email.split('@');
  const isSound = mailbox.split('.').every((word) => MAILBOX_WORD.test(word)) && MAIL_DOMAIN.test(domain);
  return isSound && !rest.length && email.length <= 254 ? email : null;
});

// prettier-ignore
const STATES = [
  'AC', 'AL', 'AM', 'AP', 'BA', 'CE', 'DF', 'ES', 'GO', 'MA', 'MG', 'MS', 'MT', 'PA',
  'PB', 'PE', 'PI', 'PR', 'RJ', 'RN', 'RO', 'RR', 'RS', 'SC', 'SE', 'SP', 'TO',
] as const;

export const parseState = parser((typed) => STATES.find((state) => state === typed.toUpperCase()));

const MAX_CRO_NUMBER_LENGTH = 15;
// "CD" (cirurgião-dentista) is the default category, so it tells no two registrations apart.
const CRO_FILLER = /^(?:CD|N|N[OR]|NRO|N[UÚ]M(?:ERO)?|INSC\S*|REG(?:ISTRO)?|SOB|O|D[EO])$/;
/** Other categories, such as a clinic's, and marks such as that of a provisional registration. */
const CRO_LETTERS = /^(?:[A-Z]|CL[MF]?|EPA?O|LB|[AT]PD|[AT]SB|THD|ACD|PV|IS)$/;

/** `CRO-SP 12345`, from that or `12345/SP` or `sp n.º 12.345`. Numbers repeat across states, so the state is needed. */
export const parseCro = parser((typed) => {
  const text = typed
    .toUpperCase()
    .replace(/C\.?R\.?O|N\.? ?[º°]/g, ' ')
    .replace(/(^|\D)(\d{1,3})[., ](\d{3})(?!\d)/, '$1$2$3');
  const words = (text.match(/[A-ZÀ-Ú]+|\d+/g) ?? []).filter((word) => !CRO_FILLER.test(word));
  const state = words.find(parseState);
  const parts = words.filter((word) => word !== state);
  const isOneNumber = /^\d+$/.test(parts.filter((part) => !CRO_LETTERS.test(part)).join(' '));
  const number = parts.join('');
  const isUsable = state && isOneNumber && /[1-9]/.test(number) && number.length <= MAX_CRO_NUMBER_LENGTH;
  return isUsable ? `CRO-${state} ${number}` : null;
});

function registrationOf(cro: string) {
  const words = cro
    .toUpperCase()
    .replace(/CRO|\./g, '')
    .match(/[A-Z]+/g);
  return [words?.find(parseState), Number(digitsOf(cro))].join();
}

/** The same state and number, whatever zeros, letters or words stand around them. */
export const isSameCro = (one: string, other: string) => registrationOf(one) === registrationOf(other);

/** An FDI tooth number: 11-48 for permanent teeth, 51-85 for milk teeth. */
export const parseTooth = parser((typed) =>
  /^(?:[1-4][1-8]|[5-8][1-5])$/.test(typed) ? Number(typed) : null,
);

/** `14-17` is two teeth to some, and four to others. */
function mayBeRange(typed: string) {
  const [, , from, to] = /^(\d)(\d)-\1(\d)$/.exec(typed) ?? [];
  return Math.abs(Number(to) - Number(from)) > 1;
}

/** The items of a list such as `16, 26 e 36` or `16-26-36`. What may be a range stays whole, for `parseTooth` to refuse. */
export const splitTeeth = (list: string) =>
  asTyped(list)
    .replace(/ ?- ?/g, '-')
    .split(/[ ,;:./|+&#]|\b(?:e|and|dentes?|tooth|teeth)\b/i)
    .flatMap((item) => (mayBeRange(item) ? item : item.split('-')))
    .filter(Boolean);
