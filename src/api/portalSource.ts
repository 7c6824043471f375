import type { Portal, PortalErrorCode, PortalImport } from '@leeway/protocol/portal';
import { StudentError } from '../utils/errors';

const EXPLANATIONS: Record<PortalErrorCode, string> = {
  portal_unknown: 'This portal is no longer supported.',
  portal_expired: 'Your portal login has expired. Sign in again.',
  portal_down: 'The portal is not answering.',
  portal_maintenance: 'The portal is closed for maintenance.',
  portal_unreadable: 'Leeway cannot read the portal’s pages. They may have changed.',
  portal_busy: 'Many students are importing just now.',
};

/** Trouble with the portal itself, as opposed to reaching our server. */
export class PortalError extends StudentError {
  constructor(readonly code: PortalErrorCode) {
    super(EXPLANATIONS[code]);
  }
}

export interface PortalSource {
  list: () => Promise<Portal[]>;
  read: (portalId: string, cookie: string) => Promise<PortalImport>;
}
