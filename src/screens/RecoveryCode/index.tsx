import { useState } from 'react';
import type { ReactNode } from 'react';
import { Button } from '../../components/UI/Button';
import { Card } from '../../components/UI/Card';
import { Screen } from '../../components/UI/Screen';
import { Text } from '../../components/UI/Text';
import { useAttempt } from '../../hooks/useAttempt';
import { useContinueSetup } from '../../hooks/useContinueSetup';
import { useDevice } from '../../hooks/useDevice';
import { useSyncActions, useSyncStatus } from '../../state/sync';
import type { ScreenProps } from '../../types/navigation';

export function RecoveryCodeScreen({ navigation }: ScreenProps<'RecoveryCode'>): ReactNode {
  // Kept here too, so that it stays in view while the screen slides away.
  const [code] = useState(useSyncStatus((status) => status.recoveryCode ?? ''));
  const { dismissRecoveryCode } = useSyncActions();
  const { files } = useDevice();
  const attempt = useAttempt();
  const continueSetup = useContinueSetup();

  function saveCopy(): Promise<boolean> {
    const file = { name: 'leeway-recovery-code.txt', mimeType: 'text/plain', text: code };
    return attempt(
      () => files.shareText(file),
      'The copy could not be saved. Write the code down.',
    );
  }

  function finish(): void {
    if (!navigation.isFocused()) return;
    dismissRecoveryCode();
    continueSetup();
  }

  return (
    <Screen
      title="Your recovery code"
      subtitle="You will not be shown it again"
      footer={<Button label="I have saved it" onPress={finish} />}
    >
      <Text color="grey">
        It is the only way to reset a forgotten password. Keep it somewhere other than this phone.
      </Text>
      <Card hero>
        <Text variant="heading" centered selectable>
          {code}
        </Text>
      </Card>
      <Button variant="dashed" icon="share-outline" label="Save a copy" onPress={saveCopy} />
    </Screen>
  );
}
