import { useState } from 'react';
import type { ReactNode } from 'react';
import { Button } from '../../components/UI/Button';
import { Screen } from '../../components/UI/Screen';
import { Text } from '../../components/UI/Text';
import { patch } from '../../domain/records/changes';
import { useEditorForm } from '../../hooks/useEditorForm';
import { useSave } from '../../hooks/useSave';
import { useToday } from '../../state/clock';
import { useTimetable } from '../../state/records';
import type { ScreenProps } from '../../types/navigation';
import type { Change } from '../../types/records';
import { CountCard } from './components/CountCard';
import { CountedUpTo } from './components/CountedUpTo';
import { emptyOpeningForm, openingFormRules, planOpeningCounts } from './openingForm';

/** For one subject or, with none named, for all of them at once. */
export function OpeningCountScreen({ navigation, route }: ScreenProps<'OpeningCount'>): ReactNode {
  const save = useSave();
  const today = useToday();
  const all = useTimetable().subjects;
  const only = all.find(({ id }) => id === route.params?.subjectId);
  // The form's rows go by position, so the list must not change under them.
  const [subjects] = useState(() =>
    only ? [only] : [...all].sort((a, b) => a.name.localeCompare(b.name)),
  );

  async function saveAndLeave(changes: Change[], doneMessage: string): Promise<void> {
    if (await save(changes, doneMessage)) navigation.goBack();
  }

  const { form, submit, isSubmitting, unguarded } = useEditorForm({
    schema: openingFormRules,
    defaultValues: emptyOpeningForm(subjects, today),
    onSubmit: (values) => saveAndLeave(planOpeningCounts(subjects, values), 'Opening count saved'),
  });

  return (
    <Screen
      title="Opening count"
      footer={<Button label="Save" busy={isSubmitting} onPress={submit} />}
    >
      <Text color="grey">
        Enter the count so far, from your college or your own notes. Later marks are added to it.
        {subjects.length > 1 && ' Leave a subject empty to keep it as it is.'}
      </Text>
      {subjects.map((subject, index) => (
        <CountCard key={subject.id} control={form.control} subject={subject} index={index} />
      ))}
      <CountedUpTo control={form.control} />
      {only?.opening && (
        <Button
          variant="plain"
          tone="red"
          label="Remove opening count"
          onPress={() =>
            unguarded(() =>
              saveAndLeave([patch('subject', only.id, { opening: null })], 'Opening count removed'),
            )
          }
        />
      )}
    </Screen>
  );
}
