import * as z from 'zod/mini';

export const MIN_PASSPHRASE_LENGTH = 12;

export interface NewPassphrase {
  passphrase: string;
  repeated: string;
}

export const knownPassphraseRules = z.object({
  passphrase: z.string().check(z.minLength(1, 'Enter your passphrase.')),
});

export function newPassphraseRules(
  isPassword: (text: string) => boolean,
): z.ZodMiniType<NewPassphrase, NewPassphrase> {
  const passphrase = z.string().check(
    z.refine(
      (text) => text.trim().length >= MIN_PASSPHRASE_LENGTH,
      `Use at least ${MIN_PASSPHRASE_LENGTH} characters.`,
    ),
    z.refine((text) => !isPassword(text), 'Use something other than your password.'),
  );
  return z.object({ passphrase, repeated: z.string() }).check(
    z.refine((typed) => typed.repeated === typed.passphrase, {
      path: ['repeated'],
      error: 'The two do not match.',
    }),
  );
}
