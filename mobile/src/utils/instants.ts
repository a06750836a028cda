import { formatDate } from '@dental/domain/input/dates';

// A moment is shown as the device's own clock has it. The days that rules count stay São Paulo's.

type Instant = number | string;

function deviceClock(at: Instant) {
  const date = new Date(at);
  return new Date(date.getTime() - date.getTimezoneOffset() * 60_000).toISOString();
}

export const formatDay = (at: Instant) => formatDate(deviceClock(at).slice(0, 10));
export const formatTime = (at: Instant) => deviceClock(at).slice(11, 16);
export const formatInstant = (at: Instant) => `${formatDay(at)} ${formatTime(at)}`;
