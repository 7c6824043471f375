import { useEffect, useState } from 'react';
import type { ReactNode } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { withTranscript } from '../../components/Grades/withTranscript';
import type { GradeScreenProps } from '../../components/Grades/withTranscript';
import { Button } from '../../components/UI/Button';
import { Screen } from '../../components/UI/Screen';
import { hasGrades } from '../../domain/grades/courses';
import { gradingSchema, letterDraftOf } from '../../domain/grades/grading';
import type { Grading } from '../../domain/grades/grading';
import { planRemap, previewRemap } from '../../domain/grades/remap';
import { useEditorForm } from '../../hooks/useEditorForm';
import { useSave } from '../../hooks/useSave';
import type { Transcript } from '../../types/transcript';
import { FormatFields } from './components/FormatFields';
import { LetterTable } from './components/LetterTable';
import { RemapStep } from './components/RemapStep';
import { ScaleChoice } from './components/ScaleChoice';

function GradingScale({
  navigation,
  route,
  transcript,
}: GradeScreenProps<'GradingScale'>): ReactNode {
  const save = useSave();
  const { scale, customLetters, decimals, rounding } = transcript.settings;
  const [proposed, setProposed] = useState<Grading | null>(
    route.params?.remapOnly ? transcript.settings : null,
  );

  async function saveAndLeave(after: Transcript): Promise<void> {
    if (await save(planRemap(after), 'Grading scale changed')) navigation.popToTop();
  }

  const { form, submit, isSubmitting, unguarded } = useEditorForm({
    schema: gradingSchema(transcript.settings),
    defaultValues: { scale, decimals, rounding, customLetters: customLetters.map(letterDraftOf) },
    onSubmit: (grading) =>
      hasGrades(transcript)
        ? setProposed(grading)
        : saveAndLeave(previewRemap(transcript, grading).after),
  });
  const isOwnScale = useWatch({ control: form.control, name: 'scale' }) === 'custom';
  // On iOS, a swipe back from the second step would leave both.
  useEffect(() => navigation.setOptions({ gestureEnabled: !proposed }), [navigation, proposed]);

  if (proposed) {
    return (
      <RemapStep
        transcript={transcript}
        to={proposed}
        onBack={() => setProposed(null)}
        onConfirm={(after) => unguarded(() => saveAndLeave(after))}
      />
    );
  }

  const action = hasGrades(transcript) ? 'Re-map my grades' : 'Save';
  return (
    <Screen
      title="Grading scale"
      subtitle="Match your transcript"
      footer={<Button label={action} busy={isSubmitting} onPress={submit} />}
    >
      <FormProvider {...form}>
        <ScaleChoice />
        {isOwnScale && <LetterTable />}
        <FormatFields />
      </FormProvider>
    </Screen>
  );
}

export const GradingScaleScreen = withTranscript(GradingScale);
