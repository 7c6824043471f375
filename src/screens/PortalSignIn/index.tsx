import { useState } from 'react';
import type { ReactNode } from 'react';
import { PortalPreview } from '../../components/PortalPreview';
import { useAttempt } from '../../hooks/useAttempt';
import type { PortalLogin } from '../../services/portal/link';
import { usePortalActions } from '../../state/portal';
import type { ScreenProps } from '../../types/navigation';
import { Consent } from './components/Consent';
import { LoginPage } from './components/LoginPage';

/** The steps share one route, so that the cookie never enters the navigation state. */
export function PortalSignInScreen({ navigation, route }: ScreenProps<'PortalSignIn'>): ReactNode {
  const { portal, again = false } = route.params;
  const attempt = useAttempt();
  const { renew } = usePortalActions();
  const [hasAgreed, setHasAgreed] = useState(again);
  const [login, setLogin] = useState<PortalLogin | null>(null);

  function finish(cookie: string): void {
    if (again)
      void attempt(() => renew(cookie), 'Your login could not be saved.').then(() =>
        navigation.goBack(),
      );
    else setLogin({ portalId: portal.id, displayName: portal.name, cookie });
  }

  if (!hasAgreed) return <Consent portal={portal} onAgree={() => setHasAgreed(true)} />;
  if (!login) return <LoginPage portal={portal} onSignedIn={finish} />;
  return <PortalPreview newLogin={login} onSignInAgain={() => setLogin(null)} />;
}
