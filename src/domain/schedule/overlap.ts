import type { LocalDate, LocalTime } from '@leeway/protocol/dates';
import type { Slot } from '../../types/records';
import type { Timetable } from '../../types/timetable';
import { describeSameClass } from './classes';
import { timesCross } from './ranges';
import { slotDatesIn } from './slotDates';

export interface Overlap {
  /** The other class's slot. */
  slot: Slot;
  subjectName: string;
  /** The first date that the two share. */
  date: LocalDate;
}

/**
 * The first class that `slot` would overlap. When it is an edit of `original`, an overlap that was
 * there already is let through: one that an import or sync brought must not block a change of room.
 */
export function findOverlap(
  timetable: Omit<Timetable, 'sessions'>,
  slot: Slot,
  original?: Slot,
): Overlap | null {
  const datesOf = slotDatesIn(timetable);
  const ownDates = new Set(datesOf(slot));
  const originalDates = new Set(original && datesOf(original));

  for (const other of timetable.slots) {
    if (other.id === slot.id || !timesCross(slot, other) || describeSameClass(slot, other))
      continue;
    const crossedBefore = original && original.id !== other.id && timesCross(original, other);
    const date = datesOf(other).find(
      (day) => ownDates.has(day) && !(crossedBefore && originalDates.has(day)),
    );
    const subject = date && timetable.subjects.find(({ id }) => id === other.subjectId);
    if (subject) return { slot: other, subjectName: subject.name, date };
  }
  return null;
}

export function describeOverlap(
  { slot, subjectName }: Overlap,
  formatTime: (time: LocalTime) => string,
): string {
  return `Overlaps with ${subjectName} ${slot.kind}, ${formatTime(slot.start)}–${formatTime(slot.end)}.`;
}
