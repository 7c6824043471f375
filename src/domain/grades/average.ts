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
export interface Sums {
  points: Decimal;
  credits: Decimal;
}

export const NO_FIGURE = '—';
export const NO_SUMS: Sums = { points: ZERO, credits: ZERO };

export function addSums(a: Sums, b: Sums): Sums {
  return { points: plus(a.points, b.points), credits: plus(a.credits, b.credits) };
}

export function subtractSums(a: Sums, b: Sums): Sums {
  return { points: minus(a.points, b.points), credits: minus(a.credits, b.credits) };
}

export function sumsOf(grades: readonly WeightedGrade[]): Sums {
  return grades.reduce((sums, grade) => {
    const credits = decimalOf(grade.credits);
    return addSums(sums, { points: times(credits, decimalOf(grade.points)), credits });
  }, NO_SUMS);
}

export function averageText({ points, credits }: Sums, format: FigureFormat): string {
  return isPositive(credits) ? quotientText(points, credits, format) : NO_FIGURE;
}

/** The credit-weighted average as text, or a dash when there are no credits. */
export function gradeAverage(grades: readonly WeightedGrade[], format: FigureFormat): string {
  return averageText(sumsOf(grades), format);
}
