import type { LocalDate } from '@leeway/protocol/dates';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { ChipGroup } from '../../../components/UI/ChipGroup';
import { Field } from '../../../components/UI/Field';
import { offeredDates } from '../../../domain/schedule/slotFormPlans';
import { useTimetable } from '../../../state/records';
import { formatDate, plural } from '../../../utils/format';
import { useSlotForm } from '../useSlotForm';

export function ResultingDates(): ReactNode {
  const timetable = useTimetable();
  const { control, change } = useSlotForm();
  const form = useWatch({ control, compute: (values) => values });
  const { skipDates } = form;
  const dates = offeredDates(timetable, form);
  const kept = dates.filter((date) => !skipDates.includes(date));

  function toggle(date: LocalDate): void {
    const others = skipDates.filter((other) => other !== date);
    change({ skipDates: skipDates.includes(date) ? others : [...others, date].sort() });
  }

  return (
    <Field
      label={`Dates (${plural(kept.length, 'class')})`}
      hint={
        dates.length > 0
          ? 'Tap a date to drop that class, or to bring it back.'
          : 'Choose a day, and a range that has it.'
      }
    >
      <ChipGroup
        label="Dates"
        options={dates.map((date) => ({
          value: date,
          label: formatDate(date, 'short'),
          icon: skipDates.includes(date) ? 'close' : 'checkmark',
        }))}
        selected={kept}
        onSelect={toggle}
      />
    </Field>
  );
}
