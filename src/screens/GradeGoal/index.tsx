import { useMemo } from 'react';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { FormText } from '../../components/Form/FormText';
import { FigureRow } from '../../components/Grades/FigureRow';
import { withTranscript } from '../../components/Grades/withTranscript';
import type { GradeScreenProps } from '../../components/Grades/withTranscript';
import { Card } from '../../components/UI/Card';
import { Inline } from '../../components/UI/Layout';
import { Notice } from '../../components/UI/Notice';
import { Screen } from '../../components/UI/Screen';
import { answerGoal, goalSchema, ungradedCredits } from '../../domain/grades/goal';
import { resultsOf } from '../../domain/grades/results';
import { schemaResolver } from '../../hooks/schemaResolver';
import { useCurrentTimetable } from '../../state/records';
import { GoalAnswerCard } from './components/GoalAnswerCard';

function GradeGoal({ transcript }: GradeScreenProps<'GradeGoal'>): ReactNode {
  const { settings, entries } = transcript;
  const { subjects } = useCurrentTimetable();
  const { cgpa, creditsCounted, sums } = useMemo(() => resultsOf(transcript), [transcript]);
  const schema = goalSchema(settings);
  const { control } = useForm({
    resolver: schemaResolver(schema),
    mode: 'onChange',
    defaultValues: { cgpa: '', creditsToCome: String(ungradedCredits(subjects, entries) || '') },
  });
  const goal = schema.safeParse(useWatch({ control })).data;

  return (
    <Screen title="Plan your CGPA" subtitle="What SGPA do I need?">
      <Inline gap={12} align="flex-start">
        <FormText
          grow
          control={control}
          name="cgpa"
          label="CGPA you want"
          inputMode="decimal"
          autoFocus
        />
        <FormText
          grow
          control={control}
          name="creditsToCome"
          label="Credits to come"
          inputMode="decimal"
          selectTextOnFocus
        />
      </Inline>
      <View aria-live="polite">
        {goal ? (
          <GoalAnswerCard answer={answerGoal(sums, goal, settings)} credits={goal.creditsToCome} />
        ) : (
          <Notice message="Enter the CGPA you want, and the credits of this semester or of all that remain." />
        )}
      </View>
      <Card>
        <FigureRow
          figures={[
            { label: 'CGPA now', value: cgpa },
            { label: 'Credits counted', value: creditsCounted },
          ]}
        />
      </Card>
    </Screen>
  );
}

export const GradeGoalScreen = withTranscript(GradeGoal);
