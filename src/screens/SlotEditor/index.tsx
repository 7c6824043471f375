import { useEffect, useState } from 'react';
import type { ReactNode } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { FormChips } from '../../components/Form/FormChips';
import { FormText } from '../../components/Form/FormText';
import { Button } from '../../components/UI/Button';
import { Notice } from '../../components/UI/Notice';
import { Screen } from '../../components/UI/Screen';
import { KIND_OPTIONS } from '../../constants/classKinds';
import { isOneOff } from '../../domain/schedule/slotDates';
import { blankSlotForm, slotFormOf, slotFormRules } from '../../domain/schedule/slotForm';
import { useEditorForm } from '../../hooks/useEditorForm';
import { useTimetable } from '../../state/records';
import type { ScreenProps } from '../../types/navigation';
import { formatDate } from '../../utils/format';
import { DayField } from './components/DayField';
import { MoreOptions } from './components/MoreOptions';
import { SlotActions } from './components/SlotActions';
import { SubjectField } from './components/SubjectField';
import { TimeFields } from './components/TimeFields';
import { useOpenedClass } from './useOpenedClass';
import { useSlotSaving } from './useSlotSaving';

export function SlotEditorScreen({ navigation, route }: ScreenProps<'SlotEditor'>): ReactNode {
  const { slotId, date, prefill } = route.params ?? {};
  const { semester, subjects } = useTimetable();
  const opened = useOpenedClass(slotId, date);
  const [refusal, setRefusal] = useState<string | null>(null);
  const saveSlot = useSlotSaving(opened, setRefusal);

  const { form, submit, isSubmitting, unguarded } = useEditorForm({
    schema: slotFormRules(semester, opened?.slot.room),
    defaultValues: opened
      ? slotFormOf(opened.slot, opened.date)
      : blankSlotForm(subjects, prefill, date),
    async onSubmit(values) {
      if (await saveSlot(values)) navigation.goBack();
    },
  });
  const { control, subscribe } = form;
  useEffect(
    () => subscribe({ formState: { values: true }, callback: () => setRefusal(null) }),
    [subscribe],
  );

  const repeats = useWatch({ control, name: 'repeats' });
  const isMoving = opened && !repeats && !isOneOff(opened.slot);
  const editTitle = repeats ? 'Edit slot' : `${isMoving ? 'Move' : 'Edit'} class`;
  const newTitle = repeats ? 'New slot' : 'Extra class';

  return (
    <FormProvider {...form}>
      <Screen
        title={opened ? editTitle : newTitle}
        subtitle={opened ? formatDate(opened.date, 'long') : semester.name}
        footer={
          <>
            {refusal ? <Notice tone="red" message={refusal} /> : null}
            <Button label="Save" busy={isSubmitting} onPress={submit} />
          </>
        }
      >
        <SubjectField startsFolded={opened !== undefined} />
        <DayField allowsSeveral={!opened} />
        <TimeFields />
        <FormText
          control={control}
          name="room"
          label="Room"
          placeholder="Optional"
          autoCorrect={false}
        />
        <FormChips control={control} name="kind" label="Type" options={KIND_OPTIONS} />
        <MoreOptions />
        {opened && !isMoving && (
          <SlotActions opened={opened} onRemoved={() => unguarded(() => navigation.goBack())} />
        )}
      </Screen>
    </FormProvider>
  );
}
