import { dateOfDayNumber, dayNumber, weekdayOnOrAfter } from './dates.ts';
import type { DateRange, LocalDate, Weekday } from './dates.ts';

/** A subset of iCalendar's weekly rule. The first `weekday` on or after `from` sets the rhythm. */
export interface Recurrence extends DateRange {
  weekday: Weekday;
  everyWeeks: number;
  skipDates: readonly LocalDate[];
}

/** The dates of a recurrence in order, or only those of them that fall in `window`. */
export function recurrenceDates(rule: Recurrence, window: DateRange = rule): LocalDate[] {
  const step = rule.everyWeeks * 7;
  const anchor = dayNumber(weekdayOnOrAfter(rule.from, rule.weekday));
  const stepsBeforeWindow = Math.max(0, Math.ceil((dayNumber(window.from) - anchor) / step));
  const last = Math.min(dayNumber(rule.until), dayNumber(window.until));
  const skipped = new Set(rule.skipDates);

  const dates: LocalDate[] = [];
  for (let day = anchor + stepsBeforeWindow * step; day <= last; day += step) {
    const date = dateOfDayNumber(day);
    if (!skipped.has(date)) dates.push(date);
  }
  return dates;
}
