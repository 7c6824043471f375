import type { GradeLetter } from '../../types/records';
import { plural } from '../../utils/format';

export function worthOf({ points }: Pick<GradeLetter, 'points'>): string {
  return points === null ? 'Outside the GPA' : plural(points, 'point');
}

/** Screen readers skip a trailing hyphen, and would read A- as A. */
export function spokenGrade(letter: string): string {
  return letter.replace(/-$/, ' minus');
}
