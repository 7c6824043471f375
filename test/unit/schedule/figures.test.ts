import { planMarkDay } from '../../../src/domain/attendance/marking';
import { standingOf } from '../../../src/domain/attendance/standing';
import { put } from '../../../src/domain/records/changes';
import { planMove, planSlotEdit } from '../../../src/domain/schedule/slotEdits';
import { planSlotDelete } from '../../../src/domain/schedule/slotRemoval';
import { planMerge } from '../../../src/domain/schedule/subjectMerge';
import { aSpecialDay } from '../../support/records';
import {
  after,
  allClasses,
  maths,
  mathsSlot,
  on,
  physics,
  physicsSlot,
  timetableOf,
} from './support';

const now = { date: '2027-02-05', time: '12:00' };
const slot = physicsSlot();

function figures(timetable) {
  const { tally, unmarked, upcoming } = standingOf(timetable, physics, {
    defaultTargetPct: 75,
    now,
  });
  return { held: tally.held, unmarked: unmarked.length, left: upcoming.length };
}

function allAttended(timetable) {
  return allClasses(timetable).reduce(
    (current, { date }) => after(current, planMarkDay(current, date, { status: 'attended' }, now)),
    timetable,
  );
}

test('a holiday is neither unmarked nor among the classes left', () => {
  const specialDays = [aSpecialDay(), aSpecialDay({ from: '2027-03-01', until: '2027-03-14' })];
  expect(figures(timetableOf({ slots: [slot], specialDays }))).toEqual({
    held: 0,
    unmarked: 3,
    left: 9,
  });
});

test('a Saturday that follows Tuesday can be marked', () => {
  const specialDays = [aSpecialDay({ from: '2027-01-30', until: '2027-01-30', followsWeekday: 2 })];
  expect(figures(allAttended(timetableOf({ slots: [slot], specialDays })))).toEqual({
    held: 5,
    unmarked: 0,
    left: 11,
  });
});

test('one subject twice in a day takes two marks', () => {
  const slots = [slot, physicsSlot({ start: '14:00', end: '15:00' })];
  expect(figures(allAttended(timetableOf({ slots })))).toEqual({ held: 8, unmarked: 0, left: 22 });
});

describe('the figures of a marked slot stay the same, with nothing unmarked,', () => {
  const marked = allAttended(timetableOf({ slots: [slot] }));
  const target = (scope) => ({ slot, date: '2027-01-19', scope });
  const edited = { ...slot, weekday: 4, start: '15:00', end: '16:00' };

  test.each([
    [
      'is deleted and entered again',
      [...planSlotDelete(marked, target('all')), put('slot', physicsSlot())],
    ],
    [
      'has 19 January moved to the 21st',
      planMove(marked, allClasses(marked)[1], { date: '2027-01-21' }, on(now.date)).changes,
    ],
    [
      'moves to Thursdays part-way',
      planSlotEdit(marked, target('onward'), edited, on(now.date)).changes,
    ],
    [
      'moves to Thursdays throughout',
      planSlotEdit(marked, target('all'), edited, on(now.date)).changes,
    ],
  ])('when it %s', (_, changes) => {
    expect(figures(after(marked, changes))).toEqual({ held: 4, unmarked: 0, left: 11 });
  });
});

test('a class that the portal has marked counts once, wherever its slot is moved', () => {
  const fromPortal = (record) => ({ ...record, source: 'portal', sourceId: 'campus' });
  const imported = fromPortal(slot);
  const marked = allAttended(timetableOf({ slots: [imported] }));
  const timetable = { ...marked, sessions: marked.sessions.map(fromPortal) };
  const target = { slot: imported, date: '2027-02-09', scope: 'all' };
  const { changes } = planSlotEdit(timetable, target, { ...imported, weekday: 3 }, on(now.date));
  expect(figures(after(timetable, changes))).toEqual({ held: 4, unmarked: 0, left: 11 });
});

test('a marked class that is dropped no longer counts', () => {
  const timetable = allAttended(timetableOf({ slots: [slot] }));
  const changes = planSlotDelete(timetable, { slot, date: '2027-01-19', scope: 'this' });
  expect(figures(after(timetable, changes))).toEqual({ held: 3, unmarked: 0, left: 11 });
});

test('merged subjects count a class that both had once', () => {
  const { weekday, start, end } = slot;
  const timetable = allAttended(timetableOf({ slots: [slot, mathsSlot({ weekday, start, end })] }));
  expect(figures(after(timetable, planMerge(timetable, maths, physics)))).toEqual({
    held: 4,
    unmarked: 0,
    left: 11,
  });
});
