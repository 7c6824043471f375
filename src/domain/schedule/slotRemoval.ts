import { addDays } from '@leeway/protocol/dates';
import type { LocalDate } from '@leeway/protocol/dates';
import type { Change, Slot } from '../../types/records';
import type { Timetable } from '../../types/timetable';
import { planClear } from '../attendance/marking';
import { patch, remove } from '../records/changes';
import { entriesOf } from './carriedMarks';
import type { Schedule, ScheduledClass } from './classes';
import { classesOfTarget } from './editScope';
import type { EditTarget } from './editScope';
import { isOneOff } from './slotDates';

/** A slot that loses classes, and what it becomes: null when nothing is left of it. */
export interface Withdrawal {
  id: string;
  remainder: Slot | null;
}

/** An imported slot is only ever skipped. The next import would restore one that was deleted. */
function withoutDates(slot: Slot, dates: readonly LocalDate[]): Slot | null {
  if (slot.source === 'manual' && isOneOff(slot)) return null;
  return { ...slot, skipDates: [...slot.skipDates, ...dates].sort() };
}

function endedBefore(slot: Slot, date: LocalDate): Slot {
  const skipDates = slot.skipDates.filter((skipped) => skipped < date);
  return { ...slot, until: addDays(date, -1), skipDates };
}

/** Says that a slot may go on standing for its class on a date. */
type Spared = (slot: Slot, date: LocalDate) => boolean;

function withdrawClasses(
  slots: readonly Slot[],
  classes: readonly ScheduledClass[],
  isSpared?: Spared,
): Withdrawal[] {
  return slots.flatMap((slot) => {
    const dates = classes
      .filter(({ slotIds, date }) => slotIds.includes(slot.id) && !isSpared?.(slot, date))
      .map(({ date }) => date);
    return dates.length > 0 ? [{ id: slot.id, remainder: withoutDates(slot, dates) }] : [];
  });
}

/** Takes the target's classes out of its slot, and out of any slot that is merged with it. */
export function withdraw(schedule: Schedule, target: EditTarget, isSpared?: Spared): Withdrawal[] {
  const { slot, date, scope } = target;
  const classes = classesOfTarget(schedule, target);
  const others = schedule.slots.filter(({ id }) => id !== slot.id);
  const merged = withdrawClasses(others, classes, isSpared);

  if (scope === 'this' || slot.source !== 'manual') {
    return [...withdrawClasses([slot], classes), ...merged];
  }
  return [{ id: slot.id, remainder: scope === 'all' ? null : endedBefore(slot, date) }, ...merged];
}

export function changeFor({ id, remainder }: Withdrawal): Change {
  return remainder
    ? patch('slot', id, { until: remainder.until, skipDates: remainder.skipDates })
    : remove('slot', id);
}

/** Takes single classes off the timetable. Their marks are kept. */
export function planDrop(schedule: Schedule, classes: readonly ScheduledClass[]): Change[] {
  return withdrawClasses(schedule.slots, classes).map(changeFor);
}

/** Deletes a slot, or a part of it. Marks are kept, but for that of one class that was not held. */
export function planSlotDelete(timetable: Timetable, target: EditTarget): Change[] {
  const notHeld = target.scope === 'this' ? entriesOf(timetable, target) : [];
  return [...withdraw(timetable, target).map(changeFor), ...notHeld.flatMap(planClear)];
}
