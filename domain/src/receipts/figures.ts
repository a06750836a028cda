import { parseDate } from '../input/dates';
import { parseMoney } from '../input/money';
import { agreed, findAll, labelsOf, type Found, type Sheet, type Span } from './layout';

type Figure<Value> = Span & { value: Value; labels: string[] };

/** Letters and digits alone, since PDFs and OCR both drop and add spaces. `R$` is often read as `RS`. */
const squeezed = (label: string) => label.replace(/\bbrl|\br[$s5]\$?(?![a-z])|[^a-z0-9]/g, '');

const ITEM_COLUMN = /\b(?:qtde?|quant|unit|descri|discrimina)/;

/** The figures of one kind, each with its labels. One that OCR doubts counts only if it is printed twice. */
function figuresOf<Value>(sheet: Sheet, pattern: RegExp, parse: (found: Found) => Value | null) {
  const all = findAll(sheet, pattern).map((found) => ({ found, value: parse(found) }));
  const counts = new Map<Value | null, number>();
  for (const { value } of all) counts.set(value, (counts.get(value) ?? 0) + 1);
  return all.flatMap(({ found, value }): Figure<Value>[] => {
    if (!value || (sheet.isDoubtful(found) && counts.get(value) === 1)) return [];
    const { before, above } = labelsOf(sheet, found);
    // Over a list of items, "Valor total" heads each item's price.
    const heading =
      above && !sheet.rows[above.row]?.some(({ plain }) => ITEM_COLUMN.test(plain)) ? above.plain : '';
    return [{ value, labels: [before, heading].map(squeezed), start: found.start, end: found.end }];
  });
}

/** The values under the first of these labels that has any. */
function bestLabelled<Value>(figures: Figure<Value>[], labels: RegExp[]) {
  const under = (label: RegExp) => figures.filter((figure) => figure.labels.some((text) => label.test(text)));
  return (labels.map(under).find((found) => found.length) ?? []).map(({ value }) => value);
}

