import { useState } from 'react';
import type { ReactNode, Ref } from 'react';
import { TextInput, View } from 'react-native';
import type { TextInputProps } from 'react-native';
import { usePalette } from '../../hooks/theme';
import { Field, useControlStyles } from './Field';
import type { FieldProps } from './Field';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  ref?: Ref<TextInput>;
  /** An icon button inside the box, at its right edge. */
  trailing?: ReactNode;
}

export function TextField({
  label,
  labelHidden,
  hint,
  error,
  grow,
  trailing,
  style,
  ...props
}: TextFieldProps): ReactNode {
  const palette = usePalette();
  const styles = useControlStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} labelHidden={labelHidden} hint={hint} error={error} grow={grow}>
      <View>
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
            !!trailing && styles.beforeTrailing,
            style,
          ]}
          {...props}
        />
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
    </Field>
  );
}
