import type { GradeEntry, GradeLetter, Settings } from '../../types/records';
import { PRESETS } from './presets';

export type Scale = Pick<Settings, 'scale' | 'customLetters'>;

/** Words rather than letters, since P, S and the like carry points on many scales. */
const OUTSIDE_GPA: GradeLetter[] = [
  { letter: 'Pass', points: null, earnsCredit: true },
  { letter: 'No pass', points: null, earnsCredit: false },
  { letter: 'Withdrawn', points: null, earnsCredit: false },
  { letter: 'Audit', points: null, earnsCredit: false },
];

export function scaleName({ scale }: Pick<Scale, 'scale'>): string {
  return scale === 'custom' ? 'Your own scale' : PRESETS[scale].name;
}

/** The scale's own table. */
function scaleLetters({ scale, customLetters }: Scale): GradeLetter[] {
  return scale === 'custom' ? customLetters : PRESETS[scale].letters;
}

export function topPoints(scale: Scale): number {
  return Math.max(0, ...scaleLetters(scale).map(({ points }) => points ?? 0));
}

/** Letters are the same whatever their case, their spaces or the dash that a keyboard gave. */
export function letterKey(letter: string): string {
  return letter.replace(/\s/g, '').replace(/[−–]/g, '-').toUpperCase();
}

export function findLetter(letters: readonly GradeLetter[], text: string): GradeLetter | undefined {
  const key = letterKey(text);
  return letters.find(({ letter }) => letterKey(letter) === key);
}

/** Every grade that a row can take: the scale's table, then those outside the GPA. */
export function gradeChoices(scale: Scale): GradeLetter[] {
  const own = scaleLetters(scale);
  const outside = OUTSIDE_GPA.flatMap((grade) => {
    const namesake = findLetter(own, grade.letter);
    if (!namesake) return grade;
    return namesake.points === null ? [] : { ...grade, letter: `${grade.letter} (ungraded)` };
  });
  return [...own, ...outside];
}

export type Outcome = Pick<GradeEntry, 'grade' | 'points' | 'countsInGpa' | 'earnsCredit'>;

/** What a row stores of its grade. `leftOut` keeps even a grade with points out of the GPA. */
export function outcomeOf({ letter, points, earnsCredit }: GradeLetter, leftOut = false): Outcome {
  return {
    grade: letter,
    points: points ?? 0,
    countsInGpa: points !== null && !leftOut,
    earnsCredit,
  };
}

/** Whether the student took the row out of the GPA, although its grade has points. */
export function isLeftOut(row: Outcome, scale: Scale): boolean {
  if (row.countsInGpa) return false;
  return row.points > 0 || findLetter(scaleLetters(scale), row.grade)?.points === 0;
}
