import type { ScreenMap } from '../../types/navigation';
import type { CalendarRoutes } from '../../types/routes/calendar';

export const calendarScreens: ScreenMap<CalendarRoutes> = {};
