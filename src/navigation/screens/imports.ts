import { PortalConnectScreen } from '../../screens/PortalConnect';
import { PortalSignInScreen } from '../../screens/PortalSignIn';
import { PortalSubjectsScreen } from '../../screens/PortalSubjects';
import type { ScreenMap } from '../../types/navigation';
import type { ImportRoutes } from '../../types/routes/imports';

export const importScreens: ScreenMap<ImportRoutes> = {
  PortalConnect: () => PortalConnectScreen,
  PortalSignIn: () => PortalSignInScreen,
  PortalSubjects: () => PortalSubjectsScreen,
};
