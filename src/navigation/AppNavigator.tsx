import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import type { ComponentType, ReactNode } from 'react';
import { usePalette } from '../hooks/theme';
import { WelcomeScreen } from '../screens/Welcome';
import { useRecordsStore } from '../state/records';
import type { Routes, ScreenMap, StackRoutes } from '../types/navigation';
import { attendanceScreens } from './screens/attendance';
import { calendarScreens } from './screens/calendar';
import { gradeScreens } from './screens/grades';
import { importScreens } from './screens/imports';
import { shellScreens } from './screens/shell';
import { syncScreens } from './screens/sync';
import { timetableScreens } from './screens/timetable';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<Routes>();

const SCREENS = Object.entries({
  ...shellScreens,
  ...timetableScreens,
  ...attendanceScreens,
  ...gradeScreens,
  ...syncScreens,
  ...importScreens,
  ...calendarScreens,
} satisfies ScreenMap<StackRoutes>) as [keyof StackRoutes, () => ComponentType][];

function Home(): ReactNode {
  const hasSemester = useRecordsStore((state) => state.semesters.length > 0);
  return hasSemester ? <Tabs /> : <WelcomeScreen />;
}

export function AppNavigator(): ReactNode {
  const { background } = usePalette();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background],
  );
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Home" component={Home} />
        {SCREENS.map(([name, getComponent]) => (
          <Stack.Screen key={name} name={name} getComponent={getComponent} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
