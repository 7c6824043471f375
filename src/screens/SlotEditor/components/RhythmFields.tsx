import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { FormPicker } from '../../../components/Form/FormPicker';
import { Inline } from '../../../components/UI/Layout';
import { Stepper } from '../../../components/UI/Stepper';
import { MAX_EVERY_WEEKS } from '../../../domain/schedule/rules';
import { useTimetable } from '../../../state/records';
import { formatDate } from '../../../utils/format';
import { useSlotForm } from '../useSlotForm';
import { ResultingDates } from './ResultingDates';

export function RhythmFields(): ReactNode {
  const { startDate, endDate } = useTimetable().semester;
  const { control, change } = useSlotForm();
  const everyWeeks = useWatch({ control, name: 'everyWeeks' });
  const ends = [
    { name: 'from', label: 'From', usual: startDate },
    { name: 'until', label: 'Until', usual: endDate },
  ] as const;

  return (
    <>
      <Stepper
        label="Repeats"
        detail={everyWeeks === 1 ? 'Every week' : `Every ${everyWeeks} weeks`}
        value={everyWeeks}
        min={1}
        max={MAX_EVERY_WEEKS}
        onChange={(value) => change({ everyWeeks: value })}
      />
      <Inline gap={12} align="flex-start">
        {ends.map(({ usual, ...field }) => (
          <FormPicker
            key={field.name}
            {...field}
            control={control}
            mode="date"
            placeholder={formatDate(usual)}
            suggestion={usual}
            minDate={startDate}
            maxDate={endDate}
            grow
          />
        ))}
      </Inline>
      <ResultingDates />
    </>
  );
}
