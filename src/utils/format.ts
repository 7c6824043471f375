import { weekdayOf } from '@leeway/protocol/dates';
import type { LocalDate, LocalTime, Weekday } from '@leeway/protocol/dates';

type DateWords = Record<'weekday' | 'day' | 'month' | 'year', string>;

const DATE_STYLES = {
  /** 11 Jan */
  short: ({ day, month }) => `${day} ${month.slice(0, 3)}`,
  /** 11 Jan 2027 */
  withYear: ({ day, month, year }) => `${day} ${month.slice(0, 3)} ${year}`,
  /** Mon 11 Jan */
  withWeekday: ({ weekday, day, month }) => `${weekday.slice(0, 3)} ${day} ${month.slice(0, 3)}`,
  /** Monday 11 January */
  long: ({ weekday, day, month }) => `${weekday} ${day} ${month}`,
  /** January 2027 */
  month: ({ month, year }) => `${month} ${year}`,
} satisfies Record<string, (words: DateWords) => string>;

const MONTH_NAMES =
  'January February March April May June July August September October November December'.split(
    ' ',
  );

export const WEEKDAY_NAMES: Record<Weekday, string> = {
  1: 'Monday',
  2: 'Tuesday',
  3: 'Wednesday',
  4: 'Thursday',
  5: 'Friday',
  6: 'Saturday',
  7: 'Sunday',
};

export function formatDate(date: LocalDate, style: keyof typeof DATE_STYLES = 'withYear'): string {
  return DATE_STYLES[style]({
    weekday: WEEKDAY_NAMES[weekdayOf(date)],
    day: String(Number(date.slice(8))),
    month: MONTH_NAMES[Number(date.slice(5, 7)) - 1] ?? '',
    year: date.slice(0, 4),
  });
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

/** "just now", "3 hours ago". */
export function formatAge(minutes: number): string {
  const hours = Math.floor(minutes / 60);
  if (hours >= 24) return `${plural(Math.floor(hours / 24), 'day')} ago`;
  if (hours >= 1) return `${plural(hours, 'hour')} ago`;
  return minutes >= 1 ? `${plural(minutes, 'minute')} ago` : 'just now';
}
