import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Row } from '../../../components/UI/Row';
import type { RowProps } from '../../../components/UI/Row';
import { RowGroup } from '../../../components/UI/RowGroup';
import { useAge } from '../../../hooks/useAge';
import { useAttempt } from '../../../hooks/useAttempt';
import type { PortalLink } from '../../../kv/portalLink';
import { useDialogs } from '../../../state/dialog';
import { usePortalActions, usePortalStatus } from '../../../state/portal';
import { useShowToast } from '../../../state/toast';

const STATUS_ROWS: Record<PortalLink['status'], Pick<RowProps, 'detail' | 'icon' | 'tone'>> = {
  linked: { detail: 'Linked', icon: 'checkmark-circle-outline', tone: 'green' },
  expired: { detail: 'Expired', icon: 'time-outline', tone: 'amber' },
  error: { detail: 'Error', icon: 'alert-circle-outline', tone: 'red' },
};

export function PortalLinkRows({ link }: { link: PortalLink }): ReactNode {
  const navigation = useNavigation();
  const attempt = useAttempt();
  const showToast = useShowToast();
  const { choose } = useDialogs();
  const { refresh, disconnect } = usePortalActions();
  const { isImporting, obstacle } = usePortalStatus((status) => status);
  const lastImport = `Last import ${useAge(link.lastImportAt)}`;
  const queued = link.status === 'linked' && obstacle ? `\n${obstacle} Leeway will try again.` : '';

  async function askAndDisconnect(): Promise<void> {
    const keepData = await choose({
      title: 'Disconnect?',
      message: `This erases your ${link.displayName} login from this phone. What you entered yourself stays.`,
      options: [
        { value: true, label: 'Keep the imported data', detail: 'It will no longer be updated' },
        {
          value: false,
          label: 'Remove the imported data',
          detail:
            'The portal’s slots and marks, in every semester. A subject that has some of your own stays, and counts only those.',
        },
      ],
    });
    if (keepData === undefined) return;
    const isDone = await attempt(
      () => disconnect({ keepData }),
      'The portal could not be disconnected. Try again.',
    );
    if (isDone) showToast({ message: 'Portal disconnected' });
  }

  return (
    <RowGroup>
      <Row title={link.displayName} {...STATUS_ROWS[link.status]} />
      <Row
        icon="refresh-outline"
        title="Import now"
        detail={isImporting ? 'Importing…' : lastImport + queued}
        trailing={null}
        onPress={refresh}
      />
      <Row
        icon="list-outline"
        tone="secondary"
        title="Choose subjects"
        detail="Leave out, or match to your own"
        onPress={() => navigation.navigate('PortalSubjects')}
      />
      <Row icon="unlink-outline" tone="red" title="Disconnect" onPress={askAndDisconnect} />
    </RowGroup>
  );
}
