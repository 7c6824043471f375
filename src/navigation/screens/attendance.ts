import { LeavePlannerScreen } from '../../screens/LeavePlanner';
import { OpeningCountScreen } from '../../screens/OpeningCount';
import { PastClassEditorScreen } from '../../screens/PastClassEditor';
import { SubjectDetailScreen } from '../../screens/SubjectDetail';
import type { ScreenMap } from '../../types/navigation';
import type { AttendanceRoutes } from '../../types/routes/attendance';

export const attendanceScreens: ScreenMap<AttendanceRoutes> = {
  SubjectDetail: () => SubjectDetailScreen,
  PastClassEditor: () => PastClassEditorScreen,
  OpeningCount: () => OpeningCountScreen,
  LeavePlanner: () => LeavePlannerScreen,
};
