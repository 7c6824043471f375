import { onlyOn } from '../../../src/domain/schedule/builders';
import { classesBetween } from '../../../src/domain/schedule/classes';
import { aSpecialDay } from '../../support/records';
import {
  allClasses,
  maths,
  mathsSlot,
  physics,
  physicsSlot,
  PORTAL,
  timetableOf,
  when,
} from './support';

const classesOn = (timetable, date) => classesBetween(timetable, date, date);
const saturdayAsTuesday = aSpecialDay({
  from: '2027-01-30',
  until: '2027-01-30',
  followsWeekday: 2,
});

test('no class falls outside the semester', () => {
  const classes = classesBetween(
    timetableOf({ slots: [physicsSlot({ from: '2026-12-01', until: '2027-12-01' })] }),
    '2026-01-01',
    '2028-01-01',
  );
  expect(classes).toHaveLength(15);
  expect([classes[0].date, classes[14].date]).toEqual(['2027-01-12', '2027-04-20']);
});

test('one subject twice in a day is two classes, in time order', () => {
  const slots = [physicsSlot({ start: '14:00', end: '15:00' }), physicsSlot()];
  expect(classesOn(timetableOf({ slots }), '2027-01-12').map(({ start }) => start)).toEqual([
    '10:00',
    '14:00',
  ]);
});

test('a holiday on 26 January has no class', () => {
  const timetable = timetableOf({ slots: [physicsSlot()], specialDays: [aSpecialDay()] });
  expect(classesOn(timetable, '2027-01-26')).toEqual([]);
  expect(allClasses(timetable)).toHaveLength(14);
});

test('Saturday 30 January follows Tuesday, in place of its own classes', () => {
  const slots = [physicsSlot(), mathsSlot({ weekday: 6 })];
  expect(
    classesOn(timetableOf({ slots, specialDays: [saturdayAsTuesday] }), '2027-01-30'),
  ).toMatchObject([{ subjectId: physics.id }]);
});

test('a make-up day inside a break runs', () => {
  const specialDays = [saturdayAsTuesday, aSpecialDay({ from: '2027-01-25', until: '2027-01-31' })];
  const timetable = timetableOf({ slots: [physicsSlot()], specialDays });
  expect(when(classesBetween(timetable, '2027-01-25', '2027-01-31'))).toEqual(['01-30 10:00']);
});

test('a one-off class runs on a holiday or a swapped day, and is not borrowed by one', () => {
  const slots = [physicsSlot(onlyOn('2027-01-26')), mathsSlot(onlyOn('2027-01-30'))];
  expect(
    allClasses(timetableOf({ slots, specialDays: [aSpecialDay(), saturdayAsTuesday] })),
  ).toMatchObject([
    { date: '2027-01-26', subjectId: physics.id },
    { date: '2027-01-30', subjectId: maths.id },
  ]);
});

test('of two labs on alternate weeks, 12 January shows one and 19 January the other', () => {
  const lab = { start: '14:00', end: '17:00', kind: 'lab', everyWeeks: 2 };
  const timetable = timetableOf({
    slots: [physicsSlot(lab), mathsSlot({ ...lab, from: '2027-01-18' })],
  });
  expect(classesOn(timetable, '2027-01-12')).toMatchObject([{ subjectId: physics.id }]);
  expect(classesOn(timetable, '2027-01-19')).toMatchObject([{ subjectId: maths.id }]);
});

describe('an imported and a manual slot', () => {
  const imported = physicsSlot({ ...PORTAL, start: '10:15', end: '11:15', room: 'Main Hall' });

  test('are one class, with the student’s details and whichever room is known', () => {
    const own = physicsSlot({ room: '' });
    expect(classesOn(timetableOf({ slots: [imported, own] }), '2027-01-12')).toMatchObject([
      { slotId: own.id, slotIds: [own.id, imported.id], start: '10:00', room: 'Main Hall' },
    ]);
  });

  test.each([
    ['another subject', mathsSlot()],
    ['back-to-back times', physicsSlot({ start: '11:15', end: '12:00' })],
    ['the same source', physicsSlot(PORTAL)],
  ])('stay two with %s', (_, other) => {
    expect(classesOn(timetableOf({ slots: [imported, other] }), '2027-01-12')).toHaveLength(2);
  });
});
