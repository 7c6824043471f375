import type { Change, Semester } from '../../types/records';
import { compareText } from '../../utils/collections';
import { patch } from './changes';

export function oldestFirst(semesters: readonly Semester[]): Semester[] {
  return [...semesters].sort(
    (a, b) => compareText(a.startDate, b.startDate) || a.order - b.order || compareText(a.id, b.id),
  );
}

/** Every phone picks the same one, even when sync has left none or several flagged. */
export function currentSemester(semesters: readonly Semester[]): Semester | undefined {
  const flagged = semesters.filter((semester) => semester.isCurrent);
  return oldestFirst(flagged.length > 0 ? flagged : semesters).at(-1);
}

export function newSemester(
  details: Pick<Semester, 'id' | 'name' | 'startDate' | 'endDate'>,
  others: readonly Semester[],
): Semester {
  return {
    ...details,
    order: Math.max(0, ...others.map((semester) => semester.order)) + 1,
    isCurrent: others.length === 0,
    excusedPolicy: null,
    summary: null,
  };
}

export function makeCurrent(semesterId: string, semesters: readonly Semester[]): Change[] {
  const outgoing = semesters.filter(({ id, isCurrent }) => isCurrent && id !== semesterId);
  return [
    ...outgoing.map(({ id }) => patch('semester', id, { isCurrent: false })),
    patch('semester', semesterId, { isCurrent: true }),
  ];
}
