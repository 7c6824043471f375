import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Row } from '../../../components/UI/Row';
import { RowGroup } from '../../../components/UI/RowGroup';
import { Section } from '../../../components/UI/Section';
import { useAttempt } from '../../../hooks/useAttempt';
import { useDataStore } from '../../../state/data';
import { useDialogs } from '../../../state/dialog';

export function DataSection(): ReactNode {
  const navigation = useNavigation();
  const attempt = useAttempt();
  const { confirm } = useDialogs();
  const { shareBackup, deleteAll } = useDataStore((state) => state);

  async function confirmDeleteAll(): Promise<void> {
    const confirmed = await confirm({
      title: 'Delete all data?',
      message:
        'This erases every semester, mark, grade and setting on this phone and signs you out. It cannot be undone. A cloud copy and your other phones keep theirs.',
      confirmLabel: 'Delete everything',
      destructive: true,
    });
    if (confirmed) await attempt(deleteAll, 'Not everything could be deleted. Try again.');
  }

  return (
    <Section title="Your data" icon="shield-checkmark">
      <RowGroup>
        <Row
          icon="share-outline"
          title="Export a backup"
          detail="Everything, as a JSON file"
          onPress={() => attempt(shareBackup, 'The backup could not be exported. Try again.')}
        />
        <Row
          icon="download-outline"
          title="Restore a backup"
          detail="From a file that Leeway exported"
          onPress={() => navigation.navigate('RestoreBackup')}
        />
        <Row
          icon="trash-outline"
          tone="red"
          title="Delete all data"
          detail="Erases Leeway’s data from this phone"
          onPress={confirmDeleteAll}
        />
      </RowGroup>
    </Section>
  );
}
