import { dayNumber, eachDate } from '@leeway/protocol/dates';
import type { DateRange, LocalDate } from '@leeway/protocol/dates';
import type { SpecialDay } from '../../types/records';
import { compareText } from '../../utils/collections';
import { sharedRange } from './ranges';

function lengthOf({ from, until }: DateRange): number {
  return dayNumber(until) - dayNumber(from);
}

/** The shorter one wins, so a make-up day can sit inside a break; then the student's own. */
function weakestFirst(a: SpecialDay, b: SpecialDay): number {
  return (
    lengthOf(b) - lengthOf(a) ||
    Number(a.source === 'manual') - Number(b.source === 'manual') ||
    compareText(a.id, b.id)
  );
}

/** The holiday or swapped day that governs each date of `window` that has one. */
export function specialDaysByDate(
  specialDays: readonly SpecialDay[],
  window: DateRange,
): Map<LocalDate, SpecialDay> {
  const inWindow = specialDays.filter(
    ({ from, until }) => from <= window.until && until >= window.from,
  );
  const byDate = new Map<LocalDate, SpecialDay>();
  for (const day of inWindow.sort(weakestFirst)) {
    for (const date of eachDate(sharedRange(day, window))) byDate.set(date, day);
  }
  return byDate;
}

export function specialDayOn(
  specialDays: readonly SpecialDay[],
  date: LocalDate,
): SpecialDay | undefined {
  return specialDaysByDate(specialDays, { from: date, until: date }).get(date);
}
