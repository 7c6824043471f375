import type { Change, Slot, Subject } from '../../types/records';
import type { Timetable } from '../../types/timetable';
import { subjectTimetables } from '../attendance/standing';
import { titleKey } from '../grades/courses';
import { patch, remove } from '../records/changes';

const SAME_SLOT = ['weekday', 'start', 'end', 'from', 'until', 'everyWeeks'] as const;

/** Another subject of this name, unless their codes tell the two apart. */
export function namesakeOf(
  subjects: readonly Subject[],
  { id, name, code }: Pick<Subject, 'name'> & Partial<Subject>,
): Subject | undefined {
  return subjects.find(
    (other) =>
      other.id !== id &&
      titleKey(other.name) === titleKey(name) &&
      (!code || !other.code || titleKey(other.code) === titleKey(code)),
  );
}

/** Moves a subject's slots and marks to another. Null if an import would bring them back. */
export function planMerge(timetable: Timetable, merged: Subject, kept: Subject): Change[] | null {
  const timetableOf = subjectTimetables(timetable);
  const { slots, sessions } = timetableOf(merged);
  if ([merged, ...slots, ...sessions].some(({ source }) => source !== 'manual')) return null;

  const moved = { subjectId: kept.id };
  const isThereAlready = (slot: Slot): boolean =>
    timetableOf(kept).slots.some((other) =>
      SAME_SLOT.every((field) => other[field] === slot[field]),
    );
  return [
    ...slots.map((slot) =>
      isThereAlready(slot) ? remove('slot', slot.id) : patch('slot', slot.id, moved),
    ),
    ...sessions.map(({ id }) => patch('session', id, moved)),
    patch('subject', kept.id, {
      code: kept.code ?? merged.code,
      credits: kept.credits ?? merged.credits,
      targetPct: kept.targetPct ?? merged.targetPct,
      opening: kept.opening?.held ? kept.opening : (merged.opening ?? kept.opening),
    }),
    remove('subject', merged.id),
  ];
}
