import { useState } from 'react';
import type { ReactNode, Ref } from 'react';
import { TextInput } from 'react-native';
import type { TextInputProps } from 'react-native';
import { usePalette } from '../../hooks/theme';
import { Field, useControlStyles } from './Field';
import type { FieldProps } from './Field';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  labelHidden,
  hint,
  error,
  grow,
  style,
  ...props
}: TextFieldProps): ReactNode {
  const palette = usePalette();
  const styles = useControlStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} labelHidden={labelHidden} hint={hint} error={error} grow={grow}>
      <TextInput
        aria-label={label}
        placeholderTextColor={palette.grey}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.box,
          styles.input,
          isFocused && styles.focused,
          !!error && styles.invalid,
          style,
        ]}
        {...props}
      />
    </Field>
  );
}
