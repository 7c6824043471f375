import { CLASS_KINDS } from '@leeway/protocol/classes';
import { addDays } from '@leeway/protocol/dates';
import { recurrenceDates } from '@leeway/protocol/recurrence';
import { buildSlots } from '@leeway/protocol/slotBuilder';
import fc from 'fast-check';

const MONDAY = '2026-10-05';
const PHYSICS = {
  subjectRef: 'physics',
  start: '09:00',
  end: '10:00',
  room: 'B12',
  kind: 'lecture',
};
const SEEDED = { seed: 8, numRuns: 100 };

const inWeeks = (weeks, fields = {}) =>
  weeks.map((week) => ({ ...PHYSICS, ...fields, date: addDays(MONDAY, week * 7) }));

const anyClasses = fc.array(
  fc.record({
    subjectRef: fc.constantFrom('physics', 'maths'),
    date: fc.tuple(fc.nat(15), fc.nat(1)).map(([week, day]) => addDays(MONDAY, week * 7 + day)),
    start: fc.constant('09:00'),
    end: fc.constantFrom('10:00', '11:00'),
    room: fc.constantFrom('', 'B12'),
    kind: fc.constantFrom(...CLASS_KINDS),
  }),
  { maxLength: 200, size: 'max' },
);

const asLines = (classes) =>
  classes.map((c) => [c.subjectRef, c.date, c.start, c.end, c.room, c.kind].join()).sort();

test('a weekly class is one slot, with its weeks off skipped', () => {
  expect(buildSlots(inWeeks([3, 0, 1, 4]))).toMatchObject([
    { weekday: 1, from: MONDAY, until: '2026-11-02', everyWeeks: 1, skipDates: ['2026-10-19'] },
  ]);
});

test('alternate weeks are one slot, also with a week off', () => {
  expect(buildSlots(inWeeks([0, 2, 6]))).toMatchObject([
    { everyWeeks: 2, skipDates: ['2026-11-02'] },
  ]);
});

test('a week in another room is a one-off beside the weekly slot', () => {
  expect(buildSlots([...inWeeks([0, 1, 3]), ...inWeeks([2], { room: 'Hall' })])).toMatchObject([
    { room: 'B12', skipDates: ['2026-10-19'] },
    { room: 'Hall', from: '2026-10-19', until: '2026-10-19', everyWeeks: 1, skipDates: [] },
  ]);
});

test('the slots expand to exactly the classes that they were built from', () => {
  fc.assert(
    fc.property(anyClasses, (classes) => {
      const slots = buildSlots(classes);
      const expanded = slots.flatMap((slot) =>
        recurrenceDates(slot).map((date) => ({ ...slot, date })),
      );
      expect(asLines(expanded)).toEqual(asLines(classes));
      expect(new Set(slots.map((slot) => slot.key)).size).toBe(slots.length);
    }),
    SEEDED,
  );
});

test('a class keeps its slot key when other classes come or go', () => {
  const keysIn = (classes) =>
    new Map(buildSlots(classes).flatMap((slot) => slot.classes.map((c) => [c, slot.key])));
  fc.assert(
    fc.property(anyClasses, anyClasses, (kept, added) => {
      const [before, after] = [keysIn(kept), keysIn([...kept, ...added])];
      expect(kept.map((c) => after.get(c))).toEqual(kept.map((c) => before.get(c)));
    }),
    SEEDED,
  );
});
