import { weekdayOf } from '@leeway/protocol/dates';
import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { Disclosure } from '../../../components/UI/Disclosure';
import { Stepper } from '../../../components/UI/Stepper';
import { SwitchRow } from '../../../components/UI/SwitchRow';
import { MAX_UNITS } from '../../../domain/schedule/rules';
import { plural } from '../../../utils/format';
import { useSlotForm } from '../useSlotForm';
import { RhythmFields } from './RhythmFields';

export function MoreOptions(): ReactNode {
  const { control, getValues, change } = useSlotForm();
  const { errors } = useFormState({ control });
  const [units, repeats, everyWeeks] = useWatch({
    control,
    name: ['units', 'repeats', 'everyWeeks'],
  });

  function setRepeats(value: boolean): void {
    const { date, weekdays } = getValues();
    change({ repeats: value, weekdays: value && date ? [weekdayOf(date)] : weekdays });
  }

  return (
    <Disclosure
      initiallyOpen={units > 1 || everyWeeks > 1}
      forceOpen={Boolean(errors.from ?? errors.until)}
    >
      <Stepper
        label="Counts as"
        detail={`${plural(units, 'class')} in your attendance`}
        value={units}
        min={1}
        max={MAX_UNITS}
        onChange={(value) => change({ units: value })}
      />
      <SwitchRow
        title="One date only"
        detail="An extra or moved class"
        value={!repeats}
        onChange={(isOnce) => setRepeats(!isOnce)}
      />
      {repeats && <RhythmFields />}
    </Disclosure>
  );
}
