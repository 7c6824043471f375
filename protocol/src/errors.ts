import * as z from 'zod/mini';

/** Why the server refuses a call, with the HTTP status of each reason. */
export const ERROR_STATUS = {
  invalid_request: 400,
  signed_out: 401,
  wrong_credentials: 401,
  // Not a 401: the token is still good, so the student must not be asked to sign in again.
  wrong_password: 403,
  not_found: 404,
  no_key: 404,
  email_taken: 409,
  stale_key: 409,
  too_large: 413,
  account_full: 413,
  invalid_rows: 422,
  too_many_requests: 429,
  server_error: 500,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

/** The body of every refusal. `code` is open, since portals and newer servers add their own. */
export const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  /** With `invalid_rows`: where the refused rows are in the batch. */
  indexes: z.optional(z.array(z.int())),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;
