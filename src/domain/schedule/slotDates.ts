import { dayNumber, weekdayOf, weekdayOnOrAfter } from '@leeway/protocol/dates';
import type { LocalDate } from '@leeway/protocol/dates';
import { recurrenceDates } from '@leeway/protocol/recurrence';
import type { Recurrence } from '@leeway/protocol/recurrence';
import type { Semester, Slot } from '../../types/records';
import type { Timetable } from '../../types/timetable';
import { groupBy } from '../../utils/collections';
import { inWeekOf, isWithin, semesterRange, sharedRange } from './ranges';
import { specialDaysByDate } from './specialDays';

export type SlotRhythm = Pick<Slot, 'weekday' | 'from' | 'until' | 'everyWeeks' | 'skipDates'>;
type TeachingCalendar = Pick<Timetable, 'semester' | 'specialDays'>;

/** An extra or moved class. It was put on its date on purpose, so no holiday or swap removes it. */
export function isOneOff({ from, until, weekday }: SlotRhythm): boolean {
  return from !== null && from === until && weekdayOf(from) === weekday;
}

export function recurrenceOf(slot: SlotRhythm, semester: Semester): Recurrence {
  return {
    weekday: slot.weekday,
    everyWeeks: slot.everyWeeks,
    skipDates: slot.skipDates,
    from: slot.from ?? semester.startDate,
    until: slot.until ?? semester.endDate,
  };
}

/** A swapped day runs an alternate-week class only in one of that class's own weeks. */
function runsOnSwappedDay(rule: Recurrence, date: LocalDate): boolean {
  if (!isWithin(date, rule) || rule.skipDates.includes(date)) return false;
  const first = dayNumber(weekdayOnOrAfter(rule.from, rule.weekday));
  return (dayNumber(inWeekOf(date, rule.weekday)) - first) % (rule.everyWeeks * 7) === 0;
}

/**
 * Gives a function that lists a slot's real dates within `range`, in order. Holidays and swapped
 * days are worked out once, however many slots are then asked about.
 */
export function slotDatesIn(
  { semester, specialDays }: TeachingCalendar,
  range = semesterRange(semester),
): (slot: SlotRhythm) => LocalDate[] {
  const window = sharedRange(range, semesterRange(semester));
  const special = specialDaysByDate(specialDays, window);
  const swappedTo = groupBy(special.keys(), (date) => special.get(date)?.followsWeekday);

  return (slot) => {
    const rule = recurrenceOf(slot, semester);
    if (rule.from > window.until || rule.until < window.from) return [];
    const dates = recurrenceDates(rule, window);
    if (special.size === 0 || isOneOff(slot)) return dates;

    const ordinary = dates.filter((date) => !special.has(date));
    const swapped = swappedTo.get(slot.weekday)?.filter((date) => runsOnSwappedDay(rule, date));
    return swapped ? [...ordinary, ...swapped].sort() : ordinary;
  };
}
