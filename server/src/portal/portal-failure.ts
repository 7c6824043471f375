import type { ErrorBody } from '@leeway/protocol/errors';
import type { PortalErrorCode } from '@leeway/protocol/portal';
import { HttpException, HttpStatus } from '@nestjs/common';

const STATUS: Record<PortalErrorCode, HttpStatus> = {
  portal_unknown: HttpStatus.NOT_FOUND,
  portal_expired: HttpStatus.UNAUTHORIZED,
  portal_busy: HttpStatus.TOO_MANY_REQUESTS,
  portal_unreadable: HttpStatus.BAD_GATEWAY,
  portal_maintenance: HttpStatus.SERVICE_UNAVAILABLE,
  portal_down: HttpStatus.GATEWAY_TIMEOUT,
};

/** The message is our own wording, and never quotes the portal or the cookie. */
export class PortalFailure extends HttpException {
  constructor(code: PortalErrorCode, message: string) {
    super({ code, message } satisfies ErrorBody, STATUS[code]);
  }

  static expired(): PortalFailure {
    return new PortalFailure('portal_expired', 'The portal login has expired. Sign in again.');
  }

  static maintenance(): PortalFailure {
    return new PortalFailure('portal_maintenance', 'The portal is closed for maintenance.');
  }

  static down(): PortalFailure {
    return new PortalFailure('portal_down', 'The portal is not answering.');
  }

  static unreadable(part: string): PortalFailure {
    return new PortalFailure('portal_unreadable', `Cannot read the portal's ${part}.`);
  }
}
