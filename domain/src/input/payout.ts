import { getPixKeyInfo } from '@brazilian-utils/brazilian-utils/get-pix-key-info';
import { formatPhone, formatTaxId } from './display';
import { parseCnpj, parseCpf, parseEmail, parsePhone } from './identifiers';
import { parser } from './pasted';

export const PIX_KEY_TYPES = ['cpf', 'cnpj', 'phone', 'email', 'random'] as const;
export type PixKeyType = (typeof PIX_KEY_TYPES)[number];

export const ACCOUNT_TYPES = ['checking', 'savings'] as const;
export type AccountType = (typeof ACCOUNT_TYPES)[number];

function keyOfKind(kind: string, typed: string) {
  const key = getPixKeyInfo(typed);
  return key?.type === kind ? key.value : null;
}

const PIX_KEY_PARSERS: Record<PixKeyType, (typed: string) => string | null> = {
  cpf: parseCpf,
  cnpj: parseCnpj,
  phone: (typed) => keyOfKind('phone', `+55${parsePhone(typed)}`),
  email: (typed) => keyOfKind('email', parseEmail(typed) ?? ''),
  random: parser((typed) => keyOfKind('evp', typed)),
};

/** The key as the central bank's directory writes it, or null. */
export const parsePixKey = (type: PixKeyType, typed: string) => PIX_KEY_PARSERS[type](typed);

export const formatPixKey = (type: PixKeyType, key: string) =>
  type === 'phone' ? formatPhone(key) : formatTaxId(key);

/** Every type that a key could be. `11987654374` is both a CPF and a phone. */
export const possiblePixKeyTypes = (typed: string) =>
  PIX_KEY_TYPES.filter((type) => parsePixKey(type, typed));

/** Lists of banks write `341 - Itaú`. */
export const parseBankCode = parser(
  (typed) => /^0*([1-9]\d{0,2})(?:[ -]+[a-z].*)?$/i.exec(typed)?.[1]?.padStart(3, '0'),
  /banco/,
);

/** Digits, then perhaps a dash and the check. Whatever sets a last character apart marks it as the check. */
const withDashedCheck = (typed: string) =>
  typed
    .toUpperCase()
    .replace(/ ?[-/] ?|[ .]+(?=.$)|(?=[XP]$)/, '-')
    .replace(/[ .]/g, '');

// Leading zeros stay. The check may be X (Banco do Brasil), P (Bradesco) or two digits (Banrisul).
const BRANCH = /^(?!0+\b)(?:\d{1,5}(?:-[\dXP])?|\d{3,4}-\d\d)$/;
const ACCOUNT = /^(?!0+\b)(?:\d{1,20}(?:-[\dXP])?|\d{5,20}-\d\d)$/;

export const parseBranch = parser(
  (typed) => BRANCH.exec(withDashedCheck(typed.replace(/^(\d{4})[ .](\d\d)$/, '$1-$2')))?.[0],
  /ag(?:[eê]ncia)?/,
);

/** Caixa and Santander write the kind of account before the number. Only Caixa's kinds are known without a dash. */
const OPERATION =
  /^(?:op\D{0,8})?(\d{2,4})(?: ?[-/] ?(?=[\d.]{4}|\d{3}\D)|(?<=\b0\d{2,3}|(?:12[89]|370)\d)[ .](?=\d{5})|,? conta:? )/i;

export const parseAccount = parser((typed) => {
  const [start = '', operation] = OPERATION.exec(typed) ?? [];
  const account = ACCOUNT.exec(withDashedCheck(typed.slice(start.length)))?.[0];
  return account && operation ? `${operation}-${account}` : account;
}, /conta(?: corrente)?|c[./]?c/);