const AMOUNT_SPELLINGS = [
  /(?:\d\.\d{3}|\d{1,3})\.\d{3},\d\d/,
  /\d{1,7},\d\d/,
  /(?<=r\$ ?)(?:\d{1,3},\d{3}|\d{1,7})\.\d\d/,
  // OCR drops commas, so whole reais count only in prose.
  /(?<=r\$ ?)(?:\d{1,3}\.\d{3}|\d{1,6})(?= \(| reais|,? referente)/,
].map(({ source }) => source);
const AMOUNT = new RegExp(
  String.raw`(?<![\d,/]|(?<!\.)\.|\d-|(?:€|us\$) ?)(?:${AMOUNT_SPELLINGS.join('|')})(?!\d|[.,/]\d| ?(?:%|€|eur|usd))`,
  'g',
);

const GROSS =
  /(?:valor|vlr?|total|preco)(?:total|bruto)?(?:d[aeo]s?)?(?:servicos?(?:prestados?)?|operacao(?:servico)?)$|(?:valor|total)bruto(?:da(?:nota(?:fiscal)?|nfs?e?))?$/;
const INVOICE_TOTAL = /(?:valor|vlr?|tota[li1])(?:[a-z]{0,5}da)?(?:nota(?:fiscal)?|nfs?e?[a-z]{0,12})$/;
const PAID =
  /(?:(?:valor|total)(?:pago|recebido|dorecibo|dopagamento)(?:de)?|(?:importancia|quantia)(?:total|supra)?(?:de)?|ovalorde)$/;
const TOTAL = /(?:^|valor|vlr?)total(?:geral|apagar|de)?$/;
const ANY_VALUE = /(?:^valor|valorde|reais|^recibo)$/;

const REDUCTION = /desc(?!ri)|deduc/;

/** An invoice prints its gross amount again as the tax base, unless something was taken off it. */
function largestRepeated(amounts: Figure<number>[]) {
  const largest = Math.max(...amounts.map(({ value }) => value));
  const isRepeated = amounts.filter(({ value }) => value === largest).length > 1;
  return isRepeated && !bestLabelled(amounts, [REDUCTION]).some((value) => value < largest) ? largest : null;
}

/** Differing amounts under one label are the prices of items, if a total on the paper is their sum. */
function printedSum(prices: number[], amounts: Figure<number>[]) {
  const sum = prices.reduce((total, price) => total + price, 0);
  return bestLabelled(amounts, [INVOICE_TOTAL, TOTAL]).includes(sum) ? sum : null;
}

/** The gross amount in centavos. */
export function amountOf(sheet: Sheet, isInvoice: boolean) {
  const amounts = figuresOf(sheet, AMOUNT, ({ text }) => parseMoney(text));
  const labels = isInvoice ? [GROSS, INVOICE_TOTAL, TOTAL] : [PAID, INVOICE_TOTAL, TOTAL, GROSS, ANY_VALUE];
  const labelled = bestLabelled(amounts, labels);
  if (labelled.length) return agreed(labelled) ?? (isInvoice ? printedSum(labelled, amounts) : null);
  if (isInvoice) return largestRepeated(amounts);
  const onlySum = agreed(findAll(sheet, /(?<=r\$\s?)[\d.,]*\d/g).map(({ text }) => parseMoney(text)));
  return amounts.find(({ value }) => value === onlySum)?.value ?? null;
}

const DATE =
  /(?<![\d/.-])(?:\d{1,2}[/.-]\d{1,2}[/.-]20\d\d|\d\d\/\d\d\/\d\d(?![\d/])|20\d\d-\d\d-\d\d|\d{1,2}º?(?:\sde\s|[ /])[a-z]{3,9}\.?(?:\sde\s|[ /])20\d\d)/g;

const NOT_OF_THE_CARE =
  /[dr]ps|venc|nasc|impress|validade|lei|decreto|cancel|proxim[ao](?!d)|(?:^retorno(?:em)?|para)$/;
const CARE_DAY =
  /(?:datad?[aeo]?s?(?:atendimento|servico|consulta|procedimento|prestacao|realizacao|execucao|sessao)s?(?:dos?servicos?)?|(?:realizad|atendid|prestad)[ao]s?(?:em|nodia)|atendimento(?:em|nodia)?|fatogerador)$/;
const COMPETENCE_DAY = /competencia(?:danfse)?$/;
const PAYMENT_DAY = /(?:(?:^|datad?[eo]?)pagamento|(?:pago|receb(?:ido|i|eu|emos))em)$/;
const ISSUE_DAY = /(?:emissao|geracao)(?:da)?(?:nfs?e?|nota(?:fiscal)?|dorecibo)?(?:horariode[a-z]+)?$/;
const ISSUED_ON = /emitid[ao]em$/;
const ANY_DAY = /^data(?:e?hora|danota|dorecibo)?$/;

/** A receipt in prose is dated at its signature: "Olinda - PE, 5 de janeiro de 2027". */
const followsPlace = (sheet: Sheet, { start }: Span) =>
  /^(?:(?:\p{Lu}\p{L}+|d[aeo]s?)[ /-]+){0,5}\p{Lu}\p{L}+, $/u.test(
    sheet.printed.slice(sheet.cellAt(start).start, start),
  );

/** The day of the care where it is given, and otherwise the day of payment or issue. */
export function dateOf(sheet: Sheet, isInvoice: boolean) {
  const dates = figuresOf(sheet, DATE, ({ text }) => parseDate(text.replace(/\s/g, ' '))).filter(
    ({ value, labels, end }) =>
      // A town's site stamps each look at an invoice: "Consulta realizada em 05/01/2027 às 10:15:00".
      !(CARE_DAY.test(labels[0] ?? '') && /^ as \d\d:\d\d:/.test(sheet.plain.slice(end))) &&
      !NOT_OF_THE_CARE.test(labels[0]?.slice(-32) ?? '') &&
      // Many towns print the month of competence as its first day.
      !(value.endsWith('-01') && labels.some((label) => COMPETENCE_DAY.test(label))),
  );
  const labelled = bestLabelled(dates, [
    CARE_DAY,
    isInvoice ? COMPETENCE_DAY : PAYMENT_DAY,
    ISSUE_DAY,
    ISSUED_ON,
    ANY_DAY,
  ]);
  if (labelled.length) return agreed(labelled);
  // Of an invoice's many dates, only that of its issue comes with an hour.
  const unlabelled = dates.filter(
    ({ labels, end }) =>
      !NOT_OF_THE_CARE.test(labels[1] ?? '') &&
      (!isInvoice || /^[ -]+\d\d:\d\d/.test(sheet.plain.slice(end))),
  );
  const signed = unlabelled.filter((date) => followsPlace(sheet, date));
  return agreed((signed.length ? signed : unlabelled).map(({ value }) => value));
}

const SERIAL = /(?<![\w.,/:-])\d[\d.]{0,14}(?:[/-]\d{1,8})?(?![\w,/:-])/g;
const SERIAL_LABELS = [
  /^(?:numero|nro|no?)(?:d[ao])?(?:nota(?:fiscal)?|nfs?e|recibo)$|(?:nota(?:fiscal)?|nfs?e|recibo|^recibo[a-z]*?)(?:numero|nro|no?)$/,
  /^numeroserie$/,
];

/** The number that the issuer gave the invoice or receipt. */
export function serialOf(sheet: Sheet) {
  const numbers = figuresOf(sheet, SERIAL, ({ text }) => text.replace(/^[0.]+|\./g, ''));
  return agreed(bestLabelled(numbers, SERIAL_LABELS));
}
