import { useRef, useState } from 'react';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { withTranscript } from '../../components/Grades/withTranscript';
import type { GradeScreenProps } from '../../components/Grades/withTranscript';
import { Button } from '../../components/UI/Button';
import { Inline } from '../../components/UI/Layout';
import { Screen } from '../../components/UI/Screen';
import { earlierAttempts, planGradeRemoval } from '../../domain/grades/retakeLinks';
import {
  buildGradeEntry,
  newRowDraft,
  nextGradeOrder,
  rowDraftOf,
  rowSchema,
} from '../../domain/grades/rows';
import { put } from '../../domain/records/changes';
import { useDevice } from '../../hooks/useDevice';
import { useEditorForm } from '../../hooks/useEditorForm';
import { usePlanGrades } from '../../hooks/useRetakeRule';
import { useSave } from '../../hooks/useSave';
import type { GradeEntry } from '../../types/records';
import { CourseFields } from './components/CourseFields';
import { MoreOptions } from './components/MoreOptions';
import { SemesterField } from './components/SemesterField';
import type { Destination } from './components/SemesterField';

function GradeEditor({
  navigation,
  route,
  transcript,
}: GradeScreenProps<'GradeEditor'>): ReactNode {
  const { entryId, prefill } = route.params;
  const { entries, settings } = transcript;
  const save = useSave();
  const planGrades = usePlanGrades();
  const { random } = useDevice();
  const existing = entries.find(({ id }) => id === entryId);
  const [destination, setDestination] = useState<Destination>(route.params);
  const { semesterId, unsaved } = destination;
  const addsAnother = useRef(false);

  const { form, submit, isSubmitting, unguarded } = useEditorForm({
    schema: rowSchema(settings),
    defaultValues: existing ? rowDraftOf(existing, settings) : newRowDraft(prefill),
    async onSubmit(row) {
      const order = existing?.order ?? nextGradeOrder(entries);
      const entry = buildGradeEntry(row, { id: entryId ?? random.uuid(), semesterId, order });
      const rows = await planGrades([entry]);
      if (!rows) return;
      const changes = unsaved ? [put('semester', unsaved), ...rows] : rows;
      if (!(await save(changes, addsAnother.current ? `${row.title} added` : undefined))) return;
      if (addsAnother.current) startNextRow(row.credits);
      else navigation.goBack();
    },
  });

  function startNextRow(credits: number): void {
    setDestination({ semesterId });
    form.setFocus('title');
    form.reset(newRowDraft({ credits }), { keepFieldsRef: true });
  }

  function submitRow({ andAnother }: { andAnother: boolean }): void {
    addsAnother.current = andAnother;
    submit();
  }

  async function deleteRow(entry: GradeEntry): Promise<void> {
    if (await save(planGradeRemoval(entries, entry), `${entry.title} deleted`)) navigation.goBack();
  }

  const attempts = earlierAttempts(transcript, semesterId, entryId);
  const footer = (
    <Inline wrap>
      {!entryId && (
        <Button
          variant="dashed"
          label="Save and add another"
          style={styles.action}
          onPress={() => submitRow({ andAnother: true })}
        />
      )}
      <Button
        label="Save"
        busy={isSubmitting}
        style={styles.action}
        onPress={() => submitRow({ andAnother: false })}
      />
    </Inline>
  );

  return (
    <Screen title={entryId ? 'Edit grade' : 'New grade'} footer={footer}>
      <FormProvider {...form}>
        <SemesterField value={destination} onChange={setDestination} />
        <CourseFields attempts={attempts} autoFocus={!entryId && !prefill?.title} />
        <MoreOptions attempts={attempts} />
      </FormProvider>
      {existing && (
        <Button
          variant="dashed"
          tone="red"
          icon="trash-outline"
          label="Delete grade"
          onPress={() => unguarded(() => deleteRow(existing))}
        />
      )}
    </Screen>
  );
}

export const GradeEditorScreen = withTranscript(GradeEditor);

const styles = StyleSheet.create({ action: { flexGrow: 1, paddingHorizontal: 12 } });
