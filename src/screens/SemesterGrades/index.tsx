import { useMemo } from 'react';
import type { ReactNode } from 'react';
import { FigureRow } from '../../components/Grades/FigureRow';
import { withTranscript } from '../../components/Grades/withTranscript';
import type { GradeScreenProps } from '../../components/Grades/withTranscript';
import { Button } from '../../components/UI/Button';
import { Card } from '../../components/UI/Card';
import { EmptyState } from '../../components/UI/EmptyState';
import { IconButton } from '../../components/UI/IconButton';
import { RowGroup } from '../../components/UI/RowGroup';
import { Screen } from '../../components/UI/Screen';
import { resultsOf } from '../../domain/grades/results';
import { formatDateRange } from '../../utils/format';
import { CourseRow } from './components/CourseRow';
import { QuickEntry } from './components/QuickEntry';

function SemesterGrades({
  navigation,
  route,
  transcript,
}: GradeScreenProps<'SemesterGrades'>): ReactNode {
  const { semesterId } = route.params;
  const { semesters, replacedIds } = useMemo(() => resultsOf(transcript), [transcript]);
  const result = semesters.find(({ semester }) => semester.id === semesterId);
  if (!result) {
    return (
      <Screen title="Semester">
        <EmptyState
          icon="trash-outline"
          tone="grey"
          title="This semester was deleted"
          message="Go back to see the others."
        />
      </Screen>
    );
  }

  const { semester, entries, summary } = result;
  return (
    <Screen
      title={semester.name}
      subtitle={formatDateRange(semester.startDate, semester.endDate)}
      actions={
        <IconButton
          icon="create-outline"
          label="Edit semester"
          onPress={() => navigation.navigate('SemesterEditor', { semesterId })}
        />
      }
      footer={
        <Button
          icon="add"
          label="Add grade"
          onPress={() => navigation.navigate('GradeEditor', { semesterId })}
        />
      }
    >
      {entries.length > 0 || summary ? (
        <Card hero>
          <FigureRow
            figures={[
              { label: 'SGPA', value: result.sgpa, color: 'primary' },
              { label: 'Credits earned', value: result.creditsEarned, color: 'green' },
              { label: 'Credits counted', value: result.creditsCounted },
            ]}
          />
        </Card>
      ) : (
        <EmptyState
          icon="ribbon-outline"
          title="Add your first course grade"
          message="This semester joins your CGPA once it has one."
        />
      )}
      {entries.length > 0 && (
        <RowGroup>
          {entries.map((entry) => (
            <CourseRow key={entry.id} entry={entry} isReplaced={replacedIds.has(entry.id)} />
          ))}
        </RowGroup>
      )}
      <QuickEntry result={result} />
    </Screen>
  );
}

export const SemesterGradesScreen = withTranscript(SemesterGrades);
