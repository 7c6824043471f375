import { dateOfDayNumber, dayNumber } from '@leeway/protocol/dates';
import type { DateRange } from '@leeway/protocol/dates';
import { sharedRange } from '../schedule/ranges';

/** Longer than a break within a semester, such as four weeks at Easter. */
const DAYS_BETWEEN_TERMS = 35;
const MAX_TERM_DAYS = 366;

/** Day numbers as ranges, with a new range wherever two are more than `maxStep` apart. */
export function runsOf(days: Iterable<number>, maxStep: number): DateRange[] {
  const runs: [first: number, last: number][] = [];
  for (const day of [...new Set(days)].sort((a, b) => a - b)) {
    const run = runs.at(-1);
    if (run && day - run[1] <= maxStep) run[1] = day;
    else runs.push([day, day]);
  }
  return runs.map(([first, last]) => ({
    from: dateOfDayNumber(first),
    until: dateOfDayNumber(last),
  }));
}

export function termsOf(teachingDays: Iterable<number>): DateRange[] {
  return runsOf(teachingDays, DAYS_BETWEEN_TERMS).filter(
    ({ from, until }) => dayNumber(until) - dayNumber(from) < MAX_TERM_DAYS,
  );
}

export function rangesMeet(a: DateRange, b: DateRange): boolean {
  const { from, until } = sharedRange(a, b);
  return from <= until;
}

/** A semester's dates, stretched over the terms that reach into it. The preview then offers them. */
export function stretchOverTerms(semester: DateRange, terms: readonly DateRange[]): DateRange {
  const ranges = [semester, ...terms.filter((term) => rangesMeet(term, semester))];
  const ends = ranges.flatMap(({ from, until }) => [dayNumber(from), dayNumber(until)]);
  return runsOf(ends, Infinity)[0] ?? semester;
}
