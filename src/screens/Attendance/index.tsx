import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { OpeningCountOffer } from '../../components/OpeningCountOffer';
import { SemesterSwitcher } from '../../components/SemesterSwitcher';
import { TabScreen } from '../../components/TabScreen';
import { Button } from '../../components/UI/Button';
import { EmptyState } from '../../components/UI/EmptyState';
import { useStandings } from '../../hooks/useStandings';
import { OverallCard } from './components/OverallCard';
import { SubjectList } from './components/SubjectList';

export function AttendanceScreen(): ReactNode {
  const navigation = useNavigation();
  const standings = useStandings();
  const addSubject = {
    icon: 'add',
    label: 'Add subject',
    onPress: () => navigation.navigate('SubjectEditor'),
  } as const;

  return (
    <TabScreen title="Attendance" subtitle="How much leeway you have" chips={<SemesterSwitcher />}>
      {standings.length === 0 ? (
        <EmptyState
          icon="stats-chart-outline"
          title="No subjects yet"
          message="Add your subjects and mark their classes, and you will see how many you can miss."
        >
          <Button {...addSubject} />
        </EmptyState>
      ) : (
        <>
          <OverallCard standings={standings} />
          <OpeningCountOffer />
          <SubjectList standings={standings} />
          <Button variant="dashed" {...addSubject} />
        </>
      )}
    </TabScreen>
  );
}
