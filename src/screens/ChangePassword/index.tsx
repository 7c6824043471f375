import { changePasswordRequestSchema } from '@leeway/protocol/auth';
import type { ReactNode } from 'react';
import { wasRefusedAs } from '../../api/apiError';
import { NewPasswordField, SecretField } from '../../components/Sync/fields';
import { RequestScreen } from '../../components/Sync/RequestScreen';
import { Text } from '../../components/UI/Text';
import { useRequestForm } from '../../hooks/useRequestForm';
import { useSyncActions } from '../../state/sync';
import { useShowToast } from '../../state/toast';
import type { ScreenProps } from '../../types/navigation';

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>): ReactNode {
  const { changePassword } = useSyncActions();
  const showToast = useShowToast();
  const request = useRequestForm({
    schema: changePasswordRequestSchema,
    defaultValues: { password: '', newPassword: '' },
    send: changePassword,
    onDone() {
      showToast({ message: 'Password changed' });
      navigation.goBack();
    },
    blame: (error) => wasRefusedAs(error, 'wrong_password') && 'password',
  });
  const { control } = request.form;

  return (
    <RequestScreen title="Change password" submitLabel="Change password" request={request}>
      <Text color="grey">Your other phones will be asked to sign in again.</Text>
      <SecretField
        control={control}
        name="password"
        label="Current password"
        autoComplete="current-password"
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
