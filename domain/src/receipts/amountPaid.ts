import { sumOf } from '../input/money';
import { amountsOn } from './amount';
import { figuresOf, labelled, valuesOf, type Figure } from './figures';
import { hasWords } from './labels';
import { anyKindOf, anyOf, cellBeside, type Sheet } from './layout';
import { centavosSpelled, SPELLED_AMOUNT } from './spelled';
import { clearWinner, evidenceOf } from './weighing';

// A plain receipt has no fixed labels, so each amount on it is weighed by all that speaks for it.

/** Each takes the rest of its phrase, so that "Saldo total" is no total. */
const OTHER_SUM = anyOf([
  /(?<!(?:com|apos|c\/)(?: o)? ?)desc(?!ri)|abatim|abatid|cortesia|troco/,
  /saldo|resta(?!ur|bel)|falta|ficando|aberto|pendente|vencer|prox(?!imal)/,
  /(?<!(?:dentes?|regiao|arcada) )anterior|acumulad|ja (?:\w+ ){0,2}(?:pag|receb|quit)|ate /,
  /trib|imposto|iss(?:qn)?\b|inss|irr?f?\b|retid|retenc/,
  /juros|multa|mora\b|acresc|tarifa|taxas?(?=\W*(?:r\$\W*)?$| d[aeo] (?:cart|maq|adm|servico|plata|exped))/,
  /unit\b|unitario:|tabela|referencia|normal|original|sub-?total|orcad|orcament|econom|bonus|subsidio/,
]);
const WHOLE_TREATMENT =
  /(?:total|valor|vlr?\.?)(?: \w+)? (?:d[oa] )?(?:tratamento|contrat|orcamento|plano)|\b(?:do|cujo valor) total|^(?:valor )?total de r\$|\bd[oe] (?:tratamento|plano|contrato) de\W*r\$/;
const ONE_INSTALMENT = /(?:\d ?x(?: de)?|(?:parcelas|vezes|prestacoes)(?: \w+)? de)\W*(?:r\$\W*)?$/;

/** What the words before an amount call it. */
const CUES = {
  other: anyOf([new RegExp(String.raw`\b(?:${OTHER_SUM.source})[^,]*`), WHOLE_TREATMENT, ONE_INSTALMENT]),
  paid: anyOf([
    /\b(?:recebi|recebe[mu]|recebo?\b|pag[oa]s?\b|pagou|pagamento|pa?gto|quit[aeo]|liquidad|desembols|recolheu)/,
    /\b(?:import(?:[ae]|\b)|quantia|[dn]?este (?:recibo|comprovante|ato)|do recibo)/,
  ]),
  total: /\b(?:tota[il]|perfaz|soma|liquido|cobrado|a pagar|final(?! \d))/,
  value: /\b(?:valor|vlr?\b|honorario|montante|cust|recibo|preco|quanto)/,
};
const WEIGHTS = { other: -3, paid: 8, total: 4, value: 2 };

const CUE_NAMES = Object.keys(CUES) as (keyof typeof CUES)[];
const CUE = anyKindOf(CUES);

/** The strongest cue. Once another sum is spoken of, only a word of payment ends that. */
function weightOfWords(words: string) {
  const weights = [...words.matchAll(CUE)].flatMap(({ groups = {} }) =>
    CUE_NAMES.filter((name) => groups[name]).map((name) => WEIGHTS[name]),
  );
  const sinceOther = weights.slice(weights.lastIndexOf(WEIGHTS.other) + 1);
  const isOther = weights.includes(WEIGHTS.other) && !sinceOther.includes(WEIGHTS.paid);
  return isOther ? WEIGHTS.other : Math.max(0, ...sinceOther);
}

const THEN_OTHER = /^\W*(?:\([a-z ]+\)\W*)?(?:cada|restantes?|mensais|de desconto|a vencer)/;
const THEN_PAID =
  /^(?:\W*\([a-z, ]+\))?[, ]+(?:(?!ja |ser)\w+ ){0,4}(?:pag[oa]|recebid[oa]|quitad[oa])s?\b(?! anterior)/;
/** All up to an earlier amount that this one does not spell out, or up to an aside. */
const EARLIER_MATTER = /^.*(?:\d,\d\d(?! \($)|\((?=[a-z]{3}[^)]*$))/;
/** What is long, ends a sentence or holds an amount. */
const NO_HEADING = /.{45}|[a-z]{5}\.$|\d,\d/;

function weightOf(sheet: Sheet, { cell, before, heading, after, isListed }: Figure<number>) {
  if (THEN_OTHER.test(after)) return WEIGHTS.other;
  const label = hasWords(before) ? before : (cellBeside(sheet, cell, -1)?.plain ?? '');
  const byLabel = weightOfWords(label.replace(EARLIER_MATTER, ''));
  const byHeading = NO_HEADING.test(heading) ? 0 : weightOfWords(heading);
  // A list's heading speaks of each row, and not of the whole.
  const weight = byLabel || (isListed ? Math.min(0, byHeading) : byHeading);
  return weight >= 0 && THEN_PAID.test(after) ? WEIGHTS.paid : weight;
}

const MOST_ITEMS = 12;

function isSumAt(values: number[], index: number) {
  const items = values.slice(Math.max(0, index - MOST_ITEMS), index);
  return items.slice(1).some((_item, from) => sumOf(items.slice(from)) === values[index]);
}

/** As a price is by its discount, on the way to what was paid. */
const isReducedAt = (values: number[], index: number) =>
  index >= 0 && values[index] === (values[index + 1] ?? NaN) + (values[index + 2] ?? NaN);

/** What a plain receipt was given for, in centavos. */
export function amountPaidOf(sheet: Sheet) {
  const figures = amountsOn(sheet);
  const spelled = figuresOf(sheet, SPELLED_AMOUNT, ({ groups }) => centavosSpelled(groups)).filter(
    ({ before }) => !/\b(?:e|mil),? *$/.test(before),
  );
  const printed = valuesOf(figures);
  const cashHanded = labelled(figures, /troco$/).flatMap((change) =>
    figures.filter(
      (each, index) => figures[index + 1] === change && printed.includes(each.value - change.value),
    ),
  );
  const weights = new Map<number, number>();
  for (const place of [...figures, ...spelled]) {
    const weight = cashHanded.includes(place) ? WEIGHTS.other : weightOf(sheet, place);
    weights.set(place.value, Math.max(weight, weights.get(place.value) ?? weight));
  }

  const isEveryAmountRead = sheet.isExact || sheet.plain.split('r$').length === figures.length + 1;
  const unopposed = [...weights].flatMap(([value, weight]) => (weight < 0 ? [] : value));
  const [first] = figures;
  const isFirstAHeadline =
    first &&
    !first.isListed &&
    /^r\$ ?[\d.,]+$/.test(first.cell.plain) &&
    sheet.rows[first.cell.row]?.length === 1;

  return clearWinner([...weights.keys()], (value) => {
    const places = printed.flatMap((each, index) => (each === value ? index : []));
    return evidenceOf([
      [true, weights.get(value) ?? 0],
      [isFirstAHeadline && first.value === value, 4],
      [valuesOf(spelled).includes(value), 3],
      [isEveryAmountRead && unopposed.length === 1 && unopposed[0] === value, 2],
      [places.some((index) => isSumAt(printed, index) || isReducedAt(printed, index - 2)), 2],
      [places.filter((index) => !figures[index]?.isListed).length > 1, 1],
      [places.some((index) => isReducedAt(printed, index)), -2],
    ]);
  });
}
