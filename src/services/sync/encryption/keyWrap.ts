import type { WrappedKey } from '@leeway/protocol/sync';
import { scryptAsync } from '@noble/hashes/scrypt.js';
import { fromByteArray, toByteArray } from 'base64-js';
import type { Randomness } from '../../../types/device';
import { StudentError } from '../../../utils/errors';
import { stopIfCancelled, WORK_SLICE_MS } from '../slices';
import { boundCipher, inUuidForm, KEY_BYTES, NONCE_BYTES, subkey } from './aead';

const SCRYPT_PARAMS = { N: 2 ** 14, r: 8, p: 5 };
const SALT_BYTES = 16;

// The parameters come from the server, which must not be able to hang the phone.
const MOST_SCRYPT_WORK = 2 ** 21;

export interface AccountKey {
  dataKey: Uint8Array;
  wrapped: WrappedKey;
}

export interface Derivation {
  userId: string;
  passphrase: string;
  signal: AbortSignal;
  onPercent: (percent: number) => void;
}

export class WrongPassphraseError extends StudentError {
  constructor() {
    super('Cannot decrypt. Check the passphrase and try again.');
  }
}

export async function wrapKey(
  { dataKey, version }: { dataKey: Uint8Array; version: number },
  derivation: Derivation,
  random: Randomness,
): Promise<AccountKey> {
  const header = {
    keyId: inUuidForm(subkey(dataKey, 'keyId')),
    version,
    params: SCRYPT_PARAMS,
    salt: fromByteArray(random.bytes(SALT_BYTES)),
    nonce: fromByteArray(random.bytes(NONCE_BYTES)),
  };
  const cipher = await passphraseCipher(header, derivation);
  return { dataKey, wrapped: { ...header, wrappedKey: fromByteArray(cipher.encrypt(dataKey)) } };
}

export async function unwrapKey(wrapped: WrappedKey, derivation: Derivation): Promise<AccountKey> {
  const { N, r, p } = wrapped.params;
  if (N * r * p > MOST_SCRYPT_WORK) {
    throw new StudentError('This account’s key needs a newer version of Leeway.');
  }
  const cipher = await passphraseCipher(wrapped, derivation);
  try {
    return { dataKey: cipher.decrypt(toByteArray(wrapped.wrappedKey)), wrapped };
  } catch {
    throw new WrongPassphraseError();
  }
}

async function passphraseCipher(
  { keyId, version, params, salt, nonce }: Omit<WrappedKey, 'wrappedKey'>,
  { userId, passphrase, signal, onPercent }: Derivation,
): Promise<ReturnType<typeof boundCipher>> {
  let reported: number | undefined;
  const key = await scryptAsync(passphrase.normalize('NFKC'), toByteArray(salt), {
    ...params,
    dkLen: KEY_BYTES,
    asyncTick: WORK_SLICE_MS,
    onProgress(fraction) {
      stopIfCancelled(signal);
      const percent = Math.floor(fraction * 100);
      if (percent !== reported) onPercent(percent);
      reported = percent;
    },
  });
  return boundCipher(key, toByteArray(nonce), [userId, keyId, version]);
}
