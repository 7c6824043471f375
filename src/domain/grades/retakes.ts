import type { GradeEntry, RetakeRule } from '../../types/records';

/** An attempt that lost to another at the same course, and the semester in which it did. */
export interface SupersededAttempt {
  entry: GradeEntry;
  inSemesterId: string;
}

/**
 * Gives all attempts at a course the same key. Sync can leave links that fork, loop or point at a
 * deleted row, so this joins whatever is connected rather than following one line back.
 */
function courseKeys(entries: readonly GradeEntry[]): (id: string) => string {
  const joinedTo = new Map<string, string>();
  const keyOf = (id: string): string => {
    const next = joinedTo.get(id);
    return next === undefined ? id : keyOf(next);
  };
  for (const { id, retakeOf } of entries) {
    if (retakeOf !== null && keyOf(id) !== keyOf(retakeOf))
      joinedTo.set(keyOf(id), keyOf(retakeOf));
  }
  return keyOf;
}

/** A withdrawal or an audit is no result, so it neither replaces a grade nor is replaced. */
function hasResult({ countsInGpa, earnsCredit }: GradeEntry): boolean {
  return countsInGpa || earnsCredit;
}

function isBetter(a: GradeEntry, b: GradeEntry): boolean {
  return a.earnsCredit === b.earnsCredit ? a.points > b.points : a.earnsCredit;
}

/**
 * Every attempt but the one that stands for its course. Where all attempts count towards the CGPA,
 * the best still stands alone for the credits earned. `entries` run from oldest to newest.
 */
export function supersededAttempts(
  entries: readonly GradeEntry[],
  counts: RetakeRule['counts'],
): SupersededAttempt[] {
  const courseOf = courseKeys(entries);
  const standing = new Map<string, GradeEntry>();
  const superseded: SupersededAttempt[] = [];
  for (const entry of entries.filter(hasResult)) {
    const course = courseOf(entry.id);
    const earlier = standing.get(course);
    const loser = earlier && counts !== 'latest' && isBetter(earlier, entry) ? entry : earlier;
    if (loser) superseded.push({ entry: loser, inSemesterId: entry.semesterId });
    if (loser !== entry) standing.set(course, entry);
  }
  return superseded;
}
