import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Row } from '../../../components/UI/Row';
import { usePalette } from '../../../hooks/theme';
import { useFormatTime } from '../../../hooks/useFormatTime';
import { stageOf } from '../../../services/sync/status';
import { useSyncActions, useSyncStatus } from '../../../state/sync';
import { formatDate, plural } from '../../../utils/format';
import { momentOf } from '../../../utils/moment';

export function SyncNowRow(): ReactNode {
  const { account, pending, obstacle, isSyncing } = useSyncStatus((status) => status);
  const { syncNow } = useSyncActions();
  const { primary } = usePalette();
  const formatTime = useFormatTime();
  const isPaused = stageOf(account) !== 'on';
  const last = account?.lastSyncAt && momentOf(new Date(account.lastSyncAt));
  const lines = [
    last
      ? `Last synced ${formatDate(last.date, 'short')}, ${formatTime(last.time)}`
      : 'Not synced yet',
    pending > 0 && `Sync pending: ${plural(pending, 'change')}`,
    obstacle,
  ];

  return (
    <Row
      icon="sync-outline"
      tone={pending > 0 || obstacle || isPaused ? 'amber' : 'green'}
      title="Sync now"
      detail={lines.filter(Boolean).join('\n')}
      disabled={isPaused}
      trailing={isSyncing ? <ActivityIndicator aria-hidden color={primary} /> : null}
      onPress={syncNow}
    />
  );
}
