import {
  addDays,
  dayNumber,
  eachDate,
  mondayOf,
  weekdayOf,
  weekdayOnOrAfter,
} from '@leeway/protocol/dates';
import type { DateRange, LocalDate, Weekday } from '@leeway/protocol/dates';
import type { SpokenDay } from '../recognisers/facts';
import type { Clause } from './clause';
import { isBareWeekday, takeExceptedDays, takeSpokenRanges } from './spokenRanges';
import type { SpokenRange } from './spokenRanges';

/** Which way a day such as "Monday" is sought from today. */
export type Outlook = 'back' | 'ahead' | 'nearest';

type WrittenDay = Extract<SpokenDay, { form: 'written' }>;

const MAX_LISTED_DATES = 31;

function choose(
  back: LocalDate | undefined,
  ahead: LocalDate | undefined,
  anchor: LocalDate,
  outlook: Outlook,
): LocalDate | undefined {
  if (!back || !ahead) return back ?? ahead;
  const isAheadNearer = dayNumber(ahead) - dayNumber(anchor) < dayNumber(anchor) - dayNumber(back);
  return outlook === 'ahead' || (outlook === 'nearest' && isAheadNearer) ? ahead : back;
}

/** The real dates around `anchor` that fit what was written, in order. */
function datesFitting({ day, month, year }: WrittenDay, anchor: LocalDate): LocalDate[] {
  const [anchorYear, anchorMonth] = [Number(anchor.slice(0, 4)), Number(anchor.slice(5, 7))];
  return [-1, 0, 1]
    .map((step) =>
      month
        ? Date.UTC(year ?? anchorYear + step, month - 1, day)
        : Date.UTC(anchorYear, anchorMonth - 1 + step, day),
    )
    .map((instant) => new Date(instant))
    .filter((date) => date.getUTCDate() === day)
    .map((date) => date.toISOString().slice(0, 10));
}

/** A date in the current semester beats the outlook: in January, "20 Jan" is not last year's. */
function writtenDate(
  day: WrittenDay,
  clause: Clause,
  anchor: LocalDate,
  outlook: Outlook,
): LocalDate | undefined {
  const semester = clause.context.semesters.find(({ isCurrent }) => isCurrent);
  const all = datesFitting(day, anchor);
  const inSemester = all.filter(
    (date) => semester && date >= semester.startDate && date <= semester.endDate,
  );
  const dates = day.month && inSemester.length > 0 ? inSemester : all;
  const back = dates.filter((date) => date <= anchor).at(-1);
  return choose(
    back,
    dates.find((other) => other >= anchor),
    anchor,
    outlook,
  );
}

/** Undefined for a date that does not exist, or is not on the weekday given with it. */
export function dateOf(
  day: SpokenDay,
  clause: Clause,
  outlook: Outlook,
  anchor = clause.today,
): LocalDate | undefined {
  const { today } = clause;
  if (day.form === 'relative' || day.form === 'written') {
    const date =
      day.form === 'relative'
        ? addDays(today, day.days)
        : writtenDate(day, clause, anchor, outlook);
    return date && (!day.weekday || day.weekday === weekdayOf(date)) ? date : undefined;
  }

  const onOrAfter = (date: LocalDate, days: number): LocalDate =>
    weekdayOnOrAfter(addDays(date, days), day.weekday);
  if (day.form === 'inWeek') return onOrAfter(mondayOf(today), day.weeks * 7);
  if (day.which === 'last') return onOrAfter(today, -7);
  if (day.which === 'next') return onOrAfter(today, 1);
  if (day.which === 'this' && outlook !== 'ahead') return onOrAfter(mondayOf(today), 0);
  return choose(onOrAfter(anchor, -6), onOrAfter(anchor, 0), anchor, outlook);
}

function rangeOf(
  { from, until = from }: SpokenRange,
  clause: Clause,
  outlook: Outlook,
): DateRange | null {
  if (outlook === 'back') {
    const last = dateOf(until, clause, outlook);
    const first = last && dateOf(from, clause, outlook, last);
    return first ? { from: first, until: last } : null;
  }
  const first = dateOf(from, clause, outlook);
  const last = first && dateOf(until, clause, 'ahead', first);
  return last ? { from: first, until: last } : null;
}

/** The days and ranges named. Null if one of them is no real date. */
export function takeRanges(clause: Clause, outlook: Outlook): DateRange[] | null {
  const ranges = takeSpokenRanges(clause).map((range) => rangeOf(range, clause, outlook));
  return ranges.every((range) => range !== null) ? ranges : null;
}

export interface NamedDate {
  date: LocalDate;
  inRange?: boolean;
}

/** Each date named. Null if one is no real date, a range runs backwards, or there are too many. */
export function takeDates(clause: Clause, outlook: Outlook): NamedDate[] | null {
  const excepted = takeExceptedDays(clause);
  const isMeant = ({ date }: NamedDate): boolean =>
    excepted.every((day) => dateOf(day, clause, 'nearest', date) !== date);
  const ranges = takeRanges(clause, outlook);
  const isUsable = ({ from, until }: DateRange): boolean =>
    from <= until && dayNumber(until) - dayNumber(from) < MAX_LISTED_DATES;
  if (!ranges?.every(isUsable)) return null;
  const dates = ranges.flatMap((range): NamedDate[] =>
    range.from === range.until
      ? [{ date: range.from }]
      : eachDate(range).map((date) => ({ date, inRange: true })),
  );
  const meant = [...new Map(dates.map((named) => [named.date, named])).values()].filter(isMeant);
  return meant.length === 0 && dates.length > 0 ? null : meant;
}

/** The weekdays of a weekly class. Any other kind of day is left in the clause. */
export function takeWeekdays(clause: Clause): Weekday[] {
  const facts = clause.left('day');
  if (facts.every(({ day }) => isBareWeekday(day))) {
    return [...new Set(takeDates(clause, 'ahead')?.map(({ date }) => weekdayOf(date)))];
  }
  return facts.flatMap(({ day }) => (isBareWeekday(day) ? [day.weekday] : []));
}
