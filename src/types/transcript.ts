import type { GradeEntry, Semester, Settings } from './records';

/** Every live record that a grade figure depends on. */
export interface Transcript {
  /** Oldest first. */
  semesters: readonly Semester[];
  /** In no set order. */
  entries: readonly GradeEntry[];
  settings: Settings;
}
