import type { ReactNode } from 'react';
import { stageOf } from '../../services/sync/status';
import type { SyncStatus } from '../../services/sync/status';
import { problemCount, useSyncStatus } from '../../state/sync';
import { Icon } from '../UI/Icon';
import { Inline } from '../UI/Layout';
import { Text } from '../UI/Text';

/** A change that goes up at the first try is not worth a flicker in the header. */
function labelFor(status: SyncStatus): string | null {
  const { account, pending, obstacle } = status;
  if (!account?.syncEnabled) return null;
  const isPaused = stageOf(account) !== 'on';
  if (pending > 0 && (obstacle || isPaused)) return 'Sync pending';
  return isPaused || problemCount(status) > 0 ? 'Check sync' : null;
}

export function SyncBadge(): ReactNode {
  const label = useSyncStatus(labelFor);
  if (!label) return null;
  return (
    <Inline gap={4} role="status">
      <Icon name="cloud-offline-outline" size={14} color="amber" />
      <Text variant="caption" color="amber">
        {label}
      </Text>
    </Inline>
  );
}
