import { planMark, planWhoseMarkCounts } from '../../../src/domain/attendance/marking';
import { isDisputed } from '../../../src/domain/attendance/register';
import { forecastLine, percentText, tallyText } from '../../../src/domain/attendance/wording';
import { after, markOf, physicsSlot, PORTAL, timetableOf } from '../schedule/support';
import { dates, ownMark, portalMark, standingOn } from './support';

const TODAY = '2027-04-01';
const daily = (shares) =>
  dates('2027-01-11', shares.length, 1).map((date, day) => portalMark(date, ...shares[day]));
const times = (count, share) => Array(count).fill(share);
const standingWith = (sessions, slots = []) => standingOn(timetableOf({ sessions, slots }), TODAY);

test('Late earns half a class: 14.5/18 is 80.6%', () => {
  const standing = standingWith(
    daily([...times(13, [1, 1]), ...times(3, [1, 2]), ...times(2, [0, 1])]),
  );
  expect([tallyText(standing.tally), percentText(standing)]).toEqual(['14.5/18', '80.6%']);
  expect(forecastLine(standing)).toBe('Can miss 1');
});

test('thirds and halves add up exactly onto the target', () => {
  const standing = standingWith(
    daily([...times(6, [1, 3]), ...times(2, [1, 2]), ...times(12, [1, 1])]),
  );
  expect([tallyText(standing.tally), forecastLine(standing)]).toEqual(['15/20', 'Can miss 0']);
});

test('two registers for one hour both count', () => {
  const sessions = [portalMark('2027-01-12', 1, 1), portalMark('2027-01-12', 0, 1)];
  const slots = [physicsSlot(PORTAL)];
  expect(tallyText(standingWith(sessions, slots).tally)).toBe('1/2');
});

describe.each([
  ['an imported slot', physicsSlot(PORTAL)],
  ['a manual slot', physicsSlot({ start: '10:15', end: '11:15' })],
  ['no slot', null],
])('portal 18 of 20, then six classes of %s marked missed by hand', (_, slot) => {
  const later = dates('2027-02-02', 6);
  const slots = slot ? [slot] : [];
  const sessions = [
    ...daily([...times(18, [1, 1]), ...times(2, [0, 1])]),
    ...later.map((date) => ({
      ...(slot ? markOf(slot, date) : ownMark({ date })),
      status: 'missed',
    })),
  ];

  test('is 69.2%', () => {
    expect(percentText(standingWith(sessions, slots))).toBe('69.2%');
  });

  test('is still 69.2% when the portal reports those six too', () => {
    const standing = standingWith(
      [...sessions, ...later.map((date) => portalMark(date, 0, 1))],
      slots,
    );
    expect(percentText(standing)).toBe('69.2%');
    expect(standing.entries.filter(isDisputed)).toEqual([]);
  });
});

test('in a disagreement the portal’s mark counts until the student chooses their own', () => {
  const absent = portalMark('2027-01-12', 0, 1);
  let timetable = timetableOf({ sessions: [absent] });
  const entry = () => standingOn(timetable, TODAY).entries[0];
  const figure = () => tallyText(standingOn(timetable, TODAY).tally);

  timetable = after(timetable, planMark(entry(), { status: 'attended' }, TODAY));
  expect([isDisputed(entry()), figure()]).toEqual([true, '0/1']);

  timetable = after(timetable, planWhoseMarkCounts(entry(), 'own'));
  expect([isDisputed(entry()), figure()]).toEqual([true, '1/1']);
  expect(timetable.sessions).toContainEqual(absent);

  timetable = after(timetable, planWhoseMarkCounts(entry(), 'portal'));
  expect(figure()).toBe('0/1');
});
