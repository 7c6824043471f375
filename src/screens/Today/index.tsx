import type { ReactNode } from 'react';
import { SemesterSwitcher } from '../../components/SemesterSwitcher';
import { TabScreen } from '../../components/TabScreen';

export function TodayScreen(): ReactNode {
  return (
    <TabScreen title="Today" subtitle="This semester" chips={<SemesterSwitcher />}>
      {null}
    </TabScreen>
  );
}
