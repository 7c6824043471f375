import { recoverRequestSchema } from '@leeway/protocol/auth';
import type { ReactNode } from 'react';
import { wasRefusedAs } from '../../api/apiError';
import { FormText } from '../../components/Form/FormText';
import { EmailField, NewPasswordField } from '../../components/Sync/fields';
import { RequestScreen } from '../../components/Sync/RequestScreen';
import { Text } from '../../components/UI/Text';
import { useContinueSetup } from '../../hooks/useContinueSetup';
import { useRequestForm } from '../../hooks/useRequestForm';
import { useSyncActions } from '../../state/sync';
import type { ScreenProps } from '../../types/navigation';

export function ResetPasswordScreen({ route }: ScreenProps<'ResetPassword'>): ReactNode {
  const { recover } = useSyncActions();
  const request = useRequestForm({
    schema: recoverRequestSchema,
    defaultValues: { email: route.params?.email ?? '', recoveryCode: '', newPassword: '' },
    send: recover,
    onDone: useContinueSetup(),
    blame: (error) => wasRefusedAs(error, 'wrong_credentials') && 'recoveryCode',
  });
  const { control } = request.form;

  return (
    <RequestScreen title="Reset your password" submitLabel="Reset password" request={request}>
      <Text color="grey">
        This signs out your other phones. Your sync passphrase stays the same.
      </Text>
      <EmailField control={control} name="email" />
      <FormText
        control={control}
        name="recoveryCode"
        label="Recovery code"
        hint="You were given it when you made the account, or last reset it."
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      <NewPasswordField
        control={control}
        name="newPassword"
        label="New password"
        onSubmitEditing={request.submit}
      />
    </RequestScreen>
  );
}
