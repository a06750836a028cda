import { daysBetween, type PlainDate } from '../input/dates';
import { MAX_SERVICE_AGE_DAYS } from './limits';

/** `endedOn` is a member's last day in the plan. What an earlier app stored lacks it. */
type Leaver = { endedOn?: PlainDate | null };

/** Whether the member is out of the plan on `date`. */
export const hasEnded = ({ endedOn }: Leaver, date: PlainDate) => endedOn != null && endedOn < date;

/** A former member keeps the app for as long as their last day's care can be claimed. */
export const keepsAccess = ({ endedOn }: Leaver, today: PlainDate) =>
  endedOn == null || daysBetween(endedOn, today) <= MAX_SERVICE_AGE_DAYS;
