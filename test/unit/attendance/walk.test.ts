import { eachDate } from '@leeway/protocol/dates';
import fc from 'fast-check';
import { dayOffVerdicts, leavePlan, skipEffect } from '../../../src/domain/attendance/leave';
import { standingsOf } from '../../../src/domain/attendance/standing';
import { classesBetween } from '../../../src/domain/schedule/classes';
import { aSession } from '../../support/records';
import { anyDate, anyTimetable, PORTAL } from '../schedule/support';

// The walk keeps a count as a student would on paper, one day at a time, in sixths of a class.
// It uses no formula, and no code of the attendance module.
const SIXTHS = 6;
const STATUSES = ['attended', 'attended', 'attended', 'missed', 'cancelled', 'excused', null];
const SHARES = [
  [1, 1],
  [0, 1],
  [1, 2],
  [1, 3],
  [2, 3],
].map(([earned, of]) => ({ earned, of }));

const anyTarget = fc.oneof(fc.constantFrom(60, 75, 100), fc.integer({ min: 1, max: 100 }));
const anySubjectFields = fc.record({
  targetPct: fc.option(anyTarget, { freq: 2 }),
  opening: fc.option(
    fc
      .tuple(fc.nat(20), fc.nat(6), anyDate)
      .map(([attended, missed, asOf]) => ({ attended, held: attended + missed, asOf })),
    { freq: 2 },
  ),
});
const anyFate = fc.record({
  status: fc.constantFrom(...STATUSES),
  share: fc.option(fc.constantFrom(...SHARES), { freq: 2 }),
  overridesPortal: fc.boolean(),
});

const anySemester = fc
  .record({
    base: anyTimetable,
    subjectFields: fc.tuple(anySubjectFields, anySubjectFields),
    units: fc.array(fc.integer({ min: 1, max: 3 }), { minLength: 8, maxLength: 8 }),
    fates: fc.array(anyFate, { minLength: 23, maxLength: 23 }),
    excusedPolicy: fc.constantFrom('attended', 'missed', 'ignored', null),
    defaultTargetPct: anyTarget,
    now: fc.record({ date: anyDate, time: fc.constantFrom('08:00', '12:00', '20:00') }),
  })
  .map(({ base, subjectFields, units, fates, excusedPolicy, ...options }) => {
    const timetable = {
      ...base,
      semester: { ...base.semester, excusedPolicy },
      subjects: base.subjects.map((subject, index) => ({ ...subject, ...subjectFields[index] })),
      slots: base.slots.map((slot, index) => ({ ...slot, units: units[index] })),
    };
    const { startDate, endDate } = timetable.semester;
    const classes = eachDate({ from: startDate, until: endDate })
      .flatMap((date) => classesBetween(timetable, date, date))
      .map((each, index) => {
        const started = `${each.date} ${each.start}` <= `${options.now.date} ${options.now.time}`;
        return { ...each, started, ...(started && fates[index % fates.length]) };
      });
    return { timetable: { ...timetable, sessions: classes.flatMap(recordsOf) }, classes, options };
  });

function recordsOf({ subjectId, slotId, date, start, end, units, status, share, overridesPortal }) {
  const details = { subjectId, slotId, date, start, end, units };
  const portalStatus = share?.earned ? 'attended' : 'missed';
  return [
    ...(status ? [aSession({ ...details, status, overridesPortal })] : []),
    ...(share ? [aSession({ ...details, ...PORTAL, status: portalStatus, share })] : []),
  ];
}

/** Sixths earned for each unit, or null if the class does not count. */
function credit({ status, share, overridesPortal }, excusedPolicy) {
  if (share && !(status && overridesPortal)) return (SIXTHS * share.earned) / share.of;
  return { attended: SIXTHS, missed: 0 }[status === 'excused' ? excusedPolicy : status] ?? null;
}

function walker({ timetable, classes, options }, subject) {
  const { opening } = subject;
  const count = {
    attended: (opening?.attended ?? 0) * SIXTHS,
    held: (opening?.held ?? 0) * SIXTHS,
  };
  const sit = (units, earned) => {
    count.attended += units * earned;
    count.held += units * SIXTHS;
  };
  const own = classes.filter(
    (each) => each.subjectId === subject.id && each.date > (opening?.asOf ?? ''),
  );
  for (const each of own) {
    const earned = credit(each, timetable.semester.excusedPolicy);
    if (earned !== null) sit(each.units, earned);
  }
  const onTarget = () =>
    count.attended * 100 >= (subject.targetPct ?? options.defaultTargetPct) * count.held;
  return {
    count,
    onTarget,
    unmarked: own.filter(({ started, status, share }) => started && !status && !share),
    left: own.filter(({ started }) => !started),
    attend: (units) => (sit(units, SIXTHS), onTarget()),
    miss: (units) => (sit(units, 0), onTarget()),
  };
}

