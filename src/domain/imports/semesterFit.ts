import { addDays, dayNumber } from '@leeway/protocol/dates';
import type { DateRange, LocalDate } from '@leeway/protocol/dates';
import { recurrenceDates } from '@leeway/protocol/recurrence';
import type { ImportJob } from '../../types/imports';
import { groupBy } from '../../utils/collections';
import { MAX_SEMESTER_DAYS } from '../records/schemas';
import { isWithin, semesterRange } from '../schedule/ranges';
import { ticked } from './ticked';
import type { Ticks } from './ticked';

/** How far the semester can grow before it is too long, or reaches the previous or next one. */
export function roomToGrow({ timetable: { semester }, semesters }: ImportJob): DateRange {
  const length = dayNumber(semester.endDate) - dayNumber(semester.startDate);
  const eachWay = Math.floor((MAX_SEMESTER_DAYS - length) / 2);
  let from = addDays(semester.startDate, -eachWay);
  let until = addDays(semester.endDate, eachWay);
  for (const { startDate, endDate } of semesters) {
    if (startDate < semester.startDate && endDate >= from) from = addDays(endDate, 1);
    if (endDate > semester.endDate && startDate <= until) until = addDays(startDate, -1);
  }
  return {
    from: from < semester.startDate ? from : semester.startDate,
    until: until > semester.endDate ? until : semester.endDate,
  };
}

/** Gives a test of whether a subject has classes in `range`. One with none at all passes. */
export function hasClassesIn(
  { imported }: ImportJob,
  range: DateRange,
): (subjectRef: string) => boolean {
  const slotsOf = groupBy(imported.slots, ({ subjectRef }) => subjectRef);
  return (ref) => slotsOf.get(ref)?.some((slot) => recurrenceDates(slot, range).length > 0) ?? true;
}

/** From the first of these dates to the last. Null unless that is more than one day. */
export function spanOf(dates: LocalDate[]): DateRange | null {
  const [from] = dates.sort();
  const until = dates.at(-1);
  return from && until && from < until ? { from, until } : null;
}

export interface DatesOffer {
  dates: DateRange;
  /** Without them, some classes would be left out. */
  needed: boolean;
}

/** Semester dates that suit the ticked subjects better than the present ones, if there are any. */
export function offerDates(job: ImportJob, ticks: Ticks): DatesOffer | null {
  const present = semesterRange(job.timetable.semester);
  const room = roomToGrow(job);
  const classDates = ticked(job.imported.slots, ticks).flatMap((slot) =>
    recurrenceDates(slot, room),
  );
  const needed = classDates.some((date) => !isWithin(date, present));
  // Narrower dates could hide classes that are already there.
  if (!needed && job.timetable.subjects.length > 0) return null;

  const dates = spanOf(needed ? [...classDates, present.from, present.until] : classDates);
  const differs = dates && (dates.from !== present.from || dates.until !== present.until);
  return differs ? { dates, needed } : null;
}
