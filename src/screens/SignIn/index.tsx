import { loginRequestSchema } from '@leeway/protocol/auth';
import type { ReactNode } from 'react';
import { wasRefusedAs } from '../../api/apiError';
import { EmailField, SecretField } from '../../components/Sync/fields';
import { RequestScreen } from '../../components/Sync/RequestScreen';
import { Button } from '../../components/UI/Button';
import { Notice } from '../../components/UI/Notice';
import { useContinueSetup } from '../../hooks/useContinueSetup';
import { useRequestForm } from '../../hooks/useRequestForm';
import { useSemesters } from '../../state/records';
import { useSyncActions, useSyncStatus } from '../../state/sync';
import type { ScreenProps } from '../../types/navigation';

export function SignInScreen({ navigation, route }: ScreenProps<'SignIn'>): ReactNode {
  const { signIn } = useSyncActions();
  const lastEmail = useSyncStatus((status) => status.account?.email);
  const isRestoring = useSemesters().length === 0;
  const request = useRequestForm({
    schema: loginRequestSchema,
    defaultValues: { email: route.params?.email ?? lastEmail ?? '', password: '' },
    send: signIn,
    onDone: useContinueSetup(),
    blame: (error) => wasRefusedAs(error, 'wrong_credentials') && 'password',
  });
  const { control, getValues } = request.form;
  const switchTo = (screen: 'Register' | 'ResetPassword'): Promise<void> =>
    request.unguarded(() => navigation.replace(screen, { email: getValues('email') }));

  return (
    <RequestScreen
      title="Sign in"
      subtitle={isRestoring ? 'To restore your cloud copy' : 'For cloud sync'}
      submitLabel="Sign in"
      request={request}
    >
      <Notice
        icon="lock-closed"
        message="Your data is encrypted before it leaves your phone. The server cannot read it."
      />
      <EmailField control={control} name="email" />
      <SecretField
        control={control}
        name="password"
        label="Password"
        autoComplete="current-password"
        onSubmitEditing={request.submit}
      />
      <Button
        variant="plain"
        label="Forgot your password?"
        onPress={() => switchTo('ResetPassword')}
      />
      {!isRestoring && (
        <Button variant="dashed" label="Create an account" onPress={() => switchTo('Register')} />
      )}
    </RequestScreen>
  );
}
