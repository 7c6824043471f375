import { useNavigation } from '@react-navigation/native';
import { PortalError } from '../api/portalSource';
import { usePortalActions, usePortalStatus } from '../state/portal';
import { useAttempt } from './useAttempt';

/** Opens the linked portal's login page, at the address that the server gives for it now. */
export function useSignInAgain(): () => Promise<boolean> {
  const navigation = useNavigation();
  const attempt = useAttempt();
  const { list } = usePortalActions();
  const portalId = usePortalStatus(({ link }) => link?.portalId);

  return () =>
    attempt(async () => {
      const portal = (await list()).find(({ id }) => id === portalId);
      if (!portal) throw new PortalError('portal_unknown');
      navigation.navigate('PortalSignIn', { portal, again: true });
    }, 'The portal’s login page could not be opened. Try again.');
}
