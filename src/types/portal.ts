import type { Portal } from '@leeway/protocol/portal';

export interface PortalSignInProps {
  portal: Portal;
  /** With the login cookie, as `name=value`. */
  onSignedIn: (cookie: string) => void;
  /** With the host of each page, so that the student can see who is asking for their password. */
  onHost: (host: string) => void;
  onFailure: (error: unknown) => void;
}
