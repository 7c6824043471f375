import type { ReactNode } from 'react';
import { Button } from '../../components/UI/Button';
import { EmptyState } from '../../components/UI/EmptyState';
import { ScreenBody } from '../../components/UI/ScreenBody';
import { ScreenFrame } from '../../components/UI/ScreenFrame';
import { useAttempt } from '../../hooks/useAttempt';
import { useDataStore } from '../../state/data';
import { messageFor } from '../../utils/errors';

interface Props {
  title: string;
  error: unknown;
  onRetry: () => unknown;
}

export function FailureScreen({ title, error, onRetry }: Props): ReactNode {
  const attempt = useAttempt();
  const shareBackup = useDataStore((state) => state.shareBackup);
  const advice = messageFor(
    error,
    'If trying again does not help, check that the phone has free space, and look for an update.',
  );

  return (
    <ScreenFrame>
      <ScreenBody>
        <EmptyState
          icon="construct-outline"
          tone="amber"
          title={title}
          message={`Nothing has been deleted. ${advice}`}
        >
          <Button label="Try again" icon="refresh" onPress={onRetry} />
          <Button
            variant="dashed"
            label="Export my data"
            icon="share-outline"
            onPress={() =>
              attempt(shareBackup, 'Your data could not be read. It is still on this phone.')
            }
          />
        </EmptyState>
      </ScreenBody>
    </ScreenFrame>
  );
}
