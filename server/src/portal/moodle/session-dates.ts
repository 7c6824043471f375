import { localDateSchema, localTimeSchema } from '@leeway/protocol/dates';
import type { LocalDate, LocalTime } from '@leeway/protocol/dates';
import { classTime } from './class-time.js';
import type { ClassTime } from './class-time.js';

/** "Tue 6 Oct 2026 …" */
const NAMED_MONTH =
  /^(?<before>\D*)(?<day>\d\d?)\.? (?<month>\D+?) (?<year>\d{4})(?<after>\D+)(?<times>\d.*)$/;
/** "6.10.26 (mar.) …" */
const NUMBERED_MONTH =
  /^(?<before>\D*)(?<day>\d\d?)[./-](?<month>\d\d?)[./-](?<year>\d{4}|\d\d)(?<after>\D+)(?<times>\d.*)$/;
/** "9AM", "3:30PM", "10:00", "10h" or "10h30" */
const TIME = /^(\d\d?)(?:[:.h](\d\d))? ?(?:h|uhr|([ap])\.? ?m\.?)?$/i;

function twoDigits(value: number | string): string {
  return String(value).padStart(2, '0');
}

function readTime(text: string): LocalTime | undefined {
  const [, hour, minute = '00', half] = TIME.exec(text) ?? [];
  const hours = half ? (Number(hour) % 12) + (half.toLowerCase() === 'p' ? 12 : 0) : Number(hour);
  return localTimeSchema.safeParse(`${twoDigits(hours)}:${minute}`).data;
}

function bare(name: string): string {
  return name.toLowerCase().replace(/[^\p{L}\p{M}]/gu, '');
}

/** Gives the short and long names that a language has for the month or the weekday of a date. */
function namesIn(language: string, part: 'month' | 'weekday'): (date: LocalDate) => string[] {
  const locale = /^[a-z]{2,3}\b/i.exec(language)?.[0] ?? 'en';
  const formats = (['short', 'long'] as const).map(
    (length) =>
      new Intl.DateTimeFormat(locale, { [part]: length, timeZone: 'UTC', calendar: 'gregory' }),
  );
  return (date) => formats.map((format) => bare(format.format(new Date(date))));
}

/** "Sep", "Sept." and "September" all stand for September. */
function standsFor(written: string, names: string[]): boolean {
  const start = bare(written);
  return start !== '' && names.some((name) => name.startsWith(start));
}

/**
 * Gives a reader for the date cells of a page in `language`. It gives null for a cell that it is not
 * sure of: the weekday must agree, which shows up a language that puts the month or the year first.
 */
export function sessionDateReader(language: string): (cell: string) => ClassTime | null {
  const weekdayNames = namesIn(language, 'weekday');
  const monthNames = Array.from(
    { length: 12 },
    (_, index) => `2000-${twoDigits(index + 1)}-01`,
  ).map(namesIn(language, 'month'));

  return (cell) => {
    const {
      before = '',
      day = '',
      month = '',
      year = '',
      after = '',
      times = '',
    } = (NAMED_MONTH.exec(cell) ?? NUMBERED_MONTH.exec(cell))?.groups ?? {};
    const monthNumber =
      Number(month) || monthNames.findIndex((names) => standsFor(month, names)) + 1;
    const date = localDateSchema.safeParse(
      `${year.padStart(4, '20')}-${twoDigits(monthNumber)}-${twoDigits(day)}`,
    ).data;
    if (!date || !standsFor(before + after, weekdayNames(date))) return null;

    const clockTimes = times.split(/ ?[-–] ?/).map(readTime);
    const [start, end = null] = clockTimes;
    return start && !clockTimes.includes(undefined) ? classTime(date, start, end) : null;
  };
}
