import { addDays, dayNumber, mondayOf, weekdayOf } from '@leeway/protocol/dates';
import type { DateRange, LocalDate, LocalTime, Weekday } from '@leeway/protocol/dates';
import type { Semester } from '../../types/records';

export interface TimeSpan {
  start: LocalTime;
  end: LocalTime;
}

/** Back-to-back classes do not cross. */
export function timesCross(a: TimeSpan, b: TimeSpan): boolean {
  return a.start < b.end && b.start < a.end;
}

export function semesterRange({ startDate, endDate }: Semester): DateRange {
  return { from: startDate, until: endDate };
}

export function isWithin(date: LocalDate, { from, until }: DateRange): boolean {
  return from <= date && date <= until;
}

/** Ends before it starts when the two share no date. */
export function sharedRange(a: DateRange, b: DateRange): DateRange {
  return { from: a.from > b.from ? a.from : b.from, until: a.until < b.until ? a.until : b.until };
}

/** That weekday in the Monday-to-Sunday week of `date`. */
export function inWeekOf(date: LocalDate, weekday: Weekday): LocalDate {
  return addDays(date, weekday - weekdayOf(date));
}

/** The semester's first week is 1, even if it starts on a Friday. */
export function weekNumber({ startDate }: Semester, date: LocalDate): number {
  return (dayNumber(mondayOf(date)) - dayNumber(mondayOf(startDate))) / 7 + 1;
}
