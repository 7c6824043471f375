import { leavePlan, skipEffect } from '../../../src/domain/attendance/leave';
import { trendOf } from '../../../src/domain/attendance/trend';
import {
  forecastLine,
  outOfReachText,
  percentText,
  skipText,
} from '../../../src/domain/attendance/wording';
import { markOf, physicsSlot } from '../schedule/support';
import { dates, standingOn, withOpening } from './support';

const TODAY = '2027-01-11';
const starting = (attended, held, slots) =>
  standingOn(withOpening(attended, held, '2027-01-10', { slots }), TODAY);
const tuesdays = (count) => [physicsSlot({ until: dates('2027-01-12', count).at(-1) })];

describe('the end of term', () => {
  test('9 of 10 with 30 left: Can miss 2, and 9 over the term', () => {
    const standing = starting(9, 10, [physicsSlot(), physicsSlot({ weekday: 4 })]);
    expect(forecastLine(standing)).toBe('Can miss 2');
    expect(standing.term).toMatchObject({ unitsLeft: 30, allowance: 9, outOfReach: false });
  });

  test('9 of 10 with 1 left: Can miss 2, and 1 over the term', () => {
    const standing = starting(9, 10, tuesdays(1));
    expect([forecastLine(standing), standing.term.allowance]).toEqual(['Can miss 2', 1]);
  });

  test('5 of 10 with 6 left: Attend next 10, out of reach, best 68.8%', () => {
    const standing = starting(5, 10, tuesdays(6));
    expect(forecastLine(standing)).toBe('Attend next 10');
    expect(outOfReachText(standing)).toBe('Target out of reach: 68.8% at best');
    expect(standing.term.backOnTarget).toBeNull();
  });

  test('5 of 10 with 15 left is back on target at the tenth', () => {
    expect(starting(5, 10, tuesdays(15)).term.backOnTarget).toBe('2027-03-16');
  });

  test('a subject with no timetable is never called out of reach', () => {
    expect(outOfReachText(starting(5, 10, []))).toBeNull();
  });

  test('the chart runs from the opening count to today, and forks from there', () => {
    const slots = tuesdays(3);
    const sessions = [markOf(slots[0], '2027-01-12', { status: 'missed' })];
    const timetable = withOpening(2, 2, '2027-01-11', { slots, sessions });
    const { soFar, best, worst } = trendOf(standingOn(timetable, '2027-01-14'), '2027-01-14');
    const read = (points) =>
      points.map(({ date, percent }) => `${date.slice(8)}: ${Math.round(percent)}`);
    expect(read(soFar)).toEqual(['11: 100', '12: 67', '14: 67']);
    expect(read(best)).toEqual(['14: 67', '19: 75', '26: 80']);
    expect(read(worst)).toEqual(['14: 67', '19: 50', '26: 40']);
  });
});

describe('leave', () => {
  test('9 of 10 with three classes tomorrow planned off: 69.2%, not safe', () => {
    const slots = [10, 12, 14].map((hour) =>
      physicsSlot({ start: `${hour}:00`, end: `${hour}:50` }),
    );
    const plan = leavePlan([starting(9, 10, slots)], { from: '2027-01-12', until: '2027-01-12' });
    const [{ before, after }] = plan.absences;
    expect([percentText(before), percentText(after)]).toEqual(['90%', '69.2%']);
    expect(plan.verdict).toEqual({ kind: 'recovers', by: '2027-01-19' });
  });

  test('each class answers for its own units', () => {
    const lineFor = (units) => {
      const standing = starting(9, 10, [physicsSlot({ units })]);
      return skipText(skipEffect(standing, standing.upcoming[0]));
    };
    expect(lineFor(1)).toBe('Skip it: 81.8%, still on target');
    expect(lineFor(3)).toBe('Skip it: 69.2%, under target until 19 Jan');
  });
});
