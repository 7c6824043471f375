import { useState } from 'react';
import type { ReactNode } from 'react';
import { Button } from '../../components/UI/Button';
import { EmptyState } from '../../components/UI/EmptyState';
import { Notice } from '../../components/UI/Notice';
import { Screen } from '../../components/UI/Screen';
import { useDataStore } from '../../state/data';
import type { PickedBackup } from '../../state/data';
import { messageFor } from '../../utils/errors';
import { BackupContents } from './components/BackupContents';
import { RestoreButtons } from './components/RestoreButtons';

export function RestoreBackupScreen(): ReactNode {
  const pickBackup = useDataStore((state) => state.pickBackup);
  const [backup, setBackup] = useState<PickedBackup | null>(null);
  const [refusal, setRefusal] = useState<string | null>(null);

  async function chooseFile(): Promise<void> {
    try {
      setBackup((await pickBackup()) ?? backup);
      setRefusal(null);
    } catch (error) {
      setBackup(null);
      setRefusal(messageFor(error, 'That file could not be read.'));
    }
  }

  if (backup) {
    return (
      <Screen title="Restore a backup" footer={<RestoreButtons backup={backup} />}>
        <BackupContents backup={backup} />
        <Button variant="plain" label="Choose another file" onPress={chooseFile} />
      </Screen>
    );
  }
  return (
    <Screen
      title="Restore a backup"
      footer={<Button label="Choose file" icon="folder-open-outline" onPress={chooseFile} />}
    >
      {refusal ? <Notice tone="red" title="Nothing was changed" message={refusal} /> : null}
      <EmptyState
        icon="document-text-outline"
        title="Choose your backup"
        message="It is the JSON file from “Export a backup” in Settings. You will see what it holds before anything changes."
      />
    </Screen>
  );
}
