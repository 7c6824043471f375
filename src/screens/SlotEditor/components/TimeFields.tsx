import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { FormPicker } from '../../../components/Form/FormPicker';
import { Inline } from '../../../components/UI/Layout';
import { endAfter } from '../../../domain/schedule/slotForm';
import { useSlotForm } from '../useSlotForm';

export function TimeFields(): ReactNode {
  const { control, change } = useSlotForm();
  const [start, end] = useWatch({ control, name: ['start', 'end'] });
  return (
    <Inline gap={12} align="flex-start">
      <FormPicker
        control={control}
        name="start"
        mode="time"
        label="Start time"
        suggestion="09:00"
        onPicked={(picked) => change({ end: endAfter(picked, { start, end }) })}
        grow
      />
      <FormPicker
        control={control}
        name="end"
        mode="time"
        label="End time"
        suggestion="10:00"
        grow
      />
    </Inline>
  );
}
