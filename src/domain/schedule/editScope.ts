import type { DateRange, LocalDate } from '@leeway/protocol/dates';
import type { Slot } from '../../types/records';
import type { Timetable } from '../../types/timetable';
import { classesBetween } from './classes';
import type { Schedule, ScheduledClass } from './classes';
import { slotDatesIn } from './slotDates';

export type EditScope = 'this' | 'onward' | 'all';

/** The class that the student opened. */
export interface OpenedClass {
  slot: Slot;
  date: LocalDate;
}

/** Which of a slot's classes an edit or a delete is for. */
export interface EditTarget extends OpenedClass {
  scope: EditScope;
}

export function rangeOfTarget({ semester }: Schedule, { date, scope }: EditTarget): DateRange {
  return {
    from: scope === 'all' ? semester.startDate : date,
    until: scope === 'this' ? date : semester.endDate,
  };
}

export function classesOfTarget(schedule: Schedule, target: EditTarget): ScheduledClass[] {
  const { from, until } = rangeOfTarget(schedule, target);
  return classesBetween(schedule, from, until).filter(({ slotIds }) =>
    slotIds.includes(target.slot.id),
  );
}

/** The scopes worth asking about. A slot that has yet to begin is simply edited whole. */
export function scopesFor(
  timetable: Timetable,
  { slot, date }: OpenedClass,
  today: LocalDate,
): EditScope[] {
  const [first, second] = slotDatesIn(timetable)(slot);
  if (!first || !second) return ['all'];
  if (first < date) return ['this', 'onward', 'all'];
  const hasPast = first < today || timetable.sessions.some(({ slotId }) => slotId === slot.id);
  return hasPast ? ['this', 'all'] : ['all'];
}
