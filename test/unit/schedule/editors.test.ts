import { randomUUID } from 'node:crypto';
import { newSubject } from '../../../src/domain/schedule/builders';
import { SUBJECT_COLORS } from '../../../src/domain/schedule/colors';
import { describeOverlap } from '../../../src/domain/schedule/overlap';
import { specialDayRules, subjectRules } from '../../../src/domain/schedule/rules';
import {
  blankSlotForm,
  endAfter,
  NEW_SUBJECT,
  onWeekday,
  slotFormOf,
  slotFormRules,
} from '../../../src/domain/schedule/slotForm';
import {
  givesClasses,
  planFormEdit,
  planNewSlots,
  scopesForEdit,
} from '../../../src/domain/schedule/slotFormPlans';
import { aSemester, aSpecialDay } from '../../support/records';
import { after, allClasses, maths, on, physics, physicsSlot, timetableOf, when } from './support';

const aForm = (fields = {}) => ({
  ...blankSlotForm([physics], { start: '10:00' }, '2027-01-12'),
  ...fields,
});
const add = (timetable, fields) => planNewSlots(timetable, aForm(fields), randomUUID);
const faultyFields = (rules, value) =>
  rules
    .safeParse(value)
    .error?.issues.map(({ path }) => path[0])
    .sort() ?? [];

describe('the slot editor’s rules', () => {
  test.each([
    [{}, []],
    [{ room: '𝔸'.repeat(20) }, []],
    [{ room: 'x'.repeat(21) }, ['room']],
    [{ end: '10:00' }, ['end']],
    [{ end: '09:00' }, ['end']],
    [{ units: 0 }, ['units']],
    [{ from: '2027-03-01', until: '2027-02-01' }, ['until']],
    [{ from: '2027-06-01' }, ['from']],
    [{ repeats: false, date: '2027-06-01' }, ['date']],
    [{ repeats: false, date: '', weekdays: [] }, ['date']],
    [{ subjectId: NEW_SUBJECT, newSubjectName: '  ' }, ['newSubjectName']],
    [
      { subjectId: '', weekdays: [], start: '', end: '' },
      ['end', 'start', 'subjectId', 'weekdays'],
    ],
  ])('find fault with %j in %j', (fields, faults) => {
    expect(faultyFields(slotFormRules(aSemester()), aForm(fields))).toEqual(faults);
  });

  test('let a long imported room stand, and trim what is typed', () => {
    const room = 'Engineering Building North, Lecture Theatre 2';
    const rules = slotFormRules(aSemester(), room);
    expect(rules.parse(aForm({ room })).room).toBe(room);
    expect(rules.parse(aForm({ room: ' B12 ' })).room).toBe('B12');
  });
});

test.each([
  [{ name: 'x'.repeat(60), credits: 0.5, targetPct: 100 }, []],
  [{ credits: null }, []],
  [{ name: ' ' }, ['name']],
  [{ name: 'x'.repeat(61) }, ['name']],
  [{ credits: 0, targetPct: 101 }, ['credits', 'targetPct']],
  [{ credits: NaN, targetPct: 74.5 }, ['credits', 'targetPct']],
])('the subject editor’s rules find fault with %j in %j', (fields, faults) => {
  expect(faultyFields(subjectRules, { ...physics, ...fields })).toEqual(faults);
});

test.each([
  [{ from: '2027-04-20', until: '2027-05-05' }, []],
  [{ until: '2027-01-25' }, ['until']],
  [{ from: '2027-05-01', until: '2027-05-01' }, ['from']],
])('a holiday’s rules find fault with %j in %j', (fields, faults) => {
  expect(faultyFields(specialDayRules(aSemester()), aSpecialDay(fields))).toEqual(faults);
});

