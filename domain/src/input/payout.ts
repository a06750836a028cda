import { getPixKeyInfo } from '@brazilian-utils/brazilian-utils/get-pix-key-info';
import { formatPhone, formatTaxId } from './display';
import { parseCnpj, parseCpf, parsePhone } from './identifiers';

export const PIX_KEY_TYPES = ['cpf', 'cnpj', 'phone', 'email', 'random'] as const;
export type PixKeyType = (typeof PIX_KEY_TYPES)[number];

function keyOfKind(kind: string, typed: string) {
  const key = getPixKeyInfo(typed);
  return key?.type === kind ? key.value : null;
}

const PIX_KEY_PARSERS: Record<PixKeyType, (typed: string) => string | null> = {
  cpf: parseCpf,
  cnpj: parseCnpj,
  phone: (typed) => keyOfKind('phone', `+55${parsePhone(typed)}`),
  email: (typed) => keyOfKind('email', typed),
  random: (typed) => keyOfKind('evp', typed),
};

/** The key as the central bank's directory writes it, or null. */
export const parsePixKey = (type: PixKeyType, typed: string) => PIX_KEY_PARSERS[type](typed);

export const formatPixKey = (type: PixKeyType, key: string) =>
  type === 'phone' ? formatPhone(key) : formatTaxId(key);

/** Every type that a key could be. `11987654374` is both a CPF and a phone. */
export const possiblePixKeyTypes = (typed: string) =>
  PIX_KEY_TYPES.filter((type) => parsePixKey(type, typed));

export const parseBankCode = (typed: string) => /^\d{1,3}$/.exec(typed.trim())?.[0].padStart(3, '0') ?? null;

/** Digits, then perhaps a check digit, which may be X. Leading zeros stay. */
function withCheckDigit(typed: string, maxDigits: number) {
  const text = typed
    .trim()
    .toUpperCase()
    .replace(/\./g, '')
    .replace(/\s*[-–]\s*|\s+(?=.$)|(?=X$)/, '-');
  const match = /^(\d+)(?:-[\dX])?$/.exec(text.replace(/\s/g, ''));
  return match?.[1] && match[1].length <= maxDigits ? match[0] : null;
}

export const parseBranch = (typed: string) => withCheckDigit(typed, 5);
export const parseAccount = (typed: string) => withCheckDigit(typed, 20);
