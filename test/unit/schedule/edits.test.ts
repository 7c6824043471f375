import fc from 'fast-check';
import { slotSessionId } from '../../../src/domain/records/ids';
import { onlyOn } from '../../../src/domain/schedule/builders';
import { scopesFor } from '../../../src/domain/schedule/editScope';
import { planMove, planSlotEdit } from '../../../src/domain/schedule/slotEdits';
import { planDrop, planSlotDelete } from '../../../src/domain/schedule/slotRemoval';
import {
  after,
  allClasses,
  anyTimetable,
  anyWeekday,
  markOf,
  maths,
  mathsSlot,
  on,
  physicsSlot,
  PORTAL,
  timetableOf,
  when,
} from './support';

function edit(timetable, target, fields, today) {
  return after(
    timetable,
    planSlotEdit(timetable, target, { ...target.slot, ...fields }, on(today)).changes,
  );
}

describe('a Monday slot with four marks', () => {
  const slot = physicsSlot({ weekday: 1 });
  const sessions = ['01-11', '01-18', '01-25', '02-01'].map((day) => markOf(slot, `2027-${day}`));
  const timetable = timetableOf({ slots: [slot], sessions });
  const target = (scope, date = '2027-02-08') => ({ slot, date, scope });

  test('moves to Wednesday from 8 February: the Mondays keep their marks and times', () => {
    const moved = edit(
      timetable,
      target('onward'),
      { weekday: 3, start: '12:00', end: '13:00' },
      '2027-02-05',
    );
    expect(when(allClasses(moved)).slice(0, 6)).toEqual([
      ...when(sessions),
      '02-10 12:00',
      '02-17 12:00',
    ]);
    expect(allClasses(moved)).toHaveLength(15);
    expect(moved.sessions).toEqual(sessions);
  });

  test('corrected to Wednesday throughout, takes its marks along', () => {
    const moved = edit(timetable, target('all'), { weekday: 3 }, '2027-02-05');
    expect(when(moved.sessions)).toEqual([
      '01-13 10:00',
      '01-20 10:00',
      '01-27 10:00',
      '02-03 10:00',
    ]);
    expect(moved.sessions.every(({ id, date }) => id === slotSessionId(slot.id, date))).toBe(true);
  });

  test('never carries a mark into the future', () => {
    const moved = edit(timetable, target('all'), { weekday: 3 }, '2027-02-02');
    expect(when(moved.sessions).slice(-2)).toEqual(['01-27 10:00', '02-01 10:00']);
  });

  test.each([
    ['this', [1, 1, 3, 1]],
    ['onward', [1, 1, 3, 3]],
    ['all', [3, 3, 3, 3]],
  ])('gives new units to the marks within the scope "%s"', (scope, units) => {
    const edited = edit(timetable, target(scope, '2027-01-25'), { units: 3 }, '2027-02-05');
    expect(
      sessions.map(({ date }) => edited.sessions.find((mark) => mark.date === date).units),
    ).toEqual(units);
    expect(edited.sessions).toHaveLength(4);
  });

  test('entered under the wrong subject, takes its marks to the right one', () => {
    const edited = edit(timetable, target('all'), { subjectId: maths.id }, '2027-02-05');
    expect(edited.sessions.map(({ subjectId }) => subjectId)).toEqual(Array(4).fill(maths.id));
  });

  test('deleted and entered again, still takes the old marks along', () => {
    const again = physicsSlot({ weekday: 1 });
    const edited = edit(
      { ...timetable, slots: [again] },
      { ...target('all'), slot: again },
      { units: 2 },
      '2027-02-05',
    );
    expect(edited.sessions).toMatchObject(Array(4).fill({ slotId: again.id, units: 2 }));
  });

  test.each([
    ['this', 14],
    ['onward', 4],
    ['all', 0],
  ])('deleted with the scope "%s", leaves %d classes and every mark', (scope, left) => {
    const rest = after(timetable, planSlotDelete(timetable, target(scope)));
    expect(allClasses(rest)).toHaveLength(left);
    expect(rest.sessions).toEqual(sessions);
  });

  test.each([
    ['2027-02-08', sessions, '2027-02-05', ['this', 'onward', 'all']],
    ['2027-01-11', sessions, '2027-02-05', ['this', 'all']],
    ['2027-01-11', [], '2027-01-11', ['all']],
  ])('opened on %s offers the scopes that differ', (date, marks, today, scopes) => {
    expect(scopesFor({ ...timetable, sessions: marks }, { slot, date }, today)).toEqual(scopes);
  });
});

