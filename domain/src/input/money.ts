import { parser } from './pasted';

/** Money is whole centavos inside the product, and reais on the wire. */
export const toCentavos = (reais: number) => Math.round(reais * 100);
export const toReais = (centavos: number) => centavos / 100;

export const isWholeCentavos = (reais: number) => toReais(toCentavos(reais)) === reais;

// A dot before three digits groups thousands; a mark before one or two digits starts the centavos.
// `1,850` fits none: it is 1850 in English and a typo in Portuguese.
const SPELLINGS = [
  /^(\d+)(?:[.,](\d{0,2}))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d{0,2}))?$/,
  /^([1-9]\d{0,2}(?:,\d{3})+)\.(\d{1,2})$/,
];

const CURRENCY = /^(?:R ?\$?|BRL)|(?:R\$|BRL|reais)$/gi;
/** Between digits a space only groups thousands: `18 50` may be 18,50. */
const NEEDLESS_SPACE = /(?<!\d) | (?!\d)| (?=\d{3}\b)/g;

/** Centavos from an amount as people type or paste it, or null when it is no amount or is ambiguous. */
export const parseMoney = parser((typed) => {
  const text = typed.replace(CURRENCY, '').replace(NEEDLESS_SPACE, '');
  const match = SPELLINGS.map((spelling) => spelling.exec(text)).find(Boolean);
  if (!match) return null;
  const [, whole = '', fraction = ''] = match;
  const centavos = Number(whole.replace(/\D/g, '') + fraction.padEnd(2, '0'));
  return Number.isSafeInteger(centavos) ? centavos : null;
});

/** `1.850,00`, as a field holds it. */
export function formatAmount(centavos: number) {
  const digits = String(centavos).padStart(3, '0');
  return `${digits.slice(0, -2).replace(/\B(?=(\d{3})+$)/g, '.')},${digits.slice(-2)}`;
}

export const formatMoney = (centavos: number) => `R$\u00a0${formatAmount(centavos)}`;
export const formatReais = (reais: number) => formatMoney(toCentavos(reais));

export const sumOf = (amounts: number[]) => amounts.reduce((sum, amount) => sum + amount, 0);

/** Whole centavos in proportion to the weights, which add up to exactly `centavos`. */
export function apportion(centavos: number, weights: number[]) {
  let [left, weightLeft] = [centavos, sumOf(weights)];
  return weights.map((weight) => {
    const share = weight && Math.round((left * weight) / weightLeft);
    left -= share;
    weightLeft -= weight;
    return share;
  });
}
