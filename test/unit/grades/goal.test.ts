import fc from 'fast-check';
import { sumsOf } from '../../../src/domain/grades/average';
import { answerGoal } from '../../../src/domain/grades/goal';
import { DEFAULT_SETTINGS } from '../../../src/domain/records/defaults';
import { SEEDED } from './transcripts';

const answer = (points: number, credits: number, cgpa: number, creditsToCome: number) =>
  answerGoal(sumsOf([{ credits, points }]), { cgpa, creditsToCome }, DEFAULT_SETTINGS);

test.each([
  [7.5, 60, 8, 20, { kind: 'needs', sgpa: '9.50' }],
  [7.5, 60, 8.5, 20, { kind: 'out-of-reach', bestCgpa: '8.13' }],
  [7.5, 60, 8.13, 20, { kind: 'needs', sgpa: '10.00' }],
  [7.5, 60, 5, 20, { kind: 'secured', worstCgpa: '5.63' }],
  [7.5, 60, 8, 22, { kind: 'needs', sgpa: '9.37' }],
  [0, 0, 8, 20, { kind: 'needs', sgpa: '8.00' }],
])(
  'from %d on %d credits, a goal of %d with %d to come',
  (points, credits, cgpa, toCome, expected) => {
    expect(answer(points, credits, cgpa, toCome)).toEqual(expected);
  },
);

test('the SGPA needed is the least that reaches the goal', () => {
  const cents = fc.integer({ min: 600, max: 800 });
  const credits = fc.integer({ min: 1, max: 60 });
  fc.assert(
    fc.property(cents, credits, cents, credits, (now, done, goal, toCome) => {
      const least = Array.from({ length: 1001 }, (_, sgpa) => sgpa).find(
        (sgpa) => now * done + sgpa * toCome >= goal * (done + toCome),
      );
      fc.pre(least !== undefined && least > 0);
      expect(answer(now / 100, done, goal / 100, toCome)).toEqual({
        kind: 'needs',
        sgpa: (least / 100).toFixed(2),
      });
    }),
    SEEDED,
  );
});
