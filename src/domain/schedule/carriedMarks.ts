import { weekdayOf } from '@leeway/protocol/dates';
import type { LocalDate } from '@leeway/protocol/dates';
import type { Change, Session, Slot } from '../../types/records';
import type { Timetable } from '../../types/timetable';
import { patch, put, remove } from '../records/changes';
import { slotSessionId } from '../records/ids';
import { classesOfTarget } from './editScope';
import type { EditTarget } from './editScope';
import { inWeekOf } from './ranges';
import { isOneOff, slotDatesIn } from './slotDates';

function marksOfTarget(timetable: Timetable, target: EditTarget): Session[] {
  const classes = classesOfTarget(timetable, target);
  return timetable.sessions.filter(({ slotId, date }) =>
    classes.some((each) => each.date === date && slotId !== null && each.slotIds.includes(slotId)),
  );
}

/** Only what the edit changed is corrected, so units that were set on one mark alone survive. */
function corrected(mark: Session, before: Slot, after: Slot, date: LocalDate): Session {
  const { id: slotId, subjectId, start, end } = after;
  const kind = after.kind === before.kind ? mark.kind : after.kind;
  const units = after.units === before.units ? mark.units : after.units;
  const id = slotSessionId(slotId, date);
  return { ...mark, id, slotId, subjectId, date, start, end, kind, units };
}

/**
 * Takes the marks of the edited classes along to `after`, so that no class is left both marked on
 * its old day and unmarked on its new one. Marks outside the edit's scope are not touched.
 */
export function carryMarks(
  timetable: Timetable,
  target: EditTarget,
  after: Slot,
  today: LocalDate,
): Change[] {
  const before = target.slot;
  const newDates = new Set(slotDatesIn(timetable)(after));
  const takenIds = new Set(timetable.sessions.map(({ id }) => id));
  const isSingleClass = isOneOff(after) && (target.scope === 'this' || isOneOff(before));

  function newDateOf({ date }: Session): LocalDate {
    if (isSingleClass) return after.from ?? date;
    return weekdayOf(date) === before.weekday ? inWeekOf(date, after.weekday) : date;
  }

  return marksOfTarget(timetable, target).flatMap((mark) => {
    if (mark.source !== 'manual') {
      return after.units === before.units
        ? []
        : [patch('session', mark.id, { units: after.units })];
    }
    const date = newDateOf(mark);
    const isPutOff = date !== mark.date && (date > today || mark.status === 'cancelled');
    // A class that is put off did not take place, and is marked afresh on its new date.
    if (isSingleClass && isPutOff) return [remove('session', mark.id)];
    if (date > today || !newDates.has(date)) return [];

    const moved = corrected(mark, before, after, date);
    if (moved.id === mark.id) return [put('session', moved)];
    return takenIds.has(moved.id) ? [] : [remove('session', mark.id), put('session', moved)];
  });
}
