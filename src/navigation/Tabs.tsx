import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { AssistantHost } from '../screens/Assistant';
import { AttendanceScreen } from '../screens/Attendance';
import { GradesScreen } from '../screens/Grades';
import { SettingsScreen } from '../screens/Settings';
import { TimetableScreen } from '../screens/Timetable';
import { TodayScreen } from '../screens/Today';
import { useRecordsStore } from '../state/records';
import type { TabRoutes } from '../types/navigation';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs(): ReactNode {
  const viewSemester = useRecordsStore((state) => state.viewSemester);
  return (
    <AssistantHost>
      <Tab.Navigator
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false, freezeOnBlur: true }}
      >
        {/* Today is always about the current semester, and so are the screens opened from it. */}
        <Tab.Screen
          name="Today"
          component={TodayScreen}
          listeners={{ focus: () => void viewSemester(null) }}
        />
        <Tab.Screen name="Timetable" getComponent={() => TimetableScreen} />
        <Tab.Screen name="Attendance" getComponent={() => AttendanceScreen} />
        <Tab.Screen name="Grades" getComponent={() => GradesScreen} />
        <Tab.Screen name="Settings" getComponent={() => SettingsScreen} />
      </Tab.Navigator>
    </AssistantHost>
  );
}
