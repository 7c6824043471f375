import { CalendarImportScreen } from '../../screens/CalendarImport';
import { CalendarPreviewScreen } from '../../screens/CalendarPreview';
import type { ScreenMap } from '../../types/navigation';
import type { CalendarRoutes } from '../../types/routes/calendar';

export const calendarScreens: ScreenMap<CalendarRoutes> = {
  CalendarImport: () => CalendarImportScreen,
  CalendarPreview: () => CalendarPreviewScreen,
};
