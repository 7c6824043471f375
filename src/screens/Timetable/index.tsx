import type { ReactNode } from 'react';
import { SemesterSwitcher } from '../../components/SemesterSwitcher';
import { TabScreen } from '../../components/TabScreen';

export function TimetableScreen(): ReactNode {
  return (
    <TabScreen title="Timetable" subtitle="This semester" chips={<SemesterSwitcher />}>
      {null}
    </TabScreen>
  );
}