test.each([
  ['2027-02-05', ['02-03 10:00', '02-08 10:00', '02-15 10:00']],
  ['2027-02-09', ['02-03 10:00', '02-15 10:00', '02-22 10:00']],
])(
  'on %s, a move from Wednesday 10 February to Mondays adds no class to a day gone by',
  (today, dates) => {
    const slot = physicsSlot({ weekday: 3 });
    const moved = edit(
      timetableOf({ slots: [slot] }),
      { slot, date: '2027-02-10', scope: 'onward' },
      { weekday: 1 },
      today,
    );
    expect(when(allClasses(moved)).slice(3, 6)).toEqual(dates);
  },
);

describe('moving 19 January’s class to the 21st', () => {
  const slot = physicsSlot();
  const move = (timetable, today) =>
    planMove(timetable, { slotId: slot.id, date: '2027-01-19' }, { date: '2027-01-21' }, on(today));

  test('shows it once and leaves later weeks unchanged', () => {
    const timetable = timetableOf({ slots: [slot] });
    const classes = when(allClasses(after(timetable, move(timetable, '2027-01-18').changes)));
    expect(classes).toEqual(
      when(allClasses(timetable)).map((line) => line.replace('01-19', '01-21')),
    );
  });

  test.each([
    ['attended', '2027-01-22', ['01-21 10:00']],
    ['cancelled', '2027-01-22', []],
    ['missed', '2027-01-19', []],
  ])('when it is marked %s, on %s, counts it at most once', (status, today, marks) => {
    const timetable = timetableOf({
      slots: [slot],
      sessions: [markOf(slot, '2027-01-19', { status })],
    });
    expect(when(after(timetable, move(timetable, today).changes).sessions)).toEqual(marks);
  });

  test('reports the class that is in the way', () => {
    const { overlap } = move(
      timetableOf({ slots: [slot, mathsSlot({ weekday: 4 })] }),
      '2027-01-18',
    );
    expect(overlap).toMatchObject({ subjectName: 'Maths', date: '2027-01-21' });
  });
});

test('a class may move within its own hour, but not onto next week’s', () => {
  const slot = physicsSlot();
  const move = (to) =>
    planMove(
      timetableOf({ slots: [slot] }),
      { slotId: slot.id, date: '2027-01-19' },
      to,
      on('2027-01-18'),
    );
  expect(move({ date: '2027-01-19', start: '10:30', end: '11:30' }).overlap).toBeNull();
  expect(move({ date: '2027-01-26' }).overlap).toMatchObject({ date: '2027-01-26' });
});

test('dropping an extra class deletes its slot', () => {
  const timetable = timetableOf({ slots: [physicsSlot(onlyOn('2027-01-21'))] });
  expect(after(timetable, planDrop(timetable, allClasses(timetable))).slots).toEqual([]);
});

