import { shallow } from 'zustand/shallow';
import { isUnmarked, isUpcoming } from '../domain/attendance/register';
import { standingOf, subjectTimetables } from '../domain/attendance/standing';
import type { Standing, StandingOptions } from '../domain/attendance/standing';
import type { Semester, Subject } from '../types/records';
import type { Moment, Timetable } from '../types/timetable';

interface Remembered<Result> extends StandingOptions {
  timetable: Timetable;
  result: Result;
}

// A record keeps its identity until it changes, so an entry here goes when its record does.
const bySubject = new WeakMap<Subject, Remembered<Standing>>();
const bySemester = new WeakMap<Semester, Remembered<readonly Standing[]>>();

/** The clock changes a standing only by crossing the start of one of its classes. */
function holdsAt({ unmarked, upcoming }: Standing, now: Moment): boolean {
  const [last, next] = [unmarked.at(-1), upcoming[0]];
  return (!last || isUnmarked(last, now)) && (!next || isUpcoming(next, now));
}

function cachedStanding(
  timetable: Timetable,
  subject: Subject,
  options: StandingOptions,
): Standing {
  const known = bySubject.get(subject);
  if (
    known?.timetable.semester === timetable.semester &&
    known.timetable.specialDays === timetable.specialDays &&
    shallow(known.timetable.slots, timetable.slots) &&
    shallow(known.timetable.sessions, timetable.sessions) &&
    known.defaultTargetPct === options.defaultTargetPct &&
    holdsAt(known.result, options.now)
  ) {
    return known.result;
  }
  const result = standingOf(timetable, subject, options);
  bySubject.set(subject, { ...options, timetable, result });
  return result;
}

/** Works out only the subjects that have changed. The others, and the list, keep their identity. */
export function cachedStandings(
  timetable: Timetable,
  options: StandingOptions,
): readonly Standing[] {
  const known = bySemester.get(timetable.semester);
  if (known && shallow(known, { ...known, ...options, timetable })) return known.result;

  const timetableOf = subjectTimetables(timetable);
  const standings = timetable.subjects.map((subject) =>
    cachedStanding(timetableOf(subject), subject, options),
  );
  const result = known && shallow(known.result, standings) ? known.result : standings;
  bySemester.set(timetable.semester, { ...options, timetable, result });
  return result;
}
