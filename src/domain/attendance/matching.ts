import type { Session } from '../../types/records';
import { compareText } from '../../utils/collections';
import type { ScheduledClass } from '../schedule/classes';
import { timesCross } from '../schedule/ranges';

/** Everything that is known of one class. */
export interface Match {
  /** The scheduled class or, for a class that the timetable lacks, its first mark. */
  basis: ScheduledClass | Session;
  scheduled: ScheduledClass | null;
  portal: Session | null;
  own: Session | null;
  /** Further marks of the student's for this class, as two phones can leave. They never count. */
  repeats: Session[];
}

type Marker = 'portal' | 'own';
type Timed = Pick<Session, 'start' | 'end'>;
type Fit = (mark: Session, match: Match) => boolean;

export function atSameTime(a: Timed, b: Timed): boolean {
  if (a.start === null || b.start === null) return false;
  return (
    a.start === b.start ||
    timesCross({ start: a.start, end: a.end ?? a.start }, { start: b.start, end: b.end ?? b.start })
  );
}

const ofItsSlot: Fit = ({ slotId }, { scheduled }) =>
  slotId !== null && scheduled !== null && scheduled.slotIds.includes(slotId);

const CERTAIN_FITS: Fit[] = [
  (mark, { scheduled }) => mark.slotId === scheduled?.slotId,
  ofItsSlot,
  (mark, { basis }) => mark.start !== null && mark.start === basis.start,
  (mark, { basis }) => atSameTime(mark, basis),
];

const LIKELY_FITS: Fit[] = [(mark, { basis }) => mark.kind === basis.kind, () => true];

/** Gives each mark the free class that fits best, and returns the marks that found none. */
function seat(marks: Session[], matches: Match[], marker: Marker, fits: Fit[]): Session[] {
  let waiting = marks;
  for (const fit of fits) {
    if (waiting.length === 0) break;
    waiting = waiting.filter((mark) => {
      const free = matches.find((match) => match[marker] === null && fit(mark, match));
      if (free) free[marker] = mark;
      return !free;
    });
  }
  return waiting;
}

/** Its slot has gone from this day, or it never named a slot or a time. */
function isAdrift(mark: Session, matches: Match[]): boolean {
  if (mark.slotId === null) return mark.start === null;
  return !matches.some((match) => ofItsSlot(mark, match));
}

function place(marks: Session[], matches: Match[], marker: Marker): void {
  const unseated: Match[] = [];
  for (const mark of seat(marks, matches, marker, CERTAIN_FITS)) {
    // A portal can keep two registers for one hour, and counts both. A student is there once.
    const repeated = [...matches, ...unseated].find(({ own }) => own && atSameTime(own, mark));
    if (repeated) repeated.repeats.push(mark);
    else unseated.push({ ...emptyMatch(mark, null), [marker]: mark });
  }

  const adrift = unseated
    .flatMap((match) => match[marker] ?? [])
    .filter((mark) => isAdrift(mark, matches));
  seat(adrift, matches, marker, LIKELY_FITS);

  for (const alone of unseated) {
    const host = matches.find((match) => match[marker] === alone[marker]);
    if (host) host.repeats.push(...alone.repeats);
    else matches.push(alone);
  }
}

function emptyMatch(basis: Match['basis'], scheduled: ScheduledClass | null): Match {
  return { basis, scheduled, portal: null, own: null, repeats: [] };
}

function earliestFirst(a: Session, b: Session): number {
  return compareText(a.start ?? '', b.start ?? '') || compareText(a.id, b.id);
}

/** Pairs one subject's classes and marks of one day, so that each class counts once. */
export function matchDay(classes: readonly ScheduledClass[], marks: readonly Session[]): Match[] {
  const matches = classes.map((scheduled) => emptyMatch(scheduled, scheduled));
  for (const marker of ['portal', 'own'] as const) {
    const theirs = marks.filter(({ source }) => (source === 'portal') === (marker === 'portal'));
    if (theirs.length > 0) place(theirs.sort(earliestFirst), matches, marker);
  }
  return matches;
}
