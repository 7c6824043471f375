import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { GradesPending } from '../../components/Grades/GradesPending';
import { TabScreen } from '../../components/TabScreen';
import { Chip } from '../../components/UI/Chip';
import { IconButton } from '../../components/UI/IconButton';
import { scaleName } from '../../domain/grades/scales';
import { useTranscript } from '../../state/grades';
import { useRecordsStore, useSettings } from '../../state/records';
import { SemesterList } from './components/SemesterList';

export function GradesScreen(): ReactNode {
  const navigation = useNavigation();
  const transcript = useTranscript();
  const scale = scaleName(useSettings());
  const semesterId = useRecordsStore((state) => state.current.semester.id);
  const addGrade = (): void => navigation.navigate('GradeEditor', { semesterId });

  return (
    <TabScreen
      title="Grades"
      subtitle="Semester by semester"
      scroll={false}
      actions={<IconButton icon="add" tone="primary" label="New grade" onPress={addGrade} />}
      chips={
        <Chip
          icon="ribbon-outline"
          trailingIcon="chevron-forward"
          label={scale}
          aria-label={`Grading scale: ${scale}`}
          onPress={() => navigation.navigate('GradingScale')}
        />
      }
    >
      {transcript ? (
        <SemesterList transcript={transcript} currentId={semesterId} onAddGrade={addGrade} />
      ) : (
        <GradesPending />
      )}
    </TabScreen>
  );
}
