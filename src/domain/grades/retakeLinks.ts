import type { Change, GradeEntry, Semester } from '../../types/records';
import type { Transcript } from '../../types/transcript';
import { patch, remove } from '../records/changes';
import { rowsBySemester, titleKey } from './courses';

export interface Attempt {
  entry: GradeEntry;
  semester: Semester;
}

/** The rows that a new row of a semester, or the row `id`, could be a retake of. Newest first. */
export function earlierAttempts(
  transcript: Transcript,
  semesterId: string,
  id?: string,
): Attempt[] {
  const semesters = rowsBySemester(transcript);
  const position = semesters.findIndex(({ semester }) => semester.id === semesterId);
  // A semester that is yet to be saved follows all the others.
  const attempts = (position < 0 ? semesters : semesters.slice(0, position + 1))
    .flatMap(({ semester, entries }) => entries.map((entry) => ({ entry, semester })))
    .reverse();
  const own = attempts.findIndex(({ entry }) => entry.id === id && entry.semesterId === semesterId);
  return attempts.slice(own + 1).filter(({ entry }) => entry.id !== id);
}

/**
 * The first attempt with this title. Later ones that all link to it stay one course, whichever of
 * their semesters is deleted.
 */
export function suggestedAttempt(attempts: readonly Attempt[], title: string): Attempt | undefined {
  const key = titleKey(title);
  return attempts.filter(({ entry }) => titleKey(entry.title) === key).pop();
}

/** Deletes a row, and joins the attempts on either side of it. */
export function planGradeRemoval(entries: readonly GradeEntry[], entry: GradeEntry): Change[] {
  const { id, retakeOf } = entry;
  const later = retakeOf === null ? [] : entries.filter((other) => other.retakeOf === id);
  return [
    remove('gradeEntry', id),
    ...later.map((other) => patch('gradeEntry', other.id, { retakeOf })),
  ];
}
