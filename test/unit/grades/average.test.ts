import fc from 'fast-check';
import { gradeAverage } from '../../../src/domain/grades/average';
import { resultsOf } from '../../../src/domain/grades/results';
import { PUBLISHED } from './publishedExamples';
import { ownScale, SEEDED, transcriptOf } from './transcripts';

// prettier-ignore
test.each([
  [[[37, 8], [3, 9]], 2, 'half-up', '8.08'],
  [[[37, 8], [3, 9]], 2, 'truncate', '8.07'],
  [[[3, 3.3]], 2, 'truncate', '3.30'],
  [[[0.1, 2.3], [0.2, 2.3]], 4, 'truncate', '2.3000'],
  [[[1, 1.005]], 2, 'half-up', '1.01'],
  [[[0.125, 3.667], [0.375, 3.333]], 3, 'half-up', '3.417'],
  [[[1e-7, 9], [1.5e-7, 4]], 1, 'truncate', '6.0'],
  [[[1e21, 9], [1e21, 8]], 0, 'half-up', '9'],
  [[[1, 9.996]], 2, 'half-up', '10.00'],
  [[[19, 0], [1, 1]], 2, 'half-up', '0.05'],
  [[[4, 0]], 2, 'half-up', '0.00'],
  [[], 2, 'half-up', '—'],
] as const)('%j to %i decimals, %s, is %s', (rows, decimals, rounding, figure) => {
  const grades = rows.map(([credits, points]) => ({ credits, points }));
  expect(gradeAverage(grades, { decimals, rounding })).toBe(figure);
});

test('the figure brackets the exact average', () => {
  const row = fc.tuple(fc.integer({ min: 1, max: 1200 }), fc.integer({ min: 0, max: 1000 }));
  fc.assert(
    fc.property(fc.array(row, { minLength: 1 }), fc.nat(4), (rows, decimals) => {
      const grades = rows.map(([tenths, cents]) => ({ credits: tenths / 10, points: cents / 100 }));
      const top = rows.reduce((sum, [tenths, cents]) => sum + tenths * cents, 0) * 10 ** decimals;
      const bottom = rows.reduce((sum, [tenths]) => sum + tenths, 0) * 100;
      const leftOver = (rounding: 'half-up' | 'truncate') =>
        top - Number(gradeAverage(grades, { decimals, rounding }).replace('.', '')) * bottom;
      expect(leftOver('truncate')).toBeGreaterThanOrEqual(0);
      expect(leftOver('truncate')).toBeLessThan(bottom);
      expect(leftOver('half-up')).toBeGreaterThanOrEqual(-bottom / 2);
      expect(leftOver('half-up')).toBeLessThan(bottom / 2);
    }),
    SEEDED,
  );
});

test.each(PUBLISHED)(
  '$institution publishes $figure',
  ({ table, rows, decimals, rounding, figure }) => {
    const transcript = transcriptOf([rows], { ...ownScale(table), decimals, rounding });
    expect(resultsOf(transcript).cgpa).toBe(figure);
  },
);
