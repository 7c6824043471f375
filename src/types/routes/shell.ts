export type ShellRoutes = {
  FirstSemester: undefined;
  Semesters: undefined;
  /** A new semester follows the latest one, or with `earlier` comes before the first. */
  SemesterEditor: { semesterId?: string; earlier?: boolean; makeCurrent?: boolean } | undefined;
  RestoreBackup: undefined;
};
