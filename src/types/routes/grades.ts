export type GradeRoutes = {
  SemesterGrades: { semesterId: string };
  GradeEditor: {
    semesterId: string;
    entryId?: string;
    prefill?: { title?: string; credits?: number; grade?: string };
  };
  GradingScale: undefined;
};
