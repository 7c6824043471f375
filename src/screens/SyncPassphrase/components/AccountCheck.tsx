import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Button } from '../../../components/UI/Button';
import { EmptyState } from '../../../components/UI/EmptyState';
import { Screen } from '../../../components/UI/Screen';
import { usePalette } from '../../../hooks/theme';
import { useContinueSetup } from '../../../hooks/useContinueSetup';
import { nextSetupStep, useSyncStatus } from '../../../state/sync';

interface Props {
  problem: string | undefined;
  onRetry: () => void;
}

/** Shown until the server has said whether the account has a passphrase. */
export function AccountCheck({ problem, onRetry }: Props): ReactNode {
  const { primary } = usePalette();
  const continueSetup = useContinueSetup();
  const isSignedOut = useSyncStatus(nextSetupStep) === 'SignIn';
  return (
    <Screen title="Sync passphrase">
      {problem ? (
        <EmptyState
          icon="cloud-offline-outline"
          tone="amber"
          title="Not connected"
          message={problem}
        >
          {isSignedOut ? (
            <Button label="Sign in again" onPress={continueSetup} />
          ) : (
            <Button label="Try again" onPress={onRetry} />
          )}
        </EmptyState>
      ) : (
        <EmptyState icon="cloud-outline" title="Checking your account">
          <ActivityIndicator aria-hidden color={primary} />
        </EmptyState>
      )}
    </Screen>
  );
}
