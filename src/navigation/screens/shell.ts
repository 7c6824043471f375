import { FirstSemesterScreen } from '../../screens/FirstSemester';
import { RestoreBackupScreen } from '../../screens/RestoreBackup';
import { SemesterEditorScreen } from '../../screens/SemesterEditor';
import { SemestersScreen } from '../../screens/Semesters';
import type { ScreenMap } from '../../types/navigation';
import type { ShellRoutes } from '../../types/routes/shell';

export const shellScreens: ScreenMap<ShellRoutes> = {
  FirstSemester: () => FirstSemesterScreen,
  Semesters: () => SemestersScreen,
  SemesterEditor: () => SemesterEditorScreen,
  RestoreBackup: () => RestoreBackupScreen,
};
