import { parseMoney, sumOf } from '../input/money';
import { bestLabelled, figuresOf, labelled, valuesOf, type Figure } from './figures';
import { agreed, anyOf, cellAbove, type Sheet } from './layout';

const SPELLINGS = [
  /(?:\d\.\d{3}|\d{1,3})\.\d{3},\d\d/,
  /(?<=r\$ ?)\d{1,2} \d{3},\d\d/,
  /\d{1,7},\d\d/,
  /(?<=(?:r\$|brl)\)?\s?|(?:valor|total)[a-z ]{0,20}:\s)(?:\d{1,3},\d{3}|\d{1,7})\.\d\d/,
  /(?<=r\$\s?)(?:\d{1,3}\.\d{3}|\d{1,6})(?=\s\(|,?\s(?:referente|relativ|por |pel[ao]))/,
  /(?:\d{1,3}\.\d{3}|\d{1,6})(?=\sreais)/,
];
/** OCR drops commas and digits, and so makes these of other numbers. */
const LOOSE_SPELLINGS = [
  /(?<=r\$[ \n]?)(?:\d{1,3}\.\d{3}|\d{2,6}(?:[.,]\d)?)(?!\s?[,.]\s?\d| \d)/,
  /(?<=\t)[1-9]\d{1,4}\.\d\d(?=\n)/,
];

const amountIn = (spellings: RegExp[]) =>
  new RegExp(
    String.raw`(?=\d)(?<![\d,/]|\d[.-]|(?:€|us\$) ?)(?:${anyOf(spellings).source})(?!\d|[.,/]\d| ?(?:%|€|eur|usd|mm\b))`,
    'g',
  );
const SCANNED_AMOUNT = amountIn(SPELLINGS);
const EXACT_AMOUNT = amountIn([...SPELLINGS, ...LOOSE_SPELLINGS]);

export const amountsOn = (sheet: Sheet) =>
  figuresOf(sheet, sheet.isExact ? EXACT_AMOUNT : SCANNED_AMOUNT, ({ text }) => parseMoney(text));

const GROSS = anyOf([
  /(?:valor|vlr?|tot(?:al)?|preco|soma)(?:total|bruto)?(?:d[aeo]s?)?(?:serv(?:icos?)?(?:prestados?)?|operacao(?:servico)?)$/,
  /(?:valor|vlr?|total|^)bruto(?:da(?:nota(?:fiscal)?|nfs?e?))?$/,
]);
const INVOICE_TOTAL = /(?:valor|vlr?|tota[li1])(?:[a-z]{0,5}da)?(?:nota(?:fiscal)?|nfs?e?[a-z]{0,12})$/;
const TOTAL = /(?:^|valor|vlr?)total(?:geral|apagar|de)?$/;

const ITEM_COLUMN = /\b(?:qtde?|quant|unit|descri|discrimina)/;
const OF_ALL_ITEMS = /servicos|bruto|nota/;
const REDUCTION = /desc(?!ri)|deduc|abatim/;
const TAX_BASE = /base(?:de)?calc(?:ulo)?(?:d?o?iss(?:qn)?)?$/;
const ANY_TOTAL =
  /^(?!.*(?:liqu|iss|trib|imposto|contrato|tratamento|plano))(?:valor|vl|tot|preco|servico)[a-z]{0,20}$|novalorde$/;
const PRIZE = /premi|concorr|sorte/;

/** Unlabelled, the gross amount is the largest. It is printed twice or called a total, or a discount leads from it. */
function largestOf(sheet: Sheet, amounts: Figure<number>[], reductions: number[]) {
  const largest = Math.max(...valuesOf(amounts.filter(({ before }) => !PRIZE.test(before))));
  const places = amounts.filter(({ value }) => value === largest);
  const taken = reductions.filter((value) => value < largest);
  const isVouchedFor = taken.length
    ? taken.some((value) => valuesOf(amounts).includes(largest - value))
    : places.length > 1 || (sheet.isExact && labelled(places, ANY_TOTAL).length > 0);
  return isVouchedFor ? largest : null;
}

/** An invoice's gross amount, in centavos. */
export function grossAmountOf(sheet: Sheet) {
  // Over a list of items, "Valor total" heads each item's price.
  const isItem = (amount: Figure<number>) =>
    !labelled([amount], OF_ALL_ITEMS).length &&
    sheet.rows[cellAbove(sheet, amount.cell)?.row ?? -1]?.some(({ plain }) => ITEM_COLUMN.test(plain));
  const all = amountsOn(sheet);
  const items = all.filter(isItem);
  const itemHeadings = new Set(items.map(({ heading }) => heading));
  const amounts = all.map((each) =>
    items.includes(each) || (each.isListed && itemHeadings.has(each.heading))
      ? { ...each, labels: each.labels.slice(0, 1) }
      : each,
  );
  const printed = valuesOf(amounts);
  const reductions = valuesOf(labelled(amounts, REDUCTION));
  const gross = bestLabelled(amounts, [GROSS, INVOICE_TOTAL, TOTAL]);
  // Differing amounts under one label are the prices of items, with or without their sum.
  const sum = sumOf(gross);
  const named =
    agreed(gross) ??
    printed.find((value) => value === sum || (2 * value === sum && value === Math.max(...printed))) ??
    null;
  // One item's price is below the tax base, and a net total is a printed amount less a discount.
  const isPartial = (value: number) =>
    (agreed(valuesOf(labelled(amounts, TAX_BASE))) ?? 0) > value ||
    (!labelled(amounts, GROSS).length && reductions.some((taken) => printed.includes(value + taken)));
  return !gross.length || (named && isPartial(named)) ? largestOf(sheet, amounts, reductions) : named;
}
