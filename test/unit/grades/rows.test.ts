import { listedTwice, ungradedSubjects } from '../../../src/domain/grades/courses';
import { gradingSchema } from '../../../src/domain/grades/grading';
import { PRESET_IDS } from '../../../src/domain/grades/presets';
import { gradeRowSchema } from '../../../src/domain/grades/rows';
import { gradeChoices } from '../../../src/domain/grades/scales';
import { DEFAULT_SETTINGS } from '../../../src/domain/records/defaults';
import { aGradeEntry, aSubject } from '../../support/records';
import { ownScale, transcriptOf } from './transcripts';

const check = (draft: object) =>
  gradeRowSchema(DEFAULT_SETTINGS).safeParse({
    title: 'Maths',
    credits: '4',
    grade: 'A',
    ...draft,
  });

describe('a grade row', () => {
  test.each([
    ['1,5', 1.5],
    [' 0.25 ', 0.25],
    ['.5', 0.5],
    ['120', 120],
  ])('takes "%s" credits', (credits, value) => {
    expect(check({ credits }).data?.credits).toBe(value);
  });

  test.each(['0', '0,0', '-3', '120.5', '', 'four', '1e1', '0x10', '1,2,3'])(
    'refuses "%s" credits, with the reason',
    (credits) => {
      expect(check({ credits }).error?.issues).toMatchObject([
        { path: ['credits'], message: 'Credits must be a number above 0, up to 120.' },
      ]);
    },
  );

  test('needs a title and a grade of the scale', () => {
    expect(check({ title: ' ', grade: 'A-' }).error?.issues).toMatchObject([
      { message: 'Enter the name of the course.' },
      { message: 'Choose a grade.' },
    ]);
  });

  test('reads a grade in any case', () => {
    expect(check({ grade: 'b +' }).data?.grade).toMatchObject({ letter: 'B+', points: 7 });
  });
});

test.each([
  ...PRESET_IDS.map((scale) => ({ scale, customLetters: [] })),
  ownScale('Distinction=6 pass=4 Withdrawn=0 Audit='),
])('the $scale scale offers a pass, a fail, a withdrawal and an audit outside the GPA', (scale) => {
  const outside = gradeChoices(scale).filter(({ points }) => points === null);
  expect(outside).toHaveLength(4);
  expect(outside.filter(({ earnsCredit }) => earnsCredit)).toHaveLength(1);
  for (const grade of outside) {
    expect(
      gradeRowSchema(scale).parse({ title: 'Yoga', credits: '1', grade: grade.letter }).grade,
    ).toEqual(grade);
  }
});

// prettier-ignore
test.each([
  [[['A', '4'], [' a', '3']], [1, 'letter'], 'Already in the scale.'],
  [[['A', '4'], ['', '3']], [1, 'letter'], 'Enter a grade.'],
  [[['A', '4'], ['B', 'three']], [1, 'points'], 'Enter 0 to 100.'],
  [[['A', '4'], ['B', '-1']], [1, 'points'], 'Enter 0 to 100.'],
  [[['F', '0'], ['W', '']], [], 'Give at least one grade points above 0.'],
])('an own scale of %j is refused', (lines, path, message) => {
  const customLetters = lines.map(([letter, points]) => ({ letter, points, earnsCredit: true }));
  const draft = { ...DEFAULT_SETTINGS, scale: 'custom', customLetters };
  expect(gradingSchema(DEFAULT_SETTINGS).safeParse(draft).error?.issues).toMatchObject([{ path: ['customLetters', ...path], message }]);
});

test('a subject is graded once a row of its semester has its name or code', () => {
  const subjects = [
    { semesterId: 'sem1', name: 'course A', code: null },
    { semesterId: 'sem1', name: 'Physics', code: 'Course B' },
    { semesterId: 'sem2', name: 'Course a', code: null },
  ].map((fields) => aSubject(fields));
  expect(ungradedSubjects(subjects, transcriptOf(['4 A, 4 B', '']).entries)).toEqual([subjects[2]]);
});

test('a course that is listed twice is pointed out, unless the second is its retake', () => {
  const first = aGradeEntry({ title: 'Law & Ethics' });
  const second = aGradeEntry({ title: 'law and ethics' });
  expect(listedTwice([first, aGradeEntry(), second])).toBe('Law & Ethics');
  expect(listedTwice([first, { ...second, retakeOf: first.id }])).toBeUndefined();
});
