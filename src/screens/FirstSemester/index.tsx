import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { FormChips } from '../../components/Form/FormChips';
import { FormText } from '../../components/Form/FormText';
import { SemesterFields } from '../../components/SemesterFields';
import { Button } from '../../components/UI/Button';
import { Screen } from '../../components/UI/Screen';
import { patch, put } from '../../domain/records/changes';
import { firstSemesterRules } from '../../domain/records/editorRules';
import { newSemester } from '../../domain/records/semesters';
import { useDevice } from '../../hooks/useDevice';
import { useEditorForm } from '../../hooks/useEditorForm';
import { useSave } from '../../hooks/useSave';
import { useSettings } from '../../state/records';
import type { ScreenProps } from '../../types/navigation';

const SCALES = [
  { value: '10', label: '10-point' },
  { value: '4', label: '4-point' },
];

export function FirstSemesterScreen({
  navigation,
  route,
}: ScreenProps<'FirstSemester'>): ReactNode {
  const { dates } = route.params ?? {};
  const save = useSave();
  const settings = useSettings();
  const { random } = useDevice();
  const { form, submit, isSubmitting } = useEditorForm({
    schema: firstSemesterRules,
    defaultValues: {
      name: '',
      startDate: dates?.from ?? '',
      endDate: dates?.until ?? '',
      defaultTargetPct: String(settings.defaultTargetPct),
      scale: '10',
    },
    async onSubmit({ defaultTargetPct, scale, ...details }) {
      const semester = newSemester({ id: random.uuid(), ...details }, []);
      const saved = await save([
        put('semester', semester),
        patch('settings', settings.id, { defaultTargetPct, scale }),
      ]);
      if (saved) navigation.goBack();
    },
  });

  return (
    <Screen
      title="Your semester"
      subtitle="You can change all of this later"
      footer={<Button label="Get started" busy={isSubmitting} onPress={submit} />}
    >
      <FormProvider {...form}>
        <SemesterFields />
      </FormProvider>
      <FormText
        control={form.control}
        name="defaultTargetPct"
        label="Attendance target (%)"
        hint="The least that your university asks for."
        inputMode="numeric"
      />
      <FormChips
        control={form.control}
        name="scale"
        label="Grading scale"
        hint="Settings has more scales, and an editor for your own."
        options={SCALES}
      />
    </Screen>
  );
}
