import {
  planClear,
  planMark,
  planMarkDay,
  planMarkWithoutSlot,
} from '../../../src/domain/attendance/marking';
import { registerBetween } from '../../../src/domain/attendance/register';
import { tallyText } from '../../../src/domain/attendance/wording';
import { after, markOf, physics, physicsSlot, PORTAL, timetableOf } from '../schedule/support';
import { ownMark, standingOn } from './support';

const DAY = '2027-01-12';
const morning = physicsSlot();
const afternoon = physicsSlot({ start: '14:00', end: '15:00' });
const thatDay = (timetable) => registerBetween(timetable, DAY, DAY);
const statuses = (timetable) => thatDay(timetable).map(({ mark }) => mark?.status);
const mark = (timetable, status, index = 0) =>
  after(timetable, planMark(thatDay(timetable)[index], { status }, DAY));

test('marking again changes the one record', () => {
  const timetable = mark(mark(timetableOf({ slots: [morning] }), 'missed'), 'attended');
  expect(timetable.sessions).toEqual([markOf(morning, DAY)]);
});

test('a future date cannot be marked', () => {
  const timetable = timetableOf({ slots: [morning] });
  const missed = { subjectId: physics.id, date: DAY, status: 'missed' };
  expect(() => planMark(thatDay(timetable)[0], missed, '2027-01-11')).toThrow('Future dates');
  expect(() => planMarkWithoutSlot(timetable, missed, '2027-01-11')).toThrow('Future dates');
});

test('a whole day marks only the classes that have started and have no mark', () => {
  const noon = physicsSlot({ start: '12:00', end: '13:00' });
  const timetable = mark(timetableOf({ slots: [morning, noon, afternoon] }), 'missed');
  const changes = planMarkDay(timetable, DAY, { status: 'attended' }, { date: DAY, time: '12:00' });
  expect(statuses(after(timetable, changes))).toEqual(['missed', 'attended', undefined]);
});

test('a mark without a slot is one record, however often and wherever it is made', () => {
  const say = (timetable, status) =>
    planMarkWithoutSlot(timetable, { subjectId: physics.id, date: DAY, status }, DAY);
  const once = after(timetableOf(), say(timetableOf(), 'missed'));
  expect(statuses(after(once, say(once, 'attended')))).toEqual(['attended']);
  expect(statuses(after(once, say(timetableOf(), 'excused')))).toEqual(['excused']);
});

describe('one class counts once', () => {
  test.each([
    ['at the same time', {}],
    ['at another time', { start: '16:00', end: '17:00' }],
  ])('when a marked slot is deleted and entered again %s', (_, times) => {
    const sessions = [markOf(morning, DAY), markOf(morning, '2027-01-19', { status: 'missed' })];
    for (const slots of [[morning], [], [physicsSlot(times)]]) {
      const standing = standingOn(timetableOf({ slots, sessions }), '2027-01-20');
      expect([tallyText(standing.tally), standing.unmarked]).toEqual(['1/2', []]);
    }
  });

  test('a stranded mark goes to the class at its own time, before any other', () => {
    const slots = [physicsSlot(), physicsSlot({ start: '14:30', end: '15:30' })];
    const timetable = timetableOf({ slots, sessions: [markOf(afternoon, DAY)] });
    expect(statuses(timetable)).toEqual([undefined, 'attended']);
  });

  test('changing a stranded mark adds no record', () => {
    const timetable = timetableOf({ slots: [physicsSlot()], sessions: [markOf(morning, DAY)] });
    expect(mark(timetable, 'missed').sessions).toEqual([
      markOf(morning, DAY, { status: 'missed' }),
    ]);
  });

  test('two marked hours stay two when one long slot replaces them', () => {
    const second = physicsSlot({ start: '11:00', end: '12:00' });
    const sessions = [markOf(morning, DAY), markOf(second, DAY, { status: 'missed' })];
    const timetable = timetableOf({ slots: [physicsSlot({ end: '12:00' })], sessions });
    expect(statuses(timetable)).toEqual(['attended', 'missed']);
  });

  test('a mark made before the timetable was entered stands for that day’s class', () => {
    const timetable = timetableOf({ slots: [morning], sessions: [ownMark()] });
    expect(thatDay(timetable)).toMatchObject([{ start: '10:00', mark: { status: 'attended' } }]);
  });

  test('a past class at a time of its own leaves the scheduled class unmarked', () => {
    const timetable = timetableOf({ slots: [morning], sessions: [ownMark({ start: '15:00' })] });
    expect(statuses(timetable)).toEqual([undefined, 'attended']);
  });

  test('marked through a manual and an imported slot, and clearing removes both', () => {
    const imported = physicsSlot(PORTAL);
    const sessions = [markOf(imported, DAY, { status: 'missed' }), markOf(morning, DAY)];
    const timetable = timetableOf({ slots: [imported, morning], sessions });
    expect(statuses(timetable)).toEqual(['attended']);
    expect(thatDay({ ...timetable, slots: [] })).toHaveLength(1);
    expect(after(timetable, planClear(thatDay(timetable)[0])).sessions).toEqual([]);
  });
});
