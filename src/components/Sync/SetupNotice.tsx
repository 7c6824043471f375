import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { nextSetupStep, useSyncStatus } from '../../state/sync';
import { Button } from '../UI/Button';
import { Notice } from '../UI/Notice';

const PROMPTS = {
  SignIn: {
    message: 'You have been signed out. Your changes are kept, and will sync once you sign in.',
    label: 'Sign in again',
  },
  RecoveryCode: {
    message: 'Save your recovery code before you close Leeway.',
    label: 'Show the code',
  },
  SyncPassphrase: {
    message: 'Sync needs your passphrase before it can run on this phone.',
    label: 'Finish setting up',
  },
};

/** What an account that is on this phone still needs from the student, if anything. */
export function SetupNotice(): ReactNode {
  const navigation = useNavigation();
  const step = useSyncStatus((status) => status.account && nextSetupStep(status));
  if (!step) return null;
  const { message, label } = PROMPTS[step];
  return (
    <Notice tone="amber" message={message}>
      <Button label={label} onPress={() => navigation.navigate(step)} />
    </Notice>
  );
}
