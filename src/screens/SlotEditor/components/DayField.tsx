import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { FormChips } from '../../../components/Form/FormChips';
import { FormPicker } from '../../../components/Form/FormPicker';
import { ChipGroup } from '../../../components/UI/ChipGroup';
import { Field } from '../../../components/UI/Field';
import { WEEKDAY_OPTIONS } from '../../../components/weekdayOptions';
import { onWeekday } from '../../../domain/schedule/slotForm';
import { useTimetable } from '../../../state/records';
import { useSlotForm } from '../useSlotForm';

export function DayField({ allowsSeveral }: { allowsSeveral: boolean }): ReactNode {
  const { startDate, endDate } = useTimetable().semester;
  const { control, getValues, change } = useSlotForm();
  const [repeats, weekdays] = useWatch({ control, name: ['repeats', 'weekdays'] });

  if (!repeats) {
    return (
      <FormPicker
        control={control}
        name="date"
        mode="date"
        label="Date"
        minDate={startDate}
        maxDate={endDate}
      />
    );
  }
  if (allowsSeveral) {
    return <FormChips control={control} name="weekdays" label="Days" options={WEEKDAY_OPTIONS} />;
  }
  return (
    <Field label="Day">
      <ChipGroup
        label="Day"
        options={WEEKDAY_OPTIONS}
        selected={weekdays[0]}
        onSelect={(weekday) => change(onWeekday(getValues(), weekday))}
      />
    </Field>
  );
}
