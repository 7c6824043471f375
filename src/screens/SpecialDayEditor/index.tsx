import type { LocalDate } from '@leeway/protocol/dates';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { FormChips } from '../../components/Form/FormChips';
import { FormPicker } from '../../components/Form/FormPicker';
import { FormText } from '../../components/Form/FormText';
import { Button } from '../../components/UI/Button';
import { Inline } from '../../components/UI/Layout';
import { Screen } from '../../components/UI/Screen';
import { WEEKDAY_OPTIONS } from '../../components/weekdayOptions';
import { put, remove } from '../../domain/records/changes';
import { newSpecialDay } from '../../domain/schedule/builders';
import { specialDayFormRules } from '../../domain/schedule/specialDayForm';
import { useDevice } from '../../hooks/useDevice';
import { useEditorForm } from '../../hooks/useEditorForm';
import { useSave } from '../../hooks/useSave';
import { useTimetable } from '../../state/records';
import type { ScreenProps } from '../../types/navigation';
import { useMarksQuestion } from './useMarksQuestion';

export function SpecialDayEditorScreen({
  navigation,
  route,
}: ScreenProps<'SpecialDayEditor'>): ReactNode {
  const { specialDayId, prefill } = route.params ?? {};
  const save = useSave();
  const askAboutMarks = useMarksQuestion();
  const { random } = useDevice();
  const { semester, specialDays } = useTimetable();
  const existing = specialDays.find(({ id }) => id === specialDayId);
  const isSwap = Boolean(existing?.followsWeekday ?? route.params?.isSwap);
  const noun = isSwap ? 'swapped day' : 'holiday';
  const { from = '', until = from, label = '' } = existing ?? prefill ?? {};

  const { form, submit, isSubmitting, unguarded } = useEditorForm({
    schema: specialDayFormRules(semester, { isSwap, importedLabel: existing?.label }),
    defaultValues: { from, until, label, followsWeekday: existing?.followsWeekday ?? null },
    async onSubmit(details) {
      // An imported one becomes the student's own, so that the next import leaves the edit alone.
      const day = newSpecialDay({
        id: specialDayId ?? random.uuid(),
        semesterId: semester.id,
        ...details,
      });
      const cleared = await askAboutMarks(day);
      if (cleared && (await save([put('specialDay', day), ...cleared], `Saved the ${noun}`)))
        navigation.goBack();
    },
  });
  const { control } = form;
  const [firstDay, lastDay] = useWatch({ control, name: ['from', 'until'] });
  const dateField = {
    control,
    mode: 'date',
    minDate: semester.startDate,
    maxDate: semester.endDate,
    grow: true,
  } as const;

  function bringLastDayAlong(picked: LocalDate): void {
    if (isSwap || lastDay === firstDay || lastDay < picked)
      form.setValue('until', picked, { shouldValidate: true });
  }

  async function deleteDay(id: string): Promise<void> {
    if (await save([remove('specialDay', id)], `Deleted the ${noun}`)) navigation.goBack();
  }

  return (
    <Screen
      title={`${specialDayId ? 'Edit' : 'New'} ${noun}`}
      subtitle={isSwap ? 'Runs another weekday’s classes' : 'One day, or a whole break'}
      footer={<Button label="Save" busy={isSubmitting} onPress={submit} />}
    >
      <Inline gap={12} align="flex-start">
        <FormPicker
          {...dateField}
          name="from"
          label={isSwap ? 'Date' : 'First day'}
          onPicked={bringLastDayAlong}
        />
        {!isSwap && <FormPicker {...dateField} name="until" label="Last day" />}
      </Inline>
      {isSwap && (
        <FormChips
          control={control}
          name="followsWeekday"
          label="Follows the timetable of"
          options={WEEKDAY_OPTIONS}
        />
      )}
      <FormText control={control} name="label" label="Name" placeholder="Optional" />
      {existing && (
        <Button
          variant="dashed"
          tone="red"
          icon="trash-outline"
          label={`Delete ${noun}`}
          onPress={() => unguarded(() => deleteDay(existing.id))}
        />
      )}
    </Screen>
  );
}
