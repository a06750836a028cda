import { hasWordStarting } from '../text/search';
import { parser } from './pasted';

/** A calendar day, `YYYY-MM-DD`. It has no time zone, and compares as text. */
export type PlainDate = string;

/** A moment: epoch milliseconds, an ISO timestamp or a Date. */
type Instant = number | string | Date;

const DAY_MS = 86_400_000;

// Brazil has had no daylight saving since 2019, and a fixed offset keeps Intl off the card's path.
const SAO_PAULO_OFFSET_MS = -3 * 3_600_000;

const saoPauloClock = (at: Instant) => new Date(new Date(at).getTime() + SAO_PAULO_OFFSET_MS).toISOString();

/** The day that it is in São Paulo at a moment. This is the product's only "today". */
export const dayOf = (at: Instant): PlainDate => saoPauloClock(at).slice(0, 10);

export const addDays = (date: PlainDate, days: number): PlainDate =>
  new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);

export const daysBetween = (from: PlainDate, to: PlainDate) => (Date.parse(to) - Date.parse(from)) / DAY_MS;

export const formatDate = (date: PlainDate) => date.split('-').reverse().join('/');

export const formatTime = (at: Instant) => saoPauloClock(at).slice(11, 16);
export const formatInstant = (at: Instant) => `${formatDate(dayOf(at))} ${formatTime(at)}`;

// A year of two digits is 2000 to 2049. Eight digits fit one order only, since no month is 19 or 20.
const SPELLINGS = [
  /^(?<year>\d{4})[-/.](?<month>\d{1,2})[-/.](?<day>\d{1,2})$/,
  /^(?<day>\d{1,2})[-/. ](?<month>\d{1,2})[-/. ](?<year>\d{4}|[0-4]\d)$/,
  /^(?<year>\d{4})(?<month>0\d|1[0-2])(?<day>\d{2})$/,
  /^(?<day>\d{2})(?<month>\d{2})(?<year>\d{4})$/,
  /^(?<day>\d{1,2})[º°]?(?: de |[-/. ])?(?<name>[a-zç]{3,9})\.?(?: de |[-/. ])?(?<year>\d{4}|[0-4]\d)$/,
  /^(?<name>[a-zç]{3,9})\.? (?<day>\d{1,2}),? (?<year>\d{4})$/,
];

// prettier-ignore
const MONTH_NAMES = [
  'janeiro january', 'fevereiro february', 'março marco march', 'abril april', 'maio may', 'junho june', 'julho july',
  'agosto august', 'setembro september', 'outubro october', 'novembro november', 'dezembro december',
];

/** 0 for what starts no month's name. */
const monthNamed = (start: string) => MONTH_NAMES.findIndex((names) => hasWordStarting(names, start)) + 1;

/** A real day from `10/03/2027`, `1-3-27`, `10032027`, `2027-03-10` or `10 de março de 2027`; otherwise null. */
export const parseDate = parser((typed): PlainDate | null => {
  const text = typed.toLowerCase().replace(/ ?([-/.]) ?(?=\d)| ?([-/]) ?/g, '$1$2');
  const parts = SPELLINGS.find((spelling) => spelling.test(text))?.exec(text)?.groups;
  if (!parts) return null;
  const { year = '', name = '', month = String(monthNamed(name)), day = '' } = parts;
  const date = `${year.padStart(4, '20')}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  const isReal = date >= '1900' && new Date(date).getUTCDate() === Number(day);
  return isReal ? date : null;
});
