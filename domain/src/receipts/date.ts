import { parseDate } from '../input/dates';
import { figuresOf, labelled, valuesOf, type Figure } from './figures';
import { hasWords } from './labels';
import { agreed, anyOf, type Found, type Sheet } from './layout';
import { numberSpelled, SPELLED_NUMBER } from './spelled';

const DAY = String.raw`(?:\d{1,2}[º°]?(?:\s\([a-z ]+\))?|\b${SPELLED_NUMBER})(?:\sdias?\sdo\smes)?`;
const MONTH = '(?:jan|fev|mar|abr|mai|jun|jul|ago|set|out|nov|dez)[a-z]{0,6}[.,]?';
const YEAR = String.raw`(?:2\.?0 ?\d\d|(?<!\s)\d\d(?!\d)|(?=dois\smil)${SPELLED_NUMBER})`;
const OF = String.raw`(?:\sd[eo]\s(?:ano\sde\s)?|\s?[\s/.-]\s?)?`;

const SPELLINGS = anyOf([
  /\d{1,2}( ?[.|·\t-] ?)\d{1,2}\1(?:20\d\d(?![\d,])|(?<=\d\d[.-]\d\d.)[23]\d(?![\d,]|[./-]\d))/,
  /\d{1,2}\s?\/\s?\d{1,2}\s?\/\s?(?:20)?\d\d(?![\d/])/,
  /20\d\d[/.-]\d\d[/.-]\d\d/,
  new RegExp(DAY + OF + MONTH + OF + YEAR),
]);
const DATE = new RegExp(String.raw`(?<![\d/]|\d[.-])(?:${SPELLINGS.source})`, 'g');

const IN_WORDS = new RegExp(String.raw`^${SPELLED_NUMBER}(?=\sd)|dois\smil[^]*`, 'g');
const PADDING = /\(.*\)|\b(?:dias?|d[eo]|mes|ano)\b|(?<=\b2)\.(?=0\d\d$)|(?<=\b20) (?=\d\d$)/g;

function dayIn({ text }: Found) {
  const inDigits = text.replace(IN_WORDS, (words) => String(numberSpelled(words)));
  return parseDate(
    inDigits
      .replace(PADDING, '')
      .match(/\d+|[a-z]+/g)
      ?.join('/') ?? '',
  );
}

/** Words for a day that is not that of the care, the payment or the paper. */
const OTHER_DAY = anyOf([
  /\bvenc(?!es)|valid[ao]|cancel|garantia|\bate\b|a partir/,
  /\bprox(?!ima[dl])|retorn|volt[ae](?! redonda)|entrega|previs|\bpara\W*(?:o dia\W*)?$/,
  /nasc|aniversario|\bdn\b|anterior|ultim[ao] (?!parc|prest)|conforme|\bja |abert[aou]|cadastr|contrat[oa](?!nte)|orcad|orcament|inici[oa]|\bdesde|fundad/,
  /impress|\b(?:leis?|lc)\b|decreto|normativa|portaria|revis|versao/,
]);
/** The provisional slip that an invoice replaces. */
const SLIP = /[dr]ps\b/;
const CARE_DAY = anyOf([
  /(?:data|dt|dia)d?[aeo]?s?(?:visita|atend(?:imento)?|servico|consulta|procedimento|prestacao|realizacao|execucao|sessao|exame)s?(?:(?:d[eo]s?)?servicos?)?$/,
  /(?:realizad|atendid|prestad|executad)[ao]s?(?:em|nodia)$/,
  /(?:atendimento|realizacao)(?:em|nodia)?$|fatogerador$/,
]);
const COMPETENCE_DAY = /competencia(?:danfse)?$/;
const ISSUE_DAY = /(?:emissao|geracao)(?:da)?(?:nfs?e?|nota(?:fiscal)?|dorecibo)?(?:horariode[a-z]+)?$/;
const ISSUED_ON = /(?:emitid|gerad)[ao](?:em|aos|nodia)?$|autorizadaem$/;
const ANY_DAY = /^\d*(?:locale)?(?:data|dt|dia|em|quando)(?:e?hora|danota|dorecibo|eassinatura)?$/;
const PAYMENT =
  /\b(?:recebi|recebe[mu]|receb\b|pag[oa]s?\b|pagou|pagamento|pa?gto|quita[dc]|liquida[dc]|baixa|confirma)/;
const WITH_HOUR = /^(?:[ ,-]|as)+\d\d[:h]\d\d/;

/** So many letters before a day may say what it is. */
const REACH = 36;

const leadOf = ({ before }: Figure<string>, reach = REACH) => before.replace(/^.*\d\/\d+/, '').slice(-reach);
const wordsFor = (date: Figure<string>, reach?: number) =>
  `${/\d\//.test(date.heading) ? '' : date.heading} ${leadOf(date, reach)}`;

const isOtherDay = (date: Figure<string>) =>
  OTHER_DAY.test(leadOf(date)) ||
  // A town's site stamps each look at an invoice: "Consulta realizada em 05/01/2027 às 10:15:00".
  (CARE_DAY.test(date.labels[0] ?? '') && /^ as \d\d:\d\d:/.test(date.after)) ||
  // Many towns print the month of competence as its first day.
  (date.value.endsWith('-01') && labelled([date], COMPETENCE_DAY).length > 0);

const PLACE =
  /(?:^|\. )(?:(?:\p{Lu}\p{L}+|d[aeo]s?)[ /(-]+){0,5}\p{Lu}\p{L}+\)? ?, (?:aos |em |[\p{L}-]+, )?$/u;

/** A receipt in prose is dated at its signature: "Olinda - PE, 5 de janeiro de 2027". */
const followsPlace = (sheet: Sheet, { start, cell }: Found) =>
  PLACE.test(sheet.printed.slice(Math.max(cell.start, start - 2 * REACH), start));

const firstAgreed = (bestFirst: Figure<string>[][]) =>
  bestFirst.map((dates) => agreed(valuesOf(dates))).find(Boolean) ?? null;

/** The day of the care where one is given, and otherwise the day of payment or issue. */
export function dateOf(sheet: Sheet, isInvoice: boolean) {
  const all = figuresOf(sheet, DATE, dayIn).filter((date) => !isOtherDay(date));
  const dates = all.filter((date) => !SLIP.test(leadOf(date)));
  const slips = all.filter((date) => SLIP.test(wordsFor(date)));
  const possible = dates.filter((date) => !slips.includes(date) && !OTHER_DAY.test(wordsFor(date)));
  const issuedOn = firstAgreed([
    ...[ISSUE_DAY, ISSUED_ON, ANY_DAY].map((label) => labelled(dates, label)),
    possible.filter((date) => followsPlace(sheet, date)),
  ]);
  const paidOn = possible.filter((date) => PAYMENT.test(wordsFor(date, 2 * REACH)));
  const happened = [labelled(dates, CARE_DAY), isInvoice ? labelled(dates, COMPETENCE_DAY) : paidOn];
  // Of a printout's many dates, only that of its issue comes with an hour.
  const timed = possible.filter(({ after }) => WITH_HOUR.test(after));
  const atTheTop = possible.filter(({ cell, before }) => cell.row <= 1 && !isInvoice && !hasWords(before));
  // OCR may have lost an invoice's own date, and the label of another.
  const unlabelled = isInvoice && !sheet.isExact ? [] : [possible, slips, atTheTop];
  return (
    // A day after the paper's own is a plan, or a later look at it.
    firstAgreed(happened.map((days) => days.filter(({ value }) => !issuedOn || value <= issuedOn))) ??
    issuedOn ??
    firstAgreed([timed, ...unlabelled])
  );
}
