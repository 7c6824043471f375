import type { ClassKind } from './classes.ts';
import { dayNumber, weekdayOf } from './dates.ts';
import type { LocalDate, LocalTime } from './dates.ts';
import { recurrenceDates } from './recurrence.ts';
import type { Recurrence } from './recurrence.ts';

/** One class on one date, as a portal or a calendar gives it. */
export interface DatedClass {
  subjectRef: string;
  date: LocalDate;
  start: LocalTime;
  end: LocalTime;
  room: string;
  kind: ClassKind;
}

type NonEmpty<T> = [T, ...T[]];
type Rhythm = Recurrence & { skipDates: LocalDate[] };

export interface BuiltSlot<T extends DatedClass = DatedClass>
  extends Omit<DatedClass, 'date'>, Rhythm {
  /** Unique among the slots. It holds no date, so it outlives dates being added or dropped. */
  key: string;
  /** The classes that the slot stands for, in date order. */
  classes: NonEmpty<T>;
}

/** Beyond four weeks a gap reads better as a weekly class with dates off. */
const NATURAL_INTERVALS = [4, 3, 2];

/** The recurrence that gives exactly these dates, which are in order and share a weekday. */
export function rhythmOf(dates: NonEmpty<LocalDate>): Rhythm {
  const [from] = dates;
  const until = dates.at(-1) ?? from;
  const weeks = dates.map((date) => (dayNumber(date) - dayNumber(from)) / 7);
  const fits = (interval: number): boolean => weeks.every((week) => week % interval === 0);
  const everyWeeks = from === until ? 1 : (NATURAL_INTERVALS.find(fits) ?? 1);

  const unbroken = { weekday: weekdayOf(from), from, until, everyWeeks, skipDates: [] };
  const held = new Set(dates);
  return { ...unbroken, skipDates: recurrenceDates(unbroken).filter((date) => !held.has(date)) };
}

/** A slot meets once a day, so a class that is listed twice goes into a second slot. */
function groupBySlot<T extends DatedClass>(classes: readonly T[]): Map<string, NonEmpty<T>> {
  const groups = new Map<string, NonEmpty<T>>();
  const timesListed = new Map<string, number>();
  for (const dated of classes) {
    const { subjectRef, date, start, end, kind, room } = dated;
    const likeness = JSON.stringify([subjectRef, weekdayOf(date), start, end, kind, room]);
    const copy = timesListed.get(likeness + date) ?? 0;
    timesListed.set(likeness + date, copy + 1);

    const key = copy === 0 ? likeness : `${likeness}${copy}`;
    const group = groups.get(key);
    if (group) group.push(dated);
    else groups.set(key, [dated]);
  }
  return groups;
}

/**
 * Folds classes into the fewest slots that give exactly those classes back: one for each subject,
 * weekday, time, kind and room. A lone class becomes a one-off, with `from` equal to `until`.
 */
export function buildSlots<T extends DatedClass>(classes: readonly T[]): BuiltSlot<T>[] {
  const inOrder = [...classes].sort((a, b) => Number(a.date > b.date) - Number(a.date < b.date));
  return Array.from(groupBySlot(inOrder), ([key, group]) => {
    const [{ subjectRef, date, start, end, room, kind }, ...later] = group;
    const rhythm = rhythmOf([date, ...later.map((dated) => dated.date)]);
    return { key, subjectRef, start, end, room, kind, ...rhythm, classes: group };
  });
}
