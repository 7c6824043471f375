import type { Subject } from '../records';

export type GradeRoutes = {
  SemesterGrades: { semesterId: string };
  GradeEditor: {
    semesterId: string;
    entryId?: string;
    prefill?: { title?: string; credits?: number; grade?: string };
  };
  SubjectGrades: { semesterId: string; subjects: Pick<Subject, 'name' | 'credits'>[] };
  SemesterSummary: { semesterId: string };
  GradeGoal: undefined;
  GradeTrial: undefined;
  GradingScale: { remapOnly: boolean } | undefined;
  PercentageFormula: undefined;
};
