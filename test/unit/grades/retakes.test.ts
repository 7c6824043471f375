import fc from 'fast-check';
import { answerGoal } from '../../../src/domain/grades/goal';
import {
  earlierAttempts,
  planGradeRemoval,
  suggestedAttempt,
} from '../../../src/domain/grades/retakeLinks';
import { resultsOf } from '../../../src/domain/grades/results';
import { patch, remove } from '../../../src/domain/records/changes';
import type { RetakeRule } from '../../../src/types/records';
import { ownScale, SEEDED, transcriptOf } from './transcripts';

const ruled = (counts: RetakeRule['counts'], changesOldSgpa = false) => ({
  retakeRule: { counts, changesOldSgpa },
});

test.each([
  [['4 F, 4 A', '4 B+ a'], 'latest', '7.50', 8],
  [['4 F, 4 A', '4 B+ a'], 'all', '5.00', 8],
  [['4 F, 4 A, 4 B+ a'], 'latest', '7.50', 8],
  [['4 A', '4 B a'], 'latest', '6.00', 4],
  [['4 A', '4 B a'], 'best', '8.00', 4],
  [['4 A', '4 B a'], 'all', '7.00', 4],
  [['4 C', '4 F a'], 'latest', '0.00', 0],
  [['4 F', '4 A a', '4 B b'], 'latest', '6.00', 4],
  [['4 A', '4 F a', '4 B b'], 'best', '8.00', 4],
  [['4 F', '4 A a', '4 B a'], 'latest', '6.00', 4],
  [['4 F, 4 A', '4 Withdrawn a'], 'latest', '4.00', 4],
  [['4 F', '4 Withdrawn a', '4 B b'], 'latest', '6.00', 4],
  [['4 F, 4 A', '4 Pass a'], 'best', '8.00', 8],
  [['4 F deleted', '4 B deleted'], 'latest', '6.00', 4],
  [['4 F b', '4 B a'], 'latest', '6.00', 4],
  [['4 B a'], 'latest', '6.00', 4],
] as const)(
  '%j where %s counts is %s, with %i credits earned',
  (terms, counts, cgpa, creditsEarned) => {
    expect(resultsOf(transcriptOf([...terms], ruled(counts)))).toMatchObject({
      cgpa,
      creditsEarned,
    });
  },
);

// Source: https://studylib.net/doc/26018835/gpacalculation
describe('a published advising handout', () => {
  const handout = (rule: ReturnType<typeof ruled>) =>
    transcriptOf(
      [
        '3 C, 1 C+, 4 B, 2 C+, 3 A, 3 B+',
        '3 D, 3 C, 4 C+, 2 B, 3 C',
        '3 B g, 3 C+, 4 C+, 3 B, 1 A',
      ],
      { ...ownScale('A=4 B+=3.5 B=3 C+=2.5 C=2 D=1 F=0'), decimals: 3, ...rule },
    );

  test('with every attempt counted', () => {
    expect(resultsOf(handout(ruled('all')))).toMatchObject({
      cgpa: '2.633',
      semesters: [{ sgpa: '3.000' }, { sgpa: '2.067', cgpa: '2.548' }, { sgpa: '2.821' }],
    });
  });

  test('with the old grade out of its own semester too', () => {
    const transcript = handout(ruled('latest', true));
    const results = resultsOf(transcript);
    expect(results).toMatchObject({
      cgpa: '2.750',
      creditsCounted: 42,
      replacedIds: new Set('g'),
    });
    expect(results.semesters[1]).toMatchObject({ sgpa: '2.333', cgpa: '2.714' });
    expect(answerGoal(results.sums, { cgpa: 3, creditsToCome: 15 }, transcript.settings)).toEqual({
      kind: 'needs',
      sgpa: '3.700',
    });
  });

  test('with the old semester left as it was', () => {
    const results = resultsOf(handout(ruled('latest')));
    expect(results.cgpa).toBe('2.750');
    expect(results.semesters[1]).toMatchObject({ sgpa: '2.067', cgpa: '2.548' });
  });
});

test('whatever the links, the CGPA depends neither on row order nor on rewriting the past', () => {
  const row = fc
    .tuple(
      fc.constantFrom(1.5, 4),
      fc.constantFrom('O', 'B', 'F', 'Pass', 'Audit'),
      fc.constantFrom('', ...'abcdef'),
    )
    .map((parts) => parts.join(' ').trim());
  const terms = fc.array(
    fc.array(row, { maxLength: 3 }).map((rows) => rows.join(', ')),
    { maxLength: 4 },
  );
  fc.assert(
    fc.property(terms, fc.constantFrom('latest', 'best', 'all'), (rows, counts) => {
      const { cgpa, creditsEarned, creditsCounted } = resultsOf(transcriptOf(rows, ruled(counts)));
      const other = transcriptOf(rows, ruled(counts, true));
      expect(resultsOf({ ...other, entries: [...other.entries].reverse() })).toMatchObject({
        cgpa,
        creditsEarned,
        creditsCounted,
      });
    }),
    SEEDED,
  );
});

describe('linking', () => {
  const transcript = transcriptOf(['4 F, 3 A', '4 F a, 3 B', '4 B c']);
  const idsBefore = (semesterId: string, id?: string) =>
    earlierAttempts(transcript, semesterId, id)
      .map(({ entry }) => entry.id)
      .join('');

  test('offers only rows that came before', () => {
    expect(idsBefore('sem2')).toBe('dcba');
    expect(idsBefore('sem2', 'c')).toBe('ba');
    expect(idsBefore('sem2', 'b')).toBe('dca');
  });

  test('suggests the first attempt with the same title, however it is typed', () => {
    const attempts = earlierAttempts(transcript, 'sem3');
    expect(suggestedAttempt(attempts, ' COURSE-A')?.entry.id).toBe('a');
    expect(suggestedAttempt(attempts, 'Course A2')).toBeUndefined();
  });

  test('deleting a middle attempt joins the other two', () => {
    expect(planGradeRemoval(transcript.entries, transcript.entries[2]!)).toEqual([
      remove('gradeEntry', 'c'),
      patch('gradeEntry', 'e', { retakeOf: 'a' }),
    ]);
  });
});
