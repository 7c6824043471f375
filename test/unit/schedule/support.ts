import { randomUUID } from 'node:crypto';
import { addDays, weekdayOf, WEEKDAYS } from '@leeway/protocol/dates';
import fc from 'fast-check';
import { slotSessionId } from '../../../src/domain/records/ids';
import { classesBetween } from '../../../src/domain/schedule/classes';
import { aSemester, aSession, aSlot, aSpecialDay, aSubject } from '../../support/records';

export const physics = aSubject({ name: 'Physics' });
export const maths = aSubject({ name: 'Maths' });
export const PORTAL = { source: 'portal', sourceId: 'moodle', portalRef: 'ref' } as const;

export const physicsSlot = (fields = {}) => aSlot({ subjectId: physics.id, ...fields });
export const mathsSlot = (fields = {}) => aSlot({ subjectId: maths.id, ...fields });
export const on = (today) => ({ today, newId: randomUUID });

export function timetableOf(records = {}) {
  const empty = { slots: [], sessions: [], specialDays: [] };
  return { semester: aSemester(), subjects: [physics, maths], ...empty, ...records };
}

export function markOf(slot, date, fields = {}) {
  const { id: slotId, subjectId, start, end, kind, units } = slot;
  const id = slotSessionId(slotId, date);
  return aSession({ id, slotId, subjectId, date, start, end, kind, units, ...fields });
}

export function after(timetable, changes) {
  return changes.reduce((current, { action, entity, id, fields }) => {
    const list = `${entity}s`;
    const others = current[list].filter((record) => record.id !== id);
    const old = current[list].find((record) => record.id === id);
    return {
      ...current,
      [list]: action === 'remove' ? others : [...others, { ...old, ...fields }],
    };
  }, timetable);
}

export function allClasses(timetable) {
  return classesBetween(timetable, timetable.semester.startDate, timetable.semester.endDate);
}

/** Classes or marks as sorted "01-12 10:00". */
export function when(items) {
  return items.map(({ date, start }) => `${date.slice(5)} ${start}`).sort();
}

export const anyDate = fc.integer({ min: -10, max: 80 }).map((days) => addDays('2027-01-11', days));
export const anyWeekday = fc.constantFrom(...WEEKDAYS);

const anyRhythm = fc.oneof(
  {
    weight: 1,
    arbitrary: anyDate.map((day) => ({ weekday: weekdayOf(day), from: day, until: day })),
  },
  {
    weight: 4,
    arbitrary: fc.record({
      weekday: anyWeekday,
      from: fc.option(anyDate, { freq: 2 }),
      until: fc.option(anyDate, { freq: 2 }),
      everyWeeks: fc.integer({ min: 1, max: 3 }),
      skipDates: fc.array(anyDate, { maxLength: 12 }),
    }),
  },
);

const anySlot = fc
  .tuple(anyRhythm, fc.constantFrom(physicsSlot, mathsSlot), fc.integer({ min: 10, max: 15 }))
  .map(([rhythm, build, hour]) => build({ ...rhythm, start: `${hour}:00`, end: `${hour + 2}:00` }));

const anySpecialDay = fc
  .tuple(anyDate, fc.nat(6), fc.option(anyWeekday, { freq: 2 }))
  .map(([from, extraDays, followsWeekday]) => ({
    extraDays,
    day: aSpecialDay({ from, until: addDays(from, extraDays), followsWeekday }),
  }));

/** Manual slots only. Special days differ in length, so that it is plain which one governs. */
export const anyTimetable = fc
  .record({
    semester: fc.tuple(fc.nat(6), fc.nat(70)).map(([offset, days]) => {
      const startDate = addDays('2027-01-11', offset);
      return aSemester({ startDate, endDate: addDays(startDate, days) });
    }),
    slots: fc.array(anySlot, { maxLength: 8 }),
    specialDays: fc
      .uniqueArray(anySpecialDay, { maxLength: 5, selector: ({ extraDays }) => extraDays })
      .map((days) => days.map(({ day }) => day)),
  })
  .map(timetableOf);
