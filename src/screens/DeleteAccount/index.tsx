import { deleteAccountRequestSchema } from '@leeway/protocol/auth';
import type { ReactNode } from 'react';
import { wasRefusedAs } from '../../api/apiError';
import { SecretField } from '../../components/Sync/fields';
import { RequestScreen } from '../../components/Sync/RequestScreen';
import { Notice } from '../../components/UI/Notice';
import { useRequestForm } from '../../hooks/useRequestForm';
import { useSyncActions } from '../../state/sync';
import { useShowToast } from '../../state/toast';
import type { ScreenProps } from '../../types/navigation';

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>): ReactNode {
  const { deleteAccount } = useSyncActions();
  const showToast = useShowToast();
  const request = useRequestForm({
    schema: deleteAccountRequestSchema,
    defaultValues: { password: '' },
    send: deleteAccount,
    onDone() {
      showToast({ message: 'Account deleted' });
      navigation.popToTop();
    },
    blame: (error) => wasRefusedAs(error, 'wrong_password') && 'password',
  });

  return (
    <RequestScreen
      title="Delete account"
      submitLabel="Delete my account"
      tone="red"
      request={request}
    >
      <Notice
        tone="amber"
        title="This cannot be undone"
        message="Your account and its cloud copy are erased from the server. This phone and your other phones keep their data."
      />
      <SecretField
        control={request.form.control}
        name="password"
        label="Password"
        autoComplete="current-password"
      />
    </RequestScreen>
  );
}
