import { CatchUpScreen } from '../../screens/CatchUp';
import { SlotEditorScreen } from '../../screens/SlotEditor';
import { SpecialDayEditorScreen } from '../../screens/SpecialDayEditor';
import { SpecialDaysScreen } from '../../screens/SpecialDays';
import { SubjectEditorScreen } from '../../screens/SubjectEditor';
import type { ScreenMap } from '../../types/navigation';
import type { TimetableRoutes } from '../../types/routes/timetable';

export const timetableScreens: ScreenMap<TimetableRoutes> = {
  SlotEditor: () => SlotEditorScreen,
  SubjectEditor: () => SubjectEditorScreen,
  SpecialDays: () => SpecialDaysScreen,
  SpecialDayEditor: () => SpecialDayEditorScreen,
  CatchUp: () => CatchUpScreen,
};
