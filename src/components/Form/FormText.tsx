import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import type { FieldValues } from 'react-hook-form';
import { TextField } from '../UI/TextField';
import type { TextFieldProps } from '../UI/TextField';
import type { FormFieldProps } from './props';

export function FormText<Typed extends FieldValues, Checked>({
  control,
  name,
  ...props
}: FormFieldProps<Typed, Checked> & TextFieldProps): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;
  return (
    <TextField
      {...props}
      ref={ref}
      value={value}
      error={fieldState.error?.message}
      onChangeText={onChange}
    />
  );
}
