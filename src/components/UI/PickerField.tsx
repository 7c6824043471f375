import { useState } from 'react';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useFormatTime } from '../../hooks/useFormatTime';
import type { PickerProps } from '../../types/picker';
import { formatDate } from '../../utils/format';
import { PickerDialog } from '../Modals/PickerDialog';
import { Field, useControlStyles } from './Field';
import type { FieldProps } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface PickerFieldProps
  extends FieldProps, Pick<PickerProps, 'mode' | 'minDate' | 'maxDate'> {
  value: string | null;
  /** Where the picker opens while the field is empty. The default is now. */
  suggestion?: string;
  placeholder?: string;
  onChange: (value: string) => void;
}

/** A date or a time, chosen with the phone's own picker. */
export function PickerField({
  label,
  hint,
  error,
  grow,
  value,
  suggestion,
  placeholder = 'Choose',
  onChange,
  ...picker
}: PickerFieldProps): ReactNode {
  const styles = useControlStyles();
  const formatTime = useFormatTime();
  const [isOpen, setIsOpen] = useState(false);
  const format = picker.mode === 'date' ? formatDate : formatTime;
  const shown = value ? format(value) : placeholder;

  function open(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function pick(picked: string): void {
    setIsOpen(false);
    onChange(picked);
  }

  return (
    <Field label={label} hint={hint} error={error} grow={grow}>
      <Touchable
        aria-label={`${label}: ${shown}`}
        onPress={open}
        style={[styles.box, styles.picker, !!error && styles.invalid]}
      >
        <Text color={value ? 'text' : 'grey'}>{shown}</Text>
        <Icon name={picker.mode === 'date' ? 'calendar-outline' : 'time-outline'} size={18} />
      </Touchable>
      {isOpen && (
        <PickerDialog
          {...picker}
          label={label}
          value={value || suggestion}
          onPick={pick}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
