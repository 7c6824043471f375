import type { ReactNode } from 'react';
import { FormText } from '../../components/Form/FormText';
import { Button } from '../../components/UI/Button';
import { Screen } from '../../components/UI/Screen';
import { Text } from '../../components/UI/Text';
import { summarySchema } from '../../domain/grades/summary';
import type { Summary } from '../../domain/grades/summary';
import { patch } from '../../domain/records/changes';
import { useEditorForm } from '../../hooks/useEditorForm';
import { useSave } from '../../hooks/useSave';
import { useSemesters, useSettings } from '../../state/records';
import type { ScreenProps } from '../../types/navigation';

export function SemesterSummaryScreen({
  navigation,
  route,
}: ScreenProps<'SemesterSummary'>): ReactNode {
  const { semesterId } = route.params;
  const save = useSave();
  const semester = useSemesters().find(({ id }) => id === semesterId);
  const saved = semester?.summary;

  async function saveAndLeave(summary: Summary | null, doneMessage?: string): Promise<void> {
    if (await save([patch('semester', semesterId, { summary })], doneMessage)) navigation.goBack();
  }

  const { form, submit, isSubmitting, unguarded } = useEditorForm({
    schema: summarySchema(useSettings()),
    defaultValues: { sgpa: String(saved?.sgpa ?? ''), credits: String(saved?.credits ?? '') },
    onSubmit: (summary) => saveAndLeave(summary),
  });

  return (
    <Screen
      title="SGPA and credits"
      subtitle={semester?.name}
      footer={<Button label="Save" busy={isSubmitting} onPress={submit} />}
    >
      <Text color="grey">
        Copy these from your transcript. To cover several semesters at once, enter their CGPA and
        total credits.
      </Text>
      <FormText
        control={form.control}
        name="sgpa"
        label="SGPA"
        inputMode="decimal"
        autoFocus={!saved}
      />
      <FormText
        control={form.control}
        name="credits"
        label="Credits"
        hint="All that count in that figure, failed courses too."
        inputMode="decimal"
        onSubmitEditing={submit}
      />
      {saved && (
        <Button
          variant="dashed"
          tone="red"
          icon="trash-outline"
          label="Remove this SGPA"
          onPress={() => unguarded(() => saveAndLeave(null, 'SGPA removed'))}
        />
      )}
    </Screen>
  );
}
