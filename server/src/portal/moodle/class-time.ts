import { tzOffset } from '@date-fns/tz';
import { minutesOfDay, timeOfMinutes } from '@leeway/protocol/dates';
import type { LocalDate, LocalTime } from '@leeway/protocol/dates';

export interface ClassTime {
  date: LocalDate;
  start: LocalTime;
  end: LocalTime;
}

export const END_OF_DAY = '23:59';

/** A class with no end is an hour long, and one that reaches midnight ends with its day. */
export function classTime(date: LocalDate, start: LocalTime, end: LocalTime | null): ClassTime {
  if (start === END_OF_DAY) return { date, start: '23:58', end: END_OF_DAY };
  if (end === null) return { date, start, end: timeOfMinutes(minutesOfDay(start) + 60) };
  return { date, start, end: end > start ? end : END_OF_DAY };
}

/** What a clock in `timeZone` reads at one of Moodle's timestamps. */
export function wallClock(seconds: number, timeZone: string): { date: LocalDate; time: LocalTime } {
  const offsetMinutes = tzOffset(timeZone, new Date(seconds * 1000));
  const local = new Date((seconds + offsetMinutes * 60) * 1000).toISOString();
  return { date: local.slice(0, 10), time: local.slice(11, 16) };
}
