import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Button } from '../../../components/UI/Button';
import { EmptyState } from '../../../components/UI/EmptyState';
import { Stack } from '../../../components/UI/Layout';
import { SCREEN_CONTENT } from '../../../components/UI/ScreenBody';
import { Section } from '../../../components/UI/Section';
import { hasGrades } from '../../../domain/grades/courses';
import { resultsOf } from '../../../domain/grades/results';
import type { Transcript } from '../../../types/transcript';
import { CgpaCard } from './CgpaCard';
import { OffScaleNotice } from './OffScaleNotice';
import { SemesterCard } from './SemesterCard';
import { TrendChart } from './TrendChart';

/** An item rather than the list's footer, which would be drawn at once however far down it is. */
const END = 'end';

interface Props {
  transcript: Transcript;
  currentId: string;
  onAddGrade: () => void;
}

export function SemesterList({ transcript, currentId, onAddGrade }: Props): ReactNode {
  const navigation = useNavigation();
  const results = useMemo(() => resultsOf(transcript), [transcript]);
  const items = useMemo(() => [...[...results.semesters].reverse(), END] as const, [results]);

  const header = (
    <Stack gap={8} style={styles.header}>
      <OffScaleNotice transcript={transcript} />
      {hasGrades(transcript) ? (
        <CgpaCard results={results} settings={transcript.settings} />
      ) : (
        <EmptyState
          icon="ribbon-outline"
          title="Add your first course grade"
          message="Leeway works out each semester’s SGPA and your CGPA."
        >
          <Button icon="add" label="Add grade" onPress={onAddGrade} />
        </EmptyState>
      )}
      <Section
        title="Semesters"
        icon="school"
        action={
          <Button
            variant="plain"
            icon="add"
            label="Add"
            aria-label="Add semester"
            onPress={() => navigation.navigate('SemesterEditor')}
          />
        }
      />
    </Stack>
  );

  const end = (
    <Stack gap={14}>
      <Button
        variant="dashed"
        icon="time-outline"
        label="Add an earlier semester"
        onPress={() => navigation.navigate('SemesterEditor', { earlier: true })}
      />
      <TrendChart semesters={results.semesters} />
    </Stack>
  );

  return (
    <FlatList
      data={items}
      keyExtractor={(item) => (item === END ? END : item.semester.id)}
      renderItem={({ item }) =>
        item === END ? (
          end
        ) : (
          <SemesterCard result={item} isCurrent={item.semester.id === currentId} />
        )
      }
      ListHeaderComponent={header}
      contentContainerStyle={SCREEN_CONTENT}
      initialNumToRender={3}
      windowSize={3}
    />
  );
}

const styles = StyleSheet.create({ header: { marginBottom: -8 } });