describe('an imported slot', () => {
  const slot = physicsSlot(PORTAL);
  const portalMark = markOf(slot, '2027-01-12', { ...PORTAL, id: 'portal mark' });
  const timetable = timetableOf({ slots: [slot], sessions: [portalMark] });
  const target = (scope) => ({ slot, date: '2027-02-09', scope });

  /** An import puts its slot back, but for the student's units and dropped dates. */
  function importAgain(edited) {
    const { units, skipDates } = edited.slots.find(({ id }) => id === slot.id) ?? slot;
    return {
      ...edited,
      slots: [...edited.slots.filter(({ id }) => id !== slot.id), { ...slot, units, skipDates }],
    };
  }

  test.each(['this', 'onward', 'all'])(
    'keeps an edit and a delete of scope "%s" through the next import',
    (scope) => {
      const edited = edit(timetable, target(scope), { weekday: 4, room: 'C3' }, '2027-02-05');
      const deleted = after(timetable, planSlotDelete(timetable, target(scope)));
      for (const result of [edited, deleted]) {
        expect(when(allClasses(result))).not.toContain('02-09 10:00');
        expect(allClasses(importAgain(result))).toEqual(allClasses(result));
        expect(result.sessions).toEqual([portalMark]);
      }
    },
  );

  test('takes new units in place, and so do its marks', () => {
    const edited = edit(timetable, target('all'), { units: 3 }, '2027-02-05');
    expect(edited).toMatchObject({
      slots: [{ ...slot, units: 3 }],
      sessions: [{ ...portalMark, units: 3 }],
    });
  });

  test('that came overlapping another can change room, but not overlap a third', () => {
    const crowded = timetableOf({
      slots: [slot, mathsSlot(), mathsSlot({ start: '11:00', end: '12:00' })],
    });
    const overlapOf = (fields) =>
      planSlotEdit(crowded, target('all'), { ...slot, ...fields }, on('2027-02-05')).overlap;
    expect(overlapOf({ room: 'C3' })).toBeNull();
    expect(overlapOf({ end: '11:30' })).toMatchObject({ slot: { start: '11:00' } });
  });

  describe('merged with a manual one', () => {
    const own = physicsSlot();
    const merged = timetableOf({ slots: [slot, own] });
    const whole = { ...target('all'), slot: own };

    test('does not show through when the class is dropped, moved or deleted', () => {
      expect(
        allClasses(after(merged, planDrop(merged, allClasses(merged).slice(0, 2)))),
      ).toHaveLength(13);
      expect(allClasses(edit(merged, whole, { weekday: 4 }, '2027-02-05'))).toHaveLength(15);
      expect(allClasses(after(merged, planSlotDelete(merged, whole)))).toEqual([]);
    });

    test('is left alone by a change of room', () => {
      expect(edit(merged, whole, { room: 'C3' }, '2027-02-05').slots).toContainEqual(slot);
    });
  });
});

describe('in a random semester', () => {
  const anyEdit = fc
    .tuple(anyTimetable, fc.nat(), fc.constantFrom('this', 'onward', 'all'))
    .filter(([timetable]) => allClasses(timetable).length > 0)
    .map(([timetable, pick, scope]) => {
      const classes = allClasses(timetable);
      const slotOf = ({ slotId }) => timetable.slots.find(({ id }) => id === slotId);
      const opened = classes[pick % classes.length];
      const sessions = classes.map((each) => markOf(slotOf(each), each.date));
      return {
        timetable: { ...timetable, sessions },
        target: { slot: slotOf(opened), date: opened.date, scope },
      };
    });

  test('a change of room reaches the classes in scope, and moves no class or mark', () => {
    fc.assert(
      fc.property(anyEdit, ({ timetable, target }) => {
        const edited = edit(timetable, target, { room: 'New' }, '2027-12-31');
        const inScope = ({ slotId, date }) =>
          slotId === target.slot.id &&
          { this: date === target.date, onward: date >= target.date, all: true }[target.scope];

        expect(when(allClasses(edited))).toEqual(when(allClasses(timetable)));
        expect(when(allClasses(edited).filter(({ room }) => room === 'New'))).toEqual(
          when(allClasses(timetable).filter(inScope)),
        );
        expect(edited.sessions.map(({ id }) => id).sort()).toEqual(
          allClasses(edited)
            .map(({ slotId, date }) => slotSessionId(slotId, date))
            .sort(),
        );
      }),
      { seed: 2027, numRuns: 400 },
    );
  });

  test('a change of weekday neither loses nor adds a mark', () => {
    fc.assert(
      fc.property(anyEdit, anyWeekday, ({ timetable, target }, weekday) => {
        expect(edit(timetable, target, { weekday }, '2027-12-31').sessions).toHaveLength(
          timetable.sessions.length,
        );
      }),
      { seed: 2027, numRuns: 200 },
    );
  });
});
