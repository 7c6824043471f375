import { useState } from 'react';
import type { ReactNode } from 'react';
import { CourseCard } from '../../components/Grades/CourseCard';
import { withTranscript } from '../../components/Grades/withTranscript';
import type { GradeScreenProps } from '../../components/Grades/withTranscript';
import { Button } from '../../components/UI/Button';
import { Screen } from '../../components/UI/Screen';
import { Text } from '../../components/UI/Text';
import { earlierAttempts } from '../../domain/grades/retakeLinks';
import { sheetEntries, sheetSchema, subjectLine } from '../../domain/grades/sheet';
import { useDevice } from '../../hooks/useDevice';
import { useEditorForm } from '../../hooks/useEditorForm';
import { usePlanGrades } from '../../hooks/useRetakeRule';
import { useSave } from '../../hooks/useSave';
import { useShowToast } from '../../state/toast';
import { plural } from '../../utils/format';

function SubjectGrades({
  navigation,
  route,
  transcript,
}: GradeScreenProps<'SubjectGrades'>): ReactNode {
  const { semesterId, subjects } = route.params;
  const save = useSave();
  const planGrades = usePlanGrades();
  const showToast = useShowToast();
  const { random } = useDevice();
  const [lines] = useState(() => subjects.map((subject) => subjectLine(subject, random.uuid())));
  const attempts = earlierAttempts(transcript, semesterId);

  const { form, submit, isSubmitting } = useEditorForm({
    schema: sheetSchema(transcript.settings),
    defaultValues: { lines },
    async onSubmit(sheet) {
      const entries = sheetEntries(sheet, semesterId, transcript.entries);
      if (entries.length === 0) {
        showToast({ message: 'Choose a grade for at least one subject.', isError: true });
        return;
      }
      const changes = await planGrades(entries);
      const message = `${plural(entries.length, 'grade')} added`;
      if (changes && (await save(changes, message))) navigation.goBack();
    },
  });

  return (
    <Screen
      title="Fill from subjects"
      subtitle={transcript.semesters.find(({ id }) => id === semesterId)?.name}
      footer={<Button label="Save" busy={isSubmitting} onPress={submit} />}
    >
      <Text color="grey">Choose the grades that you have. The rest can wait.</Text>
      {lines.map(({ entryId }, index) => (
        <CourseCard key={entryId} control={form.control} index={index} attempts={attempts} />
      ))}
    </Screen>
  );
}

export const SubjectGradesScreen = withTranscript(SubjectGrades);
