import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Platform } from 'react-native';
import { FormText } from '../../components/Form/FormText';
import { FigureRow } from '../../components/Grades/FigureRow';
import { withTranscript } from '../../components/Grades/withTranscript';
import type { GradeScreenProps } from '../../components/Grades/withTranscript';
import { Button } from '../../components/UI/Button';
import { Card } from '../../components/UI/Card';
import { Inline } from '../../components/UI/Layout';
import { Screen } from '../../components/UI/Screen';
import { Text } from '../../components/UI/Text';
import { NO_FIGURE } from '../../domain/grades/average';
import { formulaSchema, percentageOf } from '../../domain/grades/percentage';
import { resultsOf } from '../../domain/grades/results';
import { patch } from '../../domain/records/changes';
import { useEditorForm } from '../../hooks/useEditorForm';
import { useSave } from '../../hooks/useSave';
import type { Settings } from '../../types/records';

/** The decimal keypad has no minus sign. */
const SIGNED_KEYPAD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

function PercentageFormula({
  navigation,
  transcript,
}: GradeScreenProps<'PercentageFormula'>): ReactNode {
  const save = useSave();
  const { id, percentage: saved } = transcript.settings;
  const schema = formulaSchema();

  async function saveAndLeave(percentage: Settings['percentage'], message: string): Promise<void> {
    if (await save([patch('settings', id, { percentage })], message)) navigation.goBack();
  }

  const { form, submit, isSubmitting, unguarded } = useEditorForm({
    schema,
    defaultValues: {
      multiplier: String(saved?.multiplier ?? ''),
      offset: String(saved?.offset ?? ''),
    },
    onSubmit: (formula) => saveAndLeave(formula, 'Percentage shown beside your CGPA'),
  });
  const { cgpa } = resultsOf(transcript);
  const formula = schema.safeParse(useWatch({ control: form.control })).data ?? null;

  return (
    <Screen
      title="Percentage"
      subtitle="CGPA × multiplier + offset"
      footer={<Button label="Save" busy={isSubmitting} onPress={submit} />}
    >
      <Text color="grey">
        Universities differ, so use the formula on your transcript. For (CGPA − 0.5) × 10, the
        multiplier is 10 and the offset is −5.
      </Text>
      <Inline gap={12} align="flex-start">
        <FormText
          grow
          control={form.control}
          name="multiplier"
          label="Multiplier"
          inputMode="decimal"
        />
        <FormText
          grow
          control={form.control}
          name="offset"
          label="Offset"
          placeholder="0"
          keyboardType={SIGNED_KEYPAD}
        />
      </Inline>
      <Card>
        <FigureRow
          figures={[
            { label: 'Your CGPA', value: cgpa, color: 'primary' },
            {
              label: 'Percentage',
              value: percentageOf(cgpa, formula) ?? NO_FIGURE,
              color: 'secondary',
            },
          ]}
        />
      </Card>
      {saved && (
        <Button
          variant="dashed"
          tone="red"
          icon="eye-off-outline"
          label="Stop showing a percentage"
          onPress={() => unguarded(() => saveAndLeave(null, 'Percentage removed'))}
        />
      )}
    </Screen>
  );
}

export const PercentageFormulaScreen = withTranscript(PercentageFormula);
