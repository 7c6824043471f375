import * as z from 'zod/mini';

/** A day on the student's own calendar, as `YYYY-MM-DD`. Sorts and compares as text. */
export type LocalDate = string;
/** A wall-clock time, as `HH:mm`. Sorts and compares as text. */
export type LocalTime = string;

/** Monday is 1. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7] as const;
export type Weekday = (typeof WEEKDAYS)[number];

/** Both ends are included. */
export interface DateRange {
  from: LocalDate;
  until: LocalDate;
}

export const localDateSchema = z.iso.date();
export const localTimeSchema = z.iso.time({ precision: -1 });
export const weekdaySchema = z.literal(WEEKDAYS);

const MS_PER_DAY = 86_400_000;

/** Days since 1 January 1970. Counting in UTC keeps clock changes out of date arithmetic. */
export function dayNumber(date: LocalDate): number {
  return Date.parse(date) / MS_PER_DAY;
}

export function dateOfDayNumber(day: number): LocalDate {
  return new Date(day * MS_PER_DAY).toISOString().slice(0, 10);
}

export function addDays(date: LocalDate, days: number): LocalDate {
  return dateOfDayNumber(dayNumber(date) + days);
}

export function weekdayOf(date: LocalDate): Weekday {
  return (new Date(date).getUTCDay() || 7) as Weekday;
}

export function mondayOf(date: LocalDate): LocalDate {
  return addDays(date, 1 - weekdayOf(date));
}

/** The first such weekday on or after `date`. */
export function weekdayOnOrAfter(date: LocalDate, weekday: Weekday): LocalDate {
  return addDays(date, (weekday - weekdayOf(date) + 7) % 7);
}

export function eachDate({ from, until }: DateRange): LocalDate[] {
  const first = dayNumber(from);
  return Array.from({ length: dayNumber(until) - first + 1 }, (_, offset) =>
    dateOfDayNumber(first + offset),
  );
}

export function minutesOfDay(time: LocalTime): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** A time that reaches midnight or beyond becomes 23:59, so a class stays within its day. */
export function timeOfMinutes(minutes: number): LocalTime {
  return new Date(Math.min(minutes, 24 * 60 - 1) * 60_000).toISOString().slice(11, 16);
}
