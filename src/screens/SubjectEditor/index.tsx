import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { FormText } from '../../components/Form/FormText';
import { Button } from '../../components/UI/Button';
import { Inline } from '../../components/UI/Layout';
import { Screen } from '../../components/UI/Screen';
import { patch, put } from '../../domain/records/changes';
import { newSubject } from '../../domain/schedule/builders';
import { subjectFormRules } from '../../domain/schedule/rules';
import { useDevice } from '../../hooks/useDevice';
import { useEditorForm } from '../../hooks/useEditorForm';
import { useSave } from '../../hooks/useSave';
import { useSettings, useTimetable } from '../../state/records';
import type { ScreenProps } from '../../types/navigation';
import { ColorField } from './components/ColorField';
import { DeleteSubjectButton } from './components/DeleteSubjectButton';
import { useMergeOffer } from './useMergeOffer';

export function SubjectEditorScreen({
  navigation,
  route,
}: ScreenProps<'SubjectEditor'>): ReactNode {
  const { subjectId, prefill } = route.params ?? {};
  const save = useSave();
  const offerMerge = useMergeOffer();
  const { random } = useDevice();
  const { defaultTargetPct } = useSettings();
  const { semester, subjects } = useTimetable();
  const existing = subjects.find(({ id }) => id === subjectId);
  const subject =
    existing ??
    newSubject(
      { id: '', semesterId: semester.id, ...prefill, name: prefill?.name ?? '' },
      subjects,
    );

  const { form, submit, isSubmitting, unguarded } = useEditorForm({
    schema: subjectFormRules,
    defaultValues: {
      name: subject.name,
      code: subject.code ?? '',
      color: subject.color,
      credits: String(subject.credits ?? ''),
      targetPct: String(subject.targetPct ?? ''),
    },
    async onSubmit(details) {
      const merge = existing ? await offerMerge({ ...existing, ...details }) : null;
      if (merge && (await save(merge, 'Subjects merged'))) navigation.popToTop();
      if (merge !== null) return;

      const change = subjectId
        ? patch('subject', subjectId, details)
        : put('subject', { ...subject, ...details, id: random.uuid() });
      if (await save([change])) navigation.goBack();
    },
  });
  const { control } = form;

  return (
    <Screen
      title={subjectId ? 'Edit subject' : 'New subject'}
      subtitle={semester.name}
      footer={<Button label="Save" busy={isSubmitting} onPress={submit} />}
    >
      <FormText
        control={control}
        name="name"
        label="Name"
        autoCapitalize="words"
        placeholder="For example, Physics"
      />
      <Inline gap={12} align="flex-start">
        <FormText
          control={control}
          name="code"
          label="Code"
          placeholder="Optional"
          autoCapitalize="characters"
          autoCorrect={false}
          grow
        />
        <FormText
          control={control}
          name="credits"
          label="Credits"
          placeholder="0.5 to 10"
          inputMode="decimal"
          grow
        />
      </Inline>
      <FormText
        control={control}
        name="targetPct"
        label="Attendance target (%)"
        placeholder="Optional"
        hint={`Leave it empty to use your default target, ${defaultTargetPct}%.`}
        inputMode="numeric"
      />
      <Controller
        control={control}
        name="color"
        render={({ field }) => <ColorField value={field.value} onChange={field.onChange} />}
      />
      {existing && (
        <DeleteSubjectButton
          subject={existing}
          onDeleted={() => unguarded(() => navigation.popToTop())}
        />
      )}
    </Screen>
  );
}
