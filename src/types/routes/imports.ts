import type { Portal } from '@leeway/protocol/portal';

export type ImportRoutes = {
  PortalConnect: undefined;
  /** With `again`, it only renews the linked portal's login. */
  PortalSignIn: { portal: Portal; again?: boolean };
  PortalSubjects: undefined;
};
