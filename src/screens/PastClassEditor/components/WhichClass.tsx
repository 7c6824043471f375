import type { ReactNode } from 'react';
import { FormChips } from '../../../components/Form/FormChips';
import { KIND_LABELS } from '../../../constants/classKinds';
import { ANOTHER_CLASS } from '../../../domain/attendance/pastClass';
import type { RegisterEntry } from '../../../domain/attendance/register';
import { useFormatTime } from '../../../hooks/useFormatTime';
import type { PastClassControl } from '../usePastClassForm';

/** Asked when the day has classes already, so that one of them is not counted twice. */
export function WhichClass({
  control,
  entries,
}: {
  control: PastClassControl;
  entries: RegisterEntry[];
}): ReactNode {
  const formatTime = useFormatTime();
  const known = entries.map(({ key, kind, start, mark }) => ({
    value: key,
    label: `${KIND_LABELS[kind]}${start ? ` at ${formatTime(start)}` : ''} (${mark?.status ?? 'unmarked'})`,
  }));
  return (
    <FormChips
      control={control}
      name="which"
      label="Which class?"
      options={[...known, { value: ANOTHER_CLASS, icon: 'add', label: 'Another class' }]}
    />
  );
}
