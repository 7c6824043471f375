import { GradeEditorScreen } from '../../screens/GradeEditor';
import { GradeGoalScreen } from '../../screens/GradeGoal';
import { GradeTrialScreen } from '../../screens/GradeTrial';
import { GradingScaleScreen } from '../../screens/GradingScale';
import { PercentageFormulaScreen } from '../../screens/PercentageFormula';
import { SemesterGradesScreen } from '../../screens/SemesterGrades';
import { SemesterSummaryScreen } from '../../screens/SemesterSummary';
import { SubjectGradesScreen } from '../../screens/SubjectGrades';
import type { ScreenMap } from '../../types/navigation';
import type { GradeRoutes } from '../../types/routes/grades';

export const gradeScreens: ScreenMap<GradeRoutes> = {
  GradeEditor: () => GradeEditorScreen,
  GradeGoal: () => GradeGoalScreen,
  GradeTrial: () => GradeTrialScreen,
  GradingScale: () => GradingScaleScreen,
  PercentageFormula: () => PercentageFormulaScreen,
  SemesterGrades: () => SemesterGradesScreen,
  SemesterSummary: () => SemesterSummaryScreen,
  SubjectGrades: () => SubjectGradesScreen,
};
