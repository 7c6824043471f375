import type { ScreenMap } from '../../types/navigation';
import type { TimetableRoutes } from '../../types/routes/timetable';

export const timetableScreens: ScreenMap<TimetableRoutes> = {};
