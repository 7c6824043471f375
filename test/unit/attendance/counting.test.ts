import { planFreshStart, startedLate } from '../../../src/domain/attendance/opening';
import { overallOf, standingsOf } from '../../../src/domain/attendance/standing';
import { forecastLine, percentText, tallyText } from '../../../src/domain/attendance/wording';
import { aSemester } from '../../support/records';
import { after, markOf, maths, physics, physicsSlot, timetableOf } from '../schedule/support';
import { at, dates, ownMark, standingOn, withOpening } from './support';

const tuesday = physicsSlot();
const marks = (count, status) => Array.from({ length: count }, () => ownMark({ status }));
const summary = (standing) => [
  percentText(standing),
  standing.forecast.status,
  forecastLine(standing),
];

describe('an opening count', () => {
  test('of 8 of 12 is 66.7%, Attend next 4', () => {
    const standing = standingOn(withOpening(8, 12, '2027-02-14'), '2027-02-15');
    expect(summary(standing)).toEqual(['66.7%', 'red', 'Attend next 4']);
  });

  test('of 20 of 30, then 3 attended, is 69.7%, red, Attend next 7', () => {
    const sessions = dates('2027-02-16', 3).map((date) => markOf(tuesday, date));
    const timetable = withOpening(20, 30, '2027-02-14', { slots: [tuesday], sessions });
    expect(summary(standingOn(timetable, '2027-03-03'))).toEqual(['69.7%', 'red', 'Attend next 7']);
  });

  test('keeps earlier marks in the history, adds none of them, and leaves nothing unmarked', () => {
    const sessions = [markOf(tuesday, '2027-02-09', { status: 'missed' })];
    const timetable = withOpening(4, 5, '2027-02-09', { slots: [tuesday], sessions });
    const standing = standingOn(timetable, '2027-02-10');
    expect(tallyText(standing.tally)).toBe('4/5');
    expect(standing.unmarked).toEqual([]);
    expect(standing.entries.flatMap(({ mark }) => mark ?? [])).toEqual(sessions);
  });

  test('that includes today leaves today’s later class out of those left', () => {
    const left = (asOf) =>
      standingOn(withOpening(1, 1, asOf, { slots: [tuesday] }), '2027-01-12').upcoming.length;
    expect([left('2027-01-11'), left('2027-01-12')]).toEqual([15, 14]);
  });

  test('is offered after a late start, and not for one forgotten class', () => {
    const isOffered = (markedOn, today) => {
      const sessions = markedOn.map((date) => markOf(tuesday, date));
      const standing = standingOn(timetableOf({ slots: [tuesday], sessions }), today);
      return startedLate(standing, aSemester(), today);
    };
    expect(isOffered([], '2027-01-12')).toBe(false);
    expect(isOffered([], '2027-02-15')).toBe(true);
    expect(isOffered(['2027-02-09'], '2027-02-15')).toBe(true);
    expect(isOffered(['2027-01-19'], '2027-02-15')).toBe(false);
  });

  test('a fresh start drops the backlog and keeps every mark counted', () => {
    const timetable = timetableOf({ slots: [tuesday], sessions: [markOf(tuesday, '2027-02-09')] });
    const changes = planFreshStart([standingOn(timetable, '2027-02-15')], '2027-02-15');
    const standing = standingOn(after(timetable, changes), '2027-02-15');
    expect([tallyText(standing.tally), standing.unmarked]).toEqual(['1/1', []]);
  });
});

test('6 lectures attended and a 3-unit lab missed is 66.7%, and each kind has its figure', () => {
  const lab = physicsSlot({ weekday: 4, kind: 'lab', units: 3 });
  const sessions = [
    ...dates('2027-01-12', 6).map((date) => markOf(tuesday, date)),
    markOf(lab, '2027-01-14', { status: 'missed' }),
  ];
  const standing = standingOn(timetableOf({ slots: [tuesday, lab], sessions }), '2027-02-17');
  expect(summary(standing)).toEqual(['66.7%', 'red', 'Attend next 3; a lab counts as 3']);
  expect(standing.byKind.map((figure) => [figure.kind, percentText(figure)])).toEqual([
    ['lecture', '100%'],
    ['lab', '0%'],
  ]);
});

test.each([
  ['attended', '85%'],
  ['missed', '70%'],
  ['ignored', '82.4%'],
  [null, '82.4%'],
])('28 attended, 6 missed and 6 excused that count as %s is %s', (excusedPolicy, percent) => {
  const sessions = [...marks(28, 'attended'), ...marks(6, 'missed'), ...marks(6, 'excused')];
  const timetable = timetableOf({ semester: aSemester({ excusedPolicy }), sessions });
  expect(percentText(standingOn(timetable, '2027-01-13'))).toBe(percent);
});

test('cancelled and unmarked classes do not count', () => {
  const sessions = ['attended', 'attended', 'attended', 'missed', 'cancelled'].map((status, week) =>
    markOf(tuesday, dates('2027-01-12', 5)[week], { status }),
  );
  const standing = standingOn(timetableOf({ slots: [tuesday], sessions }), '2027-02-23', '10:00');
  expect(percentText(standing)).toBe('75%');
  expect(standing.unmarked.map(({ date }) => date)).toEqual(['2027-02-16', '2027-02-23']);
});

test('a subject is judged by its own target, and the overall figure by the default', () => {
  const asOf = '2027-02-01';
  const subjects = [
    { ...physics, targetPct: 95, opening: { attended: 9, held: 10, asOf } },
    { ...maths, opening: { attended: 22, held: 30, asOf } },
  ];
  const standings = standingsOf(timetableOf({ subjects }), at('2027-02-02'));
  expect(standings.map(forecastLine)).toEqual(['Attend next 10', 'Attend next 2']);
  expect(percentText(overallOf(standings, 75))).toBe('77.5%');
});
