import { use, useState } from 'react';
import type { ReactNode } from 'react';
import { SchemeContext } from '../../hooks/theme';
import { useDevice } from '../../hooks/useDevice';
import type { PickerProps } from '../../types/picker';
import { momentOf } from '../../utils/moment';
import { Button } from '../UI/Button';
import { Dialog } from './Dialog';

interface Props extends Omit<PickerProps, 'value' | 'scheme'> {
  value?: string;
}

function openingValue({ mode, value, minDate, maxDate }: Props, now: Date): string {
  const { date, time } = momentOf(now);
  if (mode === 'time') return value ?? `${time.slice(0, 2)}:00`;
  const wanted = value ?? date;
  if (minDate && wanted < minDate) return minDate;
  return maxDate && wanted > maxDate ? maxDate : wanted;
}

/** The phone's date or time picker, inside our dialog unless it brings its own. */
export function PickerDialog(props: Props): ReactNode {
  const { picker, clock } = useDevice();
  const scheme = use(SchemeContext);
  const [value, setValue] = useState(() => openingValue(props, clock.now()));

  if (picker.isDialog) return <picker.Component {...props} scheme={scheme} value={value} />;
  return (
    <Dialog
      title={props.label}
      onCancel={props.onCancel}
      actions={<Button label="Done" onPress={() => props.onPick(value)} />}
    >
      <picker.Component {...props} scheme={scheme} value={value} onPick={setValue} />
    </Dialog>
  );
}
