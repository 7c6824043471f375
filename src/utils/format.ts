import type { LocalDate, LocalTime, Weekday } from '@leeway/protocol/dates';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

const DATE_PATTERNS = {
  /** 11 Jan */
  short: 'd MMM',
  /** 11 Jan 2027 */
  withYear: 'd MMM yyyy',
  /** Mon 11 Jan */
  withWeekday: 'EEE d MMM',
  /** Monday 11 January */
  long: 'EEEE d MMMM',
  /** January 2027 */
  month: 'MMMM yyyy',
};

export const WEEKDAY_NAMES: Record<Weekday, string> = {
  1: 'Monday',
  2: 'Tuesday',
  3: 'Wednesday',
  4: 'Thursday',
  5: 'Friday',
  6: 'Saturday',
  7: 'Sunday',
};

export function formatDate(
  date: LocalDate,
  style: keyof typeof DATE_PATTERNS = 'withYear',
): string {
  return format(parseISO(date), DATE_PATTERNS[style]);
}

export function formatDateRange(from: LocalDate, until: LocalDate): string {
  if (from === until) return formatDate(from);
  const isWithinOneYear = from.slice(0, 4) === until.slice(0, 4);
  return `${formatDate(from, isWithinOneYear ? 'short' : 'withYear')} – ${formatDate(until)}`;
}

export function formatTime(time: LocalTime, uses24HourClock: boolean): string {
  if (uses24HourClock) return time;
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}${time.slice(2)} ${hour < 12 ? 'am' : 'pm'}`;
}

/** "1 class", "2 classes", "3 marks". */
export function plural(count: number, noun: string): string {
  if (count === 1) return `1 ${noun}`;
  return `${count} ${noun}${noun.endsWith('s') ? 'es' : 's'}`;
}
