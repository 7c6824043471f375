import type { Control, FieldPath, FieldValues } from 'react-hook-form';

/** Binds a field to one value of a form. */
export interface FormFieldProps<Typed extends FieldValues, Checked> {
  control: Control<Typed, unknown, Checked>;
  name: FieldPath<Typed>;
}
