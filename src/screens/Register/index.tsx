import { registerRequestSchema } from '@leeway/protocol/auth';
import type { ReactNode } from 'react';
import { wasRefusedAs } from '../../api/apiError';
import { EmailField, NewPasswordField } from '../../components/Sync/fields';
import { RequestScreen } from '../../components/Sync/RequestScreen';
import { Button } from '../../components/UI/Button';
import { Text } from '../../components/UI/Text';
import { useContinueSetup } from '../../hooks/useContinueSetup';
import { useRequestForm } from '../../hooks/useRequestForm';
import { useSyncActions } from '../../state/sync';
import type { ScreenProps } from '../../types/navigation';

export function RegisterScreen({ navigation, route }: ScreenProps<'Register'>): ReactNode {
  const { register } = useSyncActions();
  const request = useRequestForm({
    schema: registerRequestSchema,
    defaultValues: { email: route.params?.email ?? '', password: '' },
    send: register,
    onDone: useContinueSetup(),
    blame: (error) => wasRefusedAs(error, 'email_taken') && 'email',
  });
  const { control, getValues } = request.form;
  const signInInstead = (): Promise<void> =>
    request.unguarded(() => navigation.replace('SignIn', { email: getValues('email') }));

  return (
    <RequestScreen
      title="Create an account"
      subtitle="For cloud sync"
      submitLabel="Create account"
      request={request}
    >
      <Text color="grey">Your email only names the account. Leeway never sends you mail.</Text>
      <EmailField control={control} name="email" />
      <NewPasswordField
        control={control}
        name="password"
        label="Password"
        onSubmitEditing={request.submit}
      />
      <Button variant="plain" label="Sign in instead" onPress={signInInstead} />
    </RequestScreen>
  );
}
