import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import type { FieldValues } from 'react-hook-form';
import { PickerField } from '../UI/PickerField';
import type { PickerFieldProps } from '../UI/PickerField';
import type { FormFieldProps } from './props';

interface Props extends Omit<PickerFieldProps, 'value' | 'onChange'> {
  /** Called once the form holds the new value. */
  onPicked?: (value: string) => void;
}

export function FormPicker<Typed extends FieldValues, Checked>({
  control,
  name,
  onPicked,
  ...props
}: FormFieldProps<Typed, Checked> & Props): ReactNode {
  const { field, fieldState } = useController({ control, name });

  function pick(value: string): void {
    field.onChange(value);
    onPicked?.(value);
  }

  return (
    <PickerField {...props} value={field.value} error={fieldState.error?.message} onChange={pick} />
  );
}
