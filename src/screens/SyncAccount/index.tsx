import type { ReactNode } from 'react';
import { SetupNotice } from '../../components/Sync/SetupNotice';
import { Row } from '../../components/UI/Row';
import { RowGroup } from '../../components/UI/RowGroup';
import { Screen } from '../../components/UI/Screen';
import { useAttempt } from '../../hooks/useAttempt';
import { useDialogs } from '../../state/dialog';
import { useSyncActions, useSyncStatus } from '../../state/sync';
import type { ScreenProps } from '../../types/navigation';

export function SyncAccountScreen({ navigation }: ScreenProps<'SyncAccount'>): ReactNode {
  const account = useSyncStatus((status) => status.account);
  const { signOut } = useSyncActions();
  const { confirm } = useDialogs();
  const attempt = useAttempt();
  const isSignedIn = account?.isExpired === false;

  async function confirmSignOut(): Promise<void> {
    const confirmed = await confirm({
      title: 'Sign out?',
      message:
        'Your data stays on this phone and stops syncing. To sync again you will need both your password and your passphrase.',
      confirmLabel: 'Sign out',
    });
    if (confirmed && (await attempt(signOut, 'You could not be signed out. Try again.'))) {
      navigation.goBack();
    }
  }

  return (
    <Screen title="Account" subtitle={account?.email}>
      <SetupNotice />
      <RowGroup>
        <Row
          icon="lock-closed-outline"
          title="Change password"
          detail="It signs you in"
          disabled={!isSignedIn}
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <Row
          icon="key-outline"
          tone="secondary"
          title="Change passphrase"
          detail="It encrypts your data"
          disabled={!isSignedIn || !account.isUnlocked}
          onPress={() => navigation.navigate('ChangePassphrase')}
        />
      </RowGroup>
      <RowGroup>
        <Row
          icon="log-out-outline"
          tone="amber"
          title="Sign out"
          detail="Your data stays on this phone"
          onPress={confirmSignOut}
        />
        <Row
          icon="trash-outline"
          tone="red"
          title="Delete account"
          detail="Erases the cloud copy"
          disabled={!isSignedIn}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
    </Screen>
  );
}
