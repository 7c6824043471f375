import type { DateRange } from '@leeway/protocol/dates';

export type ShellRoutes = {
  /** Goes back once the semester is made: to Today, or to the import that needed one. */
  FirstSemester: { dates?: DateRange } | undefined;
  Semesters: undefined;
  /** A new semester follows the latest one, or with `earlier` comes before the first. */
  SemesterEditor:
    | { semesterId?: string; earlier?: boolean; makeCurrent?: boolean; dates?: DateRange }
    | undefined;
  RestoreBackup: undefined;
};
