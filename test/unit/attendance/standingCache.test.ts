import { standingsOf } from '../../../src/domain/attendance/standing';
import { cachedStandings } from '../../../src/state/standingCache';
import { aSemester, aSpecialDay } from '../../support/records';
import { markOf, mathsSlot, physicsSlot, timetableOf } from '../schedule/support';
import { at } from './support';

const DAY = '2027-01-12';
const slots = [physicsSlot(), mathsSlot({ start: '14:00', end: '15:00' })];
const timetable = timetableOf({ slots, sessions: [markOf(slots[0], DAY, { status: 'excused' })] });
const kept = (before, after) => after.map((standing, index) => standing === before[index]);

test('a mark works out only its own subject again', () => {
  const before = cachedStandings(timetable, at(DAY, '15:00'));
  const marked = { ...timetable, sessions: [...timetable.sessions, markOf(slots[1], DAY)] };
  expect(kept(before, cachedStandings(marked, at(DAY, '15:00')))).toEqual([true, false]);
});

test('a minute changes nothing until a class starts', () => {
  const before = cachedStandings(timetable, at(DAY, '13:58'));
  expect(cachedStandings(timetable, at(DAY, '13:59'))).toBe(before);
  expect(kept(before, cachedStandings(timetable, at(DAY, '14:00')))).toEqual([true, false]);
});

test.each([
  ['the clock is set back', {}, at(DAY, '09:00')],
  ['the default target changes', {}, { ...at(DAY, '15:00'), defaultTargetPct: 90 }],
  ['a slot goes', { slots: [] }, at(DAY, '15:00')],
  ['a holiday is added', { specialDays: [aSpecialDay()] }, at(DAY, '15:00')],
  ['the policy changes', { semester: aSemester({ excusedPolicy: 'missed' }) }, at(DAY, '15:00')],
])('nothing stale is given when %s', (_, edits, options) => {
  const before = cachedStandings(timetable, at(DAY, '15:00'));
  const fresh = standingsOf({ ...timetable, ...edits }, options);
  expect(fresh).not.toEqual(before);
  expect(cachedStandings({ ...timetable, ...edits }, options)).toEqual(fresh);
});
