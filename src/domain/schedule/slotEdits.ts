import type { LocalDate } from '@leeway/protocol/dates';
import { dequal } from 'dequal/lite';
import type { Change, Slot } from '../../types/records';
import type { Timetable } from '../../types/timetable';
import { StudentError } from '../../utils/errors';
import { put } from '../records/changes';
import { MANUAL } from '../records/defaults';
import { onlyOn } from './builders';
import { carryMarks, withoutPortalMarked } from './carriedMarks';
import { describeSameClass } from './classes';
import type { ScheduledClass } from './classes';
import type { EditTarget } from './editScope';
import { findOverlap } from './overlap';
import type { Overlap } from './overlap';
import { inWeekOf } from './ranges';
import { isOneOff, slotDatesIn } from './slotDates';
import { changeFor, withdraw } from './slotRemoval';

export interface PlanContext {
  today: LocalDate;
  newId: () => string;
}

export interface SlotPlan {
  changes: Change[];
  /** The slot that holds the edited classes afterwards. */
  slot: Slot;
  /** When there is one, the plan must not be saved. */
  overlap: Overlap | null;
}

/** The part of `slot` from `cut` on, in the same weeks if it does not run every week. */
function startingAt(timetable: Timetable, slot: Slot, cut: LocalDate): Slot {
  const first = slotDatesIn(timetable)(slot).find((date) => date >= cut);
  const skipDates = slot.skipDates.filter((date) => date >= cut);
  if (slot.everyWeeks === 1 || !first) {
    return { ...slot, from: slot.from && slot.from > cut ? slot.from : cut, skipDates };
  }
  // The two differ when the first class is on a swapped day.
  const anchor = inWeekOf(first, slot.weekday);
  return {
    ...slot,
    from: anchor < first ? anchor : first,
    skipDates: anchor < cut ? [anchor, ...skipDates] : skipDates,
  };
}

function withinScope(
  timetable: Timetable,
  target: EditTarget,
  edited: Slot,
  today: LocalDate,
): Slot {
  const { slot, date, scope } = target;
  if (scope === 'all' || isOneOff(edited)) return edited;
  const newDate = edited.weekday === slot.weekday ? date : inWeekOf(date, edited.weekday);
  if (scope === 'this') return { ...edited, ...onlyOn(newDate) };
  // A class that moves to earlier in its week runs in that week too, unless the day has gone.
  return startingAt(timetable, edited, today <= newDate && newDate < date ? newDate : date);
}

/** An import keeps a slot's units and dropped dates, and would overwrite any other change. */
function canEditInPlace({ slot, scope }: EditTarget, edited: Slot): boolean {
  const { units, skipDates } = edited;
  const survivesImport = dequal(edited, { ...slot, units, skipDates });
  return scope === 'all' && (slot.source === 'manual' || survivesImport);
}

/** Applies `edited`, the whole slot as the student left it, to the target's classes alone. */
export function planSlotEdit(
  timetable: Timetable,
  target: EditTarget,
  edited: Slot,
  { today, newId }: PlanContext,
): SlotPlan {
  const replacement = withoutPortalMarked(
    timetable,
    target,
    withinScope(timetable, target, edited, today),
  );
  const slot = canEditInPlace(target, replacement)
    ? replacement
    : { ...replacement, ...MANUAL, id: newId(), importedSkipDates: [] };

  const dates = new Set(slotDatesIn(timetable)(slot));
  const staysMerged = (other: Slot, date: LocalDate): boolean =>
    dates.has(date) && describeSameClass(slot, other);
  const withdrawals = withdraw(timetable, target, staysMerged).filter(({ id }) => id !== slot.id);
  const slotsLeft = timetable.slots.flatMap((each) => {
    const withdrawal = withdrawals.find(({ id }) => id === each.id);
    return withdrawal ? (withdrawal.remainder ?? []) : each;
  });

  return {
    slot,
    overlap: findOverlap({ ...timetable, slots: slotsLeft }, slot, target.slot),
    changes: [
      ...withdrawals.map(changeFor),
      put('slot', slot),
      ...carryMarks(timetable, target, slot, today),
    ],
  };
}

export type ClassDetails = Pick<Slot, 'subjectId' | 'start' | 'end' | 'room' | 'kind' | 'units'>;

/** Moves one class to another date or time. The rest of its slot stays as it is. */
export function planMove(
  timetable: Timetable,
  moving: Pick<ScheduledClass, 'slotId' | 'date'>,
  { date, ...details }: { date: LocalDate } & Partial<ClassDetails>,
  context: PlanContext,
): SlotPlan {
  const slot = timetable.slots.find(({ id }) => id === moving.slotId);
  if (!slot) throw new StudentError('That class is no longer in your timetable.');
  const target: EditTarget = { slot, date: moving.date, scope: 'this' };
  return planSlotEdit(timetable, target, { ...slot, ...details, ...onlyOn(date) }, context);
}
