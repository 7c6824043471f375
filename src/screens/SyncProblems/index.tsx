import type { ReactNode } from 'react';
import { Button } from '../../components/UI/Button';
import { EmptyState } from '../../components/UI/EmptyState';
import { Notice } from '../../components/UI/Notice';
import { Screen } from '../../components/UI/Screen';
import { useAttempt } from '../../hooks/useAttempt';
import { problemCount, useSyncActions, useSyncStatus } from '../../state/sync';
import { plural } from '../../utils/format';
import { FailedList } from './components/FailedList';

export function SyncProblemsScreen(): ReactNode {
  const status = useSyncStatus((all) => all);
  const { retryFailed } = useSyncActions();
  const attempt = useAttempt();
  const { failed, damaged, newerApp, pending, obstacle } = status;
  const retry = (): Promise<boolean> => attempt(retryFailed, 'They could not be sent again.');

  return (
    <Screen title="Not synced" footer={failed > 0 && <Button label="Retry" onPress={retry} />}>
      {damaged > 0 && (
        <Notice
          tone="amber"
          title={`${plural(damaged, 'record')} could not be decrypted`}
          message="The cloud copy was damaged or changed, so this phone ignores it. To repair a record, edit it on a phone that has it."
        />
      )}
      {newerApp > 0 && (
        <Notice
          title={`${plural(newerApp, 'record')} from a newer Leeway`}
          message="Update the app on this phone, and nothing will be missing."
        />
      )}
      {failed > 0 && <FailedList count={failed} />}
      {problemCount(status) === 0 &&
        (pending > 0 ? (
          <EmptyState icon="cloud-upload-outline" title="Sync pending" message={obstacle ?? ''} />
        ) : (
          <EmptyState icon="cloud-done-outline" tone="green" title="Everything is synced" />
        ))}
    </Screen>
  );
}
