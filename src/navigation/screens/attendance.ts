import type { ScreenMap } from '../../types/navigation';
import type { AttendanceRoutes } from '../../types/routes/attendance';

export const attendanceScreens: ScreenMap<AttendanceRoutes> = {};
