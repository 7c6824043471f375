import type { ReactNode } from 'react';
import { SemesterSwitcher } from '../../components/SemesterSwitcher';
import { TabScreen } from '../../components/TabScreen';

export function GradesScreen(): ReactNode {
  return (
    <TabScreen title="Grades" subtitle="This semester" chips={<SemesterSwitcher />}>
      {null}
    </TabScreen>
  );
}
