import { useCallback } from 'react';
import type { ReactNode } from 'react';
import { PortalError } from '../../api/portalSource';
import { useLoad } from '../../hooks/useLoad';
import type { PortalLogin } from '../../services/portal/link';
import { usePortalActions } from '../../state/portal';
import { messageFor } from '../../utils/errors';
import { Button } from '../UI/Button';
import { EmptyState } from '../UI/EmptyState';
import { Screen } from '../UI/Screen';
import { Waiting } from '../Waiting';
import { Findings } from './Findings';

interface Props {
  /** Without one, the linked portal's is used. */
  newLogin?: PortalLogin;
  onSignInAgain: () => unknown;
}

/** A whole screen: reads the portal, previews what it holds, and links it on Confirm. */
export function PortalPreview({ newLogin, onSignInAgain }: Props): ReactNode {
  const { preview } = usePortalActions();
  const reading = useLoad(useCallback(() => preview(newLogin), [preview, newLogin]));
  if (reading.state === 'loaded') return <Findings {...reading.value} />;

  return (
    <Screen title="Import preview">
      {reading.state === 'loading' ? (
        <Waiting message="Reading your courses…" />
      ) : (
        <EmptyState
          icon="cloud-offline-outline"
          tone="amber"
          title="Nothing was imported"
          message={messageFor(reading.error, 'The portal could not be read.')}
        >
          {reading.error instanceof PortalError && reading.error.code === 'portal_expired' ? (
            <Button label="Sign in again" onPress={onSignInAgain} />
          ) : (
            <Button label="Try again" onPress={reading.retry} />
          )}
        </EmptyState>
      )}
    </Screen>
  );
}
