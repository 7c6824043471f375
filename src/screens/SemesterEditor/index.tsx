import { useState } from 'react';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { SemesterFields } from '../../components/SemesterFields';
import { Button } from '../../components/UI/Button';
import { RowGroup } from '../../components/UI/RowGroup';
import { Screen } from '../../components/UI/Screen';
import { SwitchRow } from '../../components/UI/SwitchRow';
import { patch, put } from '../../domain/records/changes';
import { semesterRules } from '../../domain/records/editorRules';
import { makeCurrent, newSemester } from '../../domain/records/semesters';
import { suggestSemester } from '../../domain/records/suggestSemester';
import { useDevice } from '../../hooks/useDevice';
import { useEditorForm } from '../../hooks/useEditorForm';
import { useSave } from '../../hooks/useSave';
import { useRecordsStore, useSemesters } from '../../state/records';
import type { ScreenProps } from '../../types/navigation';
import { DeleteSemesterButton } from './components/DeleteSemesterButton';

export function SemesterEditorScreen({
  navigation,
  route,
}: ScreenProps<'SemesterEditor'>): ReactNode {
  const { semesterId, earlier, dates, makeCurrent: startsAsCurrent = false } = route.params ?? {};
  const save = useSave();
  const { random } = useDevice();
  const semesters = useSemesters();
  const current = useRecordsStore((state) => state.current.semester);
  const existing = semesters.find(({ id }) => id === semesterId);
  const neighbour = semesters.at(earlier ? 0 : -1) ?? current;
  const [becomesCurrent, setBecomesCurrent] = useState(startsAsCurrent);

  const { form, submit, isSubmitting, unguarded } = useEditorForm({
    schema: semesterRules,
    defaultValues: existing ?? {
      ...suggestSemester(neighbour, earlier ? -1 : 1),
      ...(dates && { startDate: dates.from, endDate: dates.until }),
    },
    async onSubmit(details) {
      const id = semesterId ?? random.uuid();
      const saved = await save([
        semesterId
          ? patch('semester', id, details)
          : put('semester', newSemester({ id, ...details }, semesters)),
        ...makeCurrent(becomesCurrent ? id : current.id, semesters),
      ]);
      if (saved) navigation.goBack();
    },
  });

  return (
    <Screen
      title={semesterId ? 'Edit semester' : 'New semester'}
      footer={<Button label="Save" busy={isSubmitting} onPress={submit} />}
    >
      <FormProvider {...form}>
        <SemesterFields />
      </FormProvider>
      {semesterId !== current.id && (
        <RowGroup>
          <SwitchRow
            title="Make it the current semester"
            detail={`Today then shows its classes. ${current.name} keeps its figures.`}
            value={becomesCurrent}
            onChange={setBecomesCurrent}
          />
        </RowGroup>
      )}
      {existing && (
        <DeleteSemesterButton
          semester={existing}
          onDeleted={() => unguarded(() => navigation.popToTop())}
        />
      )}
    </Screen>
  );
}
