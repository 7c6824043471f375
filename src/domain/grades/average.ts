import type { Settings } from '../../types/records';
import {
  type Decimal,
  decimalOf,
  isPositive,
  minus,
  plus,
  quotientText,
  times,
  ZERO,
} from './decimal';

export type FigureFormat = Pick<Settings, 'decimals' | 'rounding'>;

export interface WeightedGrade {
  credits: number;
  points: number;
}

/** The two sums of an average: Σ(credits × points) and Σ credits. */
export interface Tally {
  points: Decimal;
  credits: Decimal;
}

export const NO_FIGURE = '—';
export const EMPTY_TALLY: Tally = { points: ZERO, credits: ZERO };

export function addTally(a: Tally, b: Tally): Tally {
  return { points: plus(a.points, b.points), credits: plus(a.credits, b.credits) };
}

export function subtractTally(a: Tally, b: Tally): Tally {
  return { points: minus(a.points, b.points), credits: minus(a.credits, b.credits) };
}

export function tallyOf(grades: readonly WeightedGrade[]): Tally {
  return grades.reduce((tally, grade) => {
    const credits = decimalOf(grade.credits);
    return addTally(tally, { points: times(credits, decimalOf(grade.points)), credits });
  }, EMPTY_TALLY);
}

export function figureOf({ points, credits }: Tally, format: FigureFormat): string {
  return isPositive(credits) ? quotientText(points, credits, format) : NO_FIGURE;
}

/** The credit-weighted average as text, or a dash when there are no credits. */
export function gradeAverage(grades: readonly WeightedGrade[], format: FigureFormat): string {
  return figureOf(tallyOf(grades), format);
}
