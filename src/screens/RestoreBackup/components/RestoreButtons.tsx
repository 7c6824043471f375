import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '../../../components/UI/Button';
import { useAttempt } from '../../../hooks/useAttempt';
import type { RestoreMode } from '../../../services/backup';
import { useDataStore } from '../../../state/data';
import type { PickedBackup } from '../../../state/data';
import { useDialogs } from '../../../state/dialog';
import { useSemesters } from '../../../state/records';
import { useShowToast } from '../../../state/toast';

export function RestoreButtons({ backup }: { backup: PickedBackup }): ReactNode {
  const navigation = useNavigation();
  const attempt = useAttempt();
  const showToast = useShowToast();
  const { confirm } = useDialogs();
  const { restore, reachesOtherPhones } = useDataStore((state) => state);
  const phoneHasData = useSemesters().length > 0;

  async function run(mode: RestoreMode): Promise<void> {
    if (
      !(await attempt(
        () => restore(backup, mode),
        'The backup could not be restored, so nothing changed.',
      ))
    )
      return;
    showToast({ message: 'Backup restored' });
    navigation.goBack();
  }

  async function replace(): Promise<void> {
    const warnings = [
      reachesOtherPhones() &&
        'Through cloud sync, this also replaces the data on your other phones.',
      phoneHasData && 'Everything that is not in the backup is deleted.',
    ].filter(Boolean);
    const mayReplace =
      warnings.length === 0 ||
      (await confirm({
        title: 'Replace your data?',
        message: warnings.join(' '),
        confirmLabel: 'Replace',
        destructive: true,
      }));
    if (mayReplace) await run('replace');
  }

  if (!phoneHasData) return <Button label="Restore" onPress={replace} />;
  return (
    <>
      <Button label="Merge" onPress={() => run('merge')} />
      <Button variant="dashed" tone="red" label="Replace" onPress={replace} />
    </>
  );
}
