import type { ReactNode } from 'react';
import { NewPassphraseForm } from '../../components/Sync/NewPassphraseForm';
import { usePassphraseTask } from '../../hooks/usePassphraseTask';
import { useSyncActions } from '../../state/sync';
import { useShowToast } from '../../state/toast';
import type { ScreenProps } from '../../types/navigation';

export function ChangePassphraseScreen({ navigation }: ScreenProps<'ChangePassphrase'>): ReactNode {
  const { changePassphrase } = useSyncActions();
  const task = usePassphraseTask();
  const showToast = useShowToast();

  function finish(isFinished: boolean): void {
    if (!isFinished) return;
    showToast({ message: 'Passphrase changed' });
    navigation.goBack();
  }

  return (
    <NewPassphraseForm
      title="Change passphrase"
      introduction="New phones will need the new one. Phones that already sync carry on."
      submitLabel="Change passphrase"
      task={task}
      send={({ passphrase }) =>
        task.run((controls) => changePassphrase({ ...controls, passphrase }))
      }
      onDone={finish}
    />
  );
}
