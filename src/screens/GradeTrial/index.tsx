import { useEffect } from 'react';
import type { ReactNode } from 'react';
import { useFieldArray, useForm } from 'react-hook-form';
import { CourseCard } from '../../components/Grades/CourseCard';
import { withTranscript } from '../../components/Grades/withTranscript';
import type { GradeScreenProps } from '../../components/Grades/withTranscript';
import { Button } from '../../components/UI/Button';
import { EmptyState } from '../../components/UI/EmptyState';
import { Screen } from '../../components/UI/Screen';
import { earlierAttempts } from '../../domain/grades/retakeLinks';
import { sheetSchema, subjectLine, trialSheet } from '../../domain/grades/sheet';
import { schemaResolver } from '../../hooks/schemaResolver';
import { useCurrentTimetable } from '../../state/records';
import { TrialFigures } from './components/TrialFigures';

const USUAL_CREDITS = 3;

function GradeTrial({ transcript }: GradeScreenProps<'GradeTrial'>): ReactNode {
  const { semester, subjects } = useCurrentTimetable();
  const { control, subscribe, trigger } = useForm({
    resolver: schemaResolver(sheetSchema(transcript.settings)),
    defaultValues: trialSheet(transcript, semester.id, subjects),
  });
  const { fields, append } = useFieldArray({ control, name: 'lines' });
  const attempts = earlierAttempts(transcript, semester.id).filter(
    ({ entry }) => entry.semesterId !== semester.id,
  );

  // There is no Save to check the sheet on, and choosing a grade is what makes its credits needed.
  useEffect(
    () => subscribe({ formState: { values: true }, callback: () => void trigger() }),
    [subscribe, trigger],
  );

  function addCourse(): void {
    const name = `Course ${fields.length + 1}`;
    append(subjectLine({ name, credits: USUAL_CREDITS }, name), { shouldFocus: false });
  }

  return (
    <Screen
      title="Try grades"
      subtitle={`${semester.name} · nothing here is saved`}
      footer={<TrialFigures control={control} transcript={transcript} semesterId={semester.id} />}
    >
      {fields.length === 0 && (
        <EmptyState
          icon="flask-outline"
          title="No courses to try yet"
          message="Add one to see what its grade would do to your CGPA."
        />
      )}
      {fields.map(({ id }, index) => (
        <CourseCard key={id} control={control} index={index} attempts={attempts} />
      ))}
      <Button variant="dashed" icon="add" label="Add a course" onPress={addCourse} />
    </Screen>
  );
}

export const GradeTrialScreen = withTranscript(GradeTrial);
