import { addDays } from '@leeway/protocol/dates';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { PickerField } from '../../../components/UI/PickerField';
import { RowGroup } from '../../../components/UI/RowGroup';
import { SwitchRow } from '../../../components/UI/SwitchRow';
import { useToday } from '../../../state/clock';
import type { OpeningControl } from '../openingForm';

export function CountedUpTo({ control }: { control: OpeningControl }): ReactNode {
  const today = useToday();
  const { value, onChange } = useController({ control, name: 'asOf' }).field;
  return (
    <>
      <RowGroup>
        <SwitchRow
          title="It includes today’s classes"
          value={value === today}
          onChange={(includesToday) => onChange(includesToday ? today : addDays(today, -1))}
        />
      </RowGroup>
      <PickerField
        label="Counted up to"
        hint="Marks up to this date stay in the history, and are not added to the count."
        mode="date"
        maxDate={today}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
