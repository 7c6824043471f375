import { dequal } from 'dequal';
import type { Stored } from '../types/records';
import type { Timetable } from '../types/timetable';
import { indexById } from '../utils/collections';

// Whatever has not changed keeps its identity, so that only what has is computed and drawn again.

export function reuse<T>(previous: T, next: T): T {
  return dequal(previous, next) ? previous : next;
}

export function reuseEach<T extends { id: string }>(
  previous: readonly T[],
  next: readonly T[],
): readonly T[] {
  const known = indexById(previous);
  const merged = next.map((item) => reuse(known.get(item.id) ?? item, item));
  const isSame =
    merged.length === known.size && merged.every((item) => known.get(item.id) === item);
  return isSame ? previous : merged;
}

export function reuseTimetable(previous: Timetable, next: Timetable): Timetable {
  return reuse(previous, {
    semester: reuse(previous.semester, next.semester),
    subjects: reuseEach(previous.subjects, next.subjects),
    slots: reuseEach(previous.slots, next.slots),
    sessions: reuseEach(previous.sessions, next.sessions),
    specialDays: reuseEach(previous.specialDays, next.specialDays),
  });
}

/** The timetable after these marks were written, without reading it again. */
export function withWrittenMarks(timetable: Timetable, written: Stored<'session'>[]): Timetable {
  const subjects = indexById(timetable.subjects);
  const sessions = indexById(timetable.sessions);
  for (const session of written) {
    if (session.deleted || !subjects.has(session.subjectId)) sessions.delete(session.id);
    else sessions.set(session.id, session);
  }
  return { ...timetable, sessions: [...sessions.values()] };
}
