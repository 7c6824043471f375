import type { GradeEntry, Semester, Subject } from '../../types/records';
import type { Transcript } from '../../types/transcript';
import { compareText, groupBy } from '../../utils/collections';

export interface SemesterRows {
  semester: Semester;
  entries: GradeEntry[];
}

/** Each semester with its rows, in the same order on every phone. */
export function rowsBySemester({ semesters, entries }: Transcript): SemesterRows[] {
  const groups = groupBy(entries, ({ semesterId }) => semesterId);
  return semesters.map((semester) => ({
    semester,
    entries:
      groups.get(semester.id)?.sort((a, b) => a.order - b.order || compareText(a.id, b.id)) ?? [],
  }));
}

/** Titles name the same course whatever their case, spacing and separators. */
export function titleKey(title: string): string {
  return title
    .normalize('NFKC')
    .toLowerCase()
    .replaceAll('&', ' and ')
    .replace(/[\s.,:_–-]/g, '');
}

/** A course with two rows in one semester, as when it was entered on two phones. */
export function listedTwice(entries: readonly GradeEntry[]): string | undefined {
  const firstAttempts = entries.filter(({ retakeOf }) => retakeOf === null);
  const byCourse = groupBy(firstAttempts, ({ title }) => titleKey(title));
  return [...byCourse.values()].find((rows) => rows.length > 1)?.[0]?.title;
}

/** The subjects for which no row of their semester stands yet, by name or by code. */
export function ungradedSubjects(
  subjects: readonly Subject[],
  entries: readonly GradeEntry[],
): Subject[] {
  const groups = groupBy(entries, ({ semesterId }) => semesterId);
  return subjects.filter(({ semesterId, name, code }) => {
    const keys = [titleKey(name), titleKey(code ?? name)];
    return !groups.get(semesterId)?.some(({ title }) => keys.includes(titleKey(title)));
  });
}

export function hasGrades({ semesters, entries }: Transcript): boolean {
  return entries.length > 0 || semesters.some(({ summary }) => summary);
}
