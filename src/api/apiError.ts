import { ERROR_STATUS } from '@leeway/protocol/errors';
import type { ErrorBody, ErrorCode } from '@leeway/protocol/errors';
import { StudentError } from '../utils/errors';

export interface Refusal extends Partial<ErrorBody> {
  status: number;
  retryAfterMs?: number;
}

const EXPLANATIONS = new Map<string | undefined, string>([
  ['signed_out', 'You have been signed out. Sign in again.'],
  ['wrong_credentials', 'Those details do not match an account.'],
  ['wrong_password', 'That is not your password.'],
  ['email_taken', 'That email already has an account. Sign in instead.'],
  ['stale_key', 'Another phone has just set this account’s passphrase.'],
] satisfies [ErrorCode, string][]);

function explain(refusal: Refusal | null): string {
  if (!refusal) return 'The server cannot be reached. Check your connection.';
  if (refusal.status === 429) {
    return `Too many tries. Wait ${Math.ceil((refusal.retryAfterMs ?? 1) / 60_000)} min.`;
  }
  return EXPLANATIONS.get(refusal.code) ?? 'The server is having trouble. Try again later.';
}

/** A call to our server that failed. Without a `refusal`, no reply came: offline, or timed out. */
export class ApiError extends StudentError {
  constructor(readonly refusal: Refusal | null) {
    super(explain(refusal));
  }
}

/** What the server would answer, where the phone can tell without asking. */
export function refusedAs(code: ErrorCode, details?: Partial<Refusal>): ApiError {
  return new ApiError({ status: ERROR_STATUS[code], code, ...details });
}

export function refusalOf(error: unknown): Refusal | null {
  return error instanceof ApiError ? error.refusal : null;
}

export function wasRefusedAs(error: unknown, ...codes: ErrorCode[]): boolean {
  return codes.some((code) => code === refusalOf(error)?.code);
}
