import type { ReactNode } from 'react';
import { SemesterSwitcher } from '../../components/SemesterSwitcher';
import { TabScreen } from '../../components/TabScreen';

export function AttendanceScreen(): ReactNode {
  return (
    <TabScreen title="Attendance" subtitle="This semester" chips={<SemesterSwitcher />}>
      {null}
    </TabScreen>
  );
}
