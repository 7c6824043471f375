import type { ErrorBody, ErrorCode } from '@leeway/protocol/errors';

export interface Refusal extends Partial<ErrorBody> {
  status: number;
  retryAfterMs?: number;
}

/** A call to our server that failed. Without a `refusal`, no reply came: offline, or timed out. */
export class ApiError extends Error {
  readonly refusal: Refusal | null;

  constructor(refusal: Refusal | null) {
    super(refusal ? `The server answered ${refusal.status}` : 'The server did not answer');
    this.refusal = refusal;
  }
}

export function refusalOf(error: unknown): Refusal | null {
  return error instanceof ApiError ? error.refusal : null;
}

export function wasRefusedAs(error: unknown, code: ErrorCode): boolean {
  return refusalOf(error)?.code === code;
}
