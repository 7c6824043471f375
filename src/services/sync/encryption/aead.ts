import { gcm } from '@noble/ciphers/aes.js';
import { utf8ToBytes } from '@noble/ciphers/utils.js';
import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { v4 } from 'uuid';

/** Cloud copies depend on everything in this folder. Any change to it needs a new format number. */
export const FORMAT = 1;

export const KEY_BYTES = 32;
export const NONCE_BYTES = 12;

/** AES-256-GCM that also vouches for `context`: with any other context, decryption throws. */
export function boundCipher(
  key: Uint8Array,
  nonce: Uint8Array,
  context: (string | number | boolean)[],
): ReturnType<typeof gcm> {
  return gcm(key, nonce, utf8ToBytes(JSON.stringify([FORMAT, ...context])));
}

/** A key for each purpose, so that none is used with two algorithms. */
export function subkey(dataKey: Uint8Array, purpose: 'records' | 'ids' | 'keyId'): Uint8Array {
  return hkdf(sha256, dataKey, undefined, utf8ToBytes(`leeway/${purpose}`), KEY_BYTES);
}

export function inUuidForm(digest: Uint8Array): string {
  return v4({ random: digest.slice(0, 16) });
}