const inSixths = ({ attended, held, parts = 1 }) => ({
  attended: (attended * SIXTHS) / parts,
  held: (held * SIXTHS) / parts,
});
const keys = (classes) => classes.map(({ key }) => key).sort();

/** Lives the classes left, missing those that `isOff` picks. */
function walkAbsence({ left, attend, miss, onTarget, count }, isOff) {
  const end = left.findLastIndex(isOff) + 1;
  for (const each of left.slice(0, end)) (isOff(each) ? miss : attend)(each.units);
  const after = { ...count };
  if (onTarget()) return { after, verdict: { kind: 'safe' } };
  const by = left.slice(end).find(({ units }) => attend(units))?.date;
  return { after, verdict: by ? { kind: 'recovers', by } : { kind: 'cannot-recover' } };
}

function forEachSubject(check) {
  fc.assert(
    fc.property(anySemester, (semester) => {
      for (const standing of standingsOf(semester.timetable, semester.options)) {
        check(standing, () => walker(semester, standing.subject));
      }
    }),
    { seed: 2027, numRuns: 300 },
  );
}

test('the count, the unmarked classes and the classes left agree with the walk', () => {
  forEachSubject((standing, walk) => {
    const { count, unmarked, left } = walk();
    expect(inSixths(standing.tally)).toEqual(count);
    expect(keys(standing.unmarked)).toEqual(keys(unmarked));
    expect(keys(standing.upcoming)).toEqual(keys(left));
  });
});

test('"Can miss" and "Attend next" agree with the walk', () => {
  forEachSubject(({ forecast, targetPct }, walk) => {
    let canMiss = 0;
    for (const { miss } = walk(); miss(1);) canMiss += 1;
    let mustAttend = 0;
    for (const { onTarget, attend } = walk(); targetPct < 100 && !onTarget(); attend(1))
      mustAttend += 1;
    expect(forecast).toMatchObject({ canMiss, mustAttend });
  });
});

test('the end-of-term forecast agrees with the walk', () => {
  forEachSubject(({ term }, walk) => {
    const { left, onTarget, attend } = walk();
    if (!term) return expect(left).toEqual([]);

    const unitsLeft = left.reduce((total, { units }) => total + units, 0);
    const ending = (missed) => {
      const student = walk();
      student.miss(missed);
      student.attend(unitsLeft - missed);
      return student;
    };
    let allowance = unitsLeft;
    while (allowance >= 0 && !ending(allowance).onTarget()) allowance -= 1;

    expect(Math.max(term.allowance, -1)).toBe(allowance);
    expect(term.outOfReach).toBe(allowance < 0);
    expect([term.best, term.worst].map(inSixths)).toEqual([
      ending(0).count,
      ending(unitsLeft).count,
    ]);
    const recovery = onTarget() ? undefined : left.find(({ units }) => attend(units));
    expect(term.backOnTarget).toBe(recovery?.date ?? null);
  });
});

test('skipping any one class agrees with the walk', () => {
  forEachSubject((standing, walk) => {
    for (const entry of standing.upcoming) {
      const { after, verdict } = skipEffect(standing, entry);
      const walked = walkAbsence(walk(), ({ key }) => key === entry.key);
      expect({ after: inSixths(after.tally), verdict }).toEqual(walked);
    }
  });
});

test('any leave agrees with the walk, and its verdict is the worst of its subjects’', () => {
  const badness = ({ kind, by }) =>
    ({ safe: '0', recovers: `1 ${by}`, 'cannot-recover': '2' })[kind];
  fc.assert(
    fc.property(anySemester, anyDate, anyDate, (semester, ...ends) => {
      const [from, until] = ends.sort();
      const isOff = ({ date }) => from <= date && date <= until;
      const walked = semester.timetable.subjects
        .map((subject) => walker(semester, subject))
        .filter(({ left }) => left.some(isOff))
        .map((student) => walkAbsence(student, isOff));

      const plan = leavePlan(standingsOf(semester.timetable, semester.options), { from, until });
      const planned = plan.absences.map(({ after, verdict }) => ({
        after: inSixths(after.tally),
        verdict,
      }));
      expect(planned).toHaveLength(walked.length);
      expect(planned).toEqual(expect.arrayContaining(walked));
      const worst = walked
        .map(({ verdict }) => badness(verdict))
        .sort()
        .at(-1);
      expect(badness(plan.verdict)).toBe(worst ?? '0');
    }),
    { seed: 2027, numRuns: 500 },
  );
});

test('the calendar gives each day the verdict of planning that day off', () => {
  fc.assert(
    fc.property(anySemester, ({ timetable, options }) => {
      const standings = standingsOf(timetable, options);
      const days = new Set(standings.flatMap(({ upcoming }) => upcoming.map(({ date }) => date)));
      const planned = [...days].map((day) => [
        day,
        leavePlan(standings, { from: day, until: day }).verdict.kind,
      ]);
      expect(dayOffVerdicts(standings)).toEqual(new Map(planned));
    }),
    { seed: 2027, numRuns: 300 },
  );
});
