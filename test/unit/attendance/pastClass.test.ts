import {
  ANOTHER_CLASS,
  pastClassRules,
  planPastClass,
} from '../../../src/domain/attendance/pastClass';
import { tallyText } from '../../../src/domain/attendance/wording';
import { after, on, physics, physicsSlot, timetableOf } from '../schedule/support';
import { standingOn } from './support';

const TODAY = '2027-01-14';
const scheduled = timetableOf({ slots: [physicsSlot()] });
const draft = (fields) => ({
  subjectId: physics.id,
  date: '2027-01-12',
  which: null,
  start: null,
  kind: 'lecture',
  units: 1,
  status: 'attended',
  note: '',
  ...fields,
});

function add(timetable, fields) {
  const checked = pastClassRules(timetable, TODAY).parse(draft(fields));
  return after(timetable, planPastClass(timetable, checked, on(TODAY)));
}

function figure(timetable) {
  const { tally, unmarked } = standingOn(timetable, TODAY);
  return `${tallyText(tally)}, ${unmarked.length} unmarked`;
}

test('it attaches to the scheduled class only when the student says it is that one', () => {
  const [{ key }] = standingOn(scheduled, TODAY).unmarked;
  expect(figure(add(scheduled, { which: key }))).toBe('1/1, 0 unmarked');
  expect(figure(add(scheduled, { which: ANOTHER_CLASS, start: '11:00' }))).toBe('1/1, 1 unmarked');
});

test('a day with no slot takes several, with no times', () => {
  const once = add(timetableOf(), {});
  expect(figure(add(once, { which: ANOTHER_CLASS, status: 'missed', units: 3 }))).toBe(
    '1/4, 0 unmarked',
  );
});

test.each([
  [{ subjectId: '' }, 'subjectId'],
  [{ date: '2027-01-15' }, 'date'],
  [{ date: '2027-01-10' }, 'date'],
  [{}, 'which'],
  [{ which: ANOTHER_CLASS }, 'start'],
  [{ which: ANOTHER_CLASS, start: '10:30' }, 'start'],
  [{ date: '2027-01-13', note: 'x'.repeat(201) }, 'note'],
])('case %# is refused beside its field', (fields, field) => {
  const { error } = pastClassRules(scheduled, TODAY).safeParse(draft(fields));
  expect(error.issues.map(({ path }) => path)).toEqual([[field]]);
});
