import { formulaSchema, percentageOf } from '../../../src/domain/grades/percentage';
import { resultsOf } from '../../../src/domain/grades/results';
import { summarySchema } from '../../../src/domain/grades/summary';
import { DEFAULT_SETTINGS } from '../../../src/domain/records/defaults';
import { transcriptOf } from './transcripts';

const results = (...terms: Parameters<typeof transcriptOf>[0]) => resultsOf(transcriptOf(terms));

test('the CGPA weighs credits, not semesters', () => {
  expect(results('4 A, 3 O', '3 B')).toMatchObject({
    cgpa: '8.00',
    semesters: [
      { sgpa: '8.86', cgpa: '8.86' },
      { sgpa: '6.00', cgpa: '8.00' },
    ],
  });
});

test.each([
  ['4 A, 2 Pass', '8.00', 4, 6],
  ['4 A, 2 P', '6.67', 6, 6],
  ['3 A, 3 Withdrawn', '8.00', 3, 3],
  ['3 A, 3 Audit', '8.00', 3, 3],
  ['4 A, 4 F', '4.00', 8, 4],
  ['20 O, 4 B', '9.33', 24, 24],
  ['0.1 A, 0,2 A', '8.00', 0.3, 0.3],
  ['2 Pass, 1 Pass', '—', 0, 3],
])(
  '%s is %s, with %d credits counted and %d earned',
  (rows, cgpa, creditsCounted, creditsEarned) => {
    expect(results(rows)).toMatchObject({ cgpa, creditsCounted, creditsEarned });
    expect(results(rows).semesters[0]?.entries).toHaveLength(2);
  },
);

test('a semester without grades has no SGPA and leaves the CGPA alone', () => {
  expect(results('4 A', '')).toMatchObject({
    cgpa: '8.00',
    semesters: [{ sgpa: '8.00' }, { sgpa: '—' }],
  });
});

test('rows of a deleted semester do not count', () => {
  const transcript = transcriptOf(['4 A', '4 F']);
  expect(resultsOf({ ...transcript, semesters: transcript.semesters.slice(0, 1) }).cgpa).toBe(
    '8.00',
  );
});

describe('a semester given as SGPA and credits', () => {
  const summary = { sgpa: 7.5, credits: 20 };

  test('counts like its rows', () => {
    expect(results({ summary }, '5 O')).toMatchObject({ cgpa: '8.00', creditsEarned: 25 });
  });

  test('still stands when only some of its courses are typed in', () => {
    expect(results({ summary, rows: '4 F' })).toMatchObject({ cgpa: '7.50', creditsEarned: 16 });
  });

  test('gives way once its courses make up the credits', () => {
    expect(results({ summary, rows: '9 A, 11 B+' }).semesters).toMatchObject([
      { sgpa: '7.45', summary: null },
    ]);
  });

  test('loses a course that is retaken', () => {
    const retakeRule = { counts: 'latest', changesOldSgpa: false } as const;
    const transcript = transcriptOf([{ summary, rows: '4 F' }, '4 B+ a'], { retakeRule });
    expect(resultsOf(transcript)).toMatchObject({ cgpa: '8.90', creditsEarned: 20 });
  });

  test('cannot pass the top of the scale', () => {
    const { error } = summarySchema(DEFAULT_SETTINGS).safeParse({ sgpa: '10,5', credits: '20' });
    expect(error?.issues).toMatchObject([
      { path: ['sgpa'], message: 'Enter a number from 0 to 10.' },
    ]);
  });
});

test.each([
  ['8.07', '9,5', '', '76.67%'],
  ['8.00', '10', '-7.5', '72.5%'],
  ['0.00', '10', '-7.5', '0%'],
  ['—', '10', '0', null],
])('%s × %s + "%s" reads %s', (cgpa, multiplier, offset, percentage) => {
  expect(percentageOf(cgpa, formulaSchema().parse({ multiplier, offset }))).toBe(percentage);
});
