import { createHash, randomBytes, randomInt } from 'node:crypto';

/** Crockford's base 32, which leaves out the letters that are misread on paper. */
const CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const CODE_GROUPS = 5;
const CODE_GROUP_LENGTH = 4;

/** A fast hash, which is enough for secrets that are too random to guess. */
export function digest(text: string): Buffer {
  return createHash('sha256').update(text).digest();
}

export function newToken(): string {
  return randomBytes(32).toString('base64url');
}

export function newRecoveryCode(): string {
  const newCharacter = (): string => CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length));
  const newGroup = (): string => Array.from({ length: CODE_GROUP_LENGTH }, newCharacter).join('');
  return Array.from({ length: CODE_GROUPS }, newGroup).join('-');
}

/** The same for a code in any case and grouping, or with O for 0 and I or L for 1. */
export function recoveryDigest(code: string): Buffer {
  const characters = code.toUpperCase().replace(/[^0-9A-Z]/g, '');
  return digest(characters.replace(/O/g, '0').replace(/[IL]/g, '1'));
}
