import type { LocalDate, LocalTime } from '@leeway/protocol/dates';
import type { Semester, Session, Slot, SpecialDay, Subject } from './records';

/** One semester's live records, in no set order. Every attendance figure is derived from it. */
export interface Timetable {
  semester: Semester;
  subjects: readonly Subject[];
  slots: readonly Slot[];
  sessions: readonly Session[];
  specialDays: readonly SpecialDay[];
}

/** A minute on the student's own calendar and wall clock. */
export interface Moment {
  date: LocalDate;
  time: LocalTime;
}
