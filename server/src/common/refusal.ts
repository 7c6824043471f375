import { ERROR_STATUS } from '@leeway/protocol/errors';
import type { ErrorBody, ErrorCode } from '@leeway/protocol/errors';
import { HttpException } from '@nestjs/common';

interface RefusalDetails {
  indexes?: number[];
  retryAfterSeconds?: number;
}

export class Refusal extends HttpException {
  readonly retryAfterSeconds?: number;

  constructor(code: ErrorCode, message: string, details: RefusalDetails = {}) {
    super({ code, message, indexes: details.indexes } satisfies ErrorBody, ERROR_STATUS[code]);
    this.retryAfterSeconds = details.retryAfterSeconds;
  }
}