describe('adding slots', () => {
  const secondAfter = (first, second) =>
    add(after(timetableOf(), add(timetableOf(), first).changes), {
      subjectId: maths.id,
      ...second,
    });

  test('blocks an overlap, and names the other class', () => {
    const { overlap } = secondAfter({}, { weekdays: [1, 2], start: '10:30', end: '11:30' });
    expect(describeOverlap(overlap, (time) => time)).toBe(
      'Overlaps with Physics lecture, 10:00–11:00.',
    );
  });

  const lab = { start: '14:00', end: '17:00', everyWeeks: 2 };
  test.each([
    ['back-to-back classes', {}, { start: '11:00', end: '12:00' }],
    ['two labs on alternate weeks', lab, { ...lab, from: '2027-01-19' }],
    [
      'weeks 1–6 and weeks 7–12',
      { weekdays: [1], until: '2027-02-21' },
      { weekdays: [1], from: '2027-02-22', until: '2027-04-04' },
    ],
  ])('lets through %s', (_, first, second) => {
    expect(secondAfter(first, second).overlap).toBeNull();
  });

  test('makes one new subject for several weekdays', () => {
    const { changes } = add(timetableOf(), {
      subjectId: NEW_SUBJECT,
      newSubjectName: 'Art',
      weekdays: [1, 3, 5],
    });
    const { subjects, slots } = after(timetableOf(), changes);
    expect(subjects).toHaveLength(3);
    expect(slots).toMatchObject(
      [1, 3, 5].map((weekday) => ({ weekday, subjectId: subjects[2].id })),
    );
  });

  test('takes a new subject with a known name for that subject', () => {
    const { changes } = add(timetableOf(), { subjectId: NEW_SUBJECT, newSubjectName: 'MATHS' });
    expect(changes).toMatchObject([{ entity: 'slot', fields: { subjectId: maths.id } }]);
  });

  test('notices a range that holds no class', () => {
    expect(givesClasses(timetableOf(), aForm({ from: '2027-01-13', until: '2027-01-18' }))).toBe(
      false,
    );
    expect(givesClasses(timetableOf(), aForm({ from: '2027-01-13', until: '2027-01-19' }))).toBe(
      true,
    );
  });
});

test.each([1, 5])(
  'an alternate-week slot moved to weekday %d keeps its weeks and its dropped one',
  (weekday) => {
    const slot = physicsSlot({
      weekday: 3,
      everyWeeks: 2,
      from: '2027-01-20',
      until: '2027-02-17',
      skipDates: ['2027-02-03'],
    });
    const timetable = timetableOf({ slots: [slot] });
    const form = slotFormOf(slot, slot.from);
    const { changes } = planFormEdit(
      timetable,
      { slot, date: slot.from, scope: 'all' },
      { ...form, ...onWeekday(form, weekday) },
      on('2027-01-11'),
    );
    expect(when(allClasses(after(timetable, changes)))).toEqual([
      `01-${17 + weekday} 10:00`,
      `02-${14 + weekday} 10:00`,
    ]);
  },
);

test.each([
  [{ room: 'C3' }, ['this', 'onward', 'all']],
  [{ everyWeeks: 2 }, ['onward', 'all']],
  [{ skipDates: ['2027-01-19'] }, ['all']],
  [{ until: '2027-03-01' }, ['all']],
  [{ room: 'C3', until: '2027-03-01' }, ['onward', 'all']],
  [{ repeats: false }, ['this']],
])('an edit of %j offers the scopes %j', (fields, scopes) => {
  const opened = { slot: physicsSlot(), date: '2027-02-09' };
  const form = { ...slotFormOf(opened.slot, opened.date), ...fields };
  expect(scopesForEdit(timetableOf({ slots: [opened.slot] }), opened, form, '2027-02-05')).toEqual(
    scopes,
  );
});

test('the end follows the start, and stays within the day', () => {
  expect(endAfter('09:00')).toBe('10:00');
  expect(endAfter('09:00', { start: '14:00', end: '17:00' })).toBe('12:00');
  expect(endAfter('23:30', { start: '', end: '' })).toBe('23:59');
});

test('new subjects use every colour before one comes round again', () => {
  const subjects = [];
  for (const { name } of SUBJECT_COLORS)
    subjects.push(newSubject({ id: name, semesterId: 's', name }, subjects));
  expect(new Set(subjects.map(({ color }) => color)).size).toBe(SUBJECT_COLORS.length);
});
