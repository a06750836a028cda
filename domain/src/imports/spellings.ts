import { dayOf, parseDate } from '../input/dates';
import { digitsOf } from '../input/display';
import { parseCep, parseCpf, parsePhone } from '../input/identifiers';
import { parseMoney } from '../input/money';
import { asTyped, parser } from '../input/pasted';
import { fold } from '../text/search';

// Values as spreadsheets and other systems export them. Each parser gives the stored form, or null.

/** A header or a listed word as it is compared: `Data de Nascimento (dd/mm)` is `datanascimento`. */
export const plainWord = (text: string) =>
  fold(text).replace(/\(.*\)|\[.*\]|(?<=[\s_])(?:d[aeo]s?|of)(?=[\s_])|[^a-z0-9]/g, '');

/** Reads each value by its own name or by one of its synonyms. */
export function synonyms<Value extends string>(table: Record<Value, string[]>) {
  const values = Object.keys(table) as Value[];
  const byWord = new Map(
    values.flatMap((value) => [value, ...table[value]].map((word) => [plainWord(word), value])),
  );
  return (typed: string) => byWord.get(plainWord(typed)) ?? null;
}

/** Some exporters write every whole number as `12.0`. */
export const withoutZeroFraction = (typed: string) => typed.replace(/^(\d+)[.,](?:00?|0{4,})$/, '$1');

const yesOrNo = synonyms({
  yes: ['y', 'true', 't', 'sim', 's', 'verdadeiro', 'v', '1', 'ativo'],
  no: ['n', 'false', 'f', 'não', 'falso', '0', 'inativo'],
});

export function parseYesNo(typed: string) {
  const answer = yesOrNo(withoutZeroFraction(typed));
  return answer && answer === 'yes';
}

/** A reason may follow, as in `cancelado a pedido`. */
const ENDED =
  /^(?:cancel+ed|ended|removed|inactive|terminated|obito|(?:cancelad|excluid|desligad|demitid|rescindid|baixad|encerrad|inativ|falecid|descredenciad|naocobert)[ao])/;

/** Whether a member, a provider or a plan's procedure still stands. */
export function parseIsActive(typed: string) {
  const word = plainWord(typed);
  if (ENDED.test(word)) return false;
  return /^(?:active|ativa|vigente|cobert[ao])$/.test(word) || parseYesNo(typed);
}

/** `30.000` is refused: a database means 30 by it. */
export function parseCount(typed: string) {
  const digits = withoutZeroFraction(typed.replace(/ ?(?:dias?|days?)$/i, ''));
  return /^(?:\d{1,6}|[1-9]\d{0,2}(?!\.000)[. ]\d{3})$/.test(digits) ? Number(digitsOf(digits)) : null;
}

const MAX_STORED_CENTAVOS = 2 ** 31 - 1;

/** A database pads its decimals, as in `1850.0000`, and a float misses by a hair, as in `90.09999999999999`. */
function withTwoDecimals(typed: string) {
  return typed
    .replace(/(?<![\d.,])(?:\d*[.,]\d{4,}|\d{4,}[.,]\d{3})$/, (long) => {
      const amount = Number(long.replace(',', '.'));
      return Math.abs(amount - Number(amount.toFixed(2))) < 1e-7 ? amount.toFixed(2) : long;
    })
    .replace(/([.,]\d{3}[.,]\d\d)00+$/, '$1');
}

export function parseCentavos(typed: string) {
  const centavos = parseMoney(withTwoDecimals(typed));
  return centavos !== null && centavos <= MAX_STORED_CENTAVOS ? centavos : null;
}

export function parseDegrees(typed: string) {
  const text = asTyped(typed)
    .replace(',', '.')
    .replace(/ ?[°º]$/, '');
  return /^[-+]?\d{1,3}(?:\.\d+)?$/.test(text) ? Number(text) : null;
}

/** A spreadsheet drops leading zeros. The check digits still prove the number. */
export const parseSheetCpf = (typed: string) =>
  parseCpf(withoutZeroFraction(typed).replace(/^\d{3,10}$/, (digits) => digits.padStart(11, '0')));

/** No CEP starts with two zeros. */
export const parseSheetCep = (typed: string) =>
  parseCep(withoutZeroFraction(typed).replace(/^[1-9]\d{3}-?\d{3}$/, '0$&'));

export const parseCns = parser(
  (typed) => /^\d{15}$/.exec(withoutNumberFormat(typed).replace(/[ .-]/g, ''))?.[0],
);

export const parseCardNumber = parser(
  (typed) =>
    /^(?![0./-]+$)[a-z0-9][a-z0-9./-]{0,39}$/i.exec(withoutZeroFraction(typed).replace(/ /g, ''))?.[0],
);

/** `81.000.030` and `120.0` are codes that a spreadsheet showed as numbers. Other text stays as it is. */
export const withoutNumberFormat = (typed: string) =>
  withoutZeroFraction(typed).replace(/^[1-9]\d{0,2}(?:[., ]\d{3})+$/, (grouped) =>
    grouped.replace(/\D/g, ''),
  );

export const parseProcedureCode = parser((typed) => /^[\w.-]{1,20}$/.exec(withoutNumberFormat(typed))?.[0]);

/** A clinic may also have an 0800 or a 4004 number. */
export function parseBusinessPhone(typed: string) {
  const text = withoutZeroFraction(asTyped(typed));
  const digits = text.replace(/[ ().-]/g, '').replace(/^[3589]00\d{7}$/, '0$&');
  return /^(?:0[3589]00\d{7}|[34]0[02]\d{5})$/.test(digits) ? digits : parsePhone(text);
}

const DAY_AND_TIME =
  /^(.+?)(?:(?:[T:]|,? | - | às )(\d\d?)[:h](\d\d)(?::(\d\d)(?:[.,](\d+))?)? ?(Z|UTC|GMT|[+-]\d\d(?::?\d\d)?)?)?$/;

/** A time without a zone is São Paulo's, and a day alone is its start. */
export function parseMoment(typed: string) {
  const [, date = '', hour = '0', minute = '00', second = '00', fraction = '0', zone = '-03'] =
    DAY_AND_TIME.exec(withoutZeroFraction(typed)) ?? [];
  const day = parseDate(date);
  const offset = /\d/.test(zone) ? `${zone.slice(0, 3)}:${zone.length > 3 ? zone.slice(-2) : '00'}` : 'Z';
  const at = Date.parse(`${day}T${hour.padStart(2, '0')}:${minute}:${second}.${fraction}${offset}`);
  return day && !Number.isNaN(at) ? new Date(at).toISOString() : null;
}

/**
 * A day is as written, unless it was turned into UTC. Then it is São Paulo's day at that moment, save for two
 * midnights: UTC's own, and that of the summer time which Brazil kept until 2019.
 */
export function parseDay(typed: string) {
  const [, date = '', hour, , , , zone = ''] = DAY_AND_TIME.exec(typed) ?? [];
  if (!hour) return parseDate(withoutZeroFraction(date));
  const moment = parseMoment(typed);
  if (!moment) return null;
  const isShifted = /^(?:Z|UTC|GMT|\+[0:]+)$/.test(zone) && !/T0[02]:00:00/.test(moment);
  return isShifted ? dayOf(moment) : parseDate(date);
}
