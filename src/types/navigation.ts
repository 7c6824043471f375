import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { AttendanceRoutes } from './routes/attendance';
import type { CalendarRoutes } from './routes/calendar';
import type { GradeRoutes } from './routes/grades';
import type { ImportRoutes } from './routes/imports';
import type { ShellRoutes } from './routes/shell';
import type { SyncRoutes } from './routes/sync';
import type { TimetableRoutes } from './routes/timetable';

export type TabName = 'Today' | 'Timetable' | 'Attendance' | 'Grades' | 'Settings';
export type TabRoutes = Record<TabName, undefined>;

export type StackRoutes = ShellRoutes &
  TimetableRoutes &
  AttendanceRoutes &
  GradeRoutes &
  SyncRoutes &
  ImportRoutes &
  CalendarRoutes;

/** Home is the tabs or, until there is a semester, the welcome screen. */
export type Routes = { Home: NavigatorScreenParams<TabRoutes> | undefined } & StackRoutes;

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

/** Each screen is given by a function, so that its code is first run when it is first opened. */
export type ScreenMap<Area> = {
  [Name in keyof Area & keyof Routes]: () => ComponentType<ScreenProps<Name>>;
};

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation is typed
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merges with its own
    interface RootParamList extends Routes {}
  }
}
