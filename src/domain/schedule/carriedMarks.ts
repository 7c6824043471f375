import { weekdayOf } from '@leeway/protocol/dates';
import type { LocalDate } from '@leeway/protocol/dates';
import type { Change, Session, Slot } from '../../types/records';
import type { Timetable } from '../../types/timetable';
import { planClear } from '../attendance/marking';
import { registerBetween } from '../attendance/register';
import type { RegisterEntry } from '../attendance/register';
import { patch, put } from '../records/changes';
import { slotSessionId } from '../records/ids';
import { rangeOfTarget } from './editScope';
import type { EditTarget } from './editScope';
import { inWeekOf } from './ranges';
import { isOneOff, slotDatesIn } from './slotDates';

/** Kind and units are corrected only if the edit changed them, as one mark may have its own. */
function corrected(mark: Session, before: Slot, after: Slot, date: LocalDate): Session {
  const { id: slotId, subjectId, start, end } = after;
  const kind = after.kind === before.kind ? mark.kind : after.kind;
  const units = after.units === before.units ? mark.units : after.units;
  const id = slotSessionId(slotId, date);
  return { ...mark, id, slotId, subjectId, date, start, end, kind, units };
}

export function entriesOf(timetable: Timetable, target: EditTarget): RegisterEntry[] {
  const { from, until } = rangeOfTarget(timetable, target);
  return registerBetween(timetable, from, until).filter(({ scheduled }) =>
    scheduled?.slotIds.includes(target.slot.id),
  );
}

function dateAfterEdit(date: LocalDate, before: Slot, after: Slot): LocalDate {
  const onlyDate = isOneOff(after) ? after.from : null;
  return onlyDate ?? (weekdayOf(date) === before.weekday ? inWeekOf(date, after.weekday) : date);
}

/** A class that the portal has marked stays where it was, so `after` must not hold it again. */
export function withoutPortalMarked(timetable: Timetable, target: EditTarget, after: Slot): Slot {
  const doubled = entriesOf(timetable, target).flatMap(({ portal, date, subjectId }) => {
    const newDate = dateAfterEdit(date, target.slot, after);
    return portal && (newDate !== date || subjectId !== after.subjectId) ? newDate : [];
  });
  return doubled.length > 0
    ? { ...after, skipDates: [...after.skipDates, ...doubled].sort() }
    : after;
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

  function carryOwn(entry: RegisterEntry): Change[] {
    const { own, portal } = entry;
    if (!own) return [];
    const date = dateAfterEdit(own.date, before, after);
    const changesDay = date !== own.date;

    // The portal's mark cannot move, and the two count once only while they stay together.
    if (portal && (changesDay || after.subjectId !== own.subjectId)) return [];
    // A class that is put off did not take place, and is marked afresh on its new date.
    const isPutOff = changesDay && (date > today || own.status === 'cancelled');
    if (isOneOff(after) && isPutOff) return planClear(entry);
    if (date > today || !newDates.has(date)) return [];

    const moved = corrected(own, before, after, date);
    if (moved.id === own.id) return [put('session', moved)];
    return takenIds.has(moved.id) ? [] : [...planClear(entry), put('session', moved)];
  }

  function reweighPortal({ portal }: RegisterEntry): Change[] {
    const { units } = after;
    return portal && units !== before.units ? [patch('session', portal.id, { units })] : [];
  }

  return entriesOf(timetable, target).flatMap((entry) => [
    ...carryOwn(entry),
    ...reweighPortal(entry),
  ]);
}
