import { useState } from 'react';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FormText } from '../Form/FormText';
import type { FormFieldProps } from '../Form/props';
import { IconButton } from '../UI/IconButton';
import type { TextFieldProps } from '../UI/TextField';
import { PASSWORD_LENGTH } from '@leeway/protocol/auth';

type Props<Typed extends FieldValues, Checked> = FormFieldProps<Typed, Checked> & TextFieldProps;

export function EmailField<Typed extends FieldValues, Checked>(
  props: FormFieldProps<Typed, Checked>,
): ReactNode {
  return (
    <FormText
      {...props}
      label="Email"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}

export function SecretField<Typed extends FieldValues, Checked>(
  props: Props<Typed, Checked>,
): ReactNode {
  const [isShown, setIsShown] = useState(false);
  return (
    <FormText
      {...props}
      secureTextEntry={!isShown}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isShown ? 'eye-off-outline' : 'eye-outline'}
          label={`${isShown ? 'Hide' : 'Show'} ${props.label.toLowerCase()}`}
          onPress={() => setIsShown(!isShown)}
        />
      }
    />
  );
}

export function NewPasswordField<Typed extends FieldValues, Checked>(
  props: Props<Typed, Checked>,
): ReactNode {
  return (
    <SecretField
      {...props}
      hint={`At least ${PASSWORD_LENGTH.min} characters.`}
      autoComplete="new-password"
    />
  );
}
