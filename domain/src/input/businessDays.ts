import { isBusinessDay } from '@brazilian-utils/brazilian-utils/is-business-day';
import { addDays, type PlainDate } from './dates';

/** Passes over weekends and national holidays, Carnival and Corpus Christi among them. */
export function addBusinessDays(date: PlainDate, days: number): PlainDate {
  if (days === 0) return date;
  const next = addDays(date, 1);
  // The library reads the day by the machine's own zone, as this text is.
  return addBusinessDays(next, isBusinessDay(new Date(`${next}T12:00`)) ? days - 1 : days);
}
