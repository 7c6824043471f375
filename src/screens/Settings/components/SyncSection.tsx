import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { SetupNotice } from '../../../components/Sync/SetupNotice';
import { Row } from '../../../components/UI/Row';
import { RowGroup } from '../../../components/UI/RowGroup';
import { Section } from '../../../components/UI/Section';
import { SwitchRow } from '../../../components/UI/SwitchRow';
import { SAVE_FAILED, useAttempt } from '../../../hooks/useAttempt';
import { nextSetupStep, problemCount, useSyncActions, useSyncStatus } from '../../../state/sync';
import { plural } from '../../../utils/format';
import { SyncNowRow } from './SyncNowRow';

export function SyncSection(): ReactNode {
  const navigation = useNavigation();
  const attempt = useAttempt();
  const { setEnabled } = useSyncActions();
  const email = useSyncStatus(({ account }) => account?.email);
  const isEnabled = useSyncStatus(({ account }) => account?.syncEnabled ?? false);
  const setupStep = useSyncStatus(nextSetupStep);
  const problems = useSyncStatus(problemCount);

  async function toggle(turnOn: boolean): Promise<void> {
    if (turnOn && setupStep) navigation.navigate(setupStep);
    else await attempt(() => setEnabled(turnOn), SAVE_FAILED);
  }

  return (
    <Section title="Cloud sync" icon="cloud">
      <SetupNotice />
      <RowGroup>
        <SwitchRow
          icon="cloud-upload-outline"
          title="Sync this phone"
          detail="An encrypted copy of everything, imports too"
          value={isEnabled}
          onChange={toggle}
        />
        {isEnabled && <SyncNowRow />}
        {isEnabled && problems > 0 && (
          <Row
            icon="alert-circle-outline"
            tone="red"
            title={`${plural(problems, 'record')} not synced`}
            detail="See why"
            onPress={() => navigation.navigate('SyncProblems')}
          />
        )}
        <Row
          icon="person-outline"
          tone="secondary"
          title={email ? 'Account' : 'Sign in'}
          detail={email ?? 'Or create an account'}
          onPress={() => navigation.navigate(email ? 'SyncAccount' : 'SignIn')}
        />
      </RowGroup>
    </Section>
  );
}
