import * as z from 'zod/mini';

export const PASSWORD_LENGTH = { min: 8, max: 256 } as const;

const NOT_AN_EMAIL = 'Enter an email address, such as name@example.edu.';

export const emailSchema = z.pipe(
  z.string().check(z.trim(), z.toLowerCase(), z.maxLength(254, NOT_AN_EMAIL)),
  z.email(NOT_AN_EMAIL),
);

function passwordOfAtLeast(length: number, tooShort: string): z.ZodMiniString<string> {
  return z.string().check(
    // Keyboards differ in how they compose accented letters.
    z.normalize('NFKC'),
    z.minLength(length, tooShort),
    z.maxLength(PASSWORD_LENGTH.max, `Use at most ${PASSWORD_LENGTH.max} characters.`),
  );
}

const passwordSchema = passwordOfAtLeast(1, 'Enter your password.');
const newPasswordSchema = passwordOfAtLeast(
  PASSWORD_LENGTH.min,
  `Use at least ${PASSWORD_LENGTH.min} characters.`,
);

export const registerRequestSchema = z.object({ email: emailSchema, password: newPasswordSchema });
export const loginRequestSchema = z.object({ email: emailSchema, password: passwordSchema });
export type Credentials = z.infer<typeof loginRequestSchema>;

export const recoverRequestSchema = z.object({
  email: emailSchema,
  recoveryCode: z
    .string()
    .check(
      z.trim(),
      z.minLength(1, 'Enter your recovery code.'),
      z.maxLength(64, 'That is too long for a recovery code.'),
    ),
  newPassword: newPasswordSchema,
});
export type RecoverRequest = z.infer<typeof recoverRequestSchema>;

export const changePasswordRequestSchema = z.object({
  password: passwordSchema,
  newPassword: newPasswordSchema,
});
export type ChangePasswordRequest = z.infer<typeof changePasswordRequestSchema>;

export const deleteAccountRequestSchema = z.object({ password: passwordSchema });
export type DeleteAccountRequest = z.infer<typeof deleteAccountRequestSchema>;

export const signedInSchema = z.object({ token: z.string(), userId: z.string() });
export type SignedIn = z.infer<typeof signedInSchema>;

/** The reply to registering and to recovering: the only time that a recovery code is shown. */
export const registeredSchema = z.extend(signedInSchema, { recoveryCode: z.string() });
export type Registered = z.infer<typeof registeredSchema>;
