import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import type { FieldValues } from 'react-hook-form';
import { ChipGroup } from '../UI/ChipGroup';
import type { ChipOption } from '../UI/ChipGroup';
import { Field } from '../UI/Field';
import type { FieldProps } from '../UI/Field';
import type { FormFieldProps } from './props';

type Value = string | number | boolean;

interface Props extends FieldProps {
  options: readonly ChipOption<Value>[];
}

/** Picks one value, or several when the form's field holds a list. */
export function FormChips<Typed extends FieldValues, Checked>({
  control,
  name,
  options,
  ...props
}: FormFieldProps<Typed, Checked> & Props): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const selected = field.value as Value | Value[] | null;

  function select(value: Value): void {
    if (!Array.isArray(selected)) field.onChange(value);
    else if (selected.includes(value)) field.onChange(selected.filter((other) => other !== value));
    else field.onChange([...selected, value]);
  }

  return (
    <Field {...props} error={fieldState.error?.message}>
      <ChipGroup label={props.label} options={options} selected={selected} onSelect={select} />
    </Field>
  );
}
