import type { SpecialDay } from '../../types/records';
import type { Timetable } from '../../types/timetable';
import { classesBetween } from '../schedule/classes';
import { registerBetween } from './register';
import type { RegisterEntry } from './register';

/** The classes that the student has marked, and that this holiday or swap would take away. */
export function markedClassesUnder(timetable: Timetable, day: SpecialDay): RegisterEntry[] {
  const specialDays = [...timetable.specialDays.filter(({ id }) => id !== day.id), day];
  const left = classesBetween({ ...timetable, specialDays }, day.from, day.until);
  const keysLeft = new Set(left.map(({ key }) => key));
  return registerBetween(timetable, day.from, day.until).filter(
    ({ own, scheduled }) => own && scheduled && !keysLeft.has(scheduled.key),
  );
}
