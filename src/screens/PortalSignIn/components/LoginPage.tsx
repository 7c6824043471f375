import { useState } from 'react';
import type { ReactNode } from 'react';
import { Button } from '../../../components/UI/Button';
import { EmptyState } from '../../../components/UI/EmptyState';
import { Screen } from '../../../components/UI/Screen';
import { useDevice } from '../../../hooks/useDevice';
import type { PortalSignInProps } from '../../../types/portal';
import { messageFor } from '../../../utils/errors';

export function LoginPage({
  portal,
  onSignedIn,
}: Pick<PortalSignInProps, 'portal' | 'onSignedIn'>): ReactNode {
  const { PortalSignIn } = useDevice();
  const [host, setHost] = useState(new URL(portal.url).host);
  const [failure, setFailure] = useState<string | null>(null);

  return (
    <Screen title={portal.name} subtitle={host} scroll={failure !== null}>
      {failure === null ? (
        <PortalSignIn
          portal={portal}
          onSignedIn={onSignedIn}
          onHost={setHost}
          onFailure={(error) => setFailure(messageFor(error, 'Your login could not be read.'))}
        />
      ) : (
        <EmptyState
          icon="cloud-offline-outline"
          tone="amber"
          title="Not signed in"
          message={failure}
        >
          <Button label="Try again" onPress={() => setFailure(null)} />
        </EmptyState>
      )}
    </Screen>
  );
}
