import type { ScreenMap } from '../../types/navigation';
import type { GradeRoutes } from '../../types/routes/grades';

export const gradeScreens: ScreenMap<GradeRoutes> = {};
